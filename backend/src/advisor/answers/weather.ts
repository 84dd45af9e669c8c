import { tripDates } from '@countdown/core';
import { type Climate, typicalClimate, typicalSeaC } from '../../guide/climate';
import { monthOf } from '../plans/season';
import type { TripFacts } from '../trip-facts';
import { degrees, MONTH_NAMES, monthName, sentences } from './wording';

const monthOfEachDay = ({ brief }: TripFacts): number[] => tripDates(brief).map(monthOf);

/** The trip's months averaged, each by its share of the days. */
export function tripClimate(trip: TripFacts): Climate | null {
  const { spot, months } = trip;
  const climates = new Map(months.map(month => [month, spot && typicalClimate(spot, month)]));
  const days = monthOfEachDay(trip).flatMap(month => climates.get(month) ?? []);
  const mean = (series: 'highC' | 'lowC' | 'rainDays'): number =>
    Math.round(days.reduce((sum, day) => sum + day[series], 0) / days.length);
  return days[0]
    ? { ...days[0], highC: mean('highC'), lowC: mean('lowC'), rainDays: mean('rainDays') }
    : null;
}

const FEELS: [fromC: number, word: string][] = [
  [34, 'very hot'],
  [28, 'hot'],
  [22, 'warm'],
  [16, 'mild'],
  [10, 'cool'],
  [2, 'cold'],
];

const feelOf = ({ highC }: Climate): string =>
  FEELS.find(([fromC]) => highC >= fromC)?.[1] ?? 'very cold';

export function rainInWords({ rainDays, lowC }: Climate): string {
  const rain = lowC <= 0 ? 'Rain or snow' : 'Rain';
  if (rainDays <= 2) {
    return `${rain} is rare.`;
  }
  const verdict =
    rainDays <= 5 ? 'is occasional' : rainDays <= 12 ? 'is fairly common' : 'is frequent';
  return `${rain} ${verdict}, on about ${rainDays} days of the month.`;
}

function snowInWords({ highC, lowC, rainDays }: Climate): string {
  if (lowC >= 5) {
    return 'Snow is very unlikely.';
  }
  if (lowC >= 0) {
    return 'Snow is unlikely, though a cold spell can bring some.';
  }
  return highC <= 2 && rainDays > 3 ? 'Snow is likely.' : 'It can be cold enough for snow.';
}

const MONTH_WORDINGS: Record<string, string> = {
  May: '(in|for|during|early|mid|late|of) may',
  December: '(december|christmas)',
};

/** The months named in the question, else those that hold more than a day or two of the trip. */
function monthsAskedAbout(trip: TripFacts, asked: string): number[] {
  const named = MONTH_NAMES.flatMap((name, index) => {
    const word = MONTH_WORDINGS[name] ?? name.toLowerCase();
    return new RegExp(`\\b${word}\\b`).test(asked) ? [index + 1] : [];
  });
  const daysIn = (month: number): number =>
    monthOfEachDay(trip).filter(other => other === month).length;
  return named.length > 0
    ? named
    : trip.months.filter(month => month === trip.mainMonth || daysIn(month) > 2);
}

export function weather(trip: TripFacts, asked: string): string | null {
  const { spot, place, youngest } = trip;
  const months = monthsAskedAbout(trip, asked).flatMap(month => {
    const climate = spot && typicalClimate(spot, month);
    return climate ? [{ name: monthName(month), climate }] : [];
  });
  const [first, ...others] = months;
  if (!first) {
    return null;
  }
  const { climate } = first;
  return sentences(
    /\bsnow/.test(asked) && snowInWords(climate),
    `${place} in ${first.name} is typically ${feelOf(climate)}: about ${degrees(climate.highC)} by day and ${degrees(climate.lowC)} at night.`,
    rainInWords(climate),
    ...others.map(
      other =>
        `${other.name} has about ${degrees(other.climate.highC)} by day and ${degrees(other.climate.lowC)} at night. ${rainInWords(other.climate)}`,
    ),
    climate.highC >= 30 && youngest < 8 && 'With young children, plan shade and a midday rest.',
    climate.estimated
      ? 'This is an estimate from other places in the region, not a forecast.'
      : 'These are typical figures, not a forecast.',
  );
}

const SWIMMING: [fromC: number, verdict: string][] = [
  [24, 'warm for swimming'],
  [21, 'pleasant for a swim'],
  [18, 'fresh, but fine for a short swim'],
];

export function seaTemperature(trip: TripFacts, asked: string): string | null {
  const answers = monthsAskedAbout(trip, asked).flatMap(month => {
    const seaC = trip.spot && typicalSeaC(trip.spot, month);
    if (seaC === null) {
      return [];
    }
    const verdict = SWIMMING.find(([fromC]) => seaC >= fromC)?.[1] ?? 'too cold for most swimmers';
    return `In ${monthName(month)} the sea near ${trip.place} is typically about ${degrees(seaC)}: ${verdict}.`;
  });
  return answers.length > 0 ? sentences(...answers, 'Follow the flags on the beach.') : null;
}
