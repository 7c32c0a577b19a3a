import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { callApi } from '../testing/actor.js';
import { testDatabase } from '../testing/database.js';
import { startTrial } from '../trial/index.js';
import { startProduction } from './index.js';
import { addStaff } from './staff.js';

const CLI = fileURLToPath(new URL('../bin/yanimda.js', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'yanimda-production-'));
const mails = [];
let database;
let env;

const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, _session, done) => simpleParser(stream).then((mail) => done(null, String(mails.push(mail)))),
});

const yanimda = (args, given = {}) =>
  spawnSync(process.execPath, [CLI, ...args], { env: given, cwd: folder, encoding: 'utf8' });

function gatewayModule(name, source) {
  writeFileSync(join(folder, `${name}.mjs`), source);
  return join(folder, `${name}.mjs`);
}

async function withServer(use) {
  const server = await startProduction({ env, web: false });
  const call = (method, path, options) => callApi(server.url, method, path, options);
  async function signIn(email) {
    await call('POST', '/auth/otp/request', { body: { email } });
    return call('POST', '/auth/otp/verify', { body: { email, code: /\d{6}/.exec(mails.at(-1).text)[0] } });
  }
  await use({ ...server, call, signIn }).finally(server.close);
}

before(async () => {
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  if (process.env.TEST_DATABASE_URL) database = await testDatabase();
  env = {
    PORT: '0',
    LOG_LEVEL: 'silent',
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: database?.url,
    ENCRYPTION_KEYS: yanimda(['key']).stdout,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'yanimda@example.com',
    PUBLIC_URL: 'https://yanimda.example',
    PAYMENT_GATEWAY: gatewayModule(
      'whole',
      'export default ({ publicUrl }) => ({ cardFormUrl: `${publicUrl}/card`, charge() {}, lookup() {}, refund() {}, verifyCallback() {} });',
    ),
  };
});

after(async () => {
  smtp.close();
  await database?.drop();
  rmSync(folder, { recursive: true });
});

test('serve names every missing setting, without a stack', () => {
  const { status, stderr } = yanimda(['serve']);
  assert.equal(status, 1);
  for (const name of ['ENCRYPTION_KEYS', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'PAYMENT_GATEWAY']) {
    assert.match(stderr, new RegExp(`${name} is missing`));
  }
  assert.doesNotMatch(stderr, /\n\s+at /);
});

test('a wrong command gets the usage', () => {
  for (const args of [['server'], ['staff'], ['key', 'extra'], ['constructor']]) {
    const { status, stderr } = yanimda(args);
    assert.deepEqual([status, stderr.includes('Usage: yanimda')], [2, true]);
  }
});

test('settings and gateways that cannot work are refused by name', async () => {
  const testGateway = fileURLToPath(new URL('../adapters/payment/testGateway/index.js', import.meta.url));
  const half = gatewayModule('half', 'export default () => ({ charge() {}, lookup() {} });');
  for (const [change, message] of [
    [{ PUBLIC_URL: 'http://yanimda.example' }, /PUBLIC_URL must be a URL that starts with https/],
    [{ TRUST_PROXY: '10.0.0.0/8, true' }, /TRUST_PROXY must be/],
    [{ PAYMENT_GATEWAY: join(folder, 'absent.mjs') }, /PAYMENT_GATEWAY .* cannot be loaded/],
    [{ PAYMENT_GATEWAY: testGateway }, /default export/],
    [{ PAYMENT_GATEWAY: half }, /lacks refund, verifyCallback, cardFormUrl/],
  ]) {
    await assert.rejects(startProduction({ env: { ...env, ...change }, web: false }), message);
  }
});

test('production mails its codes, knows staff from the command line, and has nothing of the trial', async () => {
  assert.match(yanimda(['staff', ' Staff@Example.com '], env).stdout, /^staff@example\.com is staff/);
  await withServer(async ({ call, signIn }) => {
    const { trial, samples, cardFormUrl } = await call('GET', '/config');
    assert.deepEqual([trial, samples, cardFormUrl], [false, [], 'https://yanimda.example/card']);
    await assert.rejects(call('POST', '/trial/sign-in', { body: { id: 'staff' } }), { status: 404 });
    await assert.rejects(call('GET', '/stand-in/charges'), { status: 404 });
    const guess = { email: 'staff@example.com', code: '000000' };
    await assert.rejects(call('POST', '/auth/otp/verify', { body: guess }), { status: 401 });
    assert.equal((await signIn('staff@example.com')).user.role, 'staff');
    const { sessionToken: token } = await signIn('client@example.com');
    await call('PATCH', '/me', { token, body: { role: 'client' } });
  });
  await assert.rejects(addStaff('client@example.com', env), /already has the role "client"/);
  await assert.rejects(addStaff('nobody', env), /not an email address/);
});

test('production and trials refuse each other’s databases', async () => {
  await assert.rejects(startTrial({ env, web: false }), /This is a production database/);
  await withServer(({ ctx }) => ctx.db.updateTable('installation').set({ purpose: 'trial' }).execute());
  await assert.rejects(startProduction({ env, web: false }), /A trial has used this database/);
});
