import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, dayEnd, dayOf, dayStart, instantAt, millis } from '#rules/time.js';
import { ActionButton } from '../../../../atoms/ActionButton';
import { GlyphButton } from '../../../../atoms/GlyphButton';
import { Surface } from '../../../../atoms/Surface';
import { useFormat } from '../../../../i18n/format';
import { ListRow } from '../../../../molecules/ListRow';
import { Notice } from '../../../../molecules/Notice';
import { Section } from '../../../../molecules/Section';
import { SwitchRow } from '../../../../molecules/SwitchRow';
import { DayGrid } from '../../../../organisms/DayGrid';
import { Sheet } from '../../../../organisms/Sheet';
import { WhenField } from '../../../../organisms/WhenField';

const isMidnight = (when) => dayStart(dayOf(when)) === millis(when);

function spanText({ startsAt, endsAt }, format) {
  if (isMidnight(startsAt) && isMidnight(endsAt)) return format.dateRange(dayOf(startsAt), dayOf(millis(endsAt) - 1));
  const lastDay = dayOf(startsAt) === dayOf(endsAt) ? '' : `${format.date(endsAt)}, `;
  return `${format.date(startsAt)}, ${format.time(startsAt)} – ${lastDay}${format.time(endsAt)}`;
}

function NewSpanSheet({ today, onAdd, onClose }) {
  const { t } = useTranslation();
  const [days, setDays] = useState({ start: today, end: today });
  const [wholeDays, setWholeDays] = useState(true);
  const [from, setFrom] = useState('12:00');
  const [to, setTo] = useState('14:00');
  const last = days.end ?? days.start;
  const [start, end] = wholeDays
    ? [dayStart(days.start), dayEnd(last)]
    : [from && instantAt(days.start, from), to && instantAt(last, to)];
  const valid = Boolean(start) && end > start;
  const add = () => onAdd({ startsAt: new Date(start).toISOString(), endsAt: new Date(end).toISOString() });
  return (
    <Sheet
      open
      narrow
      title={t('availability.addBlock')}
      onClose={onClose}
      footer={<ActionButton title={t('common.add')} disabled={!valid} onPress={add} />}
    >
      <DayGrid
        mode="range"
        label={t('availability.blockDays')}
        min={today}
        max={addDays(today, 365)}
        value={days}
        onChange={setDays}
      />
      <SwitchRow title={t('availability.wholeDays')} value={wholeDays} onChange={setWholeDays} />
      {wholeDays ? null : (
        <>
          <WhenField mode="time" label={t('availability.from')} value={from} onChange={setFrom} />
          <WhenField
            mode="time"
            label={t('availability.to')}
            value={to}
            onChange={setTo}
            error={from && to && !valid ? t('fields.before_start') : undefined}
          />
        </>
      )}
    </Sheet>
  );
}

export function ClosedSpans({ value, onChange, error, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  function add(span) {
    onChange([...value, span].sort((a, b) => millis(a.startsAt) - millis(b.startsAt)));
    setAdding(false);
  }
  return (
    <Section title={t('availability.blocks')} hint={t('availability.blocksHint')}>
      <Surface>
        {value.map((span, index) => (
          <ListRow
            key={index}
            icon="calendar-remove-outline"
            tone="amber"
            title={spanText(span, format)}
            after={
              <GlyphButton
                icon="trash-2"
                label={`${t('common.remove')}: ${spanText(span, format)}`}
                onPress={() => onChange(value.filter((each) => each !== span))}
              />
            }
          />
        ))}
        <Notice tone="red" text={error} />
        <ActionButton
          variant="outline"
          size="small"
          icon="plus"
          title={t('availability.addBlock')}
          onPress={() => setAdding(true)}
        />
      </Surface>
      {adding ? <NewSpanSheet today={today} onAdd={add} onClose={() => setAdding(false)} /> : null}
    </Section>
  );
}
