import { addDays, type CalendarDate } from '../time/calendar';

export interface Milestone {
  sleeps: number;
  /** The day on which it is reached. */
  date: CalendarDate;
  words: string;
}

/** The same day of the month before, or that month's last day if it is shorter. */
function daysInMonthBefore(date: CalendarDate): number {
  const dayOfMonth = (of: CalendarDate): number => Number(of.slice(8));
  return Math.max(dayOfMonth(date), dayOfMonth(addDays(date, -dayOfMonth(date))));
}

/** In the order they are reached. `leavingDate` is the date at home when the family leaves. */
export function milestones(leavingDate: CalendarDate): Milestone[] {
  const marks: [number, string][] = [
    [100, '100 days to go'],
    [daysInMonthBefore(leavingDate), 'One month to go'],
    [7, 'One week to go'],
    [1, 'You leave tomorrow'],
    [0, 'You leave today'],
  ];
  return marks.map(([sleeps, words]) => ({ sleeps, words, date: addDays(leavingDate, -sleeps) }));
}
