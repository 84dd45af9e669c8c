import { DAY_MS, isDue, isUpcoming, type Reminder } from '@countdown/core';
import { notifications } from '../device/notifications';
import { storage } from '../device/storage';

/** When each id shows or showed. One whose time has come is spent, and never shows again. */
type Ledger = Record<string, number>;

const LEDGER_KEY = 'reminder-ledger-1';
/** Longer than any change of time or zone can move a reminder. */
const REMEMBER_MS = 7 * DAY_MS;

let lastTurn: Promise<void> = Promise.resolve();

/** Changes run one at a time, so the server's copy and the phone's cannot both win. */
function withLedger(change: (ledger: Ledger, nowMs: number) => Promise<void>): Promise<void> {
  lastTurn = lastTurn
    .then(async () => {
      const stored = (await storage.getItem(LEDGER_KEY)) ?? '{}';
      const ledger: Ledger = JSON.parse(stored);
      try {
        await change(ledger, Date.now());
      } finally {
        if (JSON.stringify(ledger) !== stored) {
          await storage.setItem(LEDGER_KEY, JSON.stringify(ledger));
        }
      }
    })
    .catch(error => console.warn('Reminders were not updated; the app will try again.', error));
  return lastTurn;
}

const isSpent = (ledger: Ledger, id: string, nowMs: number): boolean =>
  (ledger[id] ?? Infinity) <= nowMs;

function keepOnlySpent(ledger: Ledger, nowMs: number): void {
  for (const [id, atMs] of Object.entries(ledger)) {
    if (atMs > nowMs || atMs < nowMs - REMEMBER_MS) {
      delete ledger[id];
    }
  }
}

/** Leaves the soonest of these waiting on the phone, and no others. */
export const scheduleReminders = (reminders: Reminder[]): Promise<void> =>
  withLedger(async (ledger, nowMs) => {
    const soonest = reminders
      .filter(reminder => isUpcoming(reminder, nowMs) && !isSpent(ledger, reminder.id, nowMs))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
      .slice(0, notifications.capacity);
    // Android may hold an alarm for some minutes past its time.
    const late = reminders.filter(one => isSpent(ledger, one.id, nowMs) && isDue(one, nowMs));
    const wanted = new Set([...soonest, ...late].map(({ id }) => id));
    for (const id of await notifications.scheduledIds()) {
      if (!wanted.has(id)) {
        await notifications.unschedule(id);
      }
    }
    keepOnlySpent(ledger, nowMs);
    for (const reminder of soonest) {
      await notifications.schedule(reminder);
      ledger[reminder.id] = Date.parse(reminder.at);
    }
  });

/** Shows the server's copy, unless the phone got there first. */
export const showOnce = (reminder: Reminder): Promise<void> =>
  withLedger(async (ledger, nowMs) => {
    if (isDue(reminder, nowMs) && !isSpent(ledger, reminder.id, nowMs)) {
      await notifications.unschedule(reminder.id);
      await notifications.show(reminder);
      ledger[reminder.id] = nowMs;
    }
  });

export const cancelReminders = (): Promise<void> =>
  withLedger(async (ledger, nowMs) => {
    await notifications.clear();
    keepOnlySpent(ledger, nowMs);
  });
