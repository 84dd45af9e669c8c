import { distanceKm } from '../../src/guide/distance';
import { keyOf } from '../../src/places/words';
import type { AreaNames } from './area-names';
import type { Entry } from './entry';
import { addTo } from './grid';

export interface Row {
  entry: Entry;
  region: string;
}

const SAME_TOWN_KM = 10;

/**
 * Labels places, heaviest first, so that no two rows read alike. Namesakes in one state get their
 * county too. One that still can't be told from a larger one is dropped, and leaves it its names.
 */
export function distinctRows(entries: readonly Entry[], names: AreaNames): Row[] {
  const namesakes = new Map<string, Row[]>();
  const rows: Row[] = [];
  for (const entry of [...entries].sort((a, b) => b.weight - a.weight)) {
    const id = `${entry.countryCode}|${names.nameOf(entry.state)}|${keyOf(entry.name).replace(/^saint/, 'st')}`;
    const twin = namesakes
      .get(id)
      ?.find(
        ({ entry: other }) =>
          (other.kind === 'area' && entry.kind === 'area') ||
          names.nameOf(other.county) === names.nameOf(entry.county) ||
          distanceKm(other, entry) < SAME_TOWN_KM,
      );
    if (twin) {
      twin.entry.aliases.push(...entry.aliases);
    } else {
      const row = { entry, region: '' };
      addTo(namesakes, id, row);
      rows.push(row);
    }
  }
  for (const group of namesakes.values()) {
    for (const row of group) {
      const { kind, name, state, county } = row.entry;
      const isTheState = kind !== 'town' && names.nameOf(state) === name;
      const needsCounty = group.length > 1 && (row !== group[0] || row.entry.countryCode === 'GB');
      row.region = [needsCounty && names.nameOf(county), !isTheState && names.nameOf(state)]
        .filter(Boolean)
        .join(', ');
    }
  }
  return rows;
}
