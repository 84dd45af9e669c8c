import type { Coordinates } from '../../src/guide/distance';

/** A place on its way into the index. */
export interface Entry extends Coordinates {
  name: string;
  /** Names as good as its own. */
  alsoCalled: string[];
  /** GeoNames' other names: every language, but also old names, nicknames and airport codes. */
  aliases: string[];
  kind: 'town' | 'area' | 'landmark';
  countryCode: string;
  /** GeoNames codes such as "US.ME" and "US.ME.005", or empty. */
  state: string;
  county: string;
  timeZone: string;
  elevation: number | null;
  population: number;
  isCapital: boolean;
  weight: number;
}
