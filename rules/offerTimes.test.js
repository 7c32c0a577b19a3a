import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { timeObstacle } from './calendar.js';
import { likeliestDay, startsByDay } from './offerTimes.js';
import { insideWindow } from './states/request.js';
import { dayStart, HOUR, instantAt, spanOf } from './time.js';

const REQUEST = { windowStart: '2030-03-04', windowEnd: '2030-03-06' };
const hourNearWindow = fc.integer({ min: -24, max: 96 }).map((hours) => dayStart(REQUEST.windowStart) + hours * HOUR);

test('every start on offer lies in the window and is free', () => {
  const holds = (now, visit, durationMin) => {
    const calendar = { busy: [spanOf(visit, 180)], gapMin: 30 };
    const starts = [...startsByDay(REQUEST, durationMin, calendar, now).values()].flat();
    return starts.every(
      (start) => insideWindow(REQUEST, start) && !timeObstacle(spanOf(start, durationMin), calendar, now),
    );
  };
  fc.assert(fc.property(hourNearWindow, hourNearWindow, fc.integer({ min: 15, max: 1440 }), holds), { seed: 1 });
});

test('the form opens on the first day that still has a time the client prefers', () => {
  const days = startsByDay(REQUEST, 60, {}, instantAt('2030-03-04', '13:00'));
  assert.equal(likeliestDay(days, []), '2030-03-04');
  assert.equal(likeliestDay(days, ['morning']), '2030-03-05');
});
