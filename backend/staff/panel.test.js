import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { startTestServer } from '../testing/server.js';

let server;

before(async () => {
  server = await startTestServer();
  await server.staff();
});
after(() => server.close());

function visit(path, { cookie = '', form, origin = server.url } = {}) {
  const posted = form && { method: 'POST', body: new URLSearchParams(form) };
  return fetch(`${server.url}/staff${path}`, { redirect: 'manual', headers: { cookie, origin }, ...posted });
}

const cookieOf = (reply) => reply.headers.getSetCookie()[0]?.split(';')[0];
const enter = (email = 'staff@example.com', code = '000000') => visit('/code', { form: { email, code } });

test('only staff get in', async () => {
  const expert = await server.expert({ approved: false });
  const { documents } = await expert.get('/me/expert-profile');
  for (const [reply, status] of [
    [await enter(expert.email), 403],
    [await enter(undefined, '123456'), 401],
  ]) {
    assert.deepEqual([reply.status, cookieOf(reply)], [status, undefined]);
  }
  for (const cookie of ['', `yanimda_staff=${expert.token}.${expert.refreshToken}`]) {
    for (const path of ['', `/experts/${expert.id}`, `/documents/${documents[0].id}`]) {
      assert.equal((await visit(path, { cookie })).headers.get('location'), '/staff/sign-in');
    }
  }
});

test('a decision counts only from the panel’s own page, for the name and documents that it showed', async () => {
  const expert = await server.expert({ approved: false, name: 'Ayşe <b>Örnek</b>' });
  const { documents, name } = await expert.get('/me/expert-profile');
  const cookie = cookieOf(await enter());
  const path = `/experts/${expert.id}`;
  assert.ok(!(await (await visit(path, { cookie })).text()).includes('<b>'));

  const formFor = (seenName, seen) => [
    ...Object.entries({ decision: 'approved', category: 'physio', name: seenName }),
    ...seen.map(({ id }) => ['documentId', id]),
  ];
  const form = formFor(name, documents);
  assert.equal((await visit(path, { cookie, form, origin: 'null' })).status, 403);
  assert.equal((await visit(path, { cookie, form: formFor('Eski Ad', documents) })).status, 409);
  assert.equal((await visit(path, { cookie, form: formFor(name, []) })).status, 409);
  assert.equal((await expert.get('/me/expert-profile')).verification, 'pending');
  assert.equal((await visit(path, { cookie, form })).status, 303);
  assert.equal((await expert.get('/me/expert-profile')).verification, 'approved');
});

test('a document opens as the file it is, uncached and on the record', async () => {
  const expert = await server.expert({ approved: false });
  const [{ id }] = (await expert.get('/me/expert-profile')).documents;
  const { headers } = await visit(`/documents/${id}`, { cookie: cookieOf(await enter()) });
  const sent = ['content-type', 'cache-control', 'x-content-type-options'].map((name) => headers.get(name));
  assert.deepEqual(sent, ['application/pdf', 'no-store', 'nosniff']);
  const log = await server.ctx.db.selectFrom('auditLog').select('detail').where('subjectId', '=', expert.id).execute();
  assert.deepEqual(log, [{ detail: { documentId: id } }]);
});

test('a sign-in outlasts its first token, and ends at sign-out', async () => {
  const first = cookieOf(await enter());
  await server.setClock(server.now() + HOUR);
  const renewed = await visit('', { cookie: first });
  assert.equal(renewed.status, 200);
  const cookie = cookieOf(renewed);
  assert.equal((await visit('', { cookie })).status, 200);
  await visit('/sign-out', { cookie, form: {} });
  assert.equal((await visit('', { cookie })).status, 303);
});
