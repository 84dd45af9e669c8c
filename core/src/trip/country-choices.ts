import { getCountryCode, rawTimeZones } from '@vvo/tzdb';
import { countries } from 'countries-list';
import moment from 'moment-timezone';
import { bestMatches, type Findable, findable } from './matching';

/** The capital's clock, for each country with several, and for those that IANA does not list. */
export const MAIN_ZONES: Record<string, string> = {
  AC: 'Atlantic/St_Helena',
  AQ: 'Antarctica/McMurdo',
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  BV: 'UTC',
  CA: 'America/Toronto',
  CD: 'Africa/Kinshasa',
  CL: 'America/Santiago',
  CN: 'Asia/Shanghai',
  EC: 'America/Guayaquil',
  ES: 'Europe/Madrid',
  FM: 'Pacific/Kosrae',
  GL: 'America/Nuuk',
  HM: 'Indian/Kerguelen',
  ID: 'Asia/Jakarta',
  KI: 'Pacific/Tarawa',
  MN: 'Asia/Ulaanbaatar',
  MX: 'America/Mexico_City',
  NZ: 'Pacific/Auckland',
  PF: 'Pacific/Tahiti',
  PG: 'Pacific/Port_Moresby',
  PT: 'Europe/Lisbon',
  RU: 'Europe/Moscow',
  TA: 'Atlantic/St_Helena',
  UA: 'Europe/Kyiv',
  UM: 'Pacific/Midway',
  US: 'America/New_York',
  XK: 'Europe/Belgrade',
};

/** One zone for each clock that the country keeps: the main one, then outwards from it. */
export function zonesOfCountry(countryCode: string): string[] {
  const clocks = rawTimeZones.filter(zone => zone.countryCode === countryCode);
  const main = MAIN_ZONES[countryCode];
  const mainOffset = clocks.find(zone => zone.name === main)?.rawOffsetInMinutes ?? 0;
  const others = clocks
    .filter(zone => zone.name !== main)
    .map(({ name, rawOffsetInMinutes }) => ({ name, gap: rawOffsetInMinutes - mainOffset }))
    .sort((a, b) => Math.abs(a.gap) - Math.abs(b.gap))
    .map(zone => zone.name);
  return main ? [main, ...others] : others;
}

/** Counts a zone shared across a border too, as northern Vietnam shares Bangkok's. */
export const countryUsesZone = (countryCode: string, zone: string): boolean =>
  getCountryCode(zone) === countryCode ||
  MAIN_ZONES[countryCode] === zone ||
  (moment.tz.zonesForCountry(countryCode)?.includes(zone) ?? false);

const HOME_NATIONS: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
};

/** A country's English name first, then its own and its everyday ones. */
export function countryNames(code: string): string[] {
  const country = countries[code as keyof typeof countries];
  return country
    ? [country.name, country.native, ...(country.alias ?? []), ...(HOME_NATIONS[code] ?? [])]
    : [];
}

let allCountries: Findable<string>[] | undefined;

/** Country codes, best match first. An empty query gives all of them, by name. */
export function searchCountries(query: string): string[] {
  allCountries ??= Object.keys(countries)
    .map(code => findable(code, countryNames(code).slice(0, 1), [...countryNames(code), code]))
    .sort((a, b) => (a.words < b.words ? -1 : 1));
  return bestMatches(allCountries, query);
}
