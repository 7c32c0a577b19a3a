import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_IDS } from '#rules/categories.js';
import { Column } from '../../../atoms/Flex';
import { GlyphTile } from '../../../atoms/GlyphTile';
import { Surface } from '../../../atoms/Surface';
import { Txt } from '../../../atoms/Txt';
import { CATEGORY_LOOKS } from '../../../constants/looks';
import { SPACE, useLayout } from '../../../theme';
import { textWidth } from './textWidth';

/** Three by three. With large text a tile grows to its longest word, and the rows wrap. */
export function CategoryGrid({ onPick }) {
  const { t } = useTranslation();
  const wide = useLayout().columns === 3;
  return (
    <View style={styles.grid}>
      {CATEGORY_IDS.map((category) => (
        <Surface
          key={category}
          gap={wide ? 'md' : 'xs'}
          onPress={() => onPick(category)}
          style={[styles.tile, wide ? styles.wide : styles.narrow]}
        >
          <GlyphTile {...CATEGORY_LOOKS[category]} size={wide ? 48 : 36} />
          {wide ? (
            <Column gap="xxs" grow>
              <Txt variant="strong">{t(`categories.${category}`)}</Txt>
              <Txt variant="caption" tone="inkSoft">
                {t(`categoryLines.${category}`)}
              </Txt>
            </Column>
          ) : (
            <Txt variant="label" center>
              {t(`categories.${category}`)}
            </Txt>
          )}
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, alignItems: 'center' },
  wide: { flexBasis: '30%', flexDirection: 'row' },
  narrow: { flexBasis: '30%', minWidth: textWidth(88), paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xxs },
});
