import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { priceScale } from '#rules/offerChoice.js';
import { Column } from '../../../../atoms/Flex';
import { Txt } from '../../../../atoms/Txt';
import { useFormat } from '../../../../i18n/format';
import { RADIUS, useColors } from '../../../../theme';

const DOT = 14;
const percent = (share) => `${share * 100}%`;

/** The band is what the service was booked for in the city, the tick its median, and the dot this price. */
export function PriceBar({ priceTRY, guide, city }) {
  const { t } = useTranslation();
  const { lira } = useFormat();
  const colors = useColors();
  const at = priceScale(priceTRY, guide);
  const verdict = priceTRY < guide.lowTRY ? 'below' : priceTRY > guide.highTRY ? 'above' : 'within';
  const band = { left: percent(at.low), width: percent(at.high - at.low), backgroundColor: colors.outline };
  const figures = { low: lira(guide.lowTRY), high: lira(guide.highTRY), median: lira(guide.medianTRY) };
  return (
    <Column gap="xs">
      <Txt variant="label">{t(`requestDetail.guide.${verdict}`)}</Txt>
      <View aria-hidden style={styles.bar}>
        <View style={[styles.track, styles.whole, { backgroundColor: colors.hairline }]} />
        <View style={[styles.track, band]} />
        <View style={[styles.tick, { left: percent(at.median), backgroundColor: colors.inkSoft }]} />
        <View
          style={[styles.dot, { left: percent(at.price), backgroundColor: colors.brand, borderColor: colors.card }]}
        />
      </View>
      <Txt variant="caption" tone="inkSoft">
        {t('requestDetail.guide.figures', { city, amount: guide.count, ...figures })}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: DOT, justifyContent: 'center' },
  track: { position: 'absolute', height: 6, borderRadius: RADIUS.round },
  whole: { width: '100%' },
  tick: { position: 'absolute', width: 2, height: DOT - 2, marginLeft: -1 },
  dot: {
    position: 'absolute',
    width: DOT + 2,
    height: DOT + 2,
    marginLeft: -DOT / 2 - 1,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
