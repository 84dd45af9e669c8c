/** A set of wordings to look for in a question that is already in plain words. */
export interface Phrases {
  pattern: RegExp;
  /** Every word that the wordings use. */
  words: ReadonlySet<string>;
}

/** Shorthands that a wording can use. */
const SHORTHANDS: Record<string, string> = {
  CHILD:
    'kid|child|children|toddler|baby|teen|teenager|tween|little one|year old|son|daughter|boy|girl|family|grandkid|grandchildren|preschooler|youngest',
  WE: 'we|i|you|they|people',
  COULD: 'can|could|should|shall|do|will|would|must|might',
  VISIT: 'do|see|visit|go|explore',
};

export const wordsOf = (text: string): string[] => text.match(/[a-z]+/g) ?? [];

/**
 * Compiles wordings separated by commas. Each is a regular expression over whole words, in the
 * singular, in which ` .. ` stands for any words between its two sides.
 */
export function phrases(source: string): Phrases {
  const expanded = source.replace(/[A-Z]{2,}/g, name => `(${SHORTHANDS[name]})`);
  const wordings = expanded
    .split(',')
    .map(wording => wording.trim().replaceAll(' .. ', ' (\\S+ )*'));
  return {
    pattern: new RegExp(`\\b(${wordings.join('|')})\\b`),
    words: new Set(wordsOf(expanded)),
  };
}
