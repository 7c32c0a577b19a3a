// These tests walk the route table, so a new route cannot miss them.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { callApi } from '../testing/actor.js';
import { startTestServer } from '../testing/server.js';
import { BODY_BYTES, routesOf } from './server.js';

const server = await startTestServer({ background: false });
after(server.close);

const { client, expert, request, offer, appointment } = await server.book();
const actors = { client, expert, staff: await server.staff() };
const routes = routesOf(server.ctx).filter(({ path }) => !/^\/(stand-in|auth\/sign-out)/.test(path));
const IDS = { requests: request.id, feed: request.id, offers: offer.id, appointments: appointment.id };

const pathOf = (route) =>
  route.path.replace(/(\w+)\/:\w+/g, (_, resource) => `${resource}/${IDS[resource] ?? expert.id}`);
const nameOf = (route) => `${route.method} ${route.path}`;
const actorFor = (route) => actors[Array.isArray(route.access) ? route.access[0] : 'client'];
const call = (route, actor, { body, query = '' } = {}) =>
  callApi(server.url, route.method, pathOf(route) + query, { token: actor?.token, body }).catch((problem) => problem);

test('a route refuses the signed out and the wrong role', async () => {
  for (const route of routes.filter(({ access }) => access !== 'open')) {
    assert.equal((await call(route)).status, 401, nameOf(route));
    for (const role of Object.keys(actors).filter((each) => route.access && !route.access.includes(each))) {
      assert.equal((await call(route, actors[role])).status, 403, `${nameOf(route)} as ${role}`);
    }
  }
});

test('a stranger finds nobody else’s request, offer or appointment', async () => {
  const strangers = { client: await server.client(), expert: await server.expert() };
  const owned = routes.filter((route) => /^\/(requests|feed|offers|appointments)\/:/.test(route.path) && !route.body);
  for (const route of owned.filter(({ path }) => !path.endsWith('unhide'))) {
    for (const role of (route.access ?? Object.keys(strangers)).filter((each) => strangers[each])) {
      assert.equal(
        (await call(route, strangers[role], { query: `?day=${request.windowEnd}` })).status,
        404,
        `${nameOf(route)} as ${role}`,
      );
    }
  }
});

test('bad input gets a problem that names the field, never a 500', async () => {
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\u0000', '\ud800', 1e308, -1, { toString: 1 }, [[]], [null]),
  );
  const samples = (schema) =>
    fc.sample(fc.dictionary(fc.constantFrom(...Object.keys(schema.fields), 'constructor'), odd), {
      seed: 20270106,
      numRuns: 25,
    });
  const asQuery = (input) =>
    `?${new URLSearchParams(Object.entries(input).map(([key, value]) => [key, JSON.stringify(value)]))}`;
  for (const route of routes) {
    const bodies = route.body ? [...samples(route.body), [], 'text', 7].map((body) => ({ body })) : [];
    const queries = route.query ? samples(route.query).map((input) => ({ query: asQuery(input) })) : [];
    for (const input of [...bodies, ...queries]) {
      const { status, fields } = await call(route, actorFor(route), input);
      const told = `${nameOf(route)} ${JSON.stringify(input)}`;
      assert.ok(!(status >= 500), told);
      if (status === 400) assert.ok(Object.keys(fields).length, told);
    }
  }
});

test('a broken or oversized body, a bad id and a bad cursor are refused by name', async () => {
  const headers = { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' };
  const broken = await fetch(`${server.url}/api/v1/requests`, { method: 'POST', headers, body: '{"need":' });
  assert.match(broken.headers.get('content-type'), /^application\/problem\+json/);
  assert.deepEqual((await broken.json()).fields, { body: 'invalid' });
  await assert.rejects(client.post('/requests', { need: 'x'.repeat(BODY_BYTES) }), { status: 413 });
  await assert.rejects(client.get('/requests/1'), { status: 404 });
  await assert.rejects(client.get('/appointments?cursor=x'), { fields: { cursor: 'invalid' } });
});

test('OpenAPI describes every route', async () => {
  const { paths } = await client.get('/openapi.json');
  for (const route of routes) {
    const described = paths[`/api/v1${route.path.replace(/:(\w+)/g, '{$1}')}`];
    assert.equal(described[route.method.toLowerCase()].summary, route.summary);
  }
  assert.ok(paths['/api/v1/requests'].post.requestBody.content['application/json'].schema.required.includes('need'));
});
