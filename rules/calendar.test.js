import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { freeStarts, timeObstacle } from './calendar.js';
import { instantAt, MINUTE, overlaps, spanOf } from './time.js';

const MONDAY = '2027-03-08';
const now = instantAt('2027-03-01', '09:00');
const span = (time, minutes) => spanOf(instantAt(MONDAY, time), minutes);

test('back-to-back visits do not overlap, unless the expert keeps a gap', () => {
  const busy = [span('09:30', 60)];
  assert.equal(timeObstacle(span('10:30', 45), { busy }, now), null);
  assert.equal(timeObstacle(span('09:15', 45), { busy }, now), 'time_taken');
  assert.equal(timeObstacle(span('10:30', 45), { busy, gapMin: 15 }, now), 'time_taken');
});

test('working hours can run past midnight', () => {
  const workingHours = [{ weekday: 1, from: '20:00', to: '08:00' }];
  assert.equal(timeObstacle(span('20:00', 720), { workingHours }, now), null);
  assert.equal(timeObstacle(span('20:15', 720), { workingHours }, now), 'outside_working_hours');
});

test('the free starts of a day are exactly those that touch no visit', () => {
  const visit = fc.tuple(fc.nat(1439), fc.integer({ min: 15, max: 240 }));
  const exact = fc.property(fc.array(visit, { maxLength: 5 }), fc.integer({ min: 15, max: 180 }), (visits, length) => {
    const after = (minutes) => instantAt(MONDAY, '00:00') + minutes * MINUTE;
    const busy = visits.map(([start, minutes]) => spanOf(after(start), minutes));
    const quarters = Array.from({ length: 96 }, (_, index) => after(15 * index));
    const clear = quarters.filter((start) => !busy.some((taken) => overlaps(taken, spanOf(start, length))));
    assert.deepEqual(freeStarts(MONDAY, length, { busy }, now), clear);
  });
  fc.assert(exact, { seed: 20270106, numRuns: 100 });
});
