// The starts that an expert can offer for a request, and how they are sorted for choosing.
import { freeStarts } from './calendar.js';
import { addDays, dayOf, wallClock } from './time.js';

export function timeOfDay(instant) {
  const hour = wallClock(instant).hour();
  if (hour < 6 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** The free starts of each day of the window that has any, as a Map in the order of days. */
export function startsByDay({ windowStart, windowEnd }, durationMin, calendar, now) {
  const days = new Map();
  const today = dayOf(now);
  for (let day = windowStart > today ? windowStart : today; day <= windowEnd; day = addDays(day, 1)) {
    const starts = freeStarts(day, durationMin, calendar, now);
    if (starts.length) days.set(day, starts);
  }
  return days;
}

/** The first day with a start at a time that the client prefers, or else simply the first. */
export function likeliestDay(days, preferredTimes) {
  const suits = (day) => days.get(day).some((start) => preferredTimes.includes(timeOfDay(start)));
  return [...days.keys()].find(suits) ?? [...days.keys()][0];
}
