import moment, { type MomentZone } from 'moment-timezone';
import { type CalendarDate, type ClockTime, MINUTE_MS, wallMs } from './calendar';

export interface WallClock {
  date: CalendarDate;
  time: ClockTime;
}

// moment-timezone looks names up in a plain object with "/" turned into "_", so on its own it
// would take "constructor" and "Europe_London".
let namesByLowerCase: Map<string, string> | undefined;

/** The IANA spelling of a zone typed in any letter case, or null if there is no such zone. */
export function zoneSpelling(name: string): string | null {
  namesByLowerCase ??= new Map(moment.tz.names().map(known => [known.toLowerCase(), known]));
  return namesByLowerCase.get(name.trim().toLowerCase()) ?? null;
}

export function zoneRules(name: string): MomentZone {
  const rules = moment.tz.zone(name);
  if (!rules) {
    throw new RangeError(`Unknown time zone: ${name}`);
  }
  return rules;
}

/** Minutes ahead of UTC. */
export const offsetAt = (ms: number, zone: string): number => 0 - zoneRules(zone).utcOffset(ms);

export function wallClockAt(ms: number, zone: string): WallClock {
  const iso = new Date(ms + Math.round(offsetAt(ms, zone) * MINUTE_MS)).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export const dateAt = (ms: number, zone: string): CalendarDate => wallClockAt(ms, zone).date;

/** A time that a clock change skips moves forward by the gap; one it repeats is the first. */
export function instantOf(date: CalendarDate, time: ClockTime, zone: string): number {
  const wall = wallMs(date, time);
  return wall + Math.round(zoneRules(zone).parse(wall) * MINUTE_MS);
}

/** "America/New_York" gives "New York". */
export const zoneCity = (zone: string): string =>
  zone.startsWith('Etc/') ? zone : zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
