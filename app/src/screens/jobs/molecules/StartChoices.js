import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { timeOfDay } from '#rules/offerTimes.js';
import { TIMES_OF_DAY } from '#rules/schemas/request.js';
import { Field } from '../../../atoms/Field';
import { Column } from '../../../atoms/Flex';
import { Segments } from '../../../molecules/Segments';
import { TimeChoices } from '../../../molecules/TimeChoices';

/** A day's free starts, a part of the day at a time. It opens on the chosen start, or on what the client prefers. */
export function StartChoices({ label, starts, preferredTimes, value, onChange, error }) {
  const { t } = useTranslation();
  const [browsed, setBrowsed] = useState();
  const parts = TIMES_OF_DAY.filter((part) => starts.some((start) => timeOfDay(start) === part));
  const part = [browsed, value && timeOfDay(value), ...preferredTimes, ...parts].find((each) => parts.includes(each));
  const options = parts.map((each) => ({ value: each, label: t(`offering.parts.${each}`) }));
  return (
    <Column gap="sm">
      <Field label={label}>
        {parts.length > 1 ? <Segments label={label} options={options} value={part} onChange={setBrowsed} /> : null}
      </Field>
      <TimeChoices
        times={starts.filter((start) => timeOfDay(start) === part)}
        value={value}
        onChange={onChange}
        error={error}
      />
    </Column>
  );
}
