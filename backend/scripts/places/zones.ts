import { find } from 'geo-tz/all';
import moment from 'moment-timezone';
import type { Coordinates } from '../../src/guide/distance';

const zonesByCountry = new Map<string, string[]>();

function zonesOf(countryCode: string): string[] {
  // The zone database has no entry for Kosovo, which keeps Belgrade's time.
  const zones =
    zonesByCountry.get(countryCode) ??
    moment.tz.zonesForCountry(countryCode === 'XK' ? 'RS' : countryCode);
  zonesByCountry.set(countryCode, zones);
  return zones;
}

export const isZoneOf = (countryCode: string, zone: string): boolean =>
  zonesOf(countryCode).includes(zone);

/**
 * The zone whose boundary holds the point, unless that is another country's or the sea's.
 * Where boundaries overlap, `preferred` wins.
 */
export function zoneAt(
  point: Coordinates,
  countryCode: string,
  preferred = '',
): string | undefined {
  const zones = find(point.latitude, point.longitude).filter(zone => isZoneOf(countryCode, zone));
  return zones.includes(preferred) ? preferred : zones[0];
}
