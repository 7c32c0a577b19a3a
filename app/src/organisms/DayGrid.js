import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '#rules/time.js';
import { Field } from '../atoms/Field';
import { Row } from '../atoms/Flex';
import { GlyphButton } from '../atoms/GlyphButton';
import { Tappable } from '../atoms/Tappable';
import { Txt } from '../atoms/Txt';
import { useFormat } from '../i18n/format';
import { RADIUS, SIZE, SPACE, useColors } from '../theme';
import { DAY_CHOICES, monthAfter, monthBefore, monthOf, weeksOf } from '../utils/days';
import { useNow } from '../utils/useNow';

function DayCell({ day, role, marked, between, today, disabled, onPress }) {
  const colors = useColors();
  const format = useFormat();
  const look = {
    backgroundColor: marked ? colors.brand : between ? colors.brandTint : 'transparent',
    borderColor: today ? colors.brand : 'transparent',
  };
  return (
    <Tappable
      role={role}
      label={format.fullDate(day)}
      aria-checked={marked || between}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, look, disabled && styles.faded]}
    >
      <Txt
        variant={disabled ? 'body' : 'strong'}
        tone={marked ? 'onBrand' : between ? 'brand' : 'ink'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
      >
        {Number(day.slice(8))}
      </Txt>
    </Tappable>
  );
}

/**
 * A month of days. By `mode`, the value is a day (`single`), `{ start, end }` (`range`) or a sorted list of at most
 * `limit` days (`multiple`). Days outside `min` and `max`, or that `isAvailable` refuses, are faded.
 */
export function DayGrid({
  label,
  mode = 'single',
  value,
  onChange,
  min,
  max,
  limit = Infinity,
  isAvailable,
  hint,
  error,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const today = dayOf(useNow(60_000));
  const marked = DAY_CHOICES[mode].marked(value);
  const [browsed, setBrowsed] = useState(null);
  // A value set from outside, such as by a preset, brings its month into view.
  const month = browsed && browsed.first === marked[0] ? browsed.month : monthOf(marked[0] ?? min ?? today);
  const browse = (next) => setBrowsed({ month: next, first: marked[0] });

  function tap(day) {
    const next = DAY_CHOICES[mode].tap(value, day);
    setBrowsed({ month, first: DAY_CHOICES[mode].marked(next)[0] });
    onChange(next);
  }

  const closed = (day) =>
    day < min || day > max || isAvailable?.(day) === false || (marked.length >= limit && !marked.includes(day));

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.grid, { backgroundColor: colors.card, borderColor: error ? colors.red : colors.hairline }]}>
        <Row spread>
          <GlyphButton
            icon="chevron-left"
            label={t('parts.previousMonth')}
            disabled={month <= min}
            onPress={() => browse(monthBefore(month))}
          />
          <Txt variant="heading" center aria-live="polite">
            {format.month(month)}
          </Txt>
          <GlyphButton
            icon="chevron-right"
            label={t('parts.nextMonth')}
            disabled={monthAfter(month) > max}
            onPress={() => browse(monthAfter(month))}
          />
        </Row>
        <View aria-hidden style={styles.week}>
          {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
            <Txt
              key={weekday}
              variant="caption"
              tone="inkFaint"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.slot}
            >
              {format.shortWeekdayName(weekday)}
            </Txt>
          ))}
        </View>
        <View role={mode === 'single' ? 'radiogroup' : 'group'} aria-label={label}>
          {weeksOf(month).map((week) => (
            <View key={week.find(Boolean)} style={styles.week}>
              {week.map((day, index) => (
                <View key={index} style={styles.slot}>
                  {day ? (
                    <DayCell
                      day={day}
                      role={mode === 'single' ? 'radio' : 'checkbox'}
                      marked={marked.includes(day)}
                      between={mode === 'range' && day > marked[0] && day < marked[1]}
                      today={day === today}
                      disabled={closed(day)}
                      onPress={() => tap(day)}
                    />
                  ) : null}
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { maxWidth: SIZE.signIn, padding: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.card },
  week: { flexDirection: 'row', paddingVertical: 1 },
  slot: { flex: 1, minWidth: 0 },
  cell: {
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  faded: { opacity: 0.35 },
});
