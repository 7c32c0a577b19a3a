import { addDays } from '../time.js';
import { doseKey, isCurrent, slotAt, slotDay, slotTime } from './doses.js';

/** iOS keeps 64 pending notifications. Android allows 500 alarms, some of which other libraries need. */
export const REMINDER_CAPS = { ios: 64, android: 400, web: 64 };

// Daily reminders never take the last of the cap, so that dated ones and the closing notice have room.
const KEPT_FOR_DATED = 8;

/**
 * The reminders that should be pending now, never more than `cap`. All are in wall-clock time.
 *
 *   { kind: 'daily', medication, time }   repeats for ever; for a medication that has begun and has no end
 *   { kind: 'dose', medication, slot }    fires once
 *   { kind: 'renew', slot }               asks to open the app, at the first dose that did not fit
 */
export function planReminders({ medications, logsOn }, now, cap) {
  const present = slotAt(now);
  const today = slotDay(present);
  const answered = (medication, scheduledAt) => {
    const key = doseKey({ medicationId: medication.id, scheduledAt });
    return logsOn(slotDay(scheduledAt)).some((log) => log.state !== 'pending' && doseKey(log) === key);
  };

  const daily = [];
  const dated = [];
  for (const medication of medications.filter((each) => isCurrent(each, today))) {
    const { startDate, endDate } = medication;
    for (const time of medication.times) {
      const nextDay = time > slotTime(present) ? today : addDays(today, 1);
      // A daily reminder cannot leave out a dose that was taken early, and would invite a second one.
      const repeats = !endDate && startDate <= nextDay && !answered(medication, `${nextDay}T${time}`);
      if (repeats && daily.length < cap - KEPT_FOR_DATED) {
        daily.push({ kind: 'daily', medication, time });
        continue;
      }
      let day = startDate > nextDay ? startDate : nextDay;
      for (let count = 0; count <= cap && (!endDate || day <= endDate); day = addDays(day, 1)) {
        const slot = `${day}T${time}`;
        if (answered(medication, slot)) continue;
        dated.push({ kind: 'dose', medication, slot });
        count += 1;
      }
    }
  }

  dated.sort((a, b) => (a.slot === b.slot ? 0 : a.slot < b.slot ? -1 : 1));
  const room = cap - daily.length;
  if (dated.length <= room) return [...daily, ...dated];
  return [...daily, ...dated.slice(0, room - 1), { kind: 'renew', slot: dated[room - 1].slot }];
}
