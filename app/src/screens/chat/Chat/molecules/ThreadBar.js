import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chatReportSchema } from '#rules/schemas/chat.js';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Row } from '../../../../atoms/Flex';
import { GlyphButton } from '../../../../atoms/GlyphButton';
import { TextBox } from '../../../../atoms/TextBox';
import { useUser } from '../../../../hooks/account';
import { useBlocking, useReporting } from '../../../../hooks/chat';
import { useForm } from '../../../../hooks/form';
import { openScreen } from '../../../../navigation/routes';
import { ConfirmSheet } from '../../../../organisms/ConfirmSheet';
import { showToast } from '../../../../utils/toast';

function ReportSheet({ thread, open, onClose }) {
  const { t } = useTranslation();
  const form = useForm(chatReportSchema, { reason: '' });
  const reporting = useReporting(thread);
  async function report(body) {
    await reporting.mutateAsync(body);
    form.reset();
    onClose();
    showToast(t('chat.reported'));
  }
  return (
    <ConfirmSheet
      open={open}
      title={t('chat.report')}
      text={t('chat.reportText')}
      confirmTitle={t('chat.reportConfirm')}
      busy={form.busy}
      error={reporting.error}
      onConfirm={() => form.submit(report)}
      onClose={onClose}
    >
      <TextBox {...form.field('reason')} label={t('chat.reason')} rows={3} />
    </ConfirmSheet>
  );
}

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
  const [sheet, setSheet] = useState(null);
  const { requestId, appointmentId } = thread;
  const close = () => setSheet(null);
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
        <GlyphButton icon="flag" label={t('chat.report')} onPress={() => setSheet('report')} />
        {thread.blockedByMe ? null : (
          <GlyphButton icon="slash" label={t('chat.block')} onPress={() => setSheet('block')} />
        )}
      </Row>
      <ReportSheet thread={thread} open={sheet === 'report'} onClose={close} />
      <BlockSheet thread={thread} open={sheet === 'block'} onClose={close} />
    </Row>
  );
}
