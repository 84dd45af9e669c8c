import { type CalendarDate, DAY_PARTS, type DayPart, daysBetween, wallMs } from '@countdown/core';
import { type Destination, type Sight, WEEKDAYS } from '../../guide/destination-schema';
import type { PlanRequest, TripBrief } from '../trip-brief';
import { mentionedSights } from './mentions';
import { monthOf, type Season, seasonOf } from './season';
import type { DayFrame, Timetable } from './timetable';

/** Everything known about a day before it is filled. */
export interface PlanDay extends DayFrame {
  date: CalendarDate;
  index: number;
  weekday: (typeof WEEKDAYS)[number];
  season: Season;
  /** The parts that neither a journey nor the family's own text has taken. */
  open: DayPart[];
  /** The sights that the family has written into this day. */
  keptSights: Sight[];
  /** The titles being replaced. */
  oldTitles: Partial<Record<DayPart, string>>;
  /** The last day: there is no room to go back to. */
  checkedOut: boolean;
}

export function planDays(
  brief: TripBrief,
  request: PlanRequest,
  destination: Destination | null,
  timetable: Timetable,
): PlanDay[] {
  const seasons = new Map<number, Season>();
  return request.dates.map(date => {
    const index = daysBetween(brief.startDate, date);
    const frame = timetable.days[index];
    if (!frame) {
      throw new RangeError(`${date} is not a day of the trip`);
    }
    const season = seasons.get(monthOf(date)) ?? seasonOf(brief, destination, date);
    seasons.set(season.month, season);

    const slots = request.existing.filter(slot => slot.date === date);
    const oldTitles: PlanDay['oldTitles'] = {};
    for (const slot of slots) {
      oldTitles[slot.part] = slot.title;
    }
    const kept = slots.filter(slot => slot.kept);
    const isKept = (part: DayPart): boolean => kept.some(slot => slot.part === part);
    return {
      steps: frame.steps,
      light: frame.light,
      lightSights: frame.lightSights,
      setsOffIn: frame.setsOffIn,
      date,
      index,
      weekday: WEEKDAYS[new Date(wallMs(date)).getUTCDay()]!,
      season,
      open: DAY_PARTS.filter(part => frame.steps[part] === null && !isKept(part)),
      keptSights: mentionedSights(destination?.sights ?? [], kept),
      oldTitles,
      checkedOut: date === brief.endDate,
    };
  });
}
