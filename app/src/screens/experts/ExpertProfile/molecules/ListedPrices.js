import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { servicesOf } from '#rules/services.js';
import { Divider } from '../../../../atoms/Divider';
import { Surface } from '../../../../atoms/Surface';
import { Txt } from '../../../../atoms/Txt';
import { useFormat } from '../../../../i18n/format';
import { ListRow } from '../../../../molecules/ListRow';
import { Section } from '../../../../molecules/Section';

/** The prices of the categories in which the expert is approved, in the catalogue's order. */
export function ListedPrices({ expert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const priceOf = new Map(expert.basePrices.map((row) => [row.service, row.priceTRY]));
  const services = expert.categories.flatMap(servicesOf).filter(({ id }) => priceOf.has(id));
  if (!services.length) return null;
  const profession = ({ category }) => (expert.categories.length > 1 ? `${t(`categories.${category}`)} · ` : '');
  return (
    <Section title={t('experts.prices')} hint={t('experts.pricesHint')}>
      <Surface gap="cards">
        {services.map((service, index) => (
          <Fragment key={service.id}>
            {index ? <Divider /> : null}
            <ListRow
              title={service.name[format.language]}
              detail={profession(service) + format.duration(service.durationMin)}
              after={<Txt variant="heading">{format.lira(priceOf.get(service.id))}</Txt>}
            />
          </Fragment>
        ))}
      </Surface>
    </Section>
  );
}
