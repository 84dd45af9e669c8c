import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ADULT_AGE, type Party } from '@countdown/core';
import { type Destination, destinationSchema, type Sight } from './destination-schema';
import { type Coordinates, distanceKm } from './distance';
import { guideFile } from './guide-file';

const FOLDER = join(__dirname, '../../data/guide/destinations');
/** A place of the same name further than this outside the radius is a namesake. */
const NAMESAKE_KM = 80;

export interface NamedPlace {
  destinationCity: string;
  countryCode: string;
  latitude: number | null;
  longitude: number | null;
}

/** Lower-case words without accents or punctuation, so "CANCÚN " matches "Cancun". */
export const plainWords = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const DESTINATIONS: readonly Destination[] = readdirSync(FOLDER)
  .filter(file => file.endsWith('.json'))
  .map(file => guideFile(join('destinations', file), destinationSchema)());

const nameKey = (countryCode: string, name: string): string => `${countryCode} ${plainWords(name)}`;

const BY_NAME = new Map(
  DESTINATIONS.flatMap(destination =>
    [destination.name, ...destination.aliases].map(
      name => [nameKey(destination.countryCode, name), destination] as const,
    ),
  ),
);

const kmOutside = (destination: Destination, spot: Coordinates): number =>
  distanceKm(destination, spot) - destination.radiusKm;

/** The guide's entry for a place that has its name or lies inside it. A neighbour gets none. */
export function findDestination(place: NamedPlace): Destination | null {
  const { countryCode, latitude, longitude } = place;
  const [city = ''] = place.destinationCity.split(',');
  const named = BY_NAME.get(nameKey(countryCode, city));
  if (latitude === null || longitude === null) {
    return named ?? null;
  }
  if (named && kmOutside(named, { latitude, longitude }) <= NAMESAKE_KM) {
    return named;
  }
  const contains = (destination: Destination): boolean =>
    destination.countryCode === countryCode && kmOutside(destination, { latitude, longitude }) <= 0;
  return DESTINATIONS.find(contains) ?? null;
}

/** `ADULT_AGE` when there is no child. */
export const youngestAge = (party: Party): number => Math.min(ADULT_AGE, ...party.childAges);

export const suitsAge = (outing: Pick<Sight, 'minAge' | 'maxAge'>, youngest: number): boolean =>
  outing.minAge <= youngest && youngest <= (outing.maxAge ?? ADULT_AGE);

export const inSeason = (sight: Sight, month: number): boolean =>
  sight.months?.includes(month) ?? true;

/** The sights that suit the youngest traveller and are in season, the best known first. */
export const suitableSights = (
  destination: Destination,
  youngest: number,
  month: number,
): Sight[] =>
  destination.sights.filter(sight => suitsAge(sight, youngest) && inSeason(sight, month));
