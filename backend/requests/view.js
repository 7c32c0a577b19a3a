import { sql } from 'kysely';
import { requestStatusAt } from '#rules/states/request.js';
import { shortName } from '#rules/text.js';

/** For an offer `o` on a request `r`: its expert is still approved, and has booked no visit at that time. */
const STILL_ON_SALE = sql.raw(`exists (
  select from expert_profiles e, lateral (select coalesce((e.schedule ->> 'gapMin')::integer, 0) * interval '1 minute' as gap) g
  where e.user_id = o.expert_id and r.category = any(e.live_categories) and not exists (
    select from appointments a where a.expert_id = o.expert_id and a.status <> 'cancelled'
      and a.starts_at > o.proposed_at - interval '48 hours' and a.ends_at > o.proposed_at - gap
      and a.starts_at < o.proposed_at + o.duration_min * interval '1 minute' + gap))`);

/** Joins `offer_count` of the standing offers, and `lowest_price` of those still on sale, to a request `r`. */
export const offerSummary = (now) =>
  sql`cross join lateral (
        select count(*) as offer_count,
          min(o.price) filter (where o.proposed_at > ${new Date(now)} and ${STILL_ON_SALE}) as lowest_price
        from offers o where o.request_id = r.id and o.status = 'sent') summary`;

export function standingOf(row, now) {
  const status = requestStatusAt(row, now);
  return { status, closeReason: status === 'expired' ? 'expired' : row.closeReason };
}

function commonView(ctx, row) {
  const details = ctx.vault.openJson(row.detailsSealed) ?? {};
  const { status, closeReason } = standingOf(row, ctx.clock.now());
  return {
    id: row.id,
    category: row.category,
    need: details.need ?? null,
    mode: row.mode,
    city: row.city,
    district: row.district,
    windowStart: row.windowStart,
    windowEnd: row.windowEnd,
    budgetNote: details.budgetNote ?? null,
    careFor: details.careFor ?? null,
    ageBand: details.ageBand ?? null,
    preferredTimes: details.preferredTimes ?? [],
    status,
    closeReason,
    onlyExpertId: row.onlyExpertId,
    courseId: row.courseId,
    offerCount: status === 'open' ? (row.offerCount ?? 0) : 0,
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
    endedAt: status === 'expired' ? row.expiresAt : row.endedAt,
  };
}

/** A request as its client sees it. */
export function requestView(ctx, row) {
  const view = commonView(ctx, row);
  const lowestPriceTRY = view.offerCount ? row.lowestPrice : null;
  return Object.assign(view, { clientId: row.clientId, heldUntil: row.heldUntil, lowestPriceTRY });
}

/** A request as an expert sees it: no full name, and nothing of rivals' prices. */
export function feedView(ctx, row) {
  // Chat addresses its recipient by id, and opens once the expert has offered.
  const clientId = row.hasOffered ? row.clientId : undefined;
  return Object.assign(commonView(ctx, row), {
    clientName: shortName(row.clientName),
    myOfferId: row.myOfferId,
    clientId,
  });
}
