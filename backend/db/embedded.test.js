import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { embeddedConnection } from './embedded.js';

const dataDir = mkdtempSync(join(tmpdir(), 'yanimda-embedded-'));
let writer;
let report;

before(async () => {
  writer = fork(new URL('../testing/embeddedWriter.js', import.meta.url), [dataDir], { env: {}, execArgv: [] });
  [report] = await once(writer, 'message', { signal: AbortSignal.timeout(180_000) });
});

after(() => {
  writer.kill('SIGKILL');
  rmSync(dataDir, { recursive: true });
});

test('a commit is synced to disk before it returns', () => {
  assert.ok(report.syncsAtCommit >= 1);
});

test('a second process is refused, and told why', async () => {
  await assert.rejects(embeddedConnection({ dataDir }), /Another process is using the database/);
});

test('after SIGKILL the lock is free, and exactly the committed rows are there', async () => {
  writer.kill('SIGKILL');
  await once(writer, 'exit');
  const { pglite, close } = await embeddedConnection({ dataDir });
  const { rows } = await pglite.query('select body from notes').finally(close);
  assert.deepEqual(rows, [{ body: 'committed' }]);
});
