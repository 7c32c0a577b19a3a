import { useId, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SPACE, TYPE, useColors } from '../theme';
import { Field, FieldBox } from './Field';

/** `onChange` gets the text. Other props go to the TextInput; `hideLabel` keeps the label for screen readers only. */
export function TextBox({
  label,
  hideLabel,
  optional,
  hint,
  error,
  icon,
  after,
  value,
  onChange,
  onFocus,
  onBlur,
  rows,
  maxHeight,
  style,
  ...input
}) {
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const track = (isFocused, report) => () => {
    setFocused(isFocused);
    report?.();
  };
  return (
    <Field label={!hideLabel && label} optional={optional} hint={hint} error={error} noteId={noteId} style={style}>
      <FieldBox icon={icon} focused={focused} error={error}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          dataSet={{ focus: 'own' }}
          multiline={Boolean(rows)}
          placeholderTextColor={colors.inkFaint}
          {...input}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={track(true, onFocus)}
          onBlur={track(false, onBlur)}
          style={[
            styles.input,
            rows && [styles.long, { minHeight: rows * 22 + 2 * SPACE.md }],
            { color: colors.ink, maxHeight },
          ]}
        />
        {after}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...TYPE.input, flex: 1, minWidth: 0, paddingVertical: SPACE.md, paddingHorizontal: 0 },
  long: { textAlignVertical: 'top' },
});
