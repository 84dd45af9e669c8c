import { listInWords, unitFor } from '@countdown/core';
import { countriesFile, type CountryFacts } from '../../guide/countries';
import { countryInSentence, type TripFacts } from '../trip-facts';
import { homeCountryOf } from './home';
import { sentences } from './wording';

const SHAPES: Record<string, string> = {
  A: 'two flat pins',
  C: 'two round pins',
  G: 'three rectangular pins, as in the UK',
  I: 'slanted flat pins',
};

/** "types C and F". */
const typesOf = ({ plugs }: CountryFacts): string =>
  `${unitFor(plugs.length, 'type')} ${listInWords([...plugs])}`;

/** Types E and F take each other's modern plugs. */
const socketsOf = ({ plugs }: CountryFacts): string[] => [...plugs.replace('E', 'F')];

function fit(home: CountryFacts, local: CountryFacts): 'all' | 'some' | 'none' {
  const [ours, theirs] = [socketsOf(home), socketsOf(local)];
  if (ours.every(type => theirs.includes(type)) && theirs.every(type => ours.includes(type))) {
    return 'all';
  }
  return ours.some(type => theirs.includes(type)) ? 'some' : 'none';
}

const isLowVoltage = (volts: number): boolean => volts < 200;

export function adapterToPack({ local, homeCountryCode }: TripFacts): string | null {
  const home = countriesFile().countries[homeCountryCode ?? ''];
  if (!local || (home && fit(home, local) === 'all')) {
    return null;
  }
  return `A plug adapter for ${typesOf(local)}${home ? '' : ', if yours differ'}`;
}

export function plugs(trip: TripFacts, asked: string): string | null {
  const { local } = trip;
  if (!local) {
    return null;
  }
  const homeCode = homeCountryOf(trip, asked) ?? '';
  const home = countriesFile().countries[homeCode];
  const from = `Plugs from ${countryInSentence(homeCode)}`;
  const shape = SHAPES[local.plugs.charAt(0)];
  const otherVoltage =
    !home || local.volts.some(volts => isLowVoltage(volts) !== isLowVoltage(home.volts[0]!));
  return sentences(
    `Sockets in ${trip.country} are ${typesOf(local)}, at ${local.volts.join(' or ')} V.`,
    shape && `Type ${local.plugs.charAt(0)} has ${shape}.`,
    home &&
      {
        all: `${from} fit, so you need no adapter.`,
        some: `${from} will not always fit, so take an adapter.`,
        none: `${from} do not fit, so take an adapter.`,
      }[fit(home, local)],
    otherVoltage &&
      'Chargers marked 100–240 V work anywhere; check the label on hair dryers and the like.',
  );
}
