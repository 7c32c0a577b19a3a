import { addDays, weekdayOf } from '#rules/time.js';
import { toggled } from './lists';

export const monthOf = (day) => `${day.slice(0, 7)}-01`;

export const monthAfter = (month) => monthOf(addDays(month, 31));

export const monthBefore = (month) => monthOf(addDays(month, -1));

/** A month as Monday-first weeks, with null for the days of its neighbours. */
export function weeksOf(month) {
  const monday = addDays(month, 1 - weekdayOf(month));
  const dayAt = (index) => (monthOf(addDays(monday, index)) === month ? addDays(monday, index) : null);
  const weeks = Array.from({ length: 6 }, (_, week) => Array.from({ length: 7 }, (_, day) => dayAt(week * 7 + day)));
  return weeks.filter((week) => week.some(Boolean));
}

/** For each way of choosing: the days that stand out, and the value after a tap. */
export const DAY_CHOICES = {
  single: { marked: (day) => (day ? [day] : []), tap: (_, day) => day },
  multiple: { marked: (days) => days ?? [], tap: (days, day) => toggled(days ?? [], day).sort() },
  range: {
    marked: (range) => [range?.start, range?.end].filter(Boolean),
    // One tap is already a whole range of one day, and a later day then extends it.
    tap: (range, day) => ({
      start: range?.start && range.start === range.end && day > range.start ? range.start : day,
      end: day,
    }),
  },
};
