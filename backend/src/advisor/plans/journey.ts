import { HOUR_MS, offsetAt, tripMoments } from '@countdown/core';
import zoneTable from 'moment-timezone/data/meta/latest.json';
import { type Coordinates, distanceKm } from '../../guide/distance';
import type { TripBrief } from '../trip-brief';

const DAY_TRIP_HOURS = 1.5;
const SAME_ZONE_HOURS = 3;
const AIRPORT_HOURS = 4;
const FLIGHT_KM_PER_HOUR = 800;
const KM_PER_HOUR_OF_CLOCK = 1300;
/** Nobody plans a trip that is mostly journey, so a longer estimate must be wrong. */
const LARGEST_SHARE_OF_TRIP = 1 / 3;

const ZONE_CITIES: Record<string, { lat: number; long: number } | undefined> = zoneTable.zones;

function zoneCityPosition(zone: string): Coordinates | undefined {
  const city = ZONE_CITIES[zone];
  return city && { latitude: city.lat, longitude: city.long };
}

function kmFromHome(brief: TripBrief, homeZone: string, atMs: number): number {
  const { latitude, longitude, timeZone } = brief;
  const from = zoneCityPosition(homeZone);
  const to =
    latitude === null || longitude === null ? zoneCityPosition(timeZone) : { latitude, longitude };
  if (from && to) {
    return distanceKm(from, to);
  }
  // Old zone names, such as Asia/Calcutta, have no position in the table.
  const hoursApart = (Math.abs(offsetAt(atMs, homeZone) - offsetAt(atMs, timeZone)) / 60) % 24;
  return Math.min(hoursApart, 24 - hoursApart) * KM_PER_HOUR_OF_CLOCK;
}

/** A door-to-door estimate. All that a trip knows of home is its time zone. */
export function journeyHours(brief: TripBrief): number {
  const { departureMs, returnMs } = tripMoments(brief);
  const { homeTimeZone } = brief;
  let hours = SAME_ZONE_HOURS;
  if (brief.startDate === brief.endDate) {
    hours = DAY_TRIP_HOURS;
  } else if (homeTimeZone !== null && homeTimeZone !== brief.timeZone) {
    hours = AIRPORT_HOURS + kmFromHome(brief, homeTimeZone, departureMs) / FLIGHT_KM_PER_HOUR;
  }
  return Math.min(hours, ((returnMs - departureMs) / HOUR_MS) * LARGEST_SHARE_OF_TRIP);
}
