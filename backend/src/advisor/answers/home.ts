import type { TripFacts } from '../trip-facts';

/** The ways that people name their own country, as in "will UK plugs fit?". */
export const HOME_NAMES: Record<string, string> = {
  GB: 'uk|british|britain|england',
  US: 'usa|american|america|the states',
  CA: 'canada|canadian',
  AU: 'australia|australian|aussie',
  IE: 'ireland|irish',
};

/** The country named in the question, else the one that the home time zone is in. */
export function homeCountryOf(trip: TripFacts, asked: string): string | null {
  const named = Object.entries(HOME_NAMES).find(
    ([code, names]) =>
      code !== trip.brief.countryCode && new RegExp(`\\b(${names})\\b`).test(asked),
  );
  return named?.[0] ?? trip.homeCountryCode;
}
