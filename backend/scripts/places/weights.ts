// A weight is about the base-10 logarithm of a population: 3 for a village, 7 for a megacity.

/** Where the app's users mostly live and go, a town outranks a namesake three times its size. */
const FAMILIAR = new Set('AT AU CA CH DE ES FR GB GR HR IE IT NL NZ PT US'.split(' '));
const FAMILIAR_BONUS = 0.5;
/** A small British or Irish town is more often visited than the larger one named after it. */
const ORIGINAL = new Set(['GB', 'IE']);
const ORIGINAL_BONUS = 0.35;
const SMALLEST_POPULATION = 500;
const SUBURB_PENALTY = 0.5;
const CAPITAL_BONUS = 0.5;
/** People name a city more often than a province of the same size. */
const AREA_PENALTY = 1.2;

export const COUNTRY_WEIGHT = 7.2;
export const FAME_WEIGHTS = { 1: 6.2, 2: 7, 3: 7.8 } as const;

const sizeWeight = (population: number, countryCode: string): number =>
  Math.log10(Math.max(population, SMALLEST_POPULATION)) +
  (FAMILIAR.has(countryCode) ? FAMILIAR_BONUS : 0) +
  (ORIGINAL.has(countryCode) ? ORIGINAL_BONUS : 0);

export const townWeight = (population: number, countryCode: string, featureCode: string): number =>
  sizeWeight(population, countryCode) +
  (featureCode === 'PPLC' ? CAPITAL_BONUS : 0) -
  (featureCode === 'PPLX' ? SUBURB_PENALTY : 0);

export const areaWeight = (population: number, countryCode: string): number =>
  sizeWeight(population, countryCode) - AREA_PENALTY;

/** Size still orders places of equal fame. */
export const famousWeight = (fame: keyof typeof FAME_WEIGHTS, ownWeight: number): number =>
  Math.max(FAME_WEIGHTS[fame], ownWeight) + ownWeight / 20;

/** The name that is shown comes first: "S" suggests Sydney before Saigon. */
export const secondNameWeight = (weight: number): number => weight - 0.3;

/** Capped, so that Toronto's old name does not outrank York. */
export const aliasWeight = (weight: number): number => Math.min(weight - 1, 4.6 + weight / 20);

/** Few people know the code of a small airport, and many words have three letters. */
export const airportCodeWeight = (weight: number): number =>
  weight >= FAME_WEIGHTS[1] ? aliasWeight(weight) - 1 : 0;

/** For part of a name: "Skye", "Stratford". */
export const shortNameWeight = (weight: number, isTown: boolean): number =>
  weight - (isTown ? 1.8 : 1);
