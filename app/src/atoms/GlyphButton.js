import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, useColors } from '../theme';
import { CountBubble } from './CountBubble';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

/** A button that shows only an icon, so `label` is required. `fill` is a colour's name. */
export function GlyphButton({
  icon,
  label,
  tone = 'inkSoft',
  fill,
  size = SIZE.touch,
  count,
  disabled,
  style,
  ...rest
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const look = { width: size, height: size, backgroundColor: colors[fill] };
  return (
    <Tappable
      {...rest}
      label={count ? t('parts.unread', { label, amount: count }) : label}
      disabled={disabled}
      style={[styles.button, look, disabled && styles.disabled, style]}
    >
      <Glyph name={icon} size={size / 2} tone={tone} />
      <CountBubble count={count} style={styles.count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: 2, right: 0 },
});
