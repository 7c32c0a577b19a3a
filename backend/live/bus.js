// Carries small events to every server on this database, by LISTEN/NOTIFY. Events hold ids, never users' text.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';

const CHANNEL = 'yanimda';
const RECONNECT_MS = 500;
const GATHER_MS = 5;
// NOTIFY takes under 8,000 bytes.
const PAYLOAD_CHARS = 7500;

function packed(events) {
  const batches = [''];
  for (const event of events) {
    if (batches.at(-1).length + event.length > PAYLOAD_CHARS) batches.push('');
    batches[batches.length - 1] += `,${event}`;
  }
  return batches.filter(Boolean);
}

/** Besides published topics it emits `gap` when this server may have missed events. */
export async function createBus({ database, log }) {
  const bus = new EventEmitter();
  const origin = JSON.stringify(randomUUID());
  const payloadOf = (batch) => `[${origin}${batch}]`;
  const shared = Boolean(database.connectAlone);
  let waiting = [];
  let sending;
  let listener;
  let retry;
  let closed = false;

  async function listen() {
    const client = await database.connectAlone();
    client.on('notification', ({ payload }) => {
      if (payload.startsWith(origin, 1)) return;
      for (const [topic, data] of JSON.parse(payload).slice(1)) bus.emit(topic, data);
    });
    await client.query(`listen ${CHANNEL}`);
    if (closed) return client.end();
    client.once('end', reconnect);
    listener = client;
    bus.emit('gap');
  }

  function reconnect() {
    listener = undefined;
    if (!closed) retry = setTimeout(() => listen().catch(reconnect), RECONNECT_MS);
  }

  // A NOTIFY inside a transaction makes all commits take turns, so ordinary events follow their commit, in batches.
  async function flush() {
    while (waiting.length) {
      await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
      const payloads = packed(waiting).map(payloadOf);
      waiting = [];
      await database.pool
        .query(
          `select set_config('synchronous_commit', 'off', true), pg_notify('${CHANNEL}', p) from unnest($1::text[]) p`,
          [payloads],
        )
        .catch((err) => log.warn({ err }, 'live events were not passed on'));
    }
    sending = undefined;
  }

  if (shared) await listen();

  return Object.assign(bus, {
    isConnected: () => !shared || Boolean(listener),
    /** Sends an event once the caller's transaction has committed. */
    publish(ctx, topic, data) {
      ctx.afterCommit(() => {
        bus.emit(topic, data);
        if (!shared) return;
        waiting.push(JSON.stringify([topic, data]));
        sending ??= flush();
      });
    },
    /** Sends an event with the commit itself, so that no crash can come between the two. For rare events. */
    async publishSurely(ctx, topic, data) {
      if (shared)
        await sql`select pg_notify(${CHANNEL}, ${payloadOf(`,${JSON.stringify([topic, data])}`)})`.execute(ctx.db);
      ctx.afterCommit(() => bus.emit(topic, data));
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await listener?.end();
    },
  });
}
