import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize } from 'node:v8';

/** Many strings in one: string `i` runs from `starts[i]` to `starts[i + 1]`. */
export interface PackedStrings {
  text: string;
  starts: Uint32Array;
}

/** Sorted keys, each with the row that it names. */
export interface PackedKeys extends PackedStrings {
  rows: Uint32Array;
  /** How likely the key is to mean that row, in steps of `WEIGHT_STEP`. */
  weights: Uint8Array;
}

/** Columns instead of objects: a quarter of a million places load in one read. */
export interface IndexFile {
  placeKeys: PackedKeys;
  names: PackedStrings;
  latitudes: Float32Array;
  longitudes: Float32Array;
  elevations: Int16Array;
  /** Each place's position in `settings`. */
  settingIds: Uint32Array;
  settings: Setting[];
  /** The names of countries, states and counties. Their rows are area numbers. */
  areaKeys: PackedKeys;
}

/** What neighbouring places have in common. */
export interface Setting {
  region: string;
  countryCode: string;
  timeZone: string;
  areas: number[];
}

export const WEIGHT_STEP = 0.04;
export const NO_ELEVATION = -9999;

// The same file from src/places and from dist/places.
export const INDEX_PATH = join(__dirname, '../../dist/places.index');

export const readIndexFile = (): IndexFile => deserialize(readFileSync(INDEX_PATH));
