import { useTranslation } from 'react-i18next';
import { Surface } from '../../../../atoms/Surface';
import { useFormat } from '../../../../i18n/format';
import { ListRow } from '../../../../molecules/ListRow';
import { Section } from '../../../../molecules/Section';

const LOOKS = {
  booked: { icon: 'calendar-check-outline', tone: 'brand' },
  cancel_asked: { icon: 'message-circle', tone: 'amber' },
  reschedule_asked: { icon: 'message-circle', tone: 'amber' },
  agreed: { icon: 'thumbs-up', tone: 'brand' },
  withdrawn: { icon: 'rotate-ccw', tone: 'neutral' },
  moved: { icon: 'calendar-sync-outline', tone: 'brand' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'red' },
  completed: { icon: 'check-circle', tone: 'green' },
  no_show: { icon: 'user-x', tone: 'red' },
  disputed: { icon: 'flag', tone: 'amber' },
  settled: { icon: 'scale-balance', tone: 'violet' },
  reviewed: { icon: 'star', tone: 'amber' },
};

export function VisitHistory({ history }) {
  const { t } = useTranslation();
  const format = useFormat();
  function factsOf({ kind, status, startsAt, refundTRY, rating, note }) {
    const facts = [
      kind === 'settled' && t(`statuses.${status}`),
      startsAt && format.dateTime(startsAt),
      refundTRY > 0 && t('visitSteps.history.refund', { amount: format.lira(refundTRY) }),
      rating && t('parts.stars', { count: rating }),
      note && `“${note}”`,
    ];
    return facts.filter(Boolean).join(' · ');
  }
  return (
    <Section title={t('visitSteps.history.title')}>
      <Surface role="list">
        {[...history].reverse().map((event) => (
          <ListRow
            key={event.id}
            role="listitem"
            {...LOOKS[event.kind]}
            title={t(`visitSteps.history.${event.kind}`)}
            detail={`${t(`visitSteps.actors.${event.actor}`)} · ${format.shortDate(event.createdAt)}, ${format.time(event.createdAt)}`}
            note={factsOf(event)}
          />
        ))}
      </Surface>
    </Section>
  );
}
