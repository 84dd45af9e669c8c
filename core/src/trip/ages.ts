import { countOf, listInWords, unitFor } from '../text';
import type { CalendarDate } from '../time/calendar';

export const ADULT_AGE = 18;

/** Whole years. Comparing month and day as text makes a leap-day birthday fall on 1 March. */
export function ageOn(birthDate: CalendarDate, date: CalendarDate): number {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** Someone with no birth date counts as an adult. */
export const isChildAge = (age: number | null): age is number => age !== null && age < ADULT_AGE;

export function ageInWords(age: number | null): string {
  if (age === null) {
    return 'adult';
  }
  return age === 0 ? 'under 1' : String(age);
}

export interface Party {
  adults: number;
  /** Oldest first. */
  childAges: number[];
}

export function partyOf(travellers: readonly { ageAtDeparture: number | null }[]): Party {
  const childAges = travellers
    .map(traveller => traveller.ageAtDeparture)
    .filter(isChildAge)
    .sort((a, b) => b - a);
  return { adults: travellers.length - childAges.length, childAges };
}

/** Bookings and plans assume one adult when none is ticked. */
export const withAnAdult = (party: Party): Party => ({
  ...party,
  adults: Math.max(1, party.adults),
});

/** "2 adults, children 7 and 1". Empty when nobody travels. */
export function partyInWords({ adults, childAges }: Party): string {
  const children = unitFor(childAges.length, 'child', 'children');
  return [
    adults > 0 && countOf(adults, 'adult'),
    childAges.length > 0 && `${children} ${listInWords(childAges.map(ageInWords))}`,
  ]
    .filter(Boolean)
    .join(', ')
    .replace(/^c/, 'C');
}
