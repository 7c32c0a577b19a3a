import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../atoms/Flex';
import { Meter } from '../../../../atoms/Meter';
import { Surface } from '../../../../atoms/Surface';
import { Txt } from '../../../../atoms/Txt';
import { useFormat } from '../../../../i18n/format';
import { ListRow } from '../../../../molecules/ListRow';
import { Stars } from '../../../../molecules/Stars';

export function RatingSpread({ expert: { ratingAvg, ratingCount, ratingSpread } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!ratingCount) {
    return (
      <Surface>
        <ListRow icon="star-outline" tone="amber" title={t('parts.noRating')} detail={t('experts.reviewsHint')} />
      </Surface>
    );
  }
  return (
    <Surface>
      <Row wrap gap="xl">
        <Column gap="xs" center>
          <Txt variant="hero">{format.rating(ratingAvg)}</Txt>
          <Stars rating={ratingAvg} />
          <Txt variant="caption" tone="inkSoft">
            {t('parts.reviews', { count: ratingCount })}
          </Txt>
        </Column>
        <Column gap="xxs" style={styles.bars}>
          {[5, 4, 3, 2, 1].map((stars) => {
            const count = ratingSpread[stars - 1];
            return (
              <Row
                key={stars}
                accessible
                role="img"
                aria-label={`${t('parts.stars', { count: stars })}: ${t('parts.reviews', { count })}`}
              >
                <Txt variant="label" tone="inkSoft" style={styles.stars}>
                  {stars}
                </Txt>
                <Meter tone="star" share={count / ratingCount} style={styles.bar} />
                <Txt variant="caption" tone="inkSoft" style={styles.count}>
                  {count}
                </Txt>
              </Row>
            );
          })}
        </Column>
      </Row>
      <Txt variant="caption" tone="inkSoft">
        {t('experts.reviewsHint')}
      </Txt>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, flexBasis: 150 },
  bar: { flex: 1 },
  stars: { minWidth: 10 },
  count: { minWidth: 24, textAlign: 'right' },
});
