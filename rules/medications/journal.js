// A journal is { [page]: { [key]: record } }: the page "medications", and a page of dose logs for each month.
// Devices and the server merge records by one rule, so they agree whatever the order in which they hear of changes.
import { doseKey, slotDay } from './doses.js';

export const MEDICATIONS_PAGE = 'medications';

const isLog = (record) => 'scheduledAt' in record;
export const pageOf = (record) => (isLog(record) ? record.scheduledAt.slice(0, 7) : MEDICATIONS_PAGE);
export const keyOf = (record) => (isLog(record) ? doseKey(record) : record.id);

const tieBreak = (record) =>
  [
    record.state,
    record.name,
    record.dose,
    record.times,
    record.active,
    record.startDate,
    record.endDate,
    record.notes,
  ].join('|');

function supersedes(record, held) {
  if (!held) return true;
  return record.updatedAt === held.updatedAt ? tieBreak(record) > tieBreak(held) : record.updatedAt > held.updatedAt;
}

/** The pages that these records change, as they are afterwards. The later version of each record stands. */
export function changedPages(journal, records) {
  const changed = {};
  for (const record of records) {
    const page = pageOf(record);
    if (!supersedes(record, (changed[page] ?? journal[page])?.[keyOf(record)])) continue;
    changed[page] ??= { ...journal[page] };
    changed[page][keyOf(record)] = record;
  }
  return changed;
}

/** Stamps an edit as later than the version it replaces, even if another device's clock ran ahead of this one's. */
export function stamped(journal, record, now) {
  const held = journal[pageOf(record)]?.[keyOf(record)];
  return { ...record, updatedAt: Math.max(now, (held?.updatedAt ?? 0) + 1) };
}

export const splitRecords = (records) => ({
  medications: records.filter((record) => !isLog(record)),
  doseLogs: records.filter(isLog),
});

const daysOfPage = new WeakMap();

function byDay(page) {
  if (!daysOfPage.has(page)) {
    const days = {};
    for (const log of Object.values(page)) (days[slotDay(log.scheduledAt)] ??= []).push(log);
    daysOfPage.set(page, days);
  }
  return daysOfPage.get(page);
}

/** The journal as the dose rules and the planner read it. */
export function readJournal(journal) {
  return {
    medications: Object.values(journal[MEDICATIONS_PAGE] ?? {}),
    logsOn(day) {
      const page = journal[day.slice(0, 7)];
      return (page && byDay(page)[day]) ?? [];
    },
  };
}
