import { useTranslation } from 'react-i18next';
import { StatusPill } from '../atoms/StatusPill';

/** On an appointment's card: whose answer a requested change waits for, or nothing. */
export function WaitingPill({ appointment: { waitingOn }, viewer }) {
  const { t } = useTranslation();
  if (!waitingOn?.length) return null;
  const mine = waitingOn.includes(viewer);
  const text = t(`visitSteps.waiting.on.${mine ? 'you' : waitingOn[0]}`);
  return <StatusPill icon="calendar-sync-outline" tone={mine ? 'amber' : 'neutral'} text={text} />;
}
