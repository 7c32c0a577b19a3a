import { sql } from 'kysely';
import { offerObstacle } from '#rules/states/offer.js';
import { shortName } from '#rules/text.js';
import { bySeq, pageOf, seqBefore } from '../core/paging.js';
import { allRows } from '../db/rows.js';
import { CARD_COLUMNS, expertCard } from '../experts/card.js';
import { standingOf } from '../requests/view.js';
import { spansOf } from './calendar.js';

const BUSY_NEAR_OFFER = spansOf(sql`appointments a where o.status = 'sent' and a.expert_id = o.expert_id
  and a.status <> 'cancelled' and a.starts_at between o.proposed_at - interval '48 hours' and o.proposed_at + interval '48 hours'`);

const OFFER_COLUMNS = sql`o.*, ${CARD_COLUMNS}, p.schedule, ${BUSY_NEAR_OFFER} as busy`;
const OFFER_TABLES = sql.raw(
  'offers o join users eu on eu.id = o.expert_id join expert_profiles p on p.user_id = o.expert_id',
);

export function offerView(ctx, row, request) {
  const now = ctx.clock.now();
  const lapsed = row.status === 'sent' && standingOf(request, now).status === 'expired';
  const status = lapsed ? 'declined' : row.status;
  const expert = {
    approved: row.liveCategories.includes(request.category),
    calendar: { ...row.schedule, busy: row.busy },
  };
  return {
    id: row.id,
    requestId: row.requestId,
    expertId: row.expertId,
    service: row.service,
    priceTRY: row.price,
    basePriceTRY: row.basePrice,
    lateRefundPercent: row.lateRefundPercent,
    proposedAt: row.proposedAt,
    durationMin: row.durationMin,
    mode: row.mode,
    modeDiffers: row.mode !== request.mode,
    message: ctx.vault.open(row.messageSealed),
    clinicAddress: ctx.vault.open(row.clinicAddressSealed),
    status,
    endReason: lapsed ? 'request_expired' : row.endReason,
    obstacle: status === 'sent' ? offerObstacle(row, expert, now) : null,
    replacesId: row.replacesId,
    createdAt: row.createdAt,
    expert: expertCard(row),
  };
}

/** The offers on some requests, oldest first: all of them, or one expert's. */
export async function offersOnAll(ctx, requests, expertId) {
  const byId = new Map(requests.map((request) => [request.id, request]));
  const rows = await allRows(
    ctx,
    sql`select ${OFFER_COLUMNS} from ${OFFER_TABLES} where o.request_id = any(${[...byId.keys()]})
        ${expertId ? sql`and o.expert_id = ${expertId}` : sql``} order by o.seq`,
  );
  return rows.map((row) => offerView(ctx, row, byId.get(row.requestId)));
}

export const offersOf = (ctx, request, expertId) => offersOnAll(ctx, [request], expertId);

const LISTS = { sent: sql`and o.status = 'sent'`, ended: sql`and o.status in ('declined', 'withdrawn')` };

/** Each offer carries its request, so it is listed only while the expert is approved for that category. */
export async function listOwnOffers(ctx, expertId, { cursor, limit, status }) {
  const rows = await allRows(
    ctx,
    sql`select ${OFFER_COLUMNS}, c.name as client_name, json_build_object(
          'id', r.id, 'category', r.category, 'mode', r.mode, 'city', r.city, 'district', r.district, 'status', r.status,
          'closeReason', r.close_reason, 'courseId', r.course_id, 'expiresAt', r.expires_at, 'heldUntil', r.held_until) as request
        from ${OFFER_TABLES} join requests r on r.id = o.request_id join users c on c.id = r.client_id
        where o.expert_id = ${expertId} and o.seq < ${seqBefore(cursor)} and o.end_reason is distinct from 'revised'
          and r.category = any(p.live_categories) ${LISTS[status] ?? sql``} order by o.seq desc limit ${limit + 1}`,
  );
  return pageOf(rows, limit, bySeq, (row) => {
    const { heldUntil, expiresAt, ...request } = row.request;
    const summary = { ...request, ...standingOf(row.request, ctx.clock.now()), clientName: shortName(row.clientName) };
    return { ...offerView(ctx, row, row.request), request: summary };
  });
}
