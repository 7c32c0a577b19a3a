import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../theme';
import { Tappable } from './Tappable';

/** A card. With `onPress` it is one button, and so must hold no other control. */
export function Surface({ onPress, tone, selected, flush, grow, gap = 'md', style, ...rest }) {
  const colors = useColors();
  const Box = onPress ? Tappable : View;
  const look = {
    gap: flush ? 0 : SPACE[gap],
    backgroundColor: tone ? colors[`${tone}Tint`] : colors.card,
    borderColor: selected ? colors.brand : colors.hairline,
  };
  return (
    <Box
      {...rest}
      {...(onPress && { onPress })}
      style={[styles.card, flush && styles.flush, grow && styles.grow, look, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg },
  grow: { flexGrow: 1 },
  flush: { paddingVertical: SPACE.xs },
});
