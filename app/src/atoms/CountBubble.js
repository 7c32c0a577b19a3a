import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../theme';
import { Txt } from './Txt';

/** A count of unread things. The control that holds it says the number in its own label. */
export function CountBubble({ count, style }) {
  const colors = useColors();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.bubble, { backgroundColor: colors.red }, style]}>
      <Txt variant="tab" tone="onBrand" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
