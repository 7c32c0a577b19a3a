// Building blocks for the schemas that forms and routes share. Every message is a code that the app translates.
import { array, number, object, setLocale, string } from 'yup';
import { PRICE_TRY } from '../limits.js';
import { parseLira } from '../money.js';
import { provinceNamed } from '../places.js';
import { isCalendarDay, isInstant } from '../time.js';
import { textLength, tidy } from '../text.js';

setLocale({
  mixed: { default: 'invalid', required: 'required', notNull: 'required', oneOf: 'not_allowed', notType: 'invalid' },
  string: { matches: 'invalid', email: 'invalid_email', uuid: 'invalid' },
  number: { min: 'too_small', max: 'too_large', integer: 'whole_number' },
  array: { min: 'too_few', max: 'too_many' },
});

/** Text that `clean` puts in its one stored form. Blank is the same as absent, and no other type passes for text. */
export function cleanedText(clean) {
  return string().transform((_, raw) => (typeof raw === 'string' ? clean(raw) || undefined : (raw ?? undefined)));
}

/** Makes a test pass for an absent value, which only `required` judges. */
export const ifPresent = (test) => (value, context) => value == null || test(value, context);

export function boundedText({ min = 0, max }) {
  return cleanedText(tidy)
    .test({ name: 'short', message: 'too_short', params: { min }, test: ifPresent((text) => textLength(text) >= min) })
    .test({ name: 'long', message: 'too_long', params: { max }, test: ifPresent((text) => textLength(text) <= max) });
}

export const singleLine = (limits) =>
  boundedText(limits).transform((text) => (typeof text === 'string' ? text.replace(/\s+/g, ' ') : text));

export const choice = (values) => cleanedText((text) => text.trim().toLowerCase()).oneOf(values);

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const recordId = () => cleanedText((text) => text.trim().toLowerCase()).matches(UUID);

export function wholeNumber({ min, max }) {
  return number()
    .transform((value, raw) => {
      if (raw === '' || raw === null) return undefined;
      return typeof raw === 'number' || /^\s*-?\d+\s*$/.test(typeof raw === 'string' ? raw : '') ? value : NaN;
    })
    .integer()
    .min(min)
    .max(max);
}

/** Whole lira, as a number or as people type it. */
export function liraAmount({ min, max } = PRICE_TRY) {
  const typedError = (raw) => (typeof raw === 'string' ? parseLira(raw).error : 'invalid');
  return number()
    .transform((_, raw) => {
      if (typeof raw === 'string') return raw.trim() ? (parseLira(raw).lira ?? NaN) : undefined;
      return raw === null ? undefined : typeof raw === 'number' ? raw : NaN;
    })
    .typeError(({ originalValue }) => typedError(originalValue))
    .integer('whole_lira')
    .min(min, 'price_too_low')
    .max(max, 'price_too_high');
}

export const calendarDay = () => cleanedText(tidy).test('day', 'invalid_date', ifPresent(isCalendarDay));

export const instant = () => cleanedText(tidy).test('instant', 'invalid_time', ifPresent(isInstant));

export const clockTime = () => cleanedText(tidy).matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

export function province() {
  return cleanedText((text) => provinceNamed(text) ?? tidy(text)).test(
    'province',
    'unknown_city',
    ifPresent((name) => Boolean(provinceNamed(name))),
  );
}

/** An overlong list is cut to one past its limit, so that it is refused without every item being read. */
export function listOf(item, { min = 0, max }) {
  return array(item.required())
    .transform((items) => (Array.isArray(items) ? items.slice(0, max + 1) : (items ?? undefined)))
    .min(min)
    .max(max);
}

/** Like `listOf`, with repeats dropped: "istanbul" and "İstanbul" are one item. */
export function setOf(item, { min = 0, max }) {
  const cleaned = (each) => item.cast(each, { assert: false });
  return array()
    .transform((items) => (Array.isArray(items) && items.length <= 2 * max ? [...new Set(items.map(cleaned))] : items))
    .concat(listOf(item, { min, max }));
}

/** Unknown keys are dropped before yup sees them: it mistakes names such as "constructor" for fields. */
export function record(shape) {
  return object(shape).transform((input, _, schema) => {
    if (input === null || typeof input !== 'object' || Array.isArray(input)) return input;
    return Object.fromEntries(Object.entries(input).filter(([key]) => Object.hasOwn(schema.fields, key)));
  });
}

const DEEPEST = 8;

/** yup turns values into text to read them, which throws for one that is nested too deep or hides `toString`. */
function isReadable(value, depth = 1) {
  if (value === null || typeof value !== 'object') return true;
  if (depth > DEEPEST || Object.hasOwn(value, 'toString')) return false;
  return Object.values(value).every((inner) => isReadable(inner, depth + 1));
}

/**
 * Checks input against a schema. Returns { value } with only the schema's fields, cleaned, or { fields } with the
 * first error code of each field at fault. `context.now` is the caller's clock, for rules about dates.
 */
export function check(schema, input, context) {
  if (!isReadable(input, 0)) {
    return { fields: { [Object.keys(input).find((key) => !isReadable(input[key])) ?? 'body']: 'invalid' } };
  }
  try {
    return { value: schema.validateSync(input, { abortEarly: false, stripUnknown: true, context }) };
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    const faults = error.inner.length ? error.inner : [error];
    return { fields: Object.fromEntries(faults.reverse().map((fault) => [fault.path || 'body', fault.message])) };
  }
}
