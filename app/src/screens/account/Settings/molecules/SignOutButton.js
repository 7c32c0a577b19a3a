import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../atoms/ActionButton';
import { useSignOut } from '../../../../hooks/account';
import { useJournalHandover } from '../../../../hooks/medications';
import { ConfirmSheet } from '../../../../organisms/ConfirmSheet';

/** Signing out wipes the device, so records that only it holds are sent first, or given up in so many words. */
export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const handover = useJournalHandover();
  const [asking, setAsking] = useState(false);
  const stranded = handover.data === false || handover.isError;

  function confirm() {
    if (stranded) signOut.mutate();
    else handover.mutate(undefined, { onSuccess: (complete) => complete && signOut.mutate() });
  }

  function close() {
    setAsking(false);
    handover.reset();
  }

  return (
    <>
      <ActionButton variant="quietRed" icon="log-out" title={t('common.signOut')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        open={asking}
        title={t('settings.signOutTitle')}
        text={t(stranded ? 'settings.unsyncedHint' : 'settings.signOutHint')}
        confirmTitle={t(stranded ? 'settings.unsyncedConfirm' : 'common.signOut')}
        busy={handover.isPending || signOut.isPending}
        onConfirm={confirm}
        onClose={close}
      />
    </>
  );
}
