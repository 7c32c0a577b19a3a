import { useTranslation } from 'react-i18next';
import { Surface } from '../../atoms/Surface';
import { useReviewPrompt } from '../../hooks/visits';
import { useFormat } from '../../i18n/format';
import { ListRow } from '../../molecules/ListRow';
import { openScreen } from '../../navigation/routes';

/** Home's invitation to review the latest completed visit, or nothing. */
export function ReviewPrompt() {
  const { t } = useTranslation();
  const format = useFormat();
  const prompt = useReviewPrompt().data?.prompt;
  if (!prompt) return null;
  return (
    <Surface onPress={() => openScreen('AppointmentDetail', { appointmentId: prompt.appointmentId })}>
      <ListRow
        icon="star"
        tone="amber"
        title={t('visitSteps.review.title')}
        detail={`${prompt.expertName} · ${format.day(prompt.startsAt)}`}
        note={t('visitSteps.actions.review')}
      />
    </Surface>
  );
}
