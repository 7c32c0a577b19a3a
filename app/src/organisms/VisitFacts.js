import { useTranslation } from 'react-i18next';
import { shareOf } from '#rules/money.js';
import { freeCancellationEnd } from '#rules/states/offer.js';
import { dayOf, spanOf } from '#rules/time.js';
import { MODE_ICONS } from '../constants/looks';
import { useFormat } from '../i18n/format';
import { ListRow } from '../molecules/ListRow';
import { useNow } from '../utils/useNow';

export function VisitTimeRow({ startsAt, durationMin }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, end } = spanOf(startsAt, durationMin);
  const until = dayOf(end) === dayOf(start) ? format.time(end) : `${format.shortDate(end)} ${format.time(end)}`;
  return (
    <ListRow
      icon="calendar"
      title={`${format.fullDate(start)}, ${format.time(start)} – ${until}`}
      detail={`${format.duration(durationMin)} · ${t('time.zone')}`}
    />
  );
}

/** A home's street address with its district and city. A clinic's address is written whole by its expert. */
export const placeOf = ({ mode, address, district, city }) =>
  mode === 'home' ? [address, district, city].filter(Boolean).join(', ') : address;

export function VisitPlaceRow({ visit }) {
  const { t } = useTranslation();
  const { mode } = visit;
  return (
    <ListRow
      icon={MODE_ICONS[mode]}
      title={t(`modes.${mode}`)}
      detail={mode === 'video' ? t('visit.videoPlace') : placeOf(visit)}
    />
  );
}

/** Until when cancelling is free, and what comes back after that. */
export function CancellationRow({ startsAt, priceTRY, lateRefundPercent: percent, lateTerms }) {
  const { t } = useTranslation();
  const format = useFormat();
  const deadline = freeCancellationEnd(startsAt);
  const stillFree = useNow() < deadline && !lateTerms;
  if (percent === 100)
    return (
      <ListRow icon="shield-check-outline" tone="green" title={t('visit.freeAlways')} detail={t('visit.fullRefund')} />
    );
  return (
    <ListRow
      icon={stillFree ? 'shield-check-outline' : 'alert-triangle'}
      tone={stillFree ? 'green' : 'amber'}
      title={stillFree ? t('visit.freeUntil', { when: format.dateTime(deadline) }) : t('visit.freeOver')}
      detail={
        percent
          ? t('visit.partRefund', { amount: format.lira(shareOf(priceTRY, percent)), percent })
          : t('visit.noRefund')
      }
    />
  );
}
