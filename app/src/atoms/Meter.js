import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../theme';

/** A bar filled to `share`, from 0 to 1. With a `label` it is read aloud as progress. */
export function Meter({ share, label, tone = 'brand', style }) {
  const colors = useColors();
  const percent = Math.round(share * 100);
  const spoken = label && { role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent };
  return (
    <View {...spoken} style={[styles.track, { backgroundColor: colors.hairline }, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
