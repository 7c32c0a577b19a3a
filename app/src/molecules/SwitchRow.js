import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../theme';
import { ListRow } from './ListRow';

/** The whole row is the switch, which makes a far larger target than the platform's own control. */
export function SwitchRow({ value, onChange, disabled, ...row }) {
  const colors = useColors();
  const track = (
    <View style={[styles.track, value && styles.on, { backgroundColor: value ? colors.brand : colors.inkFaint }]}>
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      after={track}
      style={disabled && styles.disabled}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
  disabled: { opacity: 0.45 },
});
