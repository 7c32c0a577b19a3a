import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { MINUTE, SECOND } from '#rules/time.js';
import { callApi } from '../testing/actor.js';
import { startTestServer } from '../testing/server.js';
import { startSmtp } from '../testing/smtp.js';

const { inbox, url: SMTP_URL, close: closeSmtp } = await startSmtp((address) => address.startsWith('down@'));
const server = await startTestServer({
  env: { SMTP_URL, LOG_LEVEL: 'error' },
});
await server.setClock(Date.now());
after(() => server.close().then(closeSmtp));

const post = (path, body) => callApi(server.url, 'POST', path, { body });
const verify = (email, code) => post('/auth/otp/verify', { email, code });
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
const me = (token) => callApi(server.url, 'GET', '/me', { token });

async function mailedCode(email) {
  await post('/auth/otp/request', { email });
  return /\d{6}/.exec(inbox.at(-1).text)[0];
}

test('a mailed code signs in once, however the email and code are typed', async () => {
  const code = await mailedCode(' ALI@Example.com ');
  assert.equal(inbox.at(-1).to.text, 'ali@example.com');
  const { user } = await verify('ali@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);
  assert.deepEqual([user.email, user.role], ['ali@example.com', null]);
  await assert.rejects(verify('ali@example.com', code), { status: 401, code: 'wrong_code' });
});

test('a code dies after ten minutes or five guesses, and codes are rationed', async () => {
  const email = 'guess@example.com';
  const stale = await mailedCode(email);
  await server.setClock(server.now() + 10 * MINUTE);
  await assert.rejects(verify(email, stale), { code: 'wrong_code' });
  const code = await mailedCode(email);
  for (let guess = 0; guess < 5; guess += 1)
    await assert.rejects(verify(email, code === '111111' ? '222222' : '111111'));
  await assert.rejects(verify(email, code), { code: 'wrong_code' });
  for (let sent = 2; sent < 5; sent += 1) await mailedCode(email);
  await assert.rejects(mailedCode(email), { status: 429 });
});

test('a mail server that refuses gives "try again"', async () => {
  await assert.rejects(mailedCode('down@example.com'), { status: 503, code: 'try_again' });
});

test('a refresh token rotates, forgives a lost reply, and ends its family when reused later', async () => {
  const { refreshToken } = await server.signIn('rotate@example.com');
  await refresh(refreshToken);
  const retried = await refresh(refreshToken);
  assert.equal((await me(retried.sessionToken)).email, 'rotate@example.com');
  await server.setClock(server.now() + 31 * SECOND);
  await assert.rejects(refresh(refreshToken), { status: 401 });
  await assert.rejects(me(retried.sessionToken), { status: 401 });
  await assert.rejects(refresh(retried.refreshToken), { status: 401 });
});

test('signing out ends the token and the socket at once', async () => {
  const client = await server.client();
  const closed = once((await client.socket()).socket, 'close');
  await client.post('/auth/sign-out');
  assert.equal((await closed)[0], 4401);
  await assert.rejects(me(client.token), { status: 401 });
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const headers = { 'content-type': 'application/json', 'x-session-transport': 'cookie' };
  const body = JSON.stringify({ email: 'web@example.com', code: '000000' });
  const response = await fetch(`${server.url}/api/v1/auth/otp/verify`, { method: 'POST', headers, body });
  const [cookie, ...attributes] = response.headers.get('set-cookie').split('; ');
  assert.equal((await response.json()).refreshToken, undefined);
  assert.ok(attributes.includes('HttpOnly') && attributes.includes('SameSite=Strict'));
  const refreshWith = (sent) => callApi(server.url, 'POST', '/auth/refresh', { body: {}, headers: sent });
  await assert.rejects(refreshWith({ cookie }), { status: 401 });
  assert.equal((await refreshWith({ ...headers, cookie })).user.email, 'web@example.com');
});

test('a role is chosen once and is never staff', async () => {
  const user = await server.signIn('role@example.com');
  await assert.rejects(user.patch('/me', { role: 'staff' }), { status: 400, fields: { role: 'not_allowed' } });
  assert.equal((await user.patch('/me', { role: 'client', city: 'IGDIR' })).city, 'Iğdır');
  await assert.rejects(user.patch('/me', { role: 'expert' }), { status: 409, code: 'role_chosen' });
});
