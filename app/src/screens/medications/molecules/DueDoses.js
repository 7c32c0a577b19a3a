import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dosesOn, instantOfSlot, slotTime } from '#rules/medications/doses.js';
import { addDays } from '#rules/time.js';
import { reminderText } from '../../../device/reminderText';
import { useMedicationActions, useToday } from '../../../hooks/medications';
import { Sheet } from '../../../organisms/Sheet';
import { DoseRow } from './DoseRow';

function notifyInBrowser({ title, body }, tag) {
  if (globalThis.Notification?.permission !== 'granted') return;
  try {
    new Notification(title, { body, tag });
  } catch {
    // Phone browsers notify only from a service worker. The sheet still shows.
  }
}

/** Reminds of the doses that fall due while the app is open, where nothing can be scheduled. */
export function DueDoses({ state }) {
  const { t } = useTranslation();
  const { answer } = useMedicationActions();
  const { now, today } = useToday(2000);
  const [seenUntil, setSeenUntil] = useState(now);
  const announced = useRef(new Set());
  const due = [addDays(today, -1), today]
    .flatMap((day) => dosesOn(day, state, now))
    .filter((dose) => {
      const at = instantOfSlot(dose.scheduledAt);
      return dose.state === 'pending' && seenUntil < at && at <= now;
    });

  useEffect(() => {
    for (const dose of due.filter(({ key }) => !announced.current.has(key))) {
      announced.current.add(dose.key);
      notifyInBrowser(reminderText(dose, slotTime(dose.scheduledAt), state.hideNames), dose.key);
    }
  });

  return (
    <Sheet narrow open={due.length > 0} title={t('medications.due')} onClose={() => setSeenUntil(now)}>
      {due.map((dose) => (
        <DoseRow key={dose.key} dose={dose} onAnswer={answer} />
      ))}
    </Sheet>
  );
}
