import { CATEGORY_IDS, requestModes, VISIT_MODES } from '../categories.js';
import { NEED_LENGTH, NOTE_LENGTH, WINDOW_DAYS } from '../limits.js';
import { districtNamed } from '../places.js';
import { CLIENT_CLOSE_REASONS } from '../states/request.js';
import { tidy } from '../text.js';
import { addDays, dayOf, isCalendarDay } from '../time.js';
import { boundedText, calendarDay, choice, cleanedText, province, record, setOf, singleLine } from './fields.js';

export const CARE_FOR = ['self', 'child', 'parent', 'other'];
export const AGE_BANDS = ['0-2', '3-12', '13-17', '18-39', '40-64', '65+'];
export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'];

const forRealDay = (test) => (day, context) => !isCalendarDay(day) || test(day, context);
const today = (context) => dayOf(context.options.context.now);

/** A day that a request may name: today in Türkiye, or one of the next 90. */
export const windowDay = () =>
  calendarDay()
    .test(
      'past',
      'in_the_past',
      forRealDay((day, context) => day >= today(context)),
    )
    .test(
      'far',
      'too_far_ahead',
      forRealDay((day, context) => day <= addDays(today(context), WINDOW_DAYS)),
    );

const cityText = (city) => (typeof city === 'string' ? city : '');

const district = cleanedText(tidy).when(['mode', 'city'], ([mode, city], schema) =>
  (mode === 'home' ? schema.required() : schema)
    .transform((text) => (typeof text === 'string' ? (districtNamed(cityText(city), text) ?? text) : text))
    .test('district', 'unknown_district', (text) => !text || Boolean(districtNamed(cityText(city), text))),
);

export const requestSchema = record({
  category: choice(CATEGORY_IDS).required(),
  need: boundedText(NEED_LENGTH).required(),
  mode: choice(VISIT_MODES)
    .required()
    .test('mode', 'mode_not_offered', (mode, { parent }) => requestModes(parent.category).includes(mode)),
  city: province().required(),
  district,
  windowStart: windowDay().required(),
  windowEnd: windowDay()
    .required()
    .test(
      'order',
      'before_start',
      forRealDay((day, { parent }) => !isCalendarDay(parent.windowStart) || day >= parent.windowStart),
    ),
  budgetNote: singleLine(NOTE_LENGTH),
  careFor: choice(CARE_FOR),
  ageBand: choice(AGE_BANDS),
  preferredTimes: setOf(choice(TIMES_OF_DAY), { max: TIMES_OF_DAY.length }),
});

export const closeRequestSchema = record({ reason: choice(CLIENT_CLOSE_REASONS).required() });
