// An offer whose time was taken or has passed stays `sent`. Both sides are told once, and the expert is asked for a new time.
import { sql } from 'kysely';
import { allRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { emit } from '../live/hub.js';
import { notify } from '../notifications/notify.js';

async function flagOffers(tx, condition) {
  const offers = await allRows(
    tx,
    sql`update offers o set flagged_at = ${new Date(tx.clock.now())} from requests r
        where r.id = o.request_id and o.id in (
          select id from offers where status = 'sent' and flagged_at is null and ${condition} limit 500 for no key update skip locked)
        returning o.id, o.request_id, o.expert_id, r.client_id`,
  );
  const notices = offers.flatMap(({ id, requestId, expertId, clientId }) => {
    const refs = { requestId, offerId: id };
    emit(tx, [clientId], 'request.changed', refs);
    emit(tx, [expertId], 'offers.changed', refs);
    return [
      { userId: expertId, kind: 'offer_needs_time', key: id, refs },
      { userId: clientId, kind: 'offer_unpayable', key: id, refs },
    ];
  });
  await notify(tx, notices);
  return offers.length;
}

export function flagClashingOffers(tx, expertId, span) {
  const gap = sql`(select coalesce((schedule ->> 'gapMin')::integer, 0) from expert_profiles where user_id = ${expertId})`;
  return flagOffers(
    tx,
    sql`expert_id = ${expertId} and proposed_at - ${gap} * interval '1 minute' < ${new Date(span.end)}
        and proposed_at + (duration_min + ${gap}) * interval '1 minute' > ${new Date(span.start)}`,
  );
}

export const flagPassedOffers = (ctx) =>
  transact(ctx, (tx) => flagOffers(tx, sql`proposed_at <= ${new Date(tx.clock.now())}`));
