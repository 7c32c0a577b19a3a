import { StyleSheet, View } from 'react-native';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { RADIUS, SIZE, SPACE, useColors } from '../theme';

/** Tabs within a screen. `options` are `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card, borderColor: colors.hairline }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.brand }]}
          >
            <Txt variant="strong" tone={chosen ? 'onBrand' : 'inkSoft'} center>
              {option.label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderWidth: 1, borderRadius: RADIUS.tile },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.chip,
  },
});
