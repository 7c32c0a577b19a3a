import { useTranslation } from 'react-i18next';
import { disputeDeadline, inDispute } from '#rules/states/appointment.js';
import { useFormat } from '../../../../i18n/format';
import { Notice } from '../../../../molecules/Notice';

/** Says that staff are looking, or asks the client whether the outcome is right while they can still object. */
export function VisitStanding({ visit, role, actions, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (inDispute(visit)) {
    const cause = visit.disputedBy === 'system' ? 'unanswered' : 'reported';
    return (
      <Notice
        tone="amber"
        icon="scale-balance"
        title={t('visitSteps.standing.disputed')}
        text={t(`visitSteps.standing.${cause}`)}
      />
    );
  }
  if (role !== 'client' || visit.status === 'confirmed' || visit.reviewed || !actions.includes('dispute')) return null;
  const absent = t('visitSteps.standing.expertAbsent');
  return (
    <Notice
      icon="help-circle"
      title={t(`visitSteps.standing.${visit.status}`)}
      text={t('visitSteps.standing.objectBy', { until: format.dateTime(disputeDeadline(visit)) })}
      action={{ title: absent, variant: 'outline', onPress: () => onOpen({ action: 'dispute', reason: `${absent}.` }) }}
    />
  );
}
