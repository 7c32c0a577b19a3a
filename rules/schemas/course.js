import { COURSE_DATES } from '../limits.js';
import { listOf, record, recordId, setOf } from './fields.js';
import { offerSchema } from './offer.js';
import { requestSchema, windowDay } from './request.js';

const SOME_DATES = { min: 1, max: COURSE_DATES };

/** "Book again": the rest of each request is taken from the one behind the appointment. */
export const courseSchema = record({
  appointmentId: recordId().required(),
  dates: setOf(windowDay(), SOME_DATES).required(),
  need: requestSchema.fields.need,
  preferredTimes: requestSchema.fields.preferredTimes,
});

const { proposedAt, ...terms } = offerSchema.fields;

export const courseTermsSchema = record(terms);

/** One set of terms, and a start for each date that the expert takes. */
export const courseOffersSchema = courseTermsSchema.shape({
  visits: listOf(record({ requestId: recordId().required(), proposedAt }), SOME_DATES).required(),
});
