import { countOf } from '../text';
import { type CalendarDate, MINUTE_MS } from './calendar';
import type { DateFormats } from './formats';
import { dateAt, offsetAt, wallClockAt, zoneRules } from './zones';

/** "5 hours", "1 hour 30 minutes". The sign is ignored. */
export function minutesInWords(minutes: number): string {
  const whole = Math.round(Math.abs(minutes));
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  return [hours > 0 && countOf(hours, 'hour'), rest > 0 && countOf(rest, 'minute')]
    .filter(Boolean)
    .join(' ');
}

/** How far the first zone's clocks are ahead of the second's, in minutes. */
export const minutesAhead = (ms: number, zone: string, otherZone: string): number =>
  offsetAt(ms, zone) - offsetAt(ms, otherZone);

/** "Thu 10 Jun, 08:00" */
export function momentInWords(ms: number, zone: string, formats: DateFormats): string {
  const { date, time } = wallClockAt(ms, zone);
  return `${formats.day(date)}, ${formats.time(time)}`;
}

export interface ClockChange {
  atMs: number;
  date: CalendarDate;
  /** Positive when the clocks go forward. */
  minutes: number;
}

/** The zone's clock changes after `fromMs`, up to `toMs`. */
export function clockChanges(zone: string, fromMs: number, toMs: number): ClockChange[] {
  return zoneRules(zone)
    .untils.filter(atMs => atMs > fromMs && atMs <= toMs)
    .map(atMs => ({
      atMs,
      date: dateAt(atMs, zone),
      minutes: offsetAt(atMs, zone) - offsetAt(atMs - MINUTE_MS, zone),
    }))
    .filter(change => change.minutes !== 0);
}
