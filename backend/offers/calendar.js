import { sql } from 'kysely';
import { DAY } from '#rules/time.js';
import { firstRow } from '../db/rows.js';

// The longest visit and the longest gap, with room to spare: nothing that starts further away can touch a span.
const REACH = 2 * DAY;

/** The `starts_at` and `ends_at` of some rows as a JSON list of spans. */
export const spansOf = (rows) =>
  sql`(select coalesce(json_agg(json_build_object(
         'start', extract(epoch from starts_at) * 1000, 'end', extract(epoch from ends_at) * 1000)), '[]') from ${rows})`;

/**
 * An expert's calendar around a span, for rules/calendar.js. `held` lists the times of checkouts under way, which
 * `holds` counts as busy too. Take `lockUser` first when the answer must stay true.
 */
export async function calendarOf(ctx, expertId, span, { holds = false, exceptAppointmentId = null } = {}) {
  const near = sql`expert_id = ${expertId} and starts_at between ${new Date(span.start - REACH)} and ${new Date(span.end + REACH)}`;
  const { schedule, busy, held } = await firstRow(
    ctx,
    sql`select schedule,
          ${spansOf(sql`appointments where ${near} and status <> 'cancelled' and id is distinct from ${exceptAppointmentId}`)} as busy,
          ${spansOf(sql`payments where ${near} and status = 'pending' and held_until > ${new Date(ctx.clock.now())}`)} as held
        from expert_profiles where user_id = ${expertId}`,
  );
  return { ...schedule, busy: holds ? [...busy, ...held] : busy, held };
}
