import 'reflect-metadata';
import { Advisor } from '../../src/advisor/advisor';
import type { TripBrief } from '../../src/advisor/trip-brief';
import { TripLocator } from '../../src/advisor/trip-locator';
import { Clock } from '../../src/clock/clock';
import { PlacesService } from '../../src/places/places.service';
import { Settings } from '../../src/settings/settings';

export const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

/** From "city, country, zone, first day, last day". No trip has coordinates, so they are looked up. */
export function trip(line: string, childAges: number[] = [], home = 'Europe/London'): TripBrief {
  const [destinationCity, countryCode, timeZone, startDate, endDate] = line.split(', ');
  return {
    ...{ destinationCity, countryCode, timeZone, startDate, endDate },
    departTime: '08:00',
    returnTime: '18:00',
    latitude: null,
    longitude: null,
    homeTimeZone: home,
    party: { adults: 2, childAges },
  };
}

export const TRIPS = {
  Paris: trip('Paris, FR, Europe/Paris, 2027-07-10, 2027-07-16', [9, 4]),
  Orlando: trip('Orlando, US, America/New_York, 2027-10-23, 2027-11-08', [13, 7]),
  London: trip('London, GB, Europe/London, 2027-12-20, 2027-12-28', [2], 'America/New_York'),
  Tokyo: trip('Tokyo, JP, Asia/Tokyo, 2027-04-27, 2027-05-06', [15, 10], 'America/Los_Angeles'),
  Mallorca: trip('Mallorca, ES, Europe/Madrid, 2027-08-07, 2027-08-17', [6, 1]),
  Rome: trip('Rome, IT, Europe/Rome, 2027-03-26, 2027-03-30'),
  Barcelona: trip('Barcelona, ES, Europe/Madrid, 2027-05-29, 2027-06-04', [11, 5], 'Europe/Berlin'),
  Ljubljana: trip('Ljubljana, SI, Europe/Ljubljana, 2027-02-06, 2027-02-12', [8]),
};

export const locator = new TripLocator(new PlacesService());

export const advisorWith = (environment = {}) =>
  new Advisor(
    locator,
    Object.assign(new Clock(), { now: () => NOW_MS }),
    new Settings(environment),
  );

export const NEVER = new AbortController().signal;
