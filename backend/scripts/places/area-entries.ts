import type { Coordinates } from '../../src/guide/distance';
import { withoutKindWords, wordsOf } from '../../src/places/words';
import type { AreaNames } from './area-names';
import type { Entry } from './entry';
import { addTo, nearestOf } from './grid';
import { areaWeight, COUNTRY_WEIGHT } from './weights';

/** Where people name a county as a destination: Cornwall, Kerry, the Dordogne. */
const COUNTY_COUNTRIES = new Set(['GB', 'IE', 'FR']);
/** A town with its region's name stands for it, unless it is a mere namesake: Ohio, Illinois. */
const MIN_SHARE_TO_STAND_FOR = 0.02;

const peopleIn = (towns: readonly Entry[]): number =>
  towns.reduce((sum, town) => sum + town.population + 1, 0);

const bareKey = (name: string): string => withoutKindWords(wordsOf(name)).join('');

/** The town nearest the middle of the population, in the zone where most of it lives. */
function centralTown(towns: readonly Entry[]): Entry {
  const byZone = new Map<string, Entry[]>();
  towns.forEach(town => addTo(byZone, town.timeZone, town));
  const main = [...byZone.values()].sort((a, b) => peopleIn(b) - peopleIn(a))[0]!;
  const mean = (axis: keyof Coordinates): number =>
    main.reduce((sum, town) => sum + town[axis] * (town.population + 1), 0) / peopleIn(main);
  return nearestOf(main, { latitude: mean('latitude'), longitude: mean('longitude') })!;
}

/** Countries, states and some counties as destinations. */
export function areaEntries(towns: readonly Entry[], names: AreaNames): Entry[] {
  const townsByArea = new Map<string, Entry[]>();
  for (const town of towns) {
    names
      .areasOf(town)
      .filter(code => code !== town.county || COUNTY_COUNTRIES.has(town.countryCode))
      .forEach(code => addTo(townsByArea, code, town));
  }
  return [...townsByArea].flatMap(([code, members]): Entry[] => {
    const name = names.nameOf(code);
    const population = peopleIn(members);
    const isCountry = !code.includes('.');
    const key = bareKey(name);
    const namesake = members.find(
      town =>
        town.population >= population * MIN_SHARE_TO_STAND_FOR &&
        (isCountry ? town.name === name : bareKey(town.name) === key),
    );
    if (namesake) {
      namesake.alsoCalled.push(name, ...names.otherNamesOf(code));
      namesake.aliases.push(...names.translationsOf(code));
      namesake.weight = Math.max(namesake.weight, isCountry ? COUNTRY_WEIGHT : 0);
      return [];
    }
    const centre = (isCountry && members.find(town => town.isCapital)) || centralTown(members);
    return [
      {
        ...centre,
        name,
        alsoCalled: [...names.otherNamesOf(code)],
        aliases: [...names.translationsOf(code)],
        kind: 'area',
        state: isCountry ? '' : centre.state,
        county: code === centre.county ? code : '',
        population,
        weight: isCountry ? COUNTRY_WEIGHT : areaWeight(population, centre.countryCode),
      },
    ];
  });
}
