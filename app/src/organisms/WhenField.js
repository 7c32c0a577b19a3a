import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../atoms/ActionButton';
import { useFormat } from '../i18n/format';
import { FieldButton } from '../molecules/FieldButton';
import { useScheme } from '../theme';
import { Sheet } from './Sheet';

// The picker speaks in Dates on the phone's own clock. Only their wall-clock fields are read, so no zone leaks out.
const MODES = {
  date: { icon: 'calendar', pattern: 'YYYY-MM-DD', display: 'inline', toDate: (day) => dayjs(`${day}T12:00`).toDate() },
  time: { icon: 'clock', pattern: 'HH:mm', display: 'spinner', toDate: (time) => dayjs(`2024-01-15T${time}`).toDate() },
};

/** The platform's own picker. `mode` is `date` (YYYY-MM-DD, within `min` and `max`) or `time` (HH:mm). */
export function WhenField({ mode, value, onChange, min, max, onBlur: _onBlur, ...field }) {
  const { t } = useTranslation();
  const format = useFormat();
  const scheme = useScheme();
  const [draft, setDraft] = useState(null);
  const { icon, pattern, display, toDate } = MODES[mode];
  const range = { mode, minimumDate: min ? toDate(min) : undefined, maximumDate: max ? toDate(max) : undefined };

  function finish(date) {
    setDraft(null);
    onChange(date && dayjs(date).format(pattern));
  }

  function open() {
    const start = value || min ? toDate(value || min) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...range,
      value: start,
      is24Hour: true,
      neutralButton: field.optional ? { label: t('common.clear') } : undefined,
      onChange: ({ type }, date) => type !== 'dismissed' && finish(type === 'set' ? date : undefined),
    });
  }

  const footer = (
    <>
      <ActionButton title={t('common.done')} onPress={() => finish(draft)} />
      {field.optional ? (
        <ActionButton variant="quiet" title={t('common.clear')} onPress={() => finish(undefined)} />
      ) : null}
    </>
  );
  return (
    <>
      <FieldButton
        {...field}
        icon={icon}
        text={value && mode === 'date' ? format.fullDate(value) : value}
        onPress={open}
      />
      <Sheet open={Boolean(draft)} title={field.label} onClose={() => setDraft(null)} footer={footer}>
        <DateTimePicker
          {...range}
          value={draft}
          display={display}
          locale={format.language}
          themeVariant={scheme}
          onChange={(_, date) => setDraft(date)}
        />
      </Sheet>
    </>
  );
}
