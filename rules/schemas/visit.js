import { PRICE_TRY, WINDOW_DAYS } from '../limits.js';
import { FINAL_STATUSES } from '../states/appointment.js';
import { addDays, dayEnd, dayOf, isInstant, millis } from '../time.js';
import { boundedText, choice, instant, liraAmount, record, singleLine, wholeNumber } from './fields.js';

const TEXT_LENGTH = { max: 1000 };

export const lastDayToMoveTo = (now) => addDays(dayOf(now), WINDOW_DAYS);

const nearEnough = (time, { options }) =>
  !isInstant(time) || millis(time) < dayEnd(lastDayToMoveTo(options.context.now));

export const changeSchema = record({
  kind: choice(['cancel', 'reschedule']).required(),
  startsAt: instant().test('near', 'too_far_ahead', nearEnough),
  message: boundedText(TEXT_LENGTH).required(),
});

export const moveSchema = record({ startsAt: instant().required() });

export const disputeSchema = record({ reason: boundedText(TEXT_LENGTH).required() });

export const reviewSchema = record({
  rating: wholeNumber({ min: 1, max: 5 }).required(),
  text: boundedText(TEXT_LENGTH),
});

export const settlementSchema = record({
  status: choice(FINAL_STATUSES).required(),
  refundTRY: liraAmount({ min: 0, max: PRICE_TRY.max }).required(),
  note: boundedText(TEXT_LENGTH),
});

export const payoutSchema = record({
  amountTRY: liraAmount({ min: 1, max: 1_000_000_000 }).required(),
  reference: singleLine({ max: 100 }).required(),
});
