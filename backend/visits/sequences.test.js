// Random but repeatable runs of every action and of clock jumps, with the books checked after each step.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { DAY, HOUR, millis, MINUTE } from '#rules/time.js';
import { allRows } from '../db/rows.js';
import { startTestServer } from '../testing/server.js';

const SIDES = ['client', 'expert'];
const iso = (instant) => new Date(instant).toISOString();

let server;

before(async () => {
  server = await startTestServer();
  await server.setClock(server.at(1, '08:00'));
});
after(() => server.close());

/** Each gets the run's actors, one visit as it stands, and a random whole number. */
const STEPS = {
  askToCancel: (run, { path }, n) =>
    run[SIDES[n % 4 ? 0 : 1]].post(`${path}/changes`, { kind: 'cancel', message: '?' }),
  askToMove: (run, { path }, n) =>
    run[SIDES[n % 2]].post(`${path}/changes`, {
      kind: 'reschedule',
      startsAt: iso(run.first + (n % 9) * 30 * MINUTE),
      message: '?',
    }),
  agree: (run, { changes }) => changes[0] && run.client.post(`/changes/${changes.at(-1).id}/agree`),
  withdraw: (run, { changes: [change] }) => change && run[change.askedBy].post(`/changes/${change.id}/withdraw`),
  move: (run, { path, changes: [change] }) => change && run.expert.post(`${path}/reschedule`, change),
  cancel: (run, { path }, n) => n % 3 === 0 && run.expert.post(`${path}/cancel`),
  complete: (run, { path }) => run.expert.post(`${path}/complete`),
  noShow: (run, { path }) => run.expert.post(`${path}/no-show`),
  dispute: (run, { path }, n) => run[SIDES[n % 2]].post(`${path}/dispute`, { reason: '?' }),
  review: (run, { path }, n) => run.client.post(`${path}/review`, { rating: 1 + (n % 5) }),
  settle: (run, { id }, n) =>
    run.staff.post(`/staff/disputes/${id}/settle`, {
      status: ['completed', 'cancelled', 'no_show'][n % 3],
      refundTRY: n % 2 ? 1500 : 800,
    }),
  async payOut(run, _, n) {
    const { dueTRY } = await run.expert.get('/earnings');
    return run.staff.post(`/staff/experts/${run.expert.id}/payouts`, { amountTRY: dueTRY, reference: `EFT-${n}` });
  },
  reachStart: (run) => server.setClock(Math.max(server.now(), run.first + HOUR)),
  wait: (_run, _visit, n) => server.setClock(server.now() + (1 + (n % 12)) * HOUR),
};

const booksOf = (expert) =>
  allRows(
    server.ctx,
    sql`select a.*, p.refund_owed,
          (select json_object_agg(kind, total) from (
            select kind, sum(amount) as total from ledger where payment_id = p.id group by 1) sums) as ledger
        from appointments a join payments p on p.id = a.payment_id where a.expert_id = ${expert.id} order by a.id`,
  );

async function checkBooks(run, earlier, step) {
  await server.setClock(server.now());
  const [visits, charges] = [await booksOf(run.expert), await server.charges()];
  visits.forEach((visit, index) => {
    const { charge, refund = 0, payout } = visit.ledger;
    const { chargedTRY, refundedTRY } = charges.find(({ offerId }) => offerId === visit.offerId);
    assert.deepEqual([charge, refund, visit.refundOwed], [chargedTRY, refundedTRY, refundedTRY]);
    if (payout) assert.ok(visit.settledAt && payout + refund === charge);
    const was = earlier[index];
    if (was.status !== 'confirmed' && step !== 'settle') assert.equal(visit.status, was.status);
    if (was.settledAt) assert.deepEqual([visit.status, refund], [was.status, was.refundOwed]);
    if (server.now() >= millis(visit.endsAt) + DAY) assert.ok(visit.settledAt || visit.disputedAt);
  });
  const standing = visits.filter(({ status }) => status !== 'cancelled').sort((a, b) => a.startsAt - b.startsAt);
  standing.slice(1).forEach((visit, index) => assert.ok(standing[index].endsAt <= visit.startsAt));
  return visits;
}

test('any sequence of actions keeps states legal, the expert in one place and the ledger equal to the gateway', async () => {
  const steps = (names, length) =>
    fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(2), fc.nat(9999)), { minLength: length, maxLength: length });
  // Any step can come at any time, but each is likelier in the part of a visit's life where it can succeed.
  const mostly = (names) => [...Object.keys(STEPS), ...Array(6).fill(names).flat()];
  const ahead = steps(mostly(['askToMove', 'askToMove', 'agree', 'withdraw', 'move', 'move']), 20);
  const behind = steps(mostly(['complete', 'noShow', 'dispute', 'settle', 'review', 'payOut', 'wait']), 25);
  const life = fc.tuple(ahead, behind).map(([first, last]) => [...first, ['reachStart', 0, 0], ...last]);
  const sequences = fc.sample(fc.noBias(life), { seed: 4, numRuns: 3 });
  const succeeded = new Set();
  for (const sequence of sequences) {
    const run = {
      client: await server.client(),
      expert: await server.expert({ iban: 'TR330006100519786457841326' }),
      staff: await server.staff(),
      first: server.now() + 26 * HOUR,
    };
    for (const hours of [0, 1, 3]) await server.book({ ...run, offer: { proposedAt: iso(run.first + hours * HOUR) } });
    let books = await booksOf(run.expert);
    for (const [name, which, n] of sequence) {
      const path = `/appointments/${books[which].id}`;
      try {
        if (await STEPS[name](run, { ...(await run.client.get(`${path}/progress`)), path }, n)) succeeded.add(name);
      } catch (error) {
        if (![400, 404, 409].includes(error.status)) throw error;
      }
      books = await checkBooks(run, books, name);
    }
  }
  assert.deepEqual([...succeeded].sort(), Object.keys(STEPS).sort());
});
