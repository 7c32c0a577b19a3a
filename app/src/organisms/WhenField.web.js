import { useId, useState } from 'react';
import { Field, FieldBox } from '../atoms/Field';
import { TYPE, useColors } from '../theme';

export function WhenField({ mode, value, onChange, onBlur, min, max, disabled, placeholder: _placeholder, ...field }) {
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field} noteId={noteId}>
      <FieldBox focused={focused} error={field.error}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          aria-describedby={field.error || field.hint ? noteId : undefined}
          data-focus="own"
          value={value ?? ''}
          min={min}
          max={max}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value || undefined)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={{ ...INPUT, color: colors.ink }}
        />
      </FieldBox>
    </Field>
  );
}

const INPUT = {
  ...TYPE.input,
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};
