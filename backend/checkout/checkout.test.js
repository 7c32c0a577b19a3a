import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '#rules/time.js';
import { SAMPLE_ADDRESS, startTestServer } from '../testing/server.js';

const server = await startTestServer({ env: { LOG_LEVEL: 'error' } });
await server.setClock('2027-03-08T09:00:00+03:00');
after(server.close);

async function deal({ expert, ...fields } = {}) {
  const client = await server.client();
  expert ??= await server.expert();
  const request = await server.request(client);
  const offer = await server.offer(expert, request, fields);
  return { client, expert, request, offer, read: () => client.get(`/requests/${request.id}`) };
}

async function moneyFor(...offers) {
  const charges = (await server.charges()).filter((charge) => offers.some((offer) => offer.id === charge.offerId));
  return charges.map((charge) => [charge.chargedTRY, charge.refundedTRY]);
}

const approve = (challengeUrl) =>
  fetch(challengeUrl, { method: 'POST', body: new URLSearchParams({ answer: 'approve' }) });
const winners = async (payments) =>
  (await Promise.allSettled(payments)).map((each) => each.value?.result ?? each.reason.status);

test('paying books the offer, and paying again returns the same appointment', async () => {
  const { client, expert, offer } = await deal();
  await assert.rejects(client.post(`/offers/${offer.id}/checkout`, { paymentToken: 'test_ok' }), {
    fields: { address: 'required' },
  });
  const { result, appointment } = await server.pay(client, offer);
  assert.deepEqual([result, appointment.status, appointment.priceTRY], ['confirmed', 'confirmed', 1500]);
  assert.equal((await server.pay(client, offer)).appointment.id, appointment.id);
  assert.deepEqual(await moneyFor(offer), [[1500, 0]]);
  assert.equal((await expert.get('/appointments?when=upcoming')).items[0].address, SAMPLE_ADDRESS);
  await assert.rejects((await server.expert()).get(`/appointments/${appointment.id}`), { status: 404 });
});

test('one time offered to several clients who all pay is booked once', async () => {
  const expert = await server.expert();
  const deals = await Promise.all([1, 2, 3, 4].map(() => deal({ expert })));
  const results = await winners(deals.map(({ client, offer }) => server.pay(client, offer)));
  assert.deepEqual(results.toSorted(), [409, 409, 409, 'confirmed']);
  assert.deepEqual(await moneyFor(...deals.map(({ offer }) => offer)), [[1500, 0]]);
  const { status, offers } = await deals[results.indexOf(409)].read();
  assert.deepEqual([status, offers[0].status, offers[0].obstacle], ['open', 'sent', 'time_taken']);
  assert.equal((await expert.get('/notifications')).items.filter(({ kind }) => kind === 'offer_needs_time').length, 3);
});

test('two offers on one request paid at once give one charge and one declined offer', async () => {
  const { client, request, offer, read } = await deal();
  const rival = await server.offer(await server.expert(), request);
  assert.deepEqual((await winners([offer, rival].map((each) => server.pay(client, each)))).sort(), [409, 'confirmed']);
  assert.deepEqual(await moneyFor(offer, rival), [[1500, 0]]);
  assert.deepEqual((await read()).offers.map((each) => each.status).sort(), ['accepted', 'declined']);
});

test('a declined card books nothing, tells nobody, and can be followed by a good one', async () => {
  const { client, offer, read } = await deal();
  assert.equal((await server.pay(client, offer, 'test_declined')).result, 'declined');
  const { status, offers, appointmentId } = await read();
  assert.deepEqual([status, offers[0].status, appointmentId], ['open', 'sent', null]);
  assert.deepEqual(
    (await client.get('/notifications')).items.map(({ kind }) => kind),
    ['offer_received'],
  );
  assert.equal((await server.pay(client, offer)).result, 'confirmed');
});

test('an offer whose time has passed cannot be paid, and the expert can offer a new time', async () => {
  const { client, expert, offer } = await deal({ proposedAt: server.at(0, '10:00') });
  await server.setClock(server.at(0, '10:05'));
  await assert.rejects(server.pay(client, offer), { code: 'time_passed' });
  const revised = await expert.post(`/offers/${offer.id}/revise`, { ...offer, proposedAt: server.at(1, '10:00') });
  assert.equal((await server.pay(client, revised)).result, 'confirmed');
});

test('3-D Secure holds the offer and the request until the bank answers', async () => {
  const { client, expert, request, offer, read } = await deal();
  const { challengeUrl } = await server.pay(client, offer, 'test_3ds');
  await assert.rejects(expert.post(`/offers/${offer.id}/withdraw`), { code: 'checkout_under_way' });
  await assert.rejects(client.post(`/requests/${request.id}/close`, { reason: 'other' }), {
    code: 'checkout_under_way',
  });
  await approve(challengeUrl);
  assert.equal((await read()).status, 'booked');
});

test('a charge that lands after backing out, or after 15 minutes, is refunded', async () => {
  const leavings = [
    (client, paymentId) => client.post(`/payments/${paymentId}/cancel`),
    () => server.setClock(server.now() + 15 * MINUTE),
  ];
  for (const leave of leavings) {
    const { client, offer, read } = await deal();
    const { paymentId, challengeUrl } = await server.pay(client, offer, 'test_3ds');
    await leave(client, paymentId);
    assert.equal((await read()).heldUntil, null);
    await approve(challengeUrl);
    await server.ctx.worker.drain();
    assert.deepEqual([await moneyFor(offer), (await read()).status], [[[1500, 1500]], 'open']);
  }
});

test('a client who keeps abandoning holds is slowed down', async () => {
  const { client, offer } = await deal();
  for (let held = 0; held < 5; held += 1) {
    await client.post(`/payments/${(await server.pay(client, offer, 'test_3ds')).paymentId}/cancel`);
  }
  await assert.rejects(server.pay(client, offer), { status: 429, code: 'too_many_attempts' });
});

test('a lost answer is looked up, not charged again', async () => {
  const { client, offer, read } = await deal();
  const { result, paymentId } = await server.pay(client, offer, 'test_lost_reply');
  assert.equal(result, 'pending');
  await server.setClock(server.now() + MINUTE);
  assert.equal((await read()).status, 'booked');
  assert.equal((await client.get(`/payments/${paymentId}`)).result, 'confirmed');
  assert.deepEqual(await moneyFor(offer), [[1500, 0]]);
});

test('the database itself refuses an overlap, a second booking and a change to the ledger', async () => {
  const { expert, appointment } = await server.book();
  const next = (await server.book({ expert, offer: { proposedAt: appointment.endsAt } })).appointment;
  const update = (column, value) =>
    server.ctx.database.pool.query(`update appointments set ${column} = $1 where id = $2`, [value, next.id]);
  await assert.rejects(update('starts_at', appointment.startsAt), { constraint: 'no_overlap' });
  await assert.rejects(update('request_id', appointment.requestId), { constraint: 'one_booking_per_request' });
  await assert.rejects(server.ctx.database.pool.query('delete from ledger'), /append-only/);
});

test('need, offer message and address appear in no table as plain text', async () => {
  await server.book({ request: { need: 'GIZLI need, long enough to be posted' }, offer: { message: 'GIZLI message' } });
  const query = async (text) => (await server.ctx.database.pool.query(text)).rows;
  const tables = await query(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  assert.ok(tables.length > 15);
  for (const { name } of tables)
    assert.deepEqual(await query(`select * from ${name} t where t::text ~ 'GIZLI|Deneme'`), [], name);
});
