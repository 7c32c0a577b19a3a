import { useTranslation } from 'react-i18next';
import { Surface } from '../../../../atoms/Surface';
import { useFormat } from '../../../../i18n/format';
import { FactRow } from '../../../../molecules/FactRow';

/** How the price divides when `refundTRY` goes back. */
export function RefundFacts({ visit, role, refundTRY }) {
  const { t } = useTranslation();
  const { lira } = useFormat();
  return (
    <Surface gap="sm">
      <FactRow label={t('visitSteps.money.paid')} value={lira(visit.priceTRY)} />
      <FactRow label={t('visitSteps.money.kept', { context: role })} value={lira(visit.priceTRY - refundTRY)} />
      <FactRow total label={t('visitSteps.money.refund', { context: role })} value={lira(refundTRY)} />
    </Surface>
  );
}
