import { Chip } from '../atoms/Chip';
import { Field } from '../atoms/Field';
import { Row } from '../atoms/Flex';
import { toggled } from '../utils/lists';

/**
 * `options` are `{ value, label, icon?, disabled? }`. With `multiple` the value is a list. An `optional` single
 * choice is cleared by a second tap.
 */
export function ChoiceChips({
  label,
  hideLabel,
  options,
  value,
  onChange,
  multiple,
  optional,
  hint,
  error,
  chipStyle,
}) {
  const chosen = multiple ? (value ?? []) : [value];
  const after = (picked) => (multiple ? toggled(chosen, picked) : optional && picked === value ? undefined : picked);
  return (
    <Field label={!hideLabel && label} optional={optional} hint={hint} error={error}>
      <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            title={option.label}
            icon={option.icon}
            disabled={option.disabled}
            chosen={chosen.includes(option.value)}
            onPress={() => onChange(after(option.value))}
            style={chipStyle}
          />
        ))}
      </Row>
    </Field>
  );
}
