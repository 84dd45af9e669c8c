import type { Place } from '@countdown/core';
import type { Coordinates } from '../guide/distance';
import { type IndexFile, NO_ELEVATION, type Setting } from './index-file';
import { KeyTable } from './key-table';

const toFourDecimals = (degrees: number): number => Math.round(degrees * 1e4) / 1e4;

/** The built index. A place is known by its row number until it is shown. */
export class Gazetteer {
  readonly placeKeys: KeyTable;
  readonly areaKeys: KeyTable;

  constructor(private readonly file: IndexFile) {
    this.placeKeys = new KeyTable(file.placeKeys);
    this.areaKeys = new KeyTable(file.areaKeys);
  }

  setting(row: number): Setting {
    return this.file.settings[this.file.settingIds[row]!]!;
  }

  point(row: number): Coordinates {
    return {
      latitude: toFourDecimals(this.file.latitudes[row]!),
      longitude: toFourDecimals(this.file.longitudes[row]!),
    };
  }

  elevation(row: number): number | null {
    const metres = this.file.elevations[row]!;
    return metres === NO_ELEVATION ? null : metres;
  }

  place(row: number): Place {
    const { text, starts } = this.file.names;
    const { region, countryCode, timeZone } = this.setting(row);
    const name = text.slice(starts[row], starts[row + 1]);
    return { name, region, countryCode, timeZone, ...this.point(row) };
  }
}
