import { type CalendarDate, DAY_MS, MINUTE_MS, wallMs } from '../time/calendar';
import { zoneRules } from '../time/zones';

export interface LocalDay {
  at: number;
  /** The local date, as days since 1970. */
  day: number;
}

export const dayNumber = (date: CalendarDate): number => wallMs(date) / DAY_MS;

/**
 * `fromMs`, then each instant before `toMs` at which the zone's date changes. It steps through the
 * zone's offsets, so a day that a clock change starts at 01:00 needs no special case, and no date
 * is parsed or printed, which is slow on Hermes.
 */
export function localDays(zone: string, fromMs: number, toMs: number): LocalDay[] {
  const { untils, offsets } = zoneRules(zone);
  const days: LocalDay[] = [];
  let period = untils.findIndex(until => fromMs < until);
  for (let at = fromMs; at < toMs; period++) {
    const behindUtc = Math.round((offsets[period] ?? 0) * MINUTE_MS);
    const end = Math.min(untils[period] ?? Infinity, toMs);
    while (at < end) {
      const day = Math.floor((at - behindUtc) / DAY_MS);
      if (day !== days.at(-1)?.day) {
        days.push({ at, day });
      }
      at = Math.min((day + 1) * DAY_MS + behindUtc, end);
    }
  }
  return days;
}
