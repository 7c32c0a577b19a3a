import { useId, useState } from 'react';
import { isCalendarDay } from '#rules/time.js';
import { Field, FieldBox } from '../atoms/Field';
import { useFormat } from '../i18n/format';
import { TYPE, useColors } from '../theme';

export function WhenField({ mode, value, onChange, onBlur, min, max, disabled, placeholder: _placeholder, ...field }) {
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const format = useFormat();
  // The browser orders day and month by its own language, so the date is also spelled out.
  const hint = field.hint ?? (isCalendarDay(value) ? format.fullDate(value) : undefined);
  return (
    <Field {...field} label={!field.hideLabel && field.label} hint={hint} noteId={noteId}>
      <FieldBox focused={focused} error={field.error}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          aria-describedby={field.error || hint ? noteId : undefined}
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
