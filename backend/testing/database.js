import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import pg from 'pg';
import { startStandIn } from '../standIn/index.js';

const MIGRATIONS = new URL('../db/migrations/', import.meta.url);
const CACHE = new URL('../../node_modules/.cache/yanimda/', import.meta.url);

/** A freshly migrated embedded database, kept between runs: loading one is several times quicker than making one. */
async function migratedSnapshot() {
  const hash = createHash('sha256').update(readFileSync(new URL('../../package-lock.json', import.meta.url)));
  for (const name of readdirSync(MIGRATIONS)) hash.update(readFileSync(new URL(name, MIGRATIONS)));
  const file = new URL(`${hash.digest('hex')}.tar`, CACHE);
  if (!existsSync(file)) {
    const { ctx, close } = await startStandIn({ env: { PORT: '0' }, background: false });
    await ctx.database.pool.query('checkpoint');
    const dump = await ctx.database.pglite.dumpDataDir('none');
    await close();
    const draft = new URL(randomUUID(), CACHE);
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
    renameSync(draft, file);
  }
  return new Blob([readFileSync(file)]);
}

async function onServer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the caller's own: on the PostgreSQL at TEST_DATABASE_URL if that is set, else embedded. */
export async function testDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { snapshot: await migratedSnapshot(), drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  return { url, drop: () => onServer(`drop database ${name} with (force)`) };
}
