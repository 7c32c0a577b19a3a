import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '../constants/looks';
import { RADIUS, SPACE, useColors } from '../theme';
import { Glyph } from './Glyph';
import { Txt } from './Txt';

/** Give a record's `status` for its usual words and tone, or a `text` and `tone` of your own. */
export function StatusPill({ status, text, tone = STATUS_TONES[status] ?? 'neutral', icon, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon ? <Glyph name={icon} size={14} tone={tone} /> : null}
        <Txt variant="label" tone={tone}>
          {text ?? t(`statuses.${status}`)}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The holder takes the parent's alignment, and the pill keeps its own width in a row and a column alike.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
  },
});
