import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../atoms/ActionButton';
import { useSignOut } from '../../hooks/account';

/** The way out for somebody who signed in with the wrong account. */
export function SignOutLink() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ActionButton
      variant="link"
      size="small"
      title={t('common.signOut')}
      busy={signOut.isPending}
      onPress={() => signOut.mutate()}
    />
  );
}
