import { sql } from 'kysely';
import { timeObstacle } from '#rules/calendar.js';
import { offerModes } from '#rules/categories.js';
import { OFFERS_PER_EXPERT_AND_REQUEST } from '#rules/limits.js';
import { serviceById } from '#rules/services.js';
import { decide } from '#rules/states/decide.js';
import { OFFER_STATES } from '#rules/states/offer.js';
import { insideWindow, REQUEST_STATES } from '#rules/states/request.js';
import { spanOf } from '#rules/time.js';
import { allowed, badInput, forbidden, found, wrongState } from '../core/problem.js';
import { firstRow } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { CARD_COLUMNS } from '../experts/card.js';
import { emit } from '../live/hub.js';
import { notify } from '../notifications/notify.js';
import { MATCHES_EXPERT } from '../requests/feed.js';
import { lockRequest } from '../requests/queries.js';
import { calendarOf } from './calendar.js';
import { offersOf, offerView } from './queries.js';

async function senderOf(tx, expertId, requestId) {
  const sender = await firstRow(
    tx,
    sql`select ${CARD_COLUMNS}, p.base_prices, p.late_refund_percent, p.clinic_address_sealed, ${MATCHES_EXPERT} as matches,
          (select count(*) from offers where request_id = r.id and expert_id = p.user_id) as offers_sent
        from expert_profiles p join users eu on eu.id = p.user_id left join requests r on r.id = ${requestId}
        where p.user_id = ${expertId}`,
  );
  if (!sender.liveCategories.length) throw forbidden('not_approved');
  found(sender.matches);
  if (sender.offersSent >= OFFERS_PER_EXPERT_AND_REQUEST) throw wrongState('too_many_offers');
  return sender;
}

/** Returns the row of the price list that the offer answers with. */
function checkTerms(body, request, sender, now) {
  const listed = sender.basePrices.find((row) => row.service === body.service);
  const fields = {};
  if (!listed || serviceById(body.service).category !== request.category) fields.service = 'not_in_price_list';
  if (!offerModes(request).includes(body.mode)) fields.mode = 'mode_not_offered';
  else if (body.mode === 'clinic' && !sender.clinicAddressSealed) fields.mode = 'clinic_address_needed';
  if (Date.parse(body.proposedAt) <= now) fields.proposedAt = 'in_the_past';
  else if (!insideWindow(request, body.proposedAt)) fields.proposedAt = 'outside_window';
  if (Object.keys(fields).length) throw badInput(fields);
  return listed;
}

/** `notice` replaces what the client is told, so that offers sent together are announced once. */
export function sendOffer(ctx, expertId, requestId, body, { replacesId = null, notice } = {}) {
  return transact(ctx, async (tx) => {
    const request = await lockRequest(tx, requestId);
    const sender = await senderOf(tx, expertId, requestId);
    const now = tx.clock.now();
    allowed(decide(REQUEST_STATES, request, 'offer', 'expert', now));
    const listed = checkTerms(body, request, sender, now);
    const span = spanOf(body.proposedAt, body.durationMin);
    const obstacle = timeObstacle(span, await calendarOf(tx, expertId, span), now);
    if (obstacle) throw wrongState(obstacle, { proposedAt: obstacle });
    const offer = await firstRow(
      tx,
      sql`insert into offers (request_id, expert_id, service, price, base_price, late_refund_percent, proposed_at,
                              duration_min, mode, message_sealed, clinic_address_sealed, replaces_id, created_at)
          values (${requestId}, ${expertId}, ${body.service}, ${body.priceTRY}, ${listed.priceTRY}, ${sender.lateRefundPercent},
                  ${new Date(span.start)}, ${body.durationMin}, ${body.mode}, ${tx.vault.seal(body.message)},
                  ${body.mode === 'clinic' ? sender.clinicAddressSealed : null}, ${replacesId}, ${new Date(now)})
          on conflict do nothing returning *`,
    );
    if (!offer) throw wrongState('offer_exists');
    const refs = { requestId, offerId: offer.id };
    await notify(tx, [
      {
        userId: request.clientId,
        kind: replacesId ? 'offer_revised' : 'offer_received',
        key: offer.id,
        refs,
        ...notice,
      },
    ]);
    emit(tx, [request.clientId], 'offer.new', refs);
    return offerView(tx, { ...sender, ...offer }, request);
  });
}

/** Locks an offer's request and reads the offer as it then stands, with the hold that a checkout may have on it. */
export async function lockOffer(tx, offerId) {
  const byId = sql`select * from offers where id = ${offerId}`;
  const request = await lockRequest(tx, found(await firstRow(tx, byId)).requestId);
  const heldUntil = request.heldOfferId === offerId ? request.heldUntil : null;
  return { request, offer: { ...(await firstRow(tx, byId)), heldUntil } };
}

async function takeBack(tx, expertId, offerId, action) {
  const { request, offer } = await lockOffer(tx, offerId);
  found(offer.expertId === expertId);
  const now = tx.clock.now();
  const status = allowed(decide(OFFER_STATES, offer, action, 'expert', now));
  await sql`update offers set status = ${status}, end_reason = ${action === 'revise' ? 'revised' : 'withdrawn'},
            ended_at = ${new Date(now)} where id = ${offerId}`.execute(tx.db);
  emit(tx, [request.clientId], 'request.changed', { requestId: request.id });
  return request;
}

export function withdrawOffer(ctx, expertId, offerId) {
  return transact(ctx, async (tx) => {
    const request = await takeBack(tx, expertId, offerId, 'withdraw');
    return (await offersOf(tx, request, expertId)).find((offer) => offer.id === offerId);
  });
}

/** An offer never changes, so no price moves under a payer: a revision withdraws it and sends another. */
export function reviseOffer(ctx, expertId, offerId, body) {
  return transact(ctx, async (tx) =>
    sendOffer(tx, expertId, (await takeBack(tx, expertId, offerId, 'revise')).id, body, { replacesId: offerId }),
  );
}
