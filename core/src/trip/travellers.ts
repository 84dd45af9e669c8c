import { LIMITS } from '../limits';
import type { Traveller, Trip } from '../schemas/trip';
import { listInWords } from '../text';
import { type CalendarDate, type DateRange, isCalendarDate } from '../time/calendar';
import type { DateFormats } from '../time/formats';
import type { Timed } from '../time/moments';
import { ADULT_AGE, ageInWords, ageOn } from './ages';

/** Airlines stop carrying a child on a lap from this birthday. */
const OWN_SEAT_AGE = 2;

export interface Person {
  name: string;
  birthDate: CalendarDate | null;
}

/** "age 7", "under 1", "adult". */
export const ageLabel = (age: number | null): string => (age ? `age ${age}` : ageInWords(age));

export interface Candidate extends Person {
  id: string;
  /** Negative for someone not yet born. */
  ageAtDeparture: number | null;
}

export const isUnborn = ({ ageAtDeparture }: Candidate): boolean => (ageAtDeparture ?? 0) < 0;

/** Companions with their ages on `startDate`. Those in `remembered` keep the age stored there. */
export const withAgesOn = (
  companions: readonly (Person & { id: string })[],
  startDate: CalendarDate,
  remembered: readonly Traveller[] = [],
): Candidate[] =>
  companions.map(({ id, name, birthDate }) => {
    const stored = remembered.find(traveller => traveller.companionId === id);
    const age = birthDate === null ? null : ageOn(birthDate, startDate);
    return { id, name, birthDate, ageAtDeparture: stored ? stored.ageAtDeparture : age };
  });

/** Why the ticked people cannot be saved, beside `others` whose companion has been deleted. */
export function travellersFault(ticked: readonly Candidate[], others: number): string | null {
  const unborn = ticked.filter(isUnborn).map(({ name }) => `${name}'s`);
  if (unborn.length > 0) {
    const subject = unborn.length === 1 ? 'birth date is' : 'birth dates are';
    return `${listInWords(unborn)} ${subject} after the start date. Untick them, or correct the date.`;
  }
  const extra = ticked.length + others - LIMITS.travellersPerTrip;
  return extra > 0
    ? `A trip has at most ${LIMITS.travellersPerTrip} travellers. Untick ${extra}.`
    : null;
}

function birthdayWithin(birthDate: CalendarDate, dates: DateRange): CalendarDate | undefined {
  return [dates.startDate, dates.endDate]
    .map(date => date.slice(0, 4))
    .map(year =>
      isCalendarDate(year + birthDate.slice(4)) ? year + birthDate.slice(4) : `${year}-03-01`,
    )
    .find(day => day > birthDate && day >= dates.startDate && day <= dates.endDate);
}

export interface TravellerNote {
  kind: 'birthday' | 'ownSeat' | 'comingOfAge';
  date: CalendarDate;
  title: string;
  detail: string;
}

/** Birthdays during the trip, in order, with what the second and the eighteenth change. */
export function travellerNotes(
  people: readonly Person[],
  dates: DateRange,
  today: CalendarDate,
  formats: DateFormats,
): TravellerNote[] {
  return people
    .flatMap(({ name, birthDate }): TravellerNote | [] => {
      const date = birthDate && birthdayWithin(birthDate, dates);
      if (!birthDate || !date) {
        return [];
      }
      const age = ageOn(birthDate, date);
      const when = date === today ? 'today' : `on ${formats.day(date)}`;
      const title = `${name} ${date < today ? 'turned' : 'turns'} ${age} ${when}`;
      return { date, title, ...meaningOf(age, date === dates.startDate) };
    })
    .sort((a, b) => a.date.localeCompare(b.date));
}

function meaningOf(age: number, onDepartureDay: boolean): Pick<TravellerNote, 'kind' | 'detail'> {
  if (age === OWN_SEAT_AGE) {
    const check = onDepartureDay ? 'Check the seats both ways' : 'Check the seat home';
    return { kind: 'ownSeat', detail: `${check}: from 2, airlines ask for a child's own seat.` };
  }
  if (age === ADULT_AGE) {
    const counted = onDepartureDay
      ? 'An adult from the day you leave'
      : 'A child when you leave, an adult from then';
    return { kind: 'comingOfAge', detail: `${counted}. Check fares, rooms and insurance.` };
  }
  const detail = onDepartureDay
    ? 'A birthday on the day you leave.'
    : 'A birthday during the trip.';
  return { kind: 'birthday', detail };
}

/** What deleting a companion does to their trips, naming each. */
export function removalInWords(
  companion: { id: string; name: string },
  trips: readonly Timed<Pick<Trip, 'name' | 'travellers'>>[],
  nowMs: number,
): string {
  const theirs = trips
    .filter(trip => trip.travellers.some(({ companionId }) => companionId === companion.id))
    .sort((a, b) => a.departureMs - b.departureMs);
  const names = (departed: boolean): string =>
    listInWords(
      theirs.filter(trip => trip.departureMs <= nowMs === departed).map(trip => `“${trip.name}”`),
    );
  const [ahead, departed] = [names(false), names(true)];
  return [
    ahead
      ? `${companion.name} will be removed from ${ahead}.`
      : `${companion.name} is on no trip that is still ahead.`,
    departed && `Their name and age stay on ${departed}, which you have already left for.`,
  ]
    .filter(Boolean)
    .join(' ');
}
