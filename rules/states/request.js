import { REQUEST_LIFE } from '../limits.js';
import { dayEnd, dayStart, millis } from '../time.js';

export const CLIENT_CLOSE_REASONS = ['client_closed', 'booked_elsewhere', 'other'];

export const expiryOf = (createdAt, windowEnd) => Math.min(millis(createdAt) + REQUEST_LIFE, dayEnd(windowEnd));

export function insideWindow(request, instant) {
  return millis(instant) >= dayStart(request.windowStart) && millis(instant) < dayEnd(request.windowEnd);
}

/** `heldUntil` is set on a request, and on its offer, while a checkout is under way. */
export const heldRefusal = (record, now) =>
  record.heldUntil && millis(record.heldUntil) > now ? 'checkout_under_way' : null;

const expiredRefusal = (request, now) => (millis(request.expiresAt) <= now ? 'request_expired' : null);

const idleRefusal = (request, now) => expiredRefusal(request, now) ?? heldRefusal(request, now);

const notDueRefusal = (request, now) => (expiredRefusal(request, now) ? heldRefusal(request, now) : 'request_open');

export const REQUEST_STATES = {
  name: 'request',
  rows: [
    { from: 'open', action: 'offer', who: ['expert'], when: expiredRefusal, to: 'open' },
    { from: 'open', action: 'openToAll', who: ['client'], when: expiredRefusal, to: 'open' },
    { from: 'open', action: 'pay', who: ['client'], when: idleRefusal, to: 'open' },
    { from: 'open', action: 'book', who: ['system'], to: 'booked' },
    { from: 'open', action: 'close', who: ['client'], when: idleRefusal, to: 'closed' },
    { from: 'open', action: 'expire', who: ['system'], when: notDueRefusal, to: 'expired' },
  ],
};

/** A request is expired from its deadline, whether or not that has been written down yet. */
export function requestStatusAt(request, now) {
  return request.status === 'open' && !notDueRefusal(request, now) ? 'expired' : request.status;
}
