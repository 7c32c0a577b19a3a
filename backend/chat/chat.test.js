import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import WebSocket from 'ws';
import { SOCKET_LIMITS } from '../live/socket.js';
import { startTestServer } from '../testing/server.js';
import { postMessage } from './post.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const bodies = (page) => page.items.map((message) => message.body);
const closeCode = async ({ socket }) => (await once(socket, 'close'))[0];

/** A socket that writes to one person about one request. `say` waits for the store; `refused` for the error. */
async function line(t, actor, request, recipient) {
  const wire = await actor.socket();
  t.after(wire.close);
  function write(body, fields) {
    const frame = { id: randomUUID(), requestId: request.id, recipientId: recipient.id, body, ...fields };
    wire.send('message.send', frame);
    return frame;
  }
  return {
    ...wire,
    write,
    say: (body, fields) => write(body, fields) && wire.next('message.stored'),
    refused: (body, fields) => write(body, fields) && wire.next('error'),
  };
}

async function openThread(t) {
  const expert = await server.expert();
  const client = await server.client({ name: 'Örnek Nur Danışan' });
  const request = await server.request(client);
  const offer = await server.offer(expert, request);
  const path = `/requests/${request.id}/threads/${expert.id}`;
  const [mine, theirs] = [await line(t, client, request, expert), await line(t, expert, request, client)];
  return { client, expert, request, offer, path, mine, theirs };
}

test('a message is sealed, stored and announced once, however often it is sent', async (t) => {
  const { client, expert, request, path, mine, theirs } = await openThread(t);
  const secondDevice = await line(t, client, request, expert);
  const id = randomUUID();
  const copies = await Promise.all([mine, secondDevice].map((wire) => wire.say(' Dizim şişti 🙁 ', { id })));
  assert.deepEqual(copies[0], copies[1]);
  await mine.say('İkinci');

  assert.equal((await theirs.next('message.send')).body, 'Dizim şişti 🙁');
  assert.equal((await theirs.next('message.send')).body, 'İkinci');
  assert.deepEqual(bodies(await expert.get(`${path}/messages`)), ['İkinci', 'Dizim şişti 🙁']);
  const row = await server.ctx.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  assert.doesNotMatch(JSON.stringify(row), /Dizim/);
  assert.deepEqual(await theirs.refused('Başka', { id }), { id, code: 'id_taken' });
});

test('receipts cover earlier messages, and reading clears the count and the notice', async (t) => {
  const { client, expert, path, mine, theirs } = await openThread(t);
  const sent = [await theirs.say('1'), await theirs.say('2'), await theirs.say('3')];
  const states = async () =>
    (await expert.get(`${path}/messages`)).items.map((m) => (m.readAt ? 'read' : m.deliveredAt ? 'delivered' : 'sent'));
  const notices = async () => (await client.get('/notifications')).items.filter((n) => n.kind === 'message_received');

  theirs.send('message.read', { id: sent[0].id });
  assert.equal((await theirs.next('error')).code, 'not_found');
  mine.send('message.delivered', { id: sent[1].id });
  assert.equal((await theirs.next('message.delivered')).id, sent[1].id);
  mine.send('message.read', { id: sent[0].id });
  assert.equal((await theirs.next('message.read')).id, sent[0].id);
  assert.deepEqual(await states(), ['sent', 'delivered', 'read']);
  const threads = await client.get('/threads');
  assert.deepEqual([threads.unreadCount, threads.items[0].unreadCount, threads.items[0].lastMessage.body], [2, 2, '3']);
  assert.equal((await notices()).length, 1);

  mine.send('message.read', { id: sent[2].id });
  await theirs.next('message.read');
  assert.equal((await client.get('/threads')).unreadCount, 0);
  assert.equal((await notices()).length, 0);
});

test('two messages and an offer that arrive while disconnected all appear after reconnecting, in order', async (t) => {
  const { client, expert, request, path, mine, theirs } = await openThread(t);
  mine.close();
  await closeCode(mine);
  await theirs.say('Birinci');
  const offer = await server.offer(await server.expert(), request);
  const last = await theirs.say('İkinci');

  const back = await line(t, client, request, expert);
  back.send('message.caughtUp');
  assert.equal((await theirs.next('message.delivered')).id, last.id);
  assert.deepEqual(bodies(await client.get(`${path}/messages`)), ['İkinci', 'Birinci']);
  assert.equal((await client.get(`/requests/${request.id}`)).offers.at(-1).id, offer.id);
});

test('a burst keeps its order, and pages neither skip nor repeat when more arrives', async (t) => {
  const { client, path, mine, theirs } = await openThread(t);
  const texts = Array.from({ length: 25 }, (_, index) => `Mesaj ${index}`);
  for (const text of texts) mine.write(text);
  for (const text of texts) assert.equal((await theirs.next('message.send')).body, text);

  const first = await client.get(`${path}/messages`);
  await theirs.say('Araya giren');
  const second = await client.get(`${path}/messages?cursor=${first.nextCursor}`);
  assert.deepEqual([...bodies(first), ...bodies(second)], texts.toReversed());
  assert.equal(second.nextCursor, null);
});

test('a thread opens with the offer, belongs to its pair, and hides the surname until a booking', async (t) => {
  const { client, expert, request, offer, path, mine } = await openThread(t);
  const [rival, stranger] = [await server.expert(), await server.client()];
  const rivalLine = await line(t, rival, request, client);
  assert.equal((await rivalLine.refused('Teklifsiz')).code, 'not_found');
  assert.equal((await mine.refused('Teklifsiz', { recipientId: rival.id })).code, 'not_found');
  await server.offer(rival, request);
  await mine.say('Yalnız size');
  await rivalLine.say('Teklifimden sonra');

  assert.equal((await rivalLine.refused('Uzmandan uzmana', { recipientId: expert.id })).code, 'not_found');
  assert.equal((await (await line(t, stranger, request, expert)).refused('Yabancı')).code, 'not_found');
  for (const outsider of [rival, stranger, await server.staff()]) {
    await assert.rejects(outsider.get(`${path}/messages`), { status: 404 });
  }
  const newest = await client.get('/threads?limit=1');
  const older = await client.get(`/threads?cursor=${newest.nextCursor}`);
  assert.deepEqual([newest.items[0].other.id, ...older.items.map(({ other }) => other.id)], [rival.id, expert.id]);

  await server.pay(client, offer);
  assert.equal((await expert.get(`${path}/messages`)).thread.other.name, 'Örnek Nur Danışan');
  assert.equal((await rival.get('/threads')).items[0].other.name, 'Örnek D.');
});

test('a block stops messages both ways, but not a change to the appointment', async (t) => {
  const { client, expert, request, path, mine, theirs } = await openThread(t);
  const earlier = await theirs.say('Engelden önce');
  await client.post(`${path}/block`);
  await theirs.next('thread.changed');
  await expert.post(`${path}/unblock`);
  assert.equal((await theirs.refused('Merhaba')).code, 'chat_blocked');
  assert.equal((await mine.refused('Merhaba')).code, 'chat_blocked');
  assert.equal((await theirs.refused('Değişiklik gibi', { changeId: randomUUID() })).code, 'chat_blocked');
  assert.equal((await theirs.say('Engelden önce', { id: earlier.id })).seq, earlier.seq);

  const change = { id: randomUUID(), requestId: request.id, body: 'İptal', changeId: randomUUID() };
  await postMessage(server.ctx, { ...change, senderId: client.id, recipientId: expert.id });
  const { items, thread } = await expert.get(`${path}/messages`);
  assert.deepEqual([items[0].changeId, thread.canSend, thread.blockedByMe], [change.changeId, false, false]);

  await client.post(`${path}/unblock`);
  assert.equal((await theirs.say('Yeniden')).body, 'Yeniden');
});

test('bad frames are refused by name, and the socket carries on', async (t) => {
  const { mine } = await openThread(t);
  assert.deepEqual((await mine.refused(' \n ')).fields, { body: 'required' });
  assert.deepEqual((await mine.refused('a'.repeat(4001))).fields, { body: 'too_long' });
  assert.deepEqual((await mine.refused('a', { id: 'x' })).fields, { id: 'invalid' });
  mine.socket.send('{not json');
  assert.equal((await mine.next('error')).code, 'unknown_frame');
  assert.equal((await mine.say('🙂'.repeat(4000))).body, '🙂'.repeat(4000));
});

test('a client without consent cannot write', async (t) => {
  const wire = await line(t, await server.client({ consent: false }), { id: randomUUID() }, { id: randomUUID() });
  assert.equal((await wire.refused('Merhaba')).code, 'consent_required');
});

test('a socket closes on an oversized frame, on a flood and at sign-out', async () => {
  const client = await server.client();
  const large = await client.socket();
  large.socket.send('x'.repeat(SOCKET_LIMITS.frameBytes + 1));
  assert.ok([1006, 1009].includes(await closeCode(large)));

  const flooding = await client.socket();
  for (let count = 0; count < 4 * SOCKET_LIMITS.burst; count += 1) flooding.send('ping');
  assert.equal(await closeCode(flooding), 1008);
  assert.equal((await flooding.next('error')).code, 'too_often');

  const closing = closeCode(await client.socket());
  await client.post('/auth/sign-out', { refreshToken: client.refreshToken });
  assert.equal(await closing, 4401);
});

test('a phone with a stale token is told so by the close code', async () => {
  const headers = { authorization: 'Bearer stale' };
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/v1/socket`, ['yanimda'], { headers });
  assert.equal(await closeCode({ socket }), 4401);
});
