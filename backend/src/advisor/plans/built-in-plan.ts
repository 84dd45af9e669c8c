import { type DayPart, daysBetween, type SlotText } from '@countdown/core';
import { findDestination } from '../../guide/destinations';
import type { DayIdeas, PlanRequest, TripBrief } from '../trip-brief';
import { IdeaPicker } from './idea-picker';
import type { Idea } from './ideas';
import { mentionedSights } from './mentions';
import { type Pace, paceOf } from './pace';
import { type PlanDay, planDays } from './plan-day';
import { seededRandom } from './random';
import { type DaySights, SightPicker } from './sight-picker';
import { sightSlot, stayOnSlot } from './sight-slots';
import { timetableOf } from './timetable';
import { TravelSlots } from './travel-slots';

interface Writers {
  pace: Pace;
  travel: TravelSlots;
  ideas: IdeaPicker;
}

function writeDay(day: PlanDay, sights: DaySights, { pace, travel, ideas }: Writers): DayIdeas {
  const beside: Idea[] = [];
  const dayOut = sights.morning?.wholeDay ? sights.morning : undefined;
  const dayTrip = day.index === 0 && day.checkedOut;
  let effort = Object.keys(sights).length + day.keptSights.length + Number(dayOut !== undefined);

  function activity(part: DayPart): SlotText {
    const sight = sights[part];
    if (sight) {
      return sightSlot(sight, day, part, pace);
    }
    if (dayOut && part === 'afternoon') {
      return stayOnSlot(dayOut, pace);
    }
    const easy = (day.light && !dayTrip) || effort >= 2;
    const idea = ideas.pick({ day, part, easy, beside });
    beside.push(idea);
    effort += Number(idea.kind === 'outing');
    return { title: idea.title, notes: idea.note };
  }

  function slot(part: DayPart): SlotText {
    const step = day.steps[part];
    if (step) {
      return travel.text(step, part, day.oldTitles[part]);
    }
    const { title, notes } = activity(part);
    if (day.setsOffIn === part) {
      return { title, notes: `${travel.leavingNote()} ${notes}` };
    }
    const checksOut = day.checkedOut && !dayTrip && part === 'morning';
    return { title, notes: checksOut ? `Check out and store the bags first. ${notes}` : notes };
  }

  return {
    date: day.date,
    morning: slot('morning'),
    afternoon: slot('afternoon'),
    evening: slot('evening'),
  };
}

/** Plans the requested dates from the guide and general ideas. It does no I/O and reads no clock. */
export function builtInPlan(brief: TripBrief, request: PlanRequest): DayIdeas[] {
  const random = seededRandom(request.seed);
  const pace = paceOf(brief.party);
  const destination = findDestination(brief);
  const timetable = timetableOf(brief);
  const days = planDays(brief, request, destination, timetable);

  // A rebuild may move a sight to another day, but a regenerated day must bring new ones.
  const spent = request.existing.filter(slot => slot.kept || request.dates.length === 1);
  const ideas = new IdeaPicker(pace, random);
  spent.forEach(slot => ideas.markUsed(slot.title, daysBetween(brief.startDate, slot.date)));
  const inGuide = destination?.sights ?? [];
  const seen = mentionedSights(inGuide, spent);
  const unseen = inGuide.filter(sight => !seen.includes(sight));

  const sights = new SightPicker(unseen, pace, random).share(days);
  const travel = new TravelSlots(brief, pace, timetable.journeyHours);
  return days.map(day => writeDay(day, sights.get(day) ?? {}, { pace, travel, ideas }));
}
