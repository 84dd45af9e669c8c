import { ADULT_AGE } from '@countdown/core';
import { countriesFile } from '../../guide/countries';
import { countryInSentence, type TripFacts } from '../trip-facts';
import { homeCountryOf } from './home';
import { sentences } from './wording';

function adviceLink(trip: TripFacts, asked: string, kind: 'travel' | 'health'): string | null {
  const home = homeCountryOf(trip, asked) ?? '';
  const advice = countriesFile().officialAdvice[home];
  return advice && home !== trip.brief.countryCode
    ? `For travellers from ${countryInSentence(home)}: ${advice[kind]}`
    : null;
}

export const entryRules = (trip: TripFacts, asked: string): string =>
  sentences(
    `Visa, passport and entry rules depend on your nationality and can change, so check the official source: the embassy or immigration service of ${trip.country}, and your own government's travel advice.`,
    trip.youngest < ADULT_AGE && 'Check the rules for each child too.',
    adviceLink(trip, asked, 'travel') ??
      "IATA's Travel Centre lists them by passport: https://www.iatatravelcentre.com",
  );

export const health = (trip: TripFacts, asked: string): string =>
  sentences(
    `I can't give health advice. For vaccines, medicines, insect bites, and food and water in ${trip.country}, ask a doctor or travel clinic and read the official guidance.`,
    trip.local?.emergency && `In an emergency there, call ${trip.local.emergency}.`,
    adviceLink(trip, asked, 'health') ??
      "The World Health Organization's: https://www.who.int/travel-advice",
  );

export const safety = (trip: TripFacts, asked: string): string =>
  sentences(
    `Conditions change, so I can't judge safety. Read your government's official travel advice for ${trip.country} before you go.`,
    trip.local?.emergency && `In an emergency there, call ${trip.local.emergency}.`,
    adviceLink(trip, asked, 'travel'),
  );
