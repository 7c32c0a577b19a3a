import { randomInt, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { decide } from '#rules/states/decide.js';
import { OFFER_STATES } from '#rules/states/offer.js';
import { REQUEST_STATES } from '#rules/states/request.js';
import { overlaps } from '#rules/time.js';
import { firstRow } from '../db/rows.js';
import { emit } from '../live/hub.js';
import { notify } from '../notifications/notify.js';
import { calendarOf } from '../offers/calendar.js';
import { flagClashingOffers } from '../offers/flags.js';
import { endRequest } from '../requests/end.js';
import { isApprovedFor } from './hold.js';

// No letters or digits that are mistaken for one another when read out.
const REFERENCE_LETTERS = 'ACDEFHJKLMNPRTUVYZ2345679';

const newReference = () =>
  Array.from({ length: 8 }, () => REFERENCE_LETTERS[randomInt(REFERENCE_LETTERS.length)]).join('');

async function insertAppointment(tx, { payment, request, offer }) {
  const clinic =
    offer.mode === 'clinic' ? tx.vault.sealJson({ address: tx.vault.open(offer.clinicAddressSealed) }) : null;
  const row = await firstRow(
    tx,
    sql`insert into appointments (reference, request_id, offer_id, payment_id, client_id, expert_id, service, city, mode,
                                  starts_at, ends_at, price, late_refund_percent, place_sealed, video_room, created_at)
        values (${newReference()}, ${request.id}, ${offer.id}, ${payment.id}, ${request.clientId}, ${offer.expertId},
                ${offer.service}, ${request.city}, ${offer.mode}, ${payment.startsAt}, ${payment.endsAt}, ${payment.amount},
                ${offer.lateRefundPercent}, ${payment.doorSealed ?? clinic}, ${offer.mode === 'video' ? randomUUID() : null},
                ${new Date(tx.clock.now())})
        on conflict (reference) do nothing returning id`,
  );
  return row?.id ?? insertAppointment(tx, { payment, request, offer });
}

/** Turns a charged payment into an appointment, with expert and request locked. Returns false if its hold was lost. */
export async function book(tx, { payment, request, offer }) {
  const now = tx.clock.now();
  const span = { start: +payment.startsAt, end: +payment.endsAt };
  const booked = decide(REQUEST_STATES, request, 'book', 'system', now).to;
  const accepted = decide(OFFER_STATES, offer, 'accept', 'system', now).to;
  if (payment.status !== 'pending' || payment.heldUntil <= now || !booked || !accepted) return false;
  if (!(await isApprovedFor(tx, offer.expertId, request.category))) return false;
  if ((await calendarOf(tx, offer.expertId, span)).busy.some((visit) => overlaps(visit, span))) return false;

  const appointmentId = await insertAppointment(tx, { payment, request, offer });
  await sql`update offers set status = ${accepted}, ended_at = ${new Date(now)} where id = ${offer.id}`.execute(tx.db);
  await endRequest(tx, request, booked);
  await flagClashingOffers(tx, offer.expertId, span);
  const refs = { appointmentId, requestId: request.id };
  await notify(tx, [
    { userId: request.clientId, kind: 'booking_confirmed', key: appointmentId, refs },
    { userId: offer.expertId, kind: 'booking_received', key: appointmentId, refs },
  ]);
  emit(tx, [request.clientId, offer.expertId], 'appointment.changed', refs);
  emit(tx, [offer.expertId], 'offers.changed', refs);
  return true;
}
