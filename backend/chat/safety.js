import { sql } from 'kysely';
import { DAY } from '#rules/time.js';
import { throttle } from '../core/throttle.js';
import { firstRow } from '../db/rows.js';
import { emit } from '../live/hub.js';
import { threadFor } from './threads.js';

const REPORTS = { name: 'chat_reports', max: 20, per: DAY };

/** A block is between two people, so it holds in all their threads. Only the one who set it can lift it. */
export async function setBlock(ctx, user, address, blocked) {
  const { otherId } = await threadFor(ctx, user.id, address);
  const change = blocked
    ? sql`insert into blocks values (${user.id}, ${otherId}, ${new Date(ctx.clock.now())}) on conflict do nothing`
    : sql`delete from blocks where blocker_id = ${user.id} and blocked_id = ${otherId}`;
  await change.execute(ctx.db);
  emit(ctx, [user.id, otherId], 'thread.changed');
}

export async function reportThread(ctx, user, address, { reason }) {
  const { requestId, expertId, otherId } = await threadFor(ctx, user.id, address);
  await throttle(ctx, REPORTS, user.id);
  return firstRow(
    ctx,
    sql`insert into chat_reports (request_id, expert_id, reporter_id, reported_id, reason_sealed, created_at)
        values (${requestId}, ${expertId}, ${user.id}, ${otherId}, ${ctx.vault.seal(reason)},
                ${new Date(ctx.clock.now())})
        returning id, created_at`,
  );
}
