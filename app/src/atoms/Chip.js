import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, useColors } from '../theme';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

/** One choice. Give it `role` radio or checkbox to say `chosen` aloud; without, it is a plain button. */
export function Chip({ title, icon, chosen, role, disabled, style, ...rest }) {
  const colors = useColors();
  const tone = chosen ? 'onBrand' : 'ink';
  const look = {
    backgroundColor: chosen ? colors.brand : colors.card,
    borderColor: chosen ? colors.brand : colors.outline,
  };
  return (
    <Tappable
      {...rest}
      role={role}
      aria-checked={role && Boolean(chosen)}
      disabled={disabled}
      style={[styles.chip, look, disabled && styles.disabled, style]}
    >
      {icon ? <Glyph name={icon} size={16} tone={chosen ? tone : 'inkSoft'} /> : null}
      <Txt variant="strong" tone={tone}>
        {title}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  disabled: { opacity: 0.4 },
});
