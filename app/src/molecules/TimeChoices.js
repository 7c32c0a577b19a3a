import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { millis } from '#rules/time.js';
import { Field } from '../atoms/Field';
import { Txt } from '../atoms/Txt';
import { useFormat } from '../i18n/format';
import { ChoiceChips } from './ChoiceChips';

/** `times` are instants, such as `freeStarts` gives. `onChange` gets the chosen one as an ISO string. */
export function TimeChoices({ label, times, value, onChange, error }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!times.length) {
    return (
      <Field label={label} error={error}>
        <Txt tone="inkSoft">{t('parts.noTimes')}</Txt>
      </Field>
    );
  }
  return (
    <ChoiceChips
      label={label}
      hint={t('time.zone')}
      error={error}
      options={times.map((time) => ({ value: millis(time), label: format.time(time) }))}
      value={value && millis(value)}
      onChange={(time) => onChange(new Date(time).toISOString())}
      chipStyle={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { minWidth: '22.9%' } });
