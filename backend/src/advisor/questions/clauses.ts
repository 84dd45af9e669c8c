import { plainWords } from '../../guide/destinations';
import { markSights } from './sight-names';
import type { TripFacts } from '../trip-facts';
import { isEnglishWord, slipsBetween, standardWord } from './spelling';

/** One question out of a message, in standard words. */
export interface Clause {
  text: string;
  /** What was said around it without being asked: "we have a toddler". */
  aside: string;
}

const HELPER = '(is|are|do|does|will|would|can|could|should|shall)';
const OPENER = `(what|which|where|when|how|who|why|any|anything|${HELPER})`;
const OPENS_A_QUESTION = new RegExp(
  `^((and|also|so|but|plus|oh|ok|hi|hey|please) )*(${OPENER}|tell|recommend|suggest|give)\\b`,
);
/** Where a second question starts when no punctuation marks it. */
const NEXT_QUESTION = new RegExp(
  [
    ` (?:and|also|plus|but|so) (?:also )?(?=${OPENER} )`,
    `(?<!\\b(?:know|me|us|idea|wondering|sure|about|of|on|for|and|or|to|in|at|from)) (?=(?:what|which|where|how) )`,
    `(?<!\\b(?:what|which|where|when|how|why|or)\\b(?: \\S+){0,4}) (?=(?:is it|is there|are there|do we|do they|will it|will we|can we|should we) )`,
  ]
    .join('|')
    .replace(/\((?!\?)/g, '(?:'),
);

/** The trip's own place adds nothing to a question, however it is spelt. */
function withoutOwnPlace(text: string, trip: TripFacts): string {
  const names = [
    trip.place,
    trip.place.split(',')[0],
    trip.destination?.name,
    trip.country,
    trip.region,
  ]
    .concat(trip.destination?.aliases)
    .map(name => plainWords(name ?? '').replace(/^the /, ''))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  const respelt = text
    .split(' ')
    .map(word => names.find(name => slipsBetween(word, name) && !isEnglishWord(word)) ?? word);
  return names
    .reduce(
      (rest, name) => rest.replaceAll(` ${name} `, ' there ').replaceAll(` ${name}s `, ' there '),
      ` ${respelt.join(' ')} `,
    )
    .replace(/ (in|to|at) (the )?there /g, ' there ');
}

function standardWords(sentence: string, trip: TripFacts): string {
  const plain = plainWords(sentence.replaceAll('&', ' and '))
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/\b(the|hows|what) whether\b/g, '$1 weather');
  return withoutOwnPlace(markSights(plain, trip.destination), trip)
    .split(' ')
    .map(standardWord)
    .filter(Boolean)
    .join(' ');
}

/** Splits a message into its questions. A statement goes with the question beside it. */
export function clausesOf(message: string, trip: TripFacts): Clause[] {
  const clauses: Clause[] = [];
  let statements: string[] = [];
  for (const sentence of message.match(/[^?!.;\n]+[?!.;]*/g) ?? []) {
    const pieces = sentence
      .split(/[,:]| [-–—] /)
      .flatMap(part => standardWords(part, trip).split(NEXT_QUESTION))
      .filter(Boolean);
    const firstQuestion = pieces.findIndex(piece => OPENS_A_QUESTION.test(piece));
    if (firstQuestion < 0 && !sentence.includes('?')) {
      statements.push(...pieces);
      continue;
    }
    statements.push(...pieces.splice(0, firstQuestion));
    pieces.forEach((piece, index) => {
      if (index === 0 || OPENS_A_QUESTION.test(piece)) {
        clauses.push({ text: piece, aside: statements.join(' ') });
      } else {
        clauses.at(-1)!.text += ` and ${piece}`;
      }
    });
    statements = [];
  }
  const rest = statements.join(' and ');
  return clauses.length > 0
    ? clauses.map(({ text, aside }) => ({ text, aside: `${aside} ${rest}`.trim() }))
    : [{ text: rest, aside: '' }];
}
