/** `YYYY-MM-DD`. It has no zone, so its arithmetic runs in UTC, where every day has 24 hours. */
export type CalendarDate = string;
/** `HH:mm` on a 24-hour clock. */
export type ClockTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The date and time read as if they were UTC: a number to compare and shift, not an instant. */
export const wallMs = (date: CalendarDate, time: ClockTime = '00:00'): number =>
  Date.parse(`${date}T${time}:00Z`);

export const dateOfWallMs = (ms: number): CalendarDate => new Date(ms).toISOString().slice(0, 10);

export function isCalendarDate(text: string): boolean {
  // Date.parse rolls 30 February into March, so the date must survive the round trip.
  const ms = /^\d{4}-\d{2}-\d{2}$/.test(text) ? wallMs(text) : NaN;
  return !Number.isNaN(ms) && dateOfWallMs(ms) === text;
}

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  dateOfWallMs(wallMs(date) + days * DAY_MS);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  (wallMs(to) - wallMs(from)) / DAY_MS;

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Both end dates count. */
export const tripLength = ({ startDate, endDate }: DateRange): number =>
  daysBetween(startDate, endDate) + 1;

export const tripDates = (range: DateRange): CalendarDate[] =>
  Array.from({ length: tripLength(range) }, (_, day) => addDays(range.startDate, day));
