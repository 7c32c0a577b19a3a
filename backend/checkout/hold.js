import { sql } from 'kysely';
import { HOLD_LIFE } from '#rules/limits.js';
import { decide } from '#rules/states/decide.js';
import { OFFER_STATES, offerObstacle } from '#rules/states/offer.js';
import { REQUEST_STATES } from '#rules/states/request.js';
import { timeObstacle } from '#rules/calendar.js';
import { HOUR, SECOND, spanOf } from '#rules/time.js';
import { allowed, badInput, found, tooOften, wrongState } from '../core/problem.js';
import { firstRow } from '../db/rows.js';
import { lockUser, transact } from '../db/transact.js';
import { calendarOf } from '../offers/calendar.js';
import { lockOffer } from '../offers/send.js';

const FIRST_CHECK = 10 * SECOND;
const HOURLY = { abandoned: 5, declined: 30 };

/** The payment that already answers this call: the same key, or this offer paid or being paid. */
async function earlierPayment(tx, offer, clientId, key) {
  const byKey =
    key && (await firstRow(tx, sql`select * from payments where client_id = ${clientId} and idempotency_key = ${key}`));
  if (byKey && byKey.offerId !== offer.id) throw wrongState('idempotency_key_reused');
  const live = sql`select * from payments where request_id = ${offer.requestId} and status in ('pending', 'confirmed')`;
  return byKey || firstRow(tx, live);
}

async function slowDownRepeaters(tx, clientId, now) {
  const { abandoned, declined, oldest } = await firstRow(
    tx,
    sql`select count(*) filter (where status = 'abandoned') as abandoned, count(*) filter (where status = 'declined') as declined,
               min(created_at) as oldest
        from payments where client_id = ${clientId} and created_at > ${new Date(now - HOUR)} and status in ('abandoned', 'declined')`,
  );
  if (abandoned >= HOURLY.abandoned || declined >= HOURLY.declined)
    throw tooOften(+oldest + HOUR - now, 'too_many_attempts');
}

export async function isApprovedFor(tx, expertId, category) {
  const approved = sql`select 1 from expert_profiles where user_id = ${expertId} and ${category} = any(live_categories)`;
  return Boolean(await firstRow(tx, approved));
}

async function obstacleTo(tx, offer, request, span, now) {
  const calendar = await calendarOf(tx, offer.expertId, span);
  const approved = await isApprovedFor(tx, offer.expertId, request.category);
  const heldByAnother = timeObstacle(span, { busy: calendar.held, gapMin: calendar.gapMin }, now);
  return offerObstacle(offer, { approved, calendar }, now) ?? (heldByAnother && 'time_held');
}

/** Holds the request and the expert's time for a new payment. Returns it with `isNew`, or the payment made earlier. */
export function holdOffer(ctx, clientId, offerId, door, key) {
  return transact(ctx, async (tx) => {
    const own = sql`select o.expert_id from offers o join requests r on r.id = o.request_id
                    where o.id = ${offerId} and r.client_id = ${clientId}`;
    await lockUser(tx, found(await firstRow(tx, own)).expertId);
    const { request, offer } = await lockOffer(tx, offerId);
    const earlier = await earlierPayment(tx, offer, clientId, key);
    if (earlier?.offerId === offerId) return earlier;

    const now = tx.clock.now();
    const span = spanOf(offer.proposedAt, offer.durationMin);
    allowed(decide(REQUEST_STATES, request, 'pay', 'client', now));
    if (earlier) throw wrongState('payment_unresolved');
    allowed(
      decide(
        OFFER_STATES,
        { ...offer, obstacle: await obstacleTo(tx, offer, request, span, now) },
        'pay',
        'client',
        now,
      ),
    );
    if (offer.mode === 'home' && !door.address) throw badInput({ address: 'required' });
    await slowDownRepeaters(tx, clientId, now);

    const heldUntil = new Date(Math.min(now + HOLD_LIFE, span.start));
    const payment = await firstRow(
      tx,
      sql`with held as (update requests set held_offer_id = ${offerId}, held_until = ${heldUntil} where id = ${request.id})
          insert into payments (request_id, offer_id, client_id, expert_id, amount, idempotency_key, starts_at, ends_at,
                                held_until, door_sealed, check_at, created_at)
          values (${request.id}, ${offerId}, ${clientId}, ${offer.expertId}, ${offer.price}, ${key ?? null},
                  ${new Date(span.start)}, ${new Date(span.end)}, ${heldUntil},
                  ${offer.mode === 'home' ? tx.vault.sealJson(door) : null}, ${new Date(now + FIRST_CHECK)}, ${new Date(now)})
          on conflict do nothing returning *`,
    );
    if (!payment) throw wrongState('idempotency_key_reused');
    return { ...payment, isNew: true };
  });
}
