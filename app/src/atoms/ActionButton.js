import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, useColors } from '../theme';
import { Glyph } from './Glyph';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const VARIANTS = {
  solid: { fill: 'brand', text: 'onBrand' },
  outline: { edge: 'brand', text: 'brand' },
  quiet: { edge: 'hairline', text: 'inkSoft' },
  link: { text: 'brand' },
  red: { fill: 'red', text: 'onBrand' },
  quietRed: { edge: 'hairline', text: 'red' },
  green: { fill: 'green', text: 'onBrand' },
  glass: { fill: 'glass', edge: 'glassEdge', text: 'onBrand' },
};

export function ActionButton({ title, icon, variant = 'solid', size = 'regular', busy, disabled, style, ...rest }) {
  const colors = useColors();
  const { fill, edge, text } = VARIANTS[variant];
  const look = { backgroundColor: colors[fill] ?? 'transparent', borderColor: colors[edge] ?? 'transparent' };
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], look, disabled && styles.disabled, style]}
    >
      {busy ? <Spinner inline tone={text} /> : icon ? <Glyph name={icon} size={18} tone={text} /> : null}
      <Txt variant={size === 'small' ? 'label' : 'heading'} tone={text} center>
        {title}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    paddingVertical: SPACE.sm,
  },
  regular: { minHeight: 48, paddingHorizontal: SPACE.lg },
  small: { minHeight: SIZE.touch, paddingHorizontal: SPACE.md },
  disabled: { opacity: 0.45 },
});
