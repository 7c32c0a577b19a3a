import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';

// Two figures side by side, on a grid of 32.
const SHAPES = [
  { left: 8.6, top: 7.6, width: 6.8, height: 6.8, round: true },
  { left: 6.5, top: 16, width: 11, height: 9 },
  { left: 19.7, top: 10.8, width: 5.4, height: 5.4, round: true, faint: true },
  { left: 18.6, top: 17.6, width: 7.6, height: 7.4, faint: true },
];

export function BrandMark({ size = 36 }) {
  const colors = useColors();
  const unit = size / 32;
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: 9 * unit, backgroundColor: colors.brand }}>
      {SHAPES.map(({ left, top, width, height, round, faint }) => {
        const radius = (width * unit) / 2;
        const box = { left: left * unit, top: top * unit, width: width * unit, height: height * unit };
        const corners = round
          ? { borderRadius: radius }
          : { borderTopLeftRadius: radius, borderTopRightRadius: radius };
        return (
          <View
            key={left}
            style={[styles.shape, faint && styles.faint, box, corners, { backgroundColor: colors.onBrand }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ shape: { position: 'absolute' }, faint: { opacity: 0.7 } });
