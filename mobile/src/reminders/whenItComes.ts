import {
  isUpcoming,
  type RemindedTrip,
  type ReminderKind,
  REMINDERS_OFF,
  tripReminders,
  wallClockAt,
  zoneCity,
} from '@countdown/core';
import { formats } from '../lib/formats';

function onClock(at: string, zone: string): string {
  const { date, time } = wallClockAt(Date.parse(at), zone);
  return `${formats.date(date)}, ${formats.time(time)}`;
}

/** The switch's next reminder, on the trip's clock and, where it differs, on the device's. */
export function whenItComes(
  trip: RemindedTrip,
  kind: ReminderKind,
  nowMs: number,
  deviceZone: string,
): string {
  const next = tripReminders(trip, { ...REMINDERS_OFF, [kind]: true }).find(reminder =>
    isUpcoming(reminder, nowMs),
  );
  if (!next) {
    return 'Its time has passed';
  }
  const there = onClock(next.at, trip.timeZone);
  const here = onClock(next.at, deviceZone);
  const line = `${kind === 'dailyNudge' ? 'From ' : ''}${there} ${zoneCity(trip.timeZone)} time`;
  return here === there ? line : `${line}\n${here} your time`;
}
