import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../atoms/ActionButton';
import { Divider } from '../../../../atoms/Divider';
import { StatusPill } from '../../../../atoms/StatusPill';
import { Surface } from '../../../../atoms/Surface';
import { Txt } from '../../../../atoms/Txt';
import { MODE_ICONS } from '../../../../constants/looks';
import { useWithdrawOffer } from '../../../../hooks/offers';
import { useFormat } from '../../../../i18n/format';
import { FactRow } from '../../../../molecules/FactRow';
import { Notice } from '../../../../molecules/Notice';
import { Section } from '../../../../molecules/Section';
import { openScreen } from '../../../../navigation/routes';
import { ConfirmSheet } from '../../../../organisms/ConfirmSheet';
import { Page } from '../../../../organisms/Page';
import { showToast } from '../../../../utils/toast';
import { needsNewTime, useOfferWords } from '../../molecules/offerWords';
import { RequestBrief } from '../../molecules/RequestBrief';

function nextStep(offer, request, onEdit) {
  if (offer.status === 'accepted') return ['offering.toJobs', () => openScreen('MyJobs')];
  if (request.status !== 'open') return ['offering.toFeed', () => openScreen('Feed')];
  if (offer.status !== 'sent') return ['offering.again', onEdit];
  return [needsNewTime(offer) ? 'offering.newTime' : 'offering.revise', onEdit];
}

/** The expert's latest offer on a request, and what became of it. */
export function SentOffer({ request, offer, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useOfferWords();
  const withdrawal = useWithdrawOffer();
  const [asking, setAsking] = useState(false);
  const [title, onPress] = nextStep(offer, request, onEdit);
  const standing = offer.status === 'sent';

  function withdrawn() {
    setAsking(false);
    showToast(t('offering.withdrawn'));
  }

  return (
    <Page footer={<ActionButton title={t(title)} onPress={onPress} />}>
      <Notice tone={standing ? 'amber' : 'brand'} text={words.trouble(offer, request)} />
      <Section title={t('offering.yours')} after={<StatusPill status={offer.status} />}>
        <Surface>
          <Txt variant="heading">{words.service(offer.service)}</Txt>
          <FactRow icon="clock" label={t('common.time')} value={words.when(offer.proposedAt, offer.durationMin)} />
          <FactRow icon={MODE_ICONS[offer.mode]} label={t('offering.mode')} value={t(`modes.${offer.mode}`)} />
          {offer.message ? <Txt tone="inkSoft">“{offer.message}”</Txt> : null}
          <Divider />
          <FactRow total label={t('offering.price')} value={format.lira(offer.priceTRY)} />
        </Surface>
      </Section>
      <Section title={t('offering.request')}>
        <Surface>
          <RequestBrief request={request} />
        </Surface>
      </Section>
      <ActionButton
        variant="outline"
        icon="message-circle"
        title={t('offering.chat')}
        onPress={() => openScreen('Chat', { requestId: request.id, expertId: offer.expertId })}
      />
      {standing ? (
        <ActionButton variant="quietRed" title={t('offering.withdraw')} onPress={() => setAsking(true)} />
      ) : null}
      <ConfirmSheet
        danger
        open={asking}
        title={t('offering.withdrawAsk')}
        text={t('offering.withdrawText')}
        confirmTitle={t('offering.withdraw')}
        busy={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={() => withdrawal.mutate(offer.id, { onSuccess: withdrawn })}
        onClose={() => setAsking(false)}
      />
    </Page>
  );
}
