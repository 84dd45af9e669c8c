import { countOf } from '../text';
import { DAY_MS, MINUTE_MS, tripLength } from '../time/calendar';
import { clockChanges, minutesAhead, minutesInWords, momentInWords } from '../time/clocks';
import { phaseAt, sleepsLeft } from '../time/countdown';
import type { DateFormats } from '../time/formats';
import { tripMoments, type TripSchedule } from '../time/moments';
import { instantOf, type WallClock, wallClockAt } from '../time/zones';
import { ageInWords, ageOn } from './ages';
import type { Person } from './travellers';

/** A trip's times, seen from both ends of the journey. */
export interface Journey extends TripSchedule {
  homeTimeZone: string;
  /** What to call the place whose clocks `timeZone` keeps. */
  place: string;
}

/** "8-day trip · 12 sleeps to go". It shows up a wrong month or year at a glance. */
export function journeyInBrief(journey: Journey, nowMs: number): string {
  const trip = { ...journey, ...tripMoments(journey) };
  const sleeps = sleepsLeft(trip, nowMs);
  const when = {
    before: sleeps > 0 ? `${countOf(sleeps, 'sleep')} to go` : 'leaving today',
    during: 'already underway',
    after: 'already over',
  };
  return `${tripLength(journey)}-day trip · ${when[phaseAt(trip, nowMs)]}`;
}

const departureOf = (journey: Journey): number =>
  instantOf(journey.startDate, journey.departTime, journey.timeZone);

export const departureAtHome = (journey: Journey): WallClock =>
  wallClockAt(departureOf(journey), journey.homeTimeZone);

export const clocksDiffer = (journey: Journey): boolean =>
  minutesAhead(departureOf(journey), journey.timeZone, journey.homeTimeZone) !== 0;

/** The departure on both clocks, in one sentence. Null when the trip is in the home zone. */
export function bothClocks(journey: Journey, formats: DateFormats): string | null {
  if (journey.timeZone === journey.homeTimeZone) {
    return null;
  }
  const there = wallClockAt(departureOf(journey), journey.timeZone);
  const home = departureAtHome(journey);
  const leaving = `You leave on ${formats.day(there.date)} at ${formats.time(there.time)}`;
  if (!clocksDiffer(journey)) {
    return `${leaving}, the same time in ${journey.place} as at home.`;
  }
  const homeDay = home.date === there.date ? '' : ` on ${formats.day(home.date)}`;
  return `${leaving} ${journey.place} time, which is ${formats.time(home.time)}${homeDay} at home.`;
}

/** Explains a time that a clock change skips or repeats. `where` is "in Paris" or "at home". */
function clockChangeNote(
  { date, time }: WallClock,
  zone: string,
  where: string,
  what: string,
  formats: DateFormats,
): string[] {
  const ms = instantOf(date, time, zone);
  const change = clockChanges(zone, ms - DAY_MS, ms + DAY_MS).find(({ atMs, minutes }) => {
    const otherEnd = atMs + minutes * MINUTE_MS;
    return ms >= Math.min(atMs, otherEnd) && ms < Math.max(atMs, otherEnd);
  });
  const shown = wallClockAt(ms, zone);
  if (!change || (change.minutes > 0 && shown.date === date && shown.time === time)) {
    return [];
  }
  const by = `${minutesInWords(change.minutes)} on ${formats.day(date)}, so ${formats.time(time)}`;
  const counted = shown.date === date ? formats.time(shown.time) : momentInWords(ms, zone, formats);
  return [
    change.minutes > 0
      ? `Clocks ${where} go forward ${by} is skipped. Your ${what} counts as ${counted}.`
      : `Clocks ${where} go back ${by} comes twice. Your ${what} counts as the first.`,
  ];
}

/** A sentence for each of the trip's two times that a clock change skips or repeats. */
export function clockChangeNotes(journey: Journey, formats: DateFormats): string[] {
  const note = (date: string, time: string, what: string): string[] =>
    clockChangeNote({ date, time }, journey.timeZone, `in ${journey.place}`, what, formats);
  return [
    ...note(journey.startDate, journey.departTime, 'departure'),
    ...note(journey.endDate, journey.returnTime, 'return'),
  ];
}

export interface HomeTimeConversion {
  schedule: Pick<TripSchedule, 'startDate' | 'departTime' | 'endDate'>;
  /** "Tue 20 Jul, 11:00 at home is Tue 20 Jul, 06:00 in Orlando." */
  sentence: string;
  /** Clock changes, at either end, that bear on this time. */
  notes: string[];
  /** What moves with the start date. Empty when it stays, and then nobody need be asked. */
  moves: string[];
}

/** Turns a departure on the home clock into the trip's own date and time. */
export function fromHomeTime(
  home: WallClock,
  journey: Journey,
  people: readonly Person[],
  formats: DateFormats,
): HomeTimeConversion {
  const { timeZone, homeTimeZone, place } = journey;
  const ms = instantOf(home.date, home.time, homeTimeZone);
  const there = wallClockAt(ms, timeZone);
  const endDate = there.date > journey.endDate ? there.date : journey.endDate;
  const schedule = { startDate: there.date, departTime: there.time, endDate };
  return {
    schedule,
    sentence: `${momentInWords(ms, homeTimeZone, formats)} at home is ${momentInWords(ms, timeZone, formats)} in ${place}.`,
    notes: [
      ...clockChangeNote(home, homeTimeZone, 'at home', 'departure', formats),
      ...clockChangeNote(there, timeZone, `in ${place}`, 'departure', formats),
    ],
    moves: there.date === journey.startDate ? [] : whatMoves(journey, schedule, people, formats),
  };
}

function whatMoves(
  from: Journey,
  to: HomeTimeConversion['schedule'],
  people: readonly Person[],
  formats: DateFormats,
): string[] {
  const ages = people.flatMap(({ name, birthDate }) => {
    if (!birthDate || ageOn(birthDate, to.startDate) === ageOn(birthDate, from.startDate)) {
      return [];
    }
    return birthDate > to.startDate
      ? `${name}'s birth date falls after the start date.`
      : `${name}'s age at departure becomes ${ageInWords(ageOn(birthDate, to.startDate))}.`;
  });
  return [
    `Day 1 of the plan and the booking dates move to ${formats.monthDay(to.startDate)}.`,
    to.endDate === from.endDate
      ? `The end date stays, so the trip lasts ${countOf(tripLength(to), 'day')}.`
      : `The end date moves to ${formats.monthDay(to.endDate)} too.`,
    ...ages,
  ];
}
