import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { offerMarks, orderOffers, priceScale, standingOffers } from './offerChoice.js';

const offer = (id, priceTRY, proposedAt, ratingAvg, ratingCount, more) => ({
  id,
  priceTRY,
  proposedAt,
  status: 'sent',
  obstacle: null,
  expert: { ratingAvg, ratingCount },
  ...more,
});

const OFFERS = [
  offer('unrated', 1200, 30, null, 0),
  offer('few', 1500, 10, 4.8, 2),
  offer('many', 1800, 20, 4.8, 40),
  offer('taken', 900, 5, 5, 9, { obstacle: 'time_taken' }),
];

test('each order puts its best first and unpayable offers last', () => {
  const ids = (order) => orderOffers(OFFERS, order).map(({ id }) => id);
  assert.deepEqual(ids('price'), ['unrated', 'few', 'many', 'taken']);
  assert.deepEqual(ids('time'), ['few', 'many', 'unrated', 'taken']);
  assert.deepEqual(ids('rating'), ['many', 'few', 'unrated', 'taken']);
});

test('marks go to payable leaders, and a lone offer has none', () => {
  assert.deepEqual(Object.fromEntries(offerMarks(OFFERS)), {
    unrated: ['price'],
    few: ['rating', 'time'],
    many: ['rating'],
  });
  assert.deepEqual(offerMarks([OFFERS[1]]).get('few'), []);
});

test('an offer cannot be paid from its start time on', () => {
  assert.deepEqual(
    standingOffers(OFFERS, 10).map(({ obstacle }) => obstacle),
    [null, 'time_passed', null, 'time_taken'],
  );
});

test('the price bar holds every price, in order', () => {
  const lira = fc.integer({ min: 100, max: 100_000 });
  const property = fc.property(lira, fc.tuple(lira, lira, lira), (price, booked) => {
    const [lowTRY, medianTRY, highTRY] = booked.sort((a, b) => a - b);
    const at = priceScale(price, { lowTRY, medianTRY, highTRY });
    assert.ok(Object.values(at).every((place) => place > 0 && place < 1));
    assert.equal(Math.sign(at.price - at.median), Math.sign(price - medianTRY));
  });
  fc.assert(property, { seed: 1 });
});
