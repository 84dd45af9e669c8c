import type { ClockTime, DateRange } from './calendar';
import { instantOf } from './zones';

export const DEFAULT_DEPART_TIME = '08:00';
export const DEFAULT_RETURN_TIME = '18:00';

export interface TripSchedule extends DateRange {
  timeZone: string;
  departTime: ClockTime;
  returnTime: ClockTime;
}

/** A trip's two moments, in epoch milliseconds. */
export interface TripMoments {
  departureMs: number;
  returnMs: number;
}

export const tripMoments = (trip: TripSchedule): TripMoments => ({
  departureMs: instantOf(trip.startDate, trip.departTime, trip.timeZone),
  returnMs: instantOf(trip.endDate, trip.returnTime, trip.timeZone),
});

export type Timed<T> = T & TripMoments;

/** Reads the server's moments once, so that each tick only subtracts numbers. */
export const withMoments = <T extends { departureAt: string; returnAt: string }>(
  trip: T,
): Timed<T> => ({
  ...trip,
  departureMs: Date.parse(trip.departureAt),
  returnMs: Date.parse(trip.returnAt),
});
