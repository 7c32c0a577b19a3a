import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Row } from '../../../../atoms/Flex';
import { GlyphButton } from '../../../../atoms/GlyphButton';
import { useUser } from '../../../../hooks/account';
import { useBlocking } from '../../../../hooks/chat';
import { openScreen } from '../../../../navigation/routes';
import { ConfirmSheet } from '../../../../organisms/ConfirmSheet';
import { ReportButton } from '../../../reports/ReportButton';

function BlockSheet({ thread, open, onClose }) {
  const { t } = useTranslation();
  const blocking = useBlocking(thread);
  return (
    <ConfirmSheet
      danger
      open={open}
      title={t('chat.block')}
      text={`${t('chat.blockText')} ${thread.appointmentId ? t('chat.visitStands') : ''}`}
      confirmTitle={t('chat.blockConfirm')}
      busy={blocking.isPending}
      error={blocking.error}
      onConfirm={() => blocking.mutate(true, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** The way to what the thread is about, and to reporting or blocking the other person. */
export function ThreadBar({ thread }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const [asking, setAsking] = useState(false);
  const { requestId, appointmentId } = thread;
  const openSubject = () =>
    appointmentId
      ? openScreen('AppointmentDetail', { appointmentId })
      : openScreen(role === 'expert' ? 'SendOffer' : 'RequestDetail', { requestId });
  return (
    <Row spread wrap>
      <ActionButton
        variant="outline"
        size="small"
        icon={appointmentId ? 'calendar' : 'tag'}
        title={t(appointmentId ? 'chat.openAppointment' : 'chat.openOffer')}
        onPress={openSubject}
      />
      <Row gap="xxs">
        <ReportButton subject={thread} />
        {thread.blockedByMe ? null : (
          <GlyphButton icon="slash" label={t('chat.block')} onPress={() => setAsking(true)} />
        )}
      </Row>
      <BlockSheet thread={thread} open={asking} onClose={() => setAsking(false)} />
    </Row>
  );
}
