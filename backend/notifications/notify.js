import { sql } from 'kysely';
import { allRows } from '../db/rows.js';
import { emit } from '../live/hub.js';

/** Stores `{ userId, kind, key, refs }` notices and announces them. A kind and key reach a user once, however often sent. */
export async function notify(ctx, notices) {
  if (!notices.length) return;
  const rows = notices.map(({ userId, kind, key, refs = {} }) => ({
    user_id: userId,
    kind,
    key: `${kind}:${key}`,
    refs,
  }));
  const stored = await allRows(
    ctx,
    sql`insert into notifications (user_id, kind, event_key, refs, created_at)
        select *, ${new Date(ctx.clock.now())}::timestamptz
        from jsonb_to_recordset(${JSON.stringify(rows)}) as n (user_id uuid, kind text, key text, refs jsonb)
        on conflict do nothing returning id, user_id, kind, refs`,
  );
  for (const { userId, ...notice } of stored) emit(ctx, [userId], 'notification.new', notice);
}
