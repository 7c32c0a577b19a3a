import { useMemo, useState } from 'react';
import { freeStarts } from '#rules/calendar.js';
import { timeOfDay } from '#rules/offerTimes.js';
import { dayOf, dayStart, millis } from '#rules/time.js';
import { useNow } from '../../../utils/useNow';

const sinceMidnight = (instant) => millis(instant) - dayStart(dayOf(instant));

/**
 * The expert's start for each date. One usual hour serves all of them, at first that of the earlier visit. A date may be
 * given its own start or be left out, and has none while its hour is not free.
 */
export function useTimetable({ calendar, earlier }, requests, durationMin) {
  const now = useNow(60_000);
  const { preferredTimes, windowStart } = requests[0];
  const welcome = !preferredTimes.length || preferredTimes.includes(timeOfDay(earlier.startsAt));
  const [hour, setHour] = useState(welcome ? sinceMidnight(earlier.startsAt) : NaN);
  const [own, setOwn] = useState({});
  const free = useMemo(
    () => requests.map((request) => freeStarts(request.windowStart, durationMin, calendar, now)),
    [requests, durationMin, calendar, now],
  );
  const dates = requests.map((request, index) => {
    const wanted = request.id in own ? own[request.id] : dayStart(request.windowStart) + hour;
    const starts = free[index];
    return { ...request, starts, leftOut: wanted === null, start: starts.find((start) => start === wanted) };
  });
  const onFirstDay = (time) => dayStart(windowStart) + time;
  return {
    dates,
    /** `start` is null to leave the date out. */
    setStart: (id, start) => setOwn({ ...own, [id]: start && millis(start) }),
    usualHour: {
      starts: [...new Set(free.flat().map(sinceMidnight))].sort((a, b) => a - b).map(onFirstDay),
      value: onFirstDay(hour) || undefined,
      onChange: (start) => setHour(sinceMidnight(start)),
    },
  };
}
