import { zoneCity, zoneRules } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { distanceKm } from '../guide/distance';
import { PlacesService } from '../places/places.service';
import type { TripBrief } from './trip-brief';
import type { Whereabouts } from './trip-facts';

/** A place of the trip's name that is further than this from its coordinates is a namesake. */
const SAME_PLACE_KM = 25;

@Injectable()
export class TripLocator {
  private readonly countriesByZone = new Map<string, string | null>();

  constructor(private readonly places: PlacesService) {}

  /** The trip's own coordinates win; the place index supplies what they lack. */
  locate({
    destinationCity,
    countryCode,
    latitude,
    longitude,
    homeTimeZone,
  }: TripBrief): Whereabouts {
    const saved = latitude === null || longitude === null ? null : { latitude, longitude };
    const named = this.places.locate(destinationCity, countryCode);
    const place = named && (!saved || distanceKm(saved, named) <= SAME_PLACE_KM) ? named : null;
    const point = saved ?? place;
    return {
      spot: point && {
        latitude: point.latitude,
        longitude: point.longitude,
        elevation: place?.elevation,
      },
      region: place?.region ?? null,
      homeCountryCode: homeTimeZone && this.countryOf(homeTimeZone),
    };
  }

  /** Zone data lists several countries for some zones, so the zone's own city decides. */
  private countryOf(zone: string): string | null {
    if (!this.countriesByZone.has(zone)) {
      const listed = zoneRules(zone).countries();
      const city =
        listed.length === 1
          ? undefined
          : this.places.search(zoneCity(zone)).find(place => place.timeZone === zone);
      this.countriesByZone.set(zone, city?.countryCode ?? listed[0] ?? null);
    }
    return this.countriesByZone.get(zone) ?? null;
  }
}
