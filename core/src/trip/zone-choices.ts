import { rawTimeZones, timeZonesNames } from '@vvo/tzdb';
import { countryName } from '../countries';
import type { DateRange } from '../time/calendar';
import { instantOf, offsetAt, zoneCity } from '../time/zones';
import { countryNames, MAIN_ZONES } from './country-choices';
import { bestMatches, type Findable, findable } from './matching';

export interface ZoneChoice {
  zone: string;
  /** "New York" */
  city: string;
  /** "Eastern Time" and "United States". Both are empty for a fixed offset. */
  clock: string;
  country: string;
}

/** "UTC+5:30", "UTC−4", "UTC". */
function offsetInWords(minutes: number): string {
  const size = Math.round(Math.abs(minutes));
  const rest = size % 60 ? `:${String(size % 60).padStart(2, '0')}` : '';
  return size ? `UTC${minutes < 0 ? '−' : '+'}${Math.floor(size / 60)}${rest}` : 'UTC';
}

/** Minutes, from "+9", "UTC-4", "gmt +5:30", "+0545" or "+5.5". */
function typedOffset(query: string): number | null {
  const parts = /^(?:utc|gmt)?([+−–-])(\d{1,2}?)(?:[:.]?([0-5]\d)|(\.\d{1,2}))?$/i.exec(
    query.replace(/\s/g, ''),
  );
  if (!parts) {
    return null;
  }
  const [, sign, hours, minutes = 0, fraction = 0] = parts;
  return (sign === '+' ? 1 : -1) * ((Number(hours) + Number(fraction)) * 60 + Number(minutes));
}

/** The offset as the dates begin, and as they end if the clocks change in between. */
function offsetsOn(zone: string, { startDate, endDate }: DateRange): number[] {
  const ends = [instantOf(startDate, '00:00', zone), instantOf(endDate, '23:59', zone)];
  return [...new Set(ends.map(ms => offsetAt(ms, zone)))];
}

/** "UTC+9", or "UTC−4, then UTC−5". */
export const offsetsInWords = (zone: string, dates: DateRange): string =>
  offsetsOn(zone, dates).map(offsetInWords).join(', then ');

/** An old name such as Asia/Calcutta is described by the clock that it belongs to. */
export function describeZone(zone: string): ZoneChoice {
  const clock = rawTimeZones.find(({ group }) => group.includes(zone));
  if (clock) {
    const country = countryName(clock.countryCode);
    return { zone, city: zoneCity(zone), clock: clock.alternativeName, country };
  }
  // IANA's sign is backwards in these names: Etc/GMT+5 is five hours behind.
  return { zone, city: offsetInWords(offsetAt(0, zone)), clock: '', country: '' };
}

const UTC_NAMES = [
  'UTC',
  'UCT',
  'GMT',
  'GMT0',
  'GMT+0',
  'GMT-0',
  'Greenwich',
  'Universal',
  'Zulu',
].flatMap(name => [name, `Etc/${name}`]);

function listZones(): Findable<ZoneChoice>[] {
  const current = new Set(timeZonesNames);
  const inhabited = rawTimeZones.flatMap(clock => {
    const clockNames = [clock.alternativeName, clock.abbreviation, clock.dstAbbreviation];
    const oldNames = clock.group.filter(name => !current.has(name));
    return clock.group
      .filter(name => current.has(name))
      .map(zone => {
        const leads = zone === clock.name;
        const shared = [...countryNames(clock.countryCode), ...clockNames];
        return findable(
          describeZone(zone),
          [zoneCity(zone), zone],
          zone === MAIN_ZONES[clock.countryCode] ? shared : [],
          leads ? [...clock.mainCities, ...shared] : [],
          leads ? oldNames : shared,
        );
      });
  });
  const fixed = Array.from({ length: 27 }, (_, step) => 12 - step).map(hours =>
    hours ? `Etc/GMT${hours > 0 ? '+' : ''}${hours}` : 'UTC',
  );
  return [
    ...inhabited.sort((a, b) => (a.words < b.words ? -1 : 1)),
    ...fixed.map(zone => findable(describeZone(zone), zone === 'UTC' ? UTC_NAMES : [zone])),
  ];
}

let allZones: Findable<ZoneChoice>[] | undefined;

/**
 * Zones by city, country, name, or offset on the given dates. `first` leads among equal matches,
 * and an empty query gives the whole list.
 */
export function searchZones(
  query: string,
  dates: DateRange,
  first: readonly string[],
): ZoneChoice[] {
  allZones ??= listZones();
  const all = allZones;
  const ordered = [
    ...[...new Set(first)].map(
      zone =>
        all.find(({ item }) => item.zone === zone) ??
        findable(describeZone(zone), [zoneCity(zone), zone]),
    ),
    ...all.filter(({ item }) => !first.includes(item.zone)),
  ];
  const offset = typedOffset(query);
  return offset === null
    ? bestMatches(ordered, query)
    : ordered.map(({ item }) => item).filter(({ zone }) => offsetsOn(zone, dates).includes(offset));
}
