import { ADULT_AGE, countOf, tripLength } from '@countdown/core';
import { type Climate, typicalSeaC } from '../../guide/climate';
import type { TripFacts } from '../trip-facts';
import { adapterToPack } from './plugs';
import { rainInWords, tripClimate } from './weather';
import { bullets, degrees, monthsInWords, sentences } from './wording';

function clothes({ highC, lowC }: Climate): string {
  if (highC >= 22) {
    return `Light summer clothes${lowC < 18 ? ', and a jumper for the evenings' : ''}`;
  }
  if (highC >= 16) {
    return `Layers: T-shirts, long trousers, a jumper and ${lowC < 8 ? 'a coat' : 'a light jacket'}`;
  }
  if (highC >= 10) {
    return 'A warm coat, jumpers and long trousers';
  }
  return `A winter coat, warm layers, hats and gloves${highC < 2 ? ', with thermals and snow boots' : ''}`;
}

/** A direct reply for a question about one kind of thing; the first match wins. */
const VERDICTS: [asked: RegExp, verdict: (climate: Climate) => string][] = [
  [
    /\b(umbrella|brolly|raincoat|rain (coat|jacket|gear)|waterproof|wellies|poncho)\b/,
    ({ rainDays }) =>
      rainDays > 5
        ? 'Yes, take something for the rain.'
        : 'You may well not need rain gear; something light is enough.',
  ],
  [
    /\b(glove|scarf|thermal|(winter|warm|big|heavy|thick) (coat|jacket|clothes)|snow (boot|suit))\b/,
    ({ highC, lowC }) =>
      highC < 12 || lowC < 5 ? 'Yes, dress for the cold.' : 'Winter things should not be needed.',
  ],
  [
    /\b(coat|jacket|jumper|sweater|hoodie|fleece|cardigan|layer)\b/,
    ({ highC, lowC }) => {
      if (highC < 16 || lowC < 8) {
        return 'Yes, take a coat and a jumper.';
      }
      return lowC < 18 ? 'A jumper or light jacket is enough.' : 'You should not need warm layers.';
    },
  ],
  [
    /\b(shorts|sandal|flip flop|summer clothes|t shirt)\b/,
    ({ highC }) =>
      highC >= 21 ? 'It should be warm enough for summer things.' : 'It is not summer weather.',
  ],
  [
    /\b(sunscreen|suncream|sun (cream|screen|hat|block|lotion)|sunglasses)\b/,
    ({ highC }) =>
      highC >= 18 ? 'Yes, take sun protection.' : 'Take sun protection for bright days outside.',
  ],
];

function forChildren({ brief, youngest }: TripFacts): string | null {
  if (youngest < 3) {
    return 'For the little one: nappies, wipes, spare outfits, and a pushchair or carrier';
  }
  if (youngest < 6) {
    return 'For the youngest: spare clothes, snacks and a favourite toy for the journey';
  }
  const who = brief.party.childAges.length === 1 ? 'your child' : 'the children';
  return youngest < ADULT_AGE ? `For ${who}: water bottles, headphones and something to do` : null;
}

export function packing(trip: TripFacts, asked: string): string | null {
  const climate = tripClimate(trip);
  if (!climate) {
    return null;
  }
  const { highC, lowC, rainDays } = climate;
  const month = monthsInWords(trip.months);
  const range = `${degrees(highC)} by day and ${degrees(lowC)} at night`;
  const verdict = VERDICTS.find(([pattern]) => pattern.test(asked))?.[1](climate);
  const seaC = trip.spot && typicalSeaC(trip.spot, trip.mainMonth);
  const days = countOf(tripLength(trip.brief), 'day');
  return bullets(
    verdict
      ? sentences(
          verdict,
          `${trip.place} in ${month} is typically ${range}.`,
          rainInWords(climate),
          'Pack:',
        )
      : `For ${days} in ${trip.place} in ${month}, typically ${range}:`,
    [
      clothes(climate),
      rainDays > 5 && (highC < 2 ? 'A waterproof outer layer' : 'A rain jacket or umbrella'),
      highC >= 20 && 'Sun cream, sun hats and sunglasses',
      highC >= 24 || (seaC ?? 0) >= 19
        ? 'Swimwear'
        : /\bswim/.test(asked) && 'Swimwear only if you will have a heated pool',
      'Comfortable walking shoes',
      adapterToPack(trip),
      forChildren(trip),
      'Travel documents, chargers and any medicines you take',
    ],
  );
}
