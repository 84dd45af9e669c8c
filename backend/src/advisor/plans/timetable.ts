import { type ClockTime, DAY_PARTS, type DayPart, tripLength } from '@countdown/core';
import type { TripBrief } from '../trip-brief';
import { journeyHours } from './journey';

/** What the journeys make of a slot. */
export type TravelStep =
  | 'getReady'
  | 'setOff'
  | 'outbound'
  | 'arrive'
  | 'packUp'
  | 'headHome'
  | 'homeward'
  | 'backHome'
  | 'thereAndBack';

export interface DayFrame {
  /** Null where the slot is free. */
  steps: Record<DayPart, TravelStep | null>;
  /** A day with travel in it, or the first one after it. */
  light: boolean;
  /** The most sights that a light day may hold. */
  lightSights: number;
  /** On a day trip, the free slot that begins with leaving home. */
  setsOffIn: DayPart | null;
}

export interface Timetable {
  days: DayFrame[];
  journeyHours: number;
}

const NOON = 12;
const EVENING_FROM = 17;
/** By part of day, the latest arrival that leaves time for a sight. */
const LAST_START = [10.5, 15, 19];
const SETTLING_HOURS = 1;
const SHORT_TRIP_DAYS = 3;

export const hourOf = (time: ClockTime): number =>
  Number(time.slice(0, 2)) + Number(time.slice(3)) / 60;

/** Slots are numbered from the first morning, and hours from the midnight before it. */
function slotAt(hours: number): number {
  const hour = hours % 24;
  return Math.floor(hours / 24) * 3 + Number(hour >= NOON) + Number(hour >= EVENING_FROM);
}

const dayOf = (slot: number): number => Math.floor(slot / 3);

/** Lays the journeys over the trip's slots, in the trip's zone. */
export function timetableOf(brief: TripBrief): Timetable {
  const length = tripLength(brief);
  const journey = journeyHours(brief);
  const arrivalHours = hourOf(brief.departTime) + journey;
  const returnHours = (length - 1) * 24 + hourOf(brief.returnTime);
  const leaving = slotAt(hourOf(brief.departTime));
  const arriving = Math.max(leaving + 1, slotAt(arrivalHours + SETTLING_HOURS));
  const returning = slotAt(returnHours);
  const home = slotAt(returnHours + journey);

  const dayTrip = length === 1;
  const short = length <= SHORT_TRIP_DAYS;
  const inTimeFor = (slot: number): boolean =>
    arrivalHours <= dayOf(slot) * 24 + LAST_START[slot % 3]!;
  const goesStraightOut = dayTrip && leaving < returning && inTimeFor(leaving);
  // A short trip cannot spare a whole afternoon for unpacking.
  const settlesIn = !dayTrip && !(short && arriving === 1 && inTimeFor(arriving));

  function stepAt(slot: number): TravelStep | null {
    if (slot === returning) {
      return slot === leaving ? 'thereAndBack' : 'headHome';
    }
    if (slot > returning) {
      return slot <= home ? 'homeward' : 'backHome';
    }
    if (slot <= leaving) {
      const setOff = goesStraightOut ? null : 'setOff';
      return slot < leaving ? 'getReady' : setOff;
    }
    if (slot < arriving) {
      return 'outbound';
    }
    if (slot === arriving && settlesIn) {
      return 'arrive';
    }
    return slot === returning - 1 && !dayTrip ? 'packUp' : null;
  }

  const days = Array.from({ length }, (_, day): DayFrame => {
    const justArrived = day <= dayOf(arriving);
    const sightsOnArrival = day === 0 && !short ? 0 : 1;
    const lightSights = justArrived ? sightsOnArrival : 1;
    return {
      steps: {
        morning: stepAt(day * 3),
        afternoon: stepAt(day * 3 + 1),
        evening: stepAt(day * 3 + 2),
      },
      light: justArrived || day === length - 1,
      lightSights: dayTrip ? 2 : lightSights,
      setsOffIn: goesStraightOut ? DAY_PARTS[leaving]! : null,
    };
  });
  return { days, journeyHours: journey };
}
