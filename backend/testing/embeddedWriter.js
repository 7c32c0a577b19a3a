// Commits one row to the embedded database in the given folder, reports how often that synced, and stays open.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { mock } from 'node:test';
import { embeddedConnection } from '../db/embedded.js';

const { pglite } = await embeddedConnection({ dataDir: process.argv[2] });
await pglite.query('create table notes (body text)');
const syncs = mock.method(fs, 'fsyncSync').mock;
syncBuiltinESMExports();

await pglite.exec(`begin; insert into notes values ('committed')`);
const beforeCommit = syncs.callCount();
await pglite.exec('commit');
const syncsAtCommit = syncs.callCount() - beforeCommit;
await pglite.exec(`begin; insert into notes values ('never committed')`);
process.on('disconnect', () => process.exit()).send({ syncsAtCommit });
