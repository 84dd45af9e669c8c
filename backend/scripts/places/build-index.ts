import { type IndexFile, NO_ELEVATION, type Setting } from '../../src/places/index-file';
import { areaEntries } from './area-entries';
import { AreaNames } from './area-names';
import { withHolidayPlaces } from './holiday-places';
import { areaKeysOf, placeKeysOf } from './keys';
import { Numbering, packKeys, packStrings } from './packing';
import { distinctRows } from './rows';
import { loadTowns } from './towns';
import { readHolidayPlaces, readWrittenAreas } from './written-data';

export function buildIndex(): IndexFile {
  const names = new AreaNames(readWrittenAreas());
  const towns = loadTowns();
  const known = [...towns, ...areaEntries(towns, names)];
  const rows = distinctRows(withHolidayPlaces(known, readHolidayPlaces(), names), names);
  const entries = rows.map(row => row.entry);

  const areas = new Numbering<string>();
  const settings = new Numbering<Setting>();
  const settingIds = rows.map(({ entry, region }) =>
    settings.numberOf({
      region,
      countryCode: entry.countryCode,
      timeZone: entry.timeZone,
      areas: names.areasOf(entry).map(code => areas.numberOf(code)),
    }),
  );
  const placeKeys = entries.flatMap((entry, row) =>
    [...placeKeysOf(entry)].map(([text, weight]) => ({ text, row, weight })),
  );
  const areaKeys = areas.values.flatMap((code, row) =>
    [...new Set(names.qualifiersOf(code).flatMap(areaKeysOf))].map(text => ({
      text,
      row,
      weight: 0,
    })),
  );

  return {
    placeKeys: packKeys(placeKeys),
    names: packStrings(entries.map(entry => entry.name)),
    latitudes: Float32Array.from(entries, entry => entry.latitude),
    longitudes: Float32Array.from(entries, entry => entry.longitude),
    elevations: Int16Array.from(entries, entry => entry.elevation ?? NO_ELEVATION),
    settingIds: Uint32Array.from(settingIds),
    settings: settings.values,
    areaKeys: packKeys(areaKeys),
  };
}
