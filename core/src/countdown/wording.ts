import type { SharedTrip } from '../schemas/share';
import { countOf, listInWords } from '../text';
import { tripLength } from '../time/calendar';
import {
  type Phase,
  PHASE_LABELS,
  phaseAt,
  sleepingZone,
  sleepsLeft,
  type TimeLeft,
  tripDayAt,
} from '../time/countdown';
import type { Timed } from '../time/moments';
import { dateAt } from '../time/zones';
import { type Milestone, milestones } from './milestones';

/** "12 days, 7 hours and 42 minutes until you leave" */
export function countdownSentence(
  phase: Phase,
  { days, hours, minutes }: Omit<TimeLeft, 'seconds'>,
): string {
  if (phase === 'after') {
    return PHASE_LABELS.after;
  }
  const parts = Object.entries({ day: days, hour: hours, minute: minutes })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => countOf(count, unit));
  return `${listInWords(parts) || 'Less than a minute'} ${PHASE_LABELS[phase]}`;
}

/** The milestones not yet left behind, today's included. */
export function milestonesAhead(trip: Timed<SharedTrip>, nowMs: number): Milestone[] {
  const sleeps = sleepsLeft(trip, nowMs);
  return milestones(dateAt(trip.departureMs, sleepingZone(trip, 'before'))).filter(
    milestone => milestone.sleeps <= sleeps,
  );
}

export interface CountdownNote {
  /** The friendly line under the exact label. */
  line: string;
  /** Only on a day that is one. */
  milestone: string | null;
}

export function countdownNote(trip: Timed<SharedTrip>, nowMs: number): CountdownNote {
  const sleeps = sleepsLeft(trip, nowMs);
  switch (phaseAt(trip, nowMs)) {
    case 'before':
      return {
        line: sleeps > 0 ? `${countOf(sleeps, 'sleep')} to go` : 'No more sleeps',
        milestone: milestonesAhead(trip, nowMs).find(mark => mark.sleeps === sleeps)?.words ?? null,
      };
    case 'during': {
      const day = tripDayAt(trip, nowMs);
      const left = sleeps > 0 ? `${countOf(sleeps, 'sleep')} left` : 'Home today';
      return {
        line: `Day ${day} of ${tripLength(trip)} · ${left}`,
        milestone: sleeps === 1 && day > 1 ? 'Last full day' : null,
      };
    }
    case 'after':
      return {
        line: `${countOf(tripLength(trip), 'day')} in ${trip.destinationCity}`,
        milestone: null,
      };
  }
}
