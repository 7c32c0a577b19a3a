import { millis } from '#rules/time.js';

/**
 * An appointment as an .ics file. Calendars are shared and synced, so it names no service, person or place: a clinic's
 * name can give a condition away. The link leads to the rest.
 */
export async function calendarFile({ id, reference, startsAt, endsAt }, origin) {
  const { createEvent } = await import('ics');
  const url = `${origin}/appointments/${id}`;
  const { error, value } = createEvent({
    productId: 'Yanimda',
    uid: id,
    title: `Yanımda · ${reference}`,
    description: url,
    start: millis(startsAt),
    end: millis(endsAt),
    classification: 'PRIVATE',
  });
  if (error) throw error;
  return { name: `yanimda-${reference}.ics`, mediaType: 'text/calendar', text: value };
}
