import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { servicesOf } from '#rules/services.js';
import { Divider } from '../../../../atoms/Divider';
import { Field } from '../../../../atoms/Field';
import { Column, Row } from '../../../../atoms/Flex';
import { GlyphTile } from '../../../../atoms/GlyphTile';
import { Surface } from '../../../../atoms/Surface';
import { TextBox } from '../../../../atoms/TextBox';
import { Txt } from '../../../../atoms/Txt';
import { CATEGORY_LOOKS } from '../../../../constants/looks';
import { useFormat } from '../../../../i18n/format';

/** Every service of a category beside a price box. A service with no price is not offered. */
export function PriceEditor({ category, form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = form.values.basePrices;

  function setPrice(service, priceTRY) {
    const others = rows.filter((row) => row.service !== service);
    form.change({ basePrices: priceTRY.trim() ? [...others, { service, priceTRY }] : others });
  }

  return (
    <Surface gap="cards">
      <Row gap="md">
        <GlyphTile {...CATEGORY_LOOKS[category]} size={36} />
        <Txt variant="heading" level={4}>
          {t(`categories.${category}`)}
        </Txt>
      </Row>
      {servicesOf(category).map(({ id, name, durationMin }) => {
        const index = rows.findIndex((row) => row.service === id);
        const error = index < 0 ? undefined : form.errorOf(`basePrices[${index}]`);
        return (
          <Fragment key={id}>
            <Divider />
            <Field error={error}>
              <Row wrap gap="md">
                <Column gap="xxs" style={styles.name}>
                  <Txt variant={index < 0 ? 'body' : 'strong'}>{name[format.language]}</Txt>
                  <Txt variant="caption" tone="inkSoft">
                    {format.duration(durationMin)}
                  </Txt>
                </Column>
                <TextBox
                  hideLabel
                  icon="currency-try"
                  inputMode="numeric"
                  label={name[format.language]}
                  aria-invalid={Boolean(error)}
                  value={rows[index]?.priceTRY}
                  onChange={(text) => setPrice(id, text)}
                  style={styles.price}
                />
              </Row>
            </Field>
          </Fragment>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 }, price: { width: 128 } });
