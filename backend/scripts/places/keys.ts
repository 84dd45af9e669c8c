import { withoutKindWords, wordsOf } from '../../src/places/words';
import type { Entry } from './entry';
import { airportCodeWeight, aliasWeight, secondNameWeight, shortNameWeight } from './weights';

/** Indexing each spelling, instead of rewriting the query, keeps "St" the start of Stockholm. */
const SPELLINGS = new Map(
  Object.entries({
    st: ['saint'],
    saint: ['st'],
    ste: ['sainte', 'saint', 'st'],
    sainte: ['ste', 'saint', 'st'],
    sankt: ['st', 'saint'],
    sint: ['st', 'saint'],
    mount: ['mt'],
    mt: ['mount'],
    mountain: ['mtn'],
    fort: ['ft'],
    port: ['pt'],
    ko: ['koh'],
    koh: ['ko'],
    and: [''],
    upon: ['on'],
    on: ['upon'],
    harbor: ['harbour'],
    harbour: ['harbor'],
    center: ['centre'],
    centre: ['center'],
  }),
);
/** What follows these tells namesakes apart, and is often left off: "Jerez de la Frontera". */
const SUFFIX_STARTS = new Set(
  'aan upon on by next under am an im ob bei in sur en de del di da do'.split(' '),
);
const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

function spellingsOf(words: readonly string[]): string[] {
  if (!words.some(word => SPELLINGS.has(word))) {
    return words.length > 0 ? [words.join('')] : [];
  }
  return words
    .reduce<string[]>(
      (starts, word) =>
        [word, ...(SPELLINGS.get(word) ?? [])].flatMap(end => starts.map(start => start + end)),
      [''],
    )
    .filter(Boolean);
}

/** An area's name as a qualifier, with and without words such as "county". */
export function areaKeysOf(name: string): string[] {
  const words = wordsOf(name);
  return [...spellingsOf(words), ...spellingsOf(withoutKindWords(words))];
}

/** "Mount Rainier National Park" gives "Rainier" and "Mount Rainier". */
function shortFormsOf(words: readonly string[]): string[][] {
  const bare = withoutKindWords(words);
  const forms = bare.length < words.length ? [bare] : [];
  const bareEnd = words.lastIndexOf(bare.at(-1) ?? '') + 1;
  for (let end = Math.max(bareEnd, 2); end < words.length; end++) {
    forms.push(words.slice(0, end));
  }
  const suffixAt = words.findIndex((word, at) => at > 0 && SUFFIX_STARTS.has(word));
  return suffixAt > 0 ? [...forms, withoutKindWords(words.slice(0, suffixAt))] : forms;
}

/** Every key that finds a place, with its weight. */
export function placeKeysOf(entry: Entry): Map<string, number> {
  const keys = new Map<string, number>();
  const add = (words: readonly string[], weight: number): void =>
    spellingsOf(words).forEach(key => keys.set(key, Math.max(weight, keys.get(key) ?? 0)));

  const withoutUmlauts = entry.name.replace(/[äöüøå]/g, letter => UMLAUTS[letter] ?? letter);
  for (const name of new Set([entry.name, withoutUmlauts, ...entry.alsoCalled])) {
    const weight = name === entry.name ? entry.weight : secondNameWeight(entry.weight);
    // "Donostia / San Sebastián" is two names.
    for (const part of new Set([name, ...name.split('/')])) {
      const whole = wordsOf(part);
      add(whole, weight);
      shortFormsOf(whole).forEach(short =>
        add(short, shortNameWeight(weight, entry.kind === 'town')),
      );
    }
  }
  for (const alias of new Set(entry.aliases)) {
    add(
      wordsOf(alias),
      /^[A-Z]{3}$/.test(alias) ? airportCodeWeight(entry.weight) : aliasWeight(entry.weight),
    );
  }
  return keys;
}
