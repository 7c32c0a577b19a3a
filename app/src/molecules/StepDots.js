import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../atoms/Flex';
import { Glyph } from '../atoms/Glyph';
import { Txt } from '../atoms/Txt';
import { RADIUS, useColors } from '../theme';

/** `steps` are their names, and `current` counts from 0. */
export function StepDots({ steps, current }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('parts.step', { step: current + 1, total: steps.length, name: steps[current] });
  return (
    <Row top accessible role="img" aria-label={label}>
      {steps.map((name, index) => {
        const fill = index < current ? 'green' : index === current ? 'brand' : 'neutralTint';
        return (
          <Column key={name} gap="xs" grow center>
            <View style={[styles.dot, { backgroundColor: colors[fill] }]}>
              {index < current ? (
                <Glyph name="check" size={16} tone="onBrand" />
              ) : (
                <Txt variant="label" tone={index === current ? 'onBrand' : 'neutral'}>
                  {index + 1}
                </Txt>
              )}
            </View>
            <Txt variant="label" tone={index === current ? 'ink' : 'inkSoft'} center style={styles.name}>
              {name}
            </Txt>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { minWidth: 32, minHeight: 32, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
  name: { maxWidth: '100%' },
});
