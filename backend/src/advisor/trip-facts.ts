import { countryName, tripDates } from '@countdown/core';
import type { Spot } from '../guide/climate';
import { countriesFile, type CountryFacts } from '../guide/countries';
import type { Destination } from '../guide/destination-schema';
import { findDestination, youngestAge } from '../guide/destinations';
import { monthOf } from './plans/season';
import type { TripBrief } from './trip-brief';

/** What the place index adds to a trip. */
export interface Whereabouts {
  spot: Spot | null;
  region: string | null;
  homeCountryCode: string | null;
}

/** A trip joined to everything that the guide holds on it. */
export interface TripFacts extends Whereabouts {
  brief: TripBrief;
  place: string;
  /** As it reads in a sentence: "Spain", "the Netherlands". */
  country: string;
  local: CountryFacts | null;
  destination: Destination | null;
  /** 1 to 12, in the trip's order. */
  months: number[];
  /** The month that holds the middle of the trip. */
  mainMonth: number;
  youngest: number;
  nowMs: number;
}

/** The text, or null when the data does not answer. `asked` is the question in plain words. */
export type Answerer = (trip: TripFacts, asked: string) => string | null | Promise<string | null>;

const TAKES_THE =
  /^(United|Netherlands|Bahamas|Maldives|Philippines|Seychelles|Gambia)|Republic|Islands/;

export function countryInSentence(code: string): string {
  const name = countryName(code);
  return TAKES_THE.test(name) ? `the ${name}` : name;
}

export function tripFacts(brief: TripBrief, whereabouts: Whereabouts, nowMs: number): TripFacts {
  const monthOfEachDay = tripDates(brief).map(monthOf);
  const destination = findDestination(brief);
  return {
    ...whereabouts,
    spot: whereabouts.spot ?? destination,
    brief,
    place: brief.destinationCity,
    country: countryInSentence(brief.countryCode),
    local: countriesFile().countries[brief.countryCode] ?? null,
    destination,
    months: [...new Set(monthOfEachDay)],
    mainMonth: monthOfEachDay[Math.floor(monthOfEachDay.length / 2)]!,
    youngest: youngestAge(brief.party),
    nowMs,
  };
}
