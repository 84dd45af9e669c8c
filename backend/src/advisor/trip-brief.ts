import type { CalendarDate, DayPart, Party, SlotText, TripSchedule } from '@countdown/core';

/** All that answers and plans may know about a trip. It holds no traveller's name. */
export interface TripBrief extends TripSchedule {
  destinationCity: string;
  countryCode: string;
  latitude: number | null;
  longitude: number | null;
  /** In metres. The advisor looks it up. */
  elevation?: number | null;
  homeTimeZone: string | null;
  /** With at least one adult. */
  party: Party;
}

export type DayIdeas = { date: CalendarDate } & Record<DayPart, SlotText>;

export interface PlanRequest {
  /** The dates to write: all of the trip's, or the one being regenerated. */
  dates: CalendarDate[];
  /** Every slot that has text now. Kept ones are not repeated; the others are replaced. */
  existing: { date: CalendarDate; part: DayPart; title: string; kept: boolean }[];
  /** The same seed gives the same plan. */
  seed: number;
}

/** `text` is the answer, or why there is none. */
export interface Reply {
  answered: boolean;
  text: string;
}
