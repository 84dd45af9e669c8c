import { ADULT_AGE, ageInWords } from '@countdown/core';
import type { Sight } from '../../guide/destination-schema';
import type { TripFacts } from '../trip-facts';

/** What a question about things to do asks for. */
export interface Wish {
  heading: string;
  setting: 'indoors' | 'outdoors' | 'evening' | 'wholeDay' | 'any';
  /** The youngest age to suit. */
  age: number;
  /** Set when the question names who it is for, in place of the whole party. */
  whom: string | null;
  forChildren: boolean;
}

const SETTINGS: [asked: RegExp, setting: Wish['setting'], heading: string][] = [
  [
    /\b(rain|raining|rainy|wet|pour|pouring|indoor|indoors|inside|heat|hot|cold|weather)\b/,
    'indoors',
    'Indoor ideas',
  ],
  [/\b(evening|night|dark|dinner)\b/, 'evening', 'Evening ideas'],
  [/\b(day trip|excursion)\b/, 'wholeDay', 'Whole days out'],
  [/\b(outdoor|outdoors|outside)\b/, 'outdoors', 'Outdoor ideas'],
];

const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const SCHOOL_AGE = 8;
const AGE_GROUPS: [asked: RegExp, whom: string, age: number][] = [
  [/\b(without (the )?(kid|children)|adult|grandparent)\b/, 'adults', ADULT_AGE],
  [/\b(baby|month old)\b/, 'a baby', 0],
  [/\btoddler\b/, 'a toddler', 2],
  [/\bpreschooler\b/, 'a pre-schooler', 4],
  [/\b(teen|teenager)\b/, 'teenagers', 14],
];

function namedAge(asked: string): { whom: string; age: number } | null {
  const ages = [...asked.matchAll(/(\w+)(?= (?:and (?:a )?\w+ )?year old)/g)]
    .map(([word]) => (NUMBERS.includes(word) ? NUMBERS.indexOf(word) + 1 : Number(word)))
    .filter(age => age >= 0);
  const group = AGE_GROUPS.find(([pattern]) => pattern.test(asked));
  if (ages.length > 0) {
    const age = Math.min(...ages, group?.[2] ?? ADULT_AGE);
    return { age, whom: age < ADULT_AGE ? `a child aged ${ageInWords(age)}` : 'adults' };
  }
  return group ? { whom: group[1], age: group[2] } : null;
}

export function wishIn({ youngest }: TripFacts, asked: string): Wish {
  const [, setting = 'any', heading = 'Good choices'] =
    SETTINGS.find(([pattern]) => pattern.test(asked)) ?? [];
  const children =
    /\b(kid|child|children|son|daughter|boy|girl|little one|grandkid|grandchildren|youngest|family)\b/.test(
      asked,
    );
  const unlistedChildren = children && youngest === ADULT_AGE;
  const named =
    namedAge(asked) ?? (unlistedChildren ? { whom: 'children', age: SCHOOL_AGE } : null);
  const age = named?.age ?? youngest;
  return {
    heading,
    setting,
    age,
    whom: named?.whom ?? null,
    forChildren: age < ADULT_AGE && (children || named !== null),
  };
}

export const fitsWish = (
  outing: Pick<Sight, 'indoors' | 'parts'> & Partial<Pick<Sight, 'wholeDay'>>,
  { setting }: Wish,
): boolean =>
  ({
    indoors: outing.indoors && outing.parts.some(part => part !== 'evening'),
    outdoors: !outing.indoors,
    evening: outing.parts.includes('evening'),
    wholeDay: outing.wholeDay ?? false,
    any: true,
  })[setting];
