import { distanceKm, type Coordinates } from '../../src/guide/distance';
import type { Entry } from './entry';

const CELLS_PER_DEGREE = 4;

const cellOf = ({ latitude, longitude }: Coordinates, north = 0, east = 0): number =>
  (Math.floor(latitude * CELLS_PER_DEGREE) + north) * 10_000 +
  Math.floor(longitude * CELLS_PER_DEGREE) +
  east;

/** Finds towns by position. */
export class Grid {
  private readonly cells = new Map<number, Entry[]>();
  private readonly countries = new Map<string, Entry[]>();

  constructor(towns: readonly Entry[]) {
    for (const town of towns) {
      addTo(this.cells, cellOf(town), town);
      addTo(this.countries, town.countryCode, town);
    }
  }

  /** The country's towns in the point's cell and the eight around it: roughly 25 km each way. */
  around(point: Coordinates, countryCode: string): Entry[] {
    const towns: Entry[] = [];
    for (const north of [-1, 0, 1]) {
      for (const east of [-1, 0, 1]) {
        towns.push(...(this.cells.get(cellOf(point, north, east)) ?? []));
      }
    }
    return towns.filter(town => town.countryCode === countryCode);
  }

  nearest(point: Coordinates, countryCode: string): Entry | undefined {
    const close = this.around(point, countryCode);
    return nearestOf(close.length > 0 ? close : (this.countries.get(countryCode) ?? []), point);
  }
}

export function nearestOf(entries: readonly Entry[], point: Coordinates): Entry | undefined {
  const distances = entries.map(entry => distanceKm(entry, point));
  return entries[distances.indexOf(distances.reduce((a, b) => Math.min(a, b), Infinity))];
}

export function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}
