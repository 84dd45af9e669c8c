import type { Reminder, ReminderKind, ReminderSwitches } from '../schemas/reminder';
import { addDays, type CalendarDate, tripDates } from '../time/calendar';
import { sleepingZone, sleepsLeft, type TripZones } from '../time/countdown';
import { type Timed, tripMoments, type TripSchedule } from '../time/moments';
import { dateAt, instantOf } from '../time/zones';
import { countdownText, dayText, departureText, morningText } from './wording';

export const REMINDERS_OFF: ReminderSwitches = {
  d30: false,
  d7: false,
  d1: false,
  departMorning: false,
  dailyNudge: false,
};

const COUNTDOWN_TIME = '09:00';
const MORNING_TIME = '07:00';
const COUNTDOWNS = [
  ['d30', 30],
  ['d7', 7],
  ['d1', 1],
] as const;

export interface RemindedTrip extends TripSchedule, TripZones {
  id: string;
  name: string;
  destinationCity: string;
}

export interface RemindedDay {
  date: CalendarDate;
  slots: readonly { part: string; title: string }[];
}

interface Occasion {
  kind: ReminderKind;
  /** The date that it is about. */
  date: CalendarDate;
  atMs: number;
  expiresMs: number;
  body: string;
}

const nextMidnight = (ms: number, zone: string): number =>
  instantOf(addDays(dateAt(ms, zone), 1), '00:00', zone);

function countdown(trip: Timed<RemindedTrip>, kind: ReminderKind, daysBefore: number): Occasion {
  const atMs = instantOf(addDays(trip.startDate, -daysBefore), COUNTDOWN_TIME, trip.timeZone);
  return {
    kind,
    date: trip.startDate,
    atMs,
    expiresMs: Math.min(nextMidnight(atMs, sleepingZone(trip, 'before')), trip.departureMs),
    // It is read at home, beside the widget, so it gives the widget's number.
    body: countdownText(trip.destinationCity, sleepsLeft(trip, atMs)),
  };
}

function departureMorning(trip: Timed<RemindedTrip>): Occasion {
  const home = sleepingZone(trip, 'before');
  const there = instantOf(trip.startDate, MORNING_TIME, trip.timeZone);
  const atHome = instantOf(dateAt(trip.departureMs, home), MORNING_TIME, home);
  const atMs = [there, atHome].find(ms => ms < trip.departureMs) ?? there;
  const occasion = { kind: 'departMorning', date: trip.startDate, atMs } as const;
  if (atMs >= trip.departureMs) {
    const expiresMs = nextMidnight(atMs, trip.timeZone);
    return { ...occasion, expiresMs, body: departureText(trip.destinationCity, true) };
  }
  // Morning at the destination can still be the evening before at home.
  const sleeps = sleepsLeft(trip, atMs);
  return {
    ...occasion,
    expiresMs: Math.min(nextMidnight(atMs, home), trip.departureMs),
    body: sleeps
      ? countdownText(trip.destinationCity, sleeps)
      : departureText(trip.destinationCity, false),
  };
}

function morningTitle(days: readonly RemindedDay[], date: CalendarDate): string | undefined {
  return days.find(day => day.date === date)?.slots.find(slot => slot.part === 'morning')?.title;
}

function nudges(trip: RemindedTrip, days: readonly RemindedDay[] | undefined): Occasion[] {
  return tripDates(trip).map((date, index) => {
    const atMs = instantOf(date, MORNING_TIME, trip.timeZone);
    return {
      kind: 'dailyNudge',
      date,
      atMs,
      expiresMs: nextMidnight(atMs, trip.timeZone),
      body: withMorning(dayText(trip.destinationCity, index + 1), days, date),
    };
  });
}

const withMorning = (
  text: string,
  days: readonly RemindedDay[] | undefined,
  date: CalendarDate,
): string => (days ? `${text} ${morningText(morningTitle(days, date))}` : text);

/**
 * Every reminder that the switches ask for, past ones included, soonest first. Without `days`,
 * nudges say nothing about the plan.
 *
 * An id names the trip, the kind and the date that the reminder is about. So a new name, time or
 * zone never repeats one that has shown, while new dates are news and get reminders of their own.
 */
export function tripReminders(
  schedule: RemindedTrip,
  switches: ReminderSwitches,
  days?: readonly RemindedDay[],
): Reminder[] {
  const trip = { ...schedule, ...tripMoments(schedule) };
  const occasions = COUNTDOWNS.filter(([kind]) => switches[kind]).map(([kind, daysBefore]) =>
    countdown(trip, kind, daysBefore),
  );
  const daily = switches.dailyNudge ? nudges(trip, days) : [];
  if (switches.departMorning) {
    const departure = departureMorning(trip);
    if (daily[0]?.atMs === departure.atMs) {
      daily.shift();
      departure.body = withMorning(departure.body, days, trip.startDate);
    }
    occasions.push(departure);
  }
  return [...occasions, ...daily]
    .sort((a, b) => a.atMs - b.atMs)
    .map(({ kind, date, atMs, expiresMs, body }) => ({
      id: `${trip.id}:${kind}:${date}`,
      tripId: trip.id,
      kind,
      at: new Date(atMs).toISOString(),
      expiresAt: new Date(expiresMs).toISOString(),
      title: trip.name,
      body,
    }));
}

/** Only these are scheduled: a reminder whose time has passed is skipped. */
export const isUpcoming = (reminder: Reminder, nowMs: number): boolean =>
  Date.parse(reminder.at) > nowMs;

/** Its time has come, and its words are still true. */
export const isDue = (reminder: Reminder, nowMs: number): boolean =>
  !isUpcoming(reminder, nowMs) && nowMs < Date.parse(reminder.expiresAt);
