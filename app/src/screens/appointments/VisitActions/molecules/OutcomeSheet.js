import { useTranslation } from 'react-i18next';
import { cancellationRefund, clientRefund } from '#rules/states/appointment.js';
import { useVisitAction } from '../../../../hooks/visits';
import { ConfirmSheet } from '../../../../organisms/ConfirmSheet';
import { showToast } from '../../../../utils/toast';
import { RefundFacts } from './RefundFacts';

const REFUNDS = { cancel: cancellationRefund, noShow: clientRefund };

/** The expert confirms a cancellation, a completion or a no-show, none of which can be undone. */
export function OutcomeSheet({ visit, role, now, action, onClose }) {
  const { t } = useTranslation();
  const end = useVisitAction(visit.id, action);
  function onSuccess() {
    showToast(t(`visitSteps.${action}.done`));
    onClose();
  }
  return (
    <ConfirmSheet
      open
      title={t(`visitSteps.${action}.title`)}
      text={t(`visitSteps.${action}.text`)}
      confirmTitle={t(`visitSteps.${action}.confirm`)}
      cancelTitle={t('common.back')}
      danger={action !== 'complete'}
      busy={end.isPending}
      error={end.error}
      onConfirm={() => end.mutate(undefined, { onSuccess })}
      onClose={onClose}
    >
      {REFUNDS[action] ? <RefundFacts visit={visit} role={role} refundTRY={REFUNDS[action](visit, now)} /> : null}
    </ConfirmSheet>
  );
}
