import {
  type CalendarDate,
  type DateRange,
  daysBetween,
  tripDates,
  tripLength,
} from '../time/calendar';

export interface DayPlace {
  date: CalendarDate;
  index: number;
}

export interface PlanMove<Day> {
  /** The days that stay, each with its new date and index. */
  kept: (DayPlace & { day: Day })[];
  dropped: Day[];
  /** The new, empty days. */
  added: DayPlace[];
}

/**
 * Where a plan's days go when the trip's dates change. With the same length, or no date in common,
 * the plan moves by day number. Otherwise each day stays on its date.
 */
export function movePlan<Day extends { date: CalendarDate }>(
  days: readonly Day[],
  from: DateRange,
  to: DateRange,
): PlanMove<Day> {
  const overlaps = from.startDate <= to.endDate && to.startDate <= from.endDate;
  const byDayNumber = !overlaps || tripLength(from) === tripLength(to);
  const firstDate = byDayNumber ? from.startDate : to.startDate;
  const unplaced = new Map(days.map(day => [daysBetween(firstDate, day.date), day]));

  const kept: PlanMove<Day>['kept'] = [];
  const added: DayPlace[] = [];
  tripDates(to).forEach((date, index) => {
    const day = unplaced.get(index);
    unplaced.delete(index);
    if (day) {
      kept.push({ day, date, index });
    } else {
      added.push({ date, index });
    }
  });
  return { kept, added, dropped: [...unplaced.values()] };
}
