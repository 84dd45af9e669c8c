import { DAY_MS, daysBetween, HOUR_MS, MINUTE_MS, SECOND_MS } from './calendar';
import type { TripMoments } from './moments';
import { dateAt } from './zones';

export type Phase = 'before' | 'during' | 'after';

export const PHASE_LABELS: Record<Phase, string> = {
  before: 'until you leave',
  during: 'until you head home',
  after: 'Trip finished',
};

export interface TimeLeft {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

export interface TripZones {
  timeZone: string;
  homeTimeZone?: string | null;
}

export function phaseAt(trip: TripMoments, nowMs: number): Phase {
  if (nowMs < trip.departureMs) {
    return 'before';
  }
  return nowMs < trip.returnMs ? 'during' : 'after';
}

/** The moment being counted to: the departure until it passes, then the return. */
export const targetAt = (trip: TripMoments, nowMs: number): number =>
  nowMs < trip.departureMs ? trip.departureMs : trip.returnMs;

/** Zero once the trip has finished. */
export const msLeft = (trip: TripMoments, nowMs: number): number =>
  Math.max(0, targetAt(trip, nowMs) - nowMs);

/** Real elapsed time, rounded down. */
export const timeLeft = (trip: TripMoments, nowMs: number): TimeLeft =>
  splitDuration(msLeft(trip, nowMs));

export function splitDuration(ms: number): TimeLeft {
  return {
    days: Math.floor(ms / DAY_MS),
    hours: Math.floor(ms / HOUR_MS) % 24,
    minutes: Math.floor(ms / MINUTE_MS) % 60,
    seconds: Math.floor(ms / SECOND_MS) % 60,
  };
}

/** Where the family sleeps: at home before departure, at the destination after it. */
export const sleepingZone = (trip: TripZones, phase: Phase): string =>
  phase === 'before' ? (trip.homeTimeZone ?? trip.timeZone) : trip.timeZone;

/** The midnights between now and the moment: "sleeps" in the app and "days" on the widget. */
export function sleepsLeft(trip: TripMoments & TripZones, nowMs: number): number {
  const zone = sleepingZone(trip, phaseAt(trip, nowMs));
  return Math.max(0, daysBetween(dateAt(nowMs, zone), dateAt(targetAt(trip, nowMs), zone)));
}

/** Which day of the trip it is at the destination, from 1. */
export const tripDayAt = (trip: { startDate: string; timeZone: string }, nowMs: number): number =>
  daysBetween(trip.startDate, dateAt(nowMs, trip.timeZone)) + 1;

/**
 * How full the progress bar is, from 0 to 1. The wait runs from the day the trip was saved, and
 * the stay from departure.
 */
export function progressAt(trip: TripMoments & { createdAt: string }, nowMs: number): number {
  const from = nowMs < trip.departureMs ? Date.parse(trip.createdAt) : trip.departureMs;
  return nowMs <= from ? 0 : Math.min(1, (nowMs - from) / (targetAt(trip, nowMs) - from));
}

/** A trip underway (the soonest return, if several), else the soonest departure. */
export function nearestTrip<T extends TripMoments>(trips: readonly T[], nowMs: number): T | null {
  return unfinishedByNearness(trips, nowMs)[0] ?? null;
}

export function unfinishedByNearness<T extends TripMoments>(
  trips: readonly T[],
  nowMs: number,
): T[] {
  const waiting = (trip: T): number => Number(nowMs < trip.departureMs);
  return trips
    .filter(trip => nowMs < trip.returnMs)
    .sort(
      (a, b) =>
        waiting(a) - waiting(b) ||
        targetAt(a, nowMs) - targetAt(b, nowMs) ||
        a.departureMs - b.departureMs,
    );
}
