/**
 * What each liberty taken with the typed text costs. A place's weight is about the base-10
 * logarithm of its population, so a penalty of 3 needs a place a thousand times the size.
 */
export const PENALTY = {
  /** "barcel" */
  unfinished: 3.6,
  /** "barcleona" */
  typo: 4.2,
  /** "barcleo" */
  unfinishedTypo: 6.5,
  /** "bali island" */
  kindWords: 4.5,
  /** "portland maine" */
  area: 0.8,
  /** "portland mai" */
  unfinishedArea: 3,
  /** "portland miane" */
  areaTypo: 3.5,
  /** "lindos rhodes" */
  neighbour: 2,
  /** "italy rome", on top of the qualifier's own penalty */
  qualifierFirst: 1.5,
  /** "hotel miramar benidorm" */
  unknownWords: 7,
} as const;

/** Shorter text is one letter away from too many names. */
export const MIN_LETTERS_FOR_TYPO = 4;
