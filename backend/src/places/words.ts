// Letters that Unicode does not treat as a plain letter with an accent.
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\p{Variation_Selector}/gu;
const ELIDED_DE = /(?<=\s)d['’]/gi;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;

/** Words that say what a place is, which people add and leave out freely. */
const KIND_WORDS = new Set(
  `island islands isle isles isla islas ile iles ilha isola insel ko koh pulau archipelago atoll
  national nationalpark park parc parque nacional np reserve theme resort resorts ski beach beaches
  playa praia plage
  coast peninsula lake lakes lac lago loch mount mt mountain mountains valley gorge falls castle
  city town village area region province provincia state county co district prefecture governorate
  department municipality of d de di del du and`.split(/\s+/),
);

/** Lower-case words without accents, punctuation or "the". */
export function wordsOf(text: string): string[] {
  const words = text
    .replace(ELIDED_DE, 'd ')
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
    .replaceAll('&', ' and ')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  // On its own, "the" is the start of Thessaloniki.
  return words?.filter(word => word !== 'the' || words.length === 1) ?? [];
}

export const withoutKindWords = (words: readonly string[]): string[] =>
  words.filter(word => !KIND_WORDS.has(word));

/** Keys have no spaces, so "Disney Land" and "LasVegas" need no rule of their own. */
export const keyOf = (text: string): string => wordsOf(text).join('');
