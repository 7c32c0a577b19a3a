import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestModes } from '#rules/categories.js';
import { Field } from '../../../../atoms/Field';
import { Row } from '../../../../atoms/Flex';
import { Glyph } from '../../../../atoms/Glyph';
import { Tappable } from '../../../../atoms/Tappable';
import { Txt } from '../../../../atoms/Txt';
import { MODE_ICONS } from '../../../../constants/looks';
import { RADIUS, SPACE, useColors } from '../../../../theme';
import { wordsFrom } from '../../molecules/textWidth';

/** On a phone the first two stand side by side as equals, and a third goes under them. */
export function ModeCards({ category, value, onChange, error }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Field error={error}>
      <Row wrap role="radiogroup" aria-label={t('newRequest.where')} style={styles.cards}>
        {requestModes(category).map((mode) => {
          const chosen = mode === value;
          const look = {
            borderColor: colors[chosen ? 'brand' : error ? 'red' : 'outline'],
            backgroundColor: colors[chosen ? 'brandTint' : 'card'],
          };
          return (
            <Tappable
              key={mode}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(mode)}
              style={[styles.card, look]}
            >
              <Row>
                <Glyph name={MODE_ICONS[mode]} tone="brand" />
                <Txt variant="strong" style={styles.name}>
                  {t(`modes.${mode}`)}
                </Txt>
                <Glyph
                  name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                  size={18}
                  tone={chosen ? 'brand' : 'inkFaint'}
                />
              </Row>
              <Txt variant="caption" tone="inkSoft">
                {t(`newRequest.modeLines.${mode}`)}
              </Txt>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: {
    ...wordsFrom(140),
    gap: SPACE.xs,
    padding: SPACE.cards,
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
  },
  name: { flexGrow: 1 },
});
