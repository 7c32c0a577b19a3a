import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, FieldBox } from '../atoms/Field';
import { Glyph } from '../atoms/Glyph';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { RADIUS, SPACE } from '../theme';

/** Looks like a field and opens a picker. */
export function FieldButton({ label, text, placeholder, icon, error, disabled, onPress, ...field }) {
  const { t } = useTranslation();
  const shown = text || placeholder || t('common.choose');
  return (
    <Field {...field} label={!field.hideLabel && label} error={error}>
      <Tappable
        label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, disabled && styles.disabled]}
      >
        <FieldBox icon={icon} error={error}>
          <Txt variant="input" tone={text ? 'ink' : 'inkFaint'} style={styles.text}>
            {shown}
          </Txt>
          <Glyph name="chevron-down" size={18} tone="inkFaint" />
        </FieldBox>
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  text: { flex: 1, paddingVertical: SPACE.md },
  disabled: { opacity: 0.5 },
});
