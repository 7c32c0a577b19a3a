import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportSchema } from '#rules/schemas/report.js';
import { GlyphButton } from '../../atoms/GlyphButton';
import { TextBox } from '../../atoms/TextBox';
import { useForm } from '../../hooks/form';
import { useReporting } from '../../hooks/reports';
import { ConfirmSheet } from '../../organisms/ConfirmSheet';
import { showToast } from '../../utils/toast';

/** Reports a review, given `{ reviewId }`, or a thread, given `{ requestId, expertId }`. */
export function ReportButton({ subject }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useForm(reportSchema, { reason: '' });
  const reporting = useReporting(subject);
  const kind = subject.reviewId ? 'review' : 'chat';

  async function report(body) {
    await reporting.mutateAsync(body);
    setOpen(false);
    form.reset();
    showToast(t('reports.received'));
  }

  return (
    <>
      <GlyphButton icon="flag" label={t(`reports.${kind}.title`)} onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title={t(`reports.${kind}.title`)}
        text={t(`reports.${kind}.text`)}
        confirmTitle={t('reports.send')}
        busy={form.busy}
        error={reporting.error}
        onConfirm={() => form.submit(report)}
        onClose={() => setOpen(false)}
      >
        <TextBox {...form.field('reason')} label={t('reports.reason')} rows={3} />
      </ConfirmSheet>
    </>
  );
}
