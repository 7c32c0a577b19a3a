import { timeObstacle } from '../calendar.js';
import { FREE_CANCELLATION_NOTICE } from '../limits.js';
import { millis, spanOf } from '../time.js';
import { heldRefusal } from './request.js';

export const LATE_REFUND_PERCENTS = [100, 50, 0];

/** Why a `sent` offer cannot be paid, given its expert's standing and calendar, or null when it can. */
export function offerObstacle(offer, { approved, calendar }, now) {
  return approved ? timeObstacle(spanOf(offer.proposedAt, offer.durationMin), calendar, now) : 'expert_unavailable';
}

/** A cancellation asked for before this instant is refunded in full. */
export const freeCancellationEnd = (startsAt) => millis(startsAt) - FREE_CANCELLATION_NOTICE;

export const OFFER_STATES = {
  name: 'offer',
  rows: [
    { from: 'sent', action: 'pay', who: ['client'], when: (offer) => offer.obstacle, to: 'sent' },
    { from: 'sent', action: 'accept', who: ['system'], to: 'accepted' },
    { from: 'sent', action: 'decline', who: ['system'], to: 'declined' },
    { from: 'sent', action: 'withdraw', who: ['expert'], when: heldRefusal, to: 'withdrawn' },
    { from: 'sent', action: 'revise', who: ['expert'], when: heldRefusal, to: 'withdrawn' },
  ],
};
