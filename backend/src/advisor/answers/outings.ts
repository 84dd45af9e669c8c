import { ADULT_AGE, ageInWords } from '@countdown/core';
import type { Destination, Sight } from '../../guide/destination-schema';
import { plainWords, suitableSights } from '../../guide/destinations';
import type { TripFacts } from '../trip-facts';
import { generalIdeas } from './general-ideas';
import { kindsAskedFor } from './outing-kinds';
import { bullets, childrenInWords, monthName, monthsInWords, sentences } from './wording';
import { fitsWish, type Wish, wishIn } from './wish';

const MOST_SIGHTS = 5;

function forWhom({ brief }: TripFacts, wish: Wish): string {
  if (wish.whom) {
    return ` for ${wish.whom}`;
  }
  return brief.party.childAges.length > 0 ? ` with ${childrenInWords(brief.party)}` : '';
}

/** The best known stay first, except that children's favourites lead when they were asked for. */
function ranked(sights: Sight[], wish: Wish): Sight[] {
  const appeal = (sight: Sight): number => {
    if (!wish.forChildren) {
      return 0;
    }
    const madeForChildren = Number(
      sight.maxAge !== undefined || (sight.playground && wish.age < 10),
    );
    return wish.age >= 12 ? Number(sight.minAge >= 5) + madeForChildren : madeForChildren;
  };
  return [...sights].sort((a, b) => appeal(b) - appeal(a)).slice(0, MOST_SIGHTS);
}

function guideSights(trip: TripFacts, destination: Destination, asked: string): string | null {
  const wish = wishIn(trip, asked);
  const kinds = kindsAskedFor(asked);
  const sights = suitableSights(destination, wish.age, trip.mainMonth).filter(
    sight =>
      fitsWish(sight, wish) &&
      (kinds.length === 0 ||
        kinds.some(kind =>
          kind.test(`${plainWords(sight.name)}${sight.playground ? ' playground' : ''}`),
        )),
  );
  if (sights.length === 0) {
    return null;
  }
  const outOfSeason = /\bbeach\b/.test(asked) && !destination.beachMonths.includes(trip.mainMonth);
  return bullets(
    `${wish.heading} in ${destination.name} in ${monthsInWords(trip.months)}${forWhom(trip, wish)}:`,
    ranked(sights, wish).map(({ name, note, playground }) =>
      sentences(
        `${name}. ${note}`,
        playground && wish.age < 12 && !/playground/i.test(note) && 'It has a playground.',
      ),
    ),
    outOfSeason && 'Your dates are outside the bathing season.',
  );
}

export function outings(trip: TripFacts, asked: string): string | null {
  const sights = trip.destination && guideSights(trip, trip.destination, asked);
  if (sights) {
    return sights;
  }
  const wantsNames =
    /\b(see|seeing|sight|sightseeing|attraction|landmark|highlight|miss|missed|unmissable|must|visit|famous|top|place|day trip|excursion|bucket)\b/;
  if (kindsAskedFor(asked).length > 0 || wantsNames.test(asked)) {
    return null;
  }
  const wish = wishIn(trip, asked);
  const ideas = generalIdeas(trip, wish).slice(0, MOST_SIGHTS);
  return ideas.length === 0
    ? null
    : bullets(
        `I have no sights to suggest for that in ${trip.place}, so these are general ideas. ${wish.heading} in ${monthsInWords(trip.months)}${forWhom(trip, wish)}:`,
        ideas,
        'The local tourist office will know the best places for each.',
      );
}

export function namedSight(trip: TripFacts, asked: string): string | null {
  const mark = /thesight (\d+)/.exec(asked);
  const sight = mark && trip.destination?.sights[Number(mark[1])];
  if (!sight) {
    return null;
  }
  const { age } = wishIn(trip, asked.replace(mark[0], ''));
  const { name, note, minAge, maxAge = ADULT_AGE, months, indoors, wholeDay } = sight;
  const child = `a child aged ${ageInWords(age)}`;
  return sentences(
    `${name} is ${indoors ? 'indoors' : 'mostly outdoors'}${wholeDay ? ', takes a whole day' : ''} and suits ${minAge === 0 ? 'all ages' : `ages ${minAge} and up`}.`,
    age < minAge && `It is not ideal for ${child}.`,
    age > maxAge && 'It is aimed at younger visitors.',
    months &&
      !months.includes(trip.mainMonth) &&
      `It is out of season in ${monthName(trip.mainMonth)}.`,
    note,
  );
}
