import { useTranslation } from 'react-i18next';
import { useBlocking } from '../../../../hooks/chat';
import { Notice } from '../../../../molecules/Notice';
import { showFailure } from '../../../../utils/toast';

export function BlockedNotice({ thread }) {
  const { t } = useTranslation();
  const blocking = useBlocking(thread);
  const unblock = {
    title: t('chat.unblock'),
    variant: 'outline',
    busy: blocking.isPending,
    onPress: () => blocking.mutate(false, { onError: showFailure }),
  };
  return (
    <Notice
      icon="slash"
      title={t(thread.blockedByMe ? 'chat.blockedByMe' : 'errors.chat_blocked')}
      text={thread.appointmentId && t('chat.visitStands')}
      action={thread.blockedByMe && unblock}
    />
  );
}
