import { sql } from 'kysely';
import { dayEnd, dayStart } from '#rules/time.js';
import { appointmentFor } from '../appointments/queries.js';
import { found } from '../core/problem.js';
import { allRows, firstRow } from '../db/rows.js';
import { calendarOf } from '../offers/calendar.js';
import { offersOnAll } from '../offers/queries.js';
import { feedView, requestView } from '../requests/view.js';

/** As in the feed, an expert sees only what they may still answer or have offered on, and only while approved for it. */
const shownTo = (expertId, now) => sql`
  and r.category = any((select live_categories from expert_profiles where user_id = ${expertId})::text[])
  and (exists (select from offers where request_id = r.id and expert_id = ${expertId})
       or (r.only_expert_id = ${expertId} and r.status = 'open' and r.expires_at > ${new Date(now)}))`;

export async function readCourse(ctx, user, id) {
  const { appointmentId } = found(await firstRow(ctx, sql`select appointment_id from courses where id = ${id}`));
  const origin = await appointmentFor(ctx, user, appointmentId);
  const forExpert = user.role === 'expert';
  const rows = await allRows(
    ctx,
    sql`select r.*, ${origin.client.name}::text as client_name,
          (select id from appointments where request_id = r.id) as appointment_id,
          (select id from payments where request_id = r.id and status = 'pending') as pending_payment_id
        from requests r where r.course_id = ${id} ${forExpert ? shownTo(user.id, ctx.clock.now()) : sql``}
        order by r.window_start`,
  );
  found(rows[0]);
  const offers = await offersOnAll(ctx, rows, origin.expertId);
  const requests = rows.map((row) => {
    const offer = offers.findLast((each) => each.requestId === row.id) ?? null;
    if (forExpert) return { ...feedView(ctx, row), offer };
    const { appointmentId, pendingPaymentId } = row;
    return { ...requestView(ctx, row), offer, appointmentId, pendingPaymentId };
  });
  const { expert, service, priceTRY, durationMin, mode, startsAt, address, contactName, contactPhone } = origin;
  const course = { id, expert, requests, earlier: { service, priceTRY, durationMin, mode, startsAt } };
  if (!forExpert) return { ...course, door: mode === 'home' ? { address, contactName, contactPhone } : {} };
  const span = { start: dayStart(rows[0].windowStart), end: dayEnd(rows.at(-1).windowEnd) };
  return { ...course, calendar: await calendarOf(ctx, user.id, span) };
}
