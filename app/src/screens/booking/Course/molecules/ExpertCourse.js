import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../../atoms/StatusPill';
import { Surface } from '../../../../atoms/Surface';
import { useFormat } from '../../../../i18n/format';
import { ListRow } from '../../../../molecules/ListRow';
import { openScreen } from '../../../../navigation/routes';
import { Page } from '../../../../organisms/Page';
import { needsNewTime, useOfferWords } from '../../../jobs/molecules/offerWords';
import { joined, RequestBrief } from '../../../jobs/molecules/RequestBrief';
import { WithPriceList } from '../../../jobs/molecules/WithPriceList';
import { AnswerForm } from './AnswerForm';
import { DateList } from './DateList';

export function ExpertCourse({ course }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useOfferWords();
  const { requests } = course;
  const waiting = useMemo(() => requests.filter((request) => !request.offer), [requests]);

  const offerRow = ({ id, offer }) => (
    <ListRow
      title={format.day(offer.proposedAt)}
      detail={joined(words.hours(offer.proposedAt, offer.durationMin), format.lira(offer.priceTRY))}
      after={
        needsNewTime(offer) ? (
          <StatusPill tone="amber" text={t('course.needsTime')} />
        ) : (
          <StatusPill status={offer.status} />
        )
      }
      onPress={() => openScreen('SendOffer', { requestId: id })}
    />
  );
  const answered = (
    <DateList title={t('course.yourOffers')} requests={requests.filter(({ offer }) => offer)} renderRow={offerRow} />
  );
  const brief = (
    <Surface>
      <RequestBrief request={{ ...requests[0], windowEnd: requests.at(-1).windowEnd }} />
    </Surface>
  );
  if (!waiting.length) {
    return (
      <Page>
        {brief}
        {answered}
      </Page>
    );
  }
  return (
    <WithPriceList request={waiting[0]}>
      {(profile) => (
        <AnswerForm course={course} requests={waiting} profile={profile} brief={brief}>
          {answered}
        </AnswerForm>
      )}
    </WithPriceList>
  );
}
