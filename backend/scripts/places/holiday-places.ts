import moment from 'moment-timezone';
import { distanceKm } from '../../src/guide/distance';
import { keyOf } from '../../src/places/words';
import type { AreaNames } from './area-names';
import type { Entry } from './entry';
import { addTo, Grid, nearestOf } from './grid';
import { famousWeight } from './weights';
import type { HolidayPlace } from './written-data';
import { zoneAt } from './zones';

/** A GeoNames place of the same name within this distance is the same place. */
const SAME_PLACE_KM = 40;
const SAME_REGION_KM = 50;
const SAME_HEIGHT_KM = 3;
const SAMPLE_DAYS = ['2027-01-15', '2027-07-15'];

const keepSameTime = (a: string, b: string): boolean =>
  SAMPLE_DAYS.every(day => moment.tz(day, a).utcOffset() === moment.tz(day, b).utcOffset());

/** Merges the written list into the places from GeoNames, and checks it against them. */
class HolidayMerger {
  readonly entries: Set<Entry>;
  private readonly grid: Grid;
  private readonly byName = new Map<string, Entry[]>();
  private readonly written = new Set<Entry>();

  constructor(
    private readonly known: readonly Entry[],
    private readonly areas: AreaNames,
  ) {
    this.entries = new Set(known);
    this.grid = new Grid(known.filter(entry => entry.kind === 'town'));
    for (const entry of known) {
      [entry.name, ...entry.alsoCalled].forEach(name =>
        addTo(this.byName, entry.countryCode + keyOf(name), entry),
      );
    }
  }

  add(place: HolidayPlace): void {
    const entry = place.at ? this.create(place, place.at) : this.find(place);
    if (this.written.has(entry)) {
      throw new Error(`is listed twice, once as ${entry.name}`);
    }
    this.written.add(entry);
    entry.alsoCalled.push(entry.name, ...(place.also ?? []));
    entry.name = place.name;
    entry.weight = famousWeight(place.fame, entry.weight);
  }

  private namesakes(name: string, country: string): Entry[] {
    return (this.byName.get(country + keyOf(name)) ?? []).filter(entry => this.entries.has(entry));
  }

  private find({ name, also = [], country, in: area }: HolidayPlace): Entry {
    const heaviest = (entries: Entry[]): Entry | undefined =>
      entries
        .filter(entry => !area || this.areas.isIn(entry, area))
        .sort((a, b) => b.weight - a.weight)[0];
    const entry =
      heaviest(this.namesakes(name, country).filter(each => keyOf(each.name) === keyOf(name))) ??
      heaviest([name, ...also].flatMap(each => this.namesakes(each, country))) ??
      heaviest(
        this.known.filter(each => each.countryCode === country && each.aliases.includes(name)),
      );
    if (!entry) {
      throw new Error('is not in GeoNames, so it needs coordinates');
    }
    return entry;
  }

  private create(place: HolidayPlace, [latitude, longitude]: [number, number]): Entry {
    const point = { latitude, longitude };
    const neighbour = this.neighbourOf(place, latitude, longitude);
    const timeZone = zoneAt(point, place.country, place.zone ?? neighbour.timeZone);
    if (!timeZone) {
      throw new Error('has coordinates outside its country');
    }
    if (place.zone ? place.zone !== timeZone : !keepSameTime(timeZone, neighbour.timeZone)) {
      throw new Error(`lies in ${timeZone}, not ${place.zone ?? `${neighbour.name}'s zone`}`);
    }
    const same = this.namesakes(place.name, place.country).filter(
      entry => entry.kind === 'area' || distanceKm(entry, point) <= SAME_PLACE_KM,
    );
    if (same.some(entry => this.written.has(entry))) {
      throw new Error('is listed twice');
    }
    same.forEach(entry => this.entries.delete(entry));
    const isInNeighboursRegion = place.in || distanceKm(neighbour, point) <= SAME_REGION_KM;
    const entry: Entry = {
      ...neighbour,
      ...point,
      name: place.name,
      alsoCalled: same.flatMap(each => each.alsoCalled),
      aliases: same.flatMap(each => each.aliases),
      kind: 'landmark',
      state: isInNeighboursRegion ? neighbour.state : '',
      county: isInNeighboursRegion ? neighbour.county : '',
      timeZone,
      elevation: distanceKm(neighbour, point) <= SAME_HEIGHT_KM ? neighbour.elevation : null,
      weight: Math.max(0, ...same.map(each => each.weight)),
    };
    this.entries.add(entry);
    addTo(this.byName, place.country + keyOf(place.name), entry);
    return entry;
  }

  /** The town that lends a written place its region. */
  private neighbourOf(
    { country, in: area }: HolidayPlace,
    latitude: number,
    longitude: number,
  ): Entry {
    const point = { latitude, longitude };
    const nearest = this.grid.nearest(point, country);
    const neighbour =
      !area || (nearest && this.areas.isIn(nearest, area))
        ? nearest
        : nearestOf(
            this.known.filter(
              each =>
                each.countryCode === country &&
                distanceKm(each, point) < 400 &&
                this.areas.isIn(each, area),
            ),
            point,
          );
    if (!neighbour) {
      throw new Error(`is nowhere near ${area ?? country}`);
    }
    return neighbour;
  }
}

export function withHolidayPlaces(
  known: readonly Entry[],
  places: readonly HolidayPlace[],
  areas: AreaNames,
): Entry[] {
  const merger = new HolidayMerger(known, areas);
  const faults: string[] = [];
  for (const place of places) {
    try {
      merger.add(place);
    } catch (error) {
      faults.push(`${place.name} (${place.country}) ${(error as Error).message}.`);
    }
  }
  if (faults.length > 0) {
    throw new Error(`data/places/holiday:\n${faults.join('\n')}`);
  }
  return [...merger.entries];
}
