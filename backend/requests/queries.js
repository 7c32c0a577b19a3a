import { sql } from 'kysely';
import { DAY } from '#rules/time.js';
import { bySeq, pageOf, seqBefore } from '../core/paging.js';
import { found } from '../core/problem.js';
import { allRows, firstRow } from '../db/rows.js';
import { offersOf } from '../offers/queries.js';
import { offerSummary, requestView } from './view.js';

const GUIDE = { least: 5, latest: 200, within: 365 * DAY };

export const lockRequest = (tx, id) => firstRow(tx, sql`select * from requests where id = ${id} for no key update`);

export async function listRequests(ctx, clientId, { cursor, limit, status }) {
  const now = ctx.clock.now();
  const onlyOpen = status
    ? sql`and r.status = 'open' and greatest(r.expires_at, r.held_until) > ${new Date(now)}`
    : sql``;
  const rows = await allRows(
    ctx,
    sql`select r.*, summary.* from requests r ${offerSummary(now)}
        where r.client_id = ${clientId} and r.seq < ${seqBefore(cursor)} ${onlyOpen} order by r.seq desc limit ${limit + 1}`,
  );
  return pageOf(rows, limit, bySeq, (row) => requestView(ctx, row));
}

/** What each service was really booked for in a city. Fewer than five bookings would mislead, and could single one out. */
async function priceGuide(ctx, city, services) {
  if (!services.length) return {};
  const rows = await allRows(
    ctx,
    sql`select s.service, count(*), min(price) as low, max(price) as high,
               percentile_disc(0.5) within group (order by price) as median
        from unnest(${services}::text[]) s (service), lateral (
          select price from appointments a where a.service = s.service and a.city = ${city} and a.status <> 'cancelled'
            and a.created_at > ${new Date(ctx.clock.now() - GUIDE.within)}
          order by a.created_at desc limit ${sql.lit(GUIDE.latest)}) booked
        group by s.service having count(*) >= ${sql.lit(GUIDE.least)}`,
  );
  return Object.fromEntries(
    rows.map(({ service, count, low, median, high }) => [
      service,
      { count, lowTRY: low, medianTRY: median, highTRY: high },
    ]),
  );
}

export async function readRequest(ctx, clientId, id) {
  const row = found(
    await firstRow(
      ctx,
      sql`select r.*, summary.*, (select id from appointments where request_id = r.id) as appointment_id,
            (select json_build_object('id', id, 'offerId', offer_id) from payments
             where request_id = r.id and status = 'pending') as pending_payment
          from requests r ${offerSummary(ctx.clock.now())} where r.id = ${id} and r.client_id = ${clientId}`,
    ),
  );
  const offers = await offersOf(ctx, row);
  const services = new Set(offers.filter((offer) => offer.status === 'sent').map((offer) => offer.service));
  const { appointmentId, pendingPayment } = row;
  return {
    ...requestView(ctx, row),
    offers,
    appointmentId,
    pendingPayment,
    priceGuide: await priceGuide(ctx, row.city, [...services]),
  };
}
