import { listInWords } from '@countdown/core';
import { countries, type TCountryCode } from 'countries-list';
import { countriesFile } from '../../guide/countries';
import type { TripFacts } from '../trip-facts';
import { sentences } from './wording';

const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });

const CARDS = {
  everywhere:
    'Cards and contactless work almost everywhere, so you need little cash. Towns have cash machines.',
  widely:
    'Cards are widely accepted, but carry some cash for markets and small places. Towns have cash machines.',
  cash: 'Many places take only cash, though larger hotels and shops take cards. Draw cash in the bigger towns.',
};

export function money({ brief, country, local }: TripFacts, asked: string): string | null {
  const [code] = countries[brief.countryCode as TCountryCode].currency;
  const cards = local?.cards && CARDS[local.cards];
  if (!code || (!cards && /\b(card|cash|contactless|atm|pay)\b/.test(asked))) {
    return null;
  }
  return sentences(`The currency in ${country} is the ${currencyNames.of(code)} (${code}).`, cards);
}

const TIPPING = {
  none: 'is not expected.',
  optional: 'is optional: people round up, or leave up to about 10% for good table service.',
  customary: 'is customary: about 10 to 15% in restaurants, unless service is on the bill.',
  expected: 'is expected: 15 to 20% for table service and taxis, unless a gratuity is on the bill.',
};

export const tipping = ({ country, local }: TripFacts): string | null =>
  local?.tipping ? `Tipping in ${country} ${TIPPING[local.tipping]}` : null;

const ENGLISH = {
  main: null,
  widely: 'English is widely spoken.',
  tourist: 'English is common in hotels and tourist areas, and less so elsewhere.',
  limited: 'English is limited outside big hotels and sights, so a translation app helps.',
};

export function language({ country, local }: TripFacts, asked: string): string | null {
  if (!local || (!local.english && /\benglish\b/.test(asked))) {
    return null;
  }
  const [main = '', ...others] = local.languages;
  const taught = local.languages.find(name => asked.includes(`in ${name.toLowerCase()}`)) ?? main;
  const words = countriesFile().greetings[taught];
  if (!words && main !== 'English' && /\b(say|phrase|word)\b/.test(asked)) {
    return null;
  }
  return sentences(
    `The main language in ${country} is ${main}${others.length > 0 ? `; you may also hear ${listInWords(others)}` : ''}.`,
    local.english && ENGLISH[local.english],
    words &&
      `In ${taught}, ${listInWords(Object.entries(words).map(([meaning, word]) => `${meaning} is “${word}”`))}.`,
  );
}

export const emergencyNumbers = ({ country, local }: TripFacts): string | null =>
  local?.emergency
    ? `In an emergency in ${country}, call ${local.emergency}. Check the number with your hotel or host when you arrive.`
    : null;

export const drivingSide = ({ country, local }: TripFacts): string | null =>
  local && `Traffic in ${country} drives on the ${local.drivesOn}.`;
