import { requestModes } from './categories.js';
import { addDays, weekdayOf } from './time.js';

export const WINDOW_PRESETS = {
  thisWeek: (today) => ({ windowStart: today, windowEnd: addDays(today, 7 - weekdayOf(today)) }),
  twoWeeks: (today) => ({ windowStart: today, windowEnd: addDays(today, 13) }),
};

/** Physiotherapy starts with no mode, since home and clinic are equals there. */
export function blankDraft({ category, city, today }) {
  const mode = category === 'physio' ? undefined : requestModes(category)[0];
  return { category, city, mode, need: '', when: 'twoWeeks', ...WINDOW_PRESETS.twoWeeks(today) };
}

/** A draft as it stands today: a preset counts from today, and chosen days lose those that have passed. */
export function resumedDraft(draft, today) {
  const when = draft.when === 'days' && !(draft.windowEnd >= today) ? 'twoWeeks' : draft.when;
  if (when !== 'days') return { ...draft, when, ...WINDOW_PRESETS[when](today) };
  return { ...draft, windowStart: draft.windowStart < today ? today : draft.windowStart };
}

const CARRIED = ['category', 'need', 'mode', 'city', 'district', 'budgetNote', 'careFor', 'ageBand', 'preferredTimes'];

/** An earlier request's answers, with new dates. */
export function draftFrom(request, today) {
  const answers = Object.fromEntries(CARRIED.map((name) => [name, request[name] ?? undefined]));
  return resumedDraft({ ...answers, when: 'twoWeeks' }, today);
}
