import { StyleSheet, Text } from 'react-native';
import { cappedType, TYPE, useColors } from '../theme';

/** All text. `variant` is a key of TYPE, `tone` a colour's name, and `level` makes it a heading (the bar holds 1). */
export function Txt({ variant = 'body', tone = 'ink', level, center, style, ...rest }) {
  const colors = useColors();
  const heading = level && { role: 'heading', 'aria-level': level };
  return (
    <Text
      {...heading}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        cappedType(TYPE[variant], rest.maxFontSizeMultiplier),
        center && styles.center,
        { color: colors[tone] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, text: { flexShrink: 1 }, center: { textAlign: 'center' } });
