import { DAY_PARTS, type DayPart, hasText } from '../plan/parts';
import type { PlanDay } from '../schemas/plan';
import type { SharedTrip } from '../schemas/share';
import { addDays, type ClockTime } from '../time/calendar';
import { clockChanges, minutesAhead, minutesInWords, momentInWords } from '../time/clocks';
import { phaseAt, sleepsLeft } from '../time/countdown';
import type { DateFormats } from '../time/formats';
import type { Timed } from '../time/moments';
import { dateAt, wallClockAt } from '../time/zones';
import { milestonesAhead } from './wording';

export interface TripFact {
  kind: 'departure' | 'return' | 'clock' | 'milestone' | 'clockChange' | 'plan' | 'lastFullDay';
  title: string;
  detail?: string;
}

interface Scene {
  trip: Timed<SharedTrip>;
  days: readonly PlanDay[];
  nowMs: number;
  formats: DateFormats;
}

/** What is worth knowing under the countdown at this minute. */
export function tripFacts(scene: Scene): TripFact[] {
  const phase = phaseAt(scene.trip, scene.nowMs);
  const tellers = {
    before: [departure, timeThere, nextMilestone, comingClockChanges],
    during: [planForNow, lastFullDay, homecoming, timeAtHome, comingClockChanges],
    after: [],
  };
  return tellers[phase].flatMap(tell => tell(scene));
}

const homeZone = (trip: SharedTrip): string => trip.homeTimeZone ?? trip.timeZone;

function onBothClocks({ trip, formats }: Scene, verb: string, ms: number): Omit<TripFact, 'kind'> {
  const there = `${verb} ${momentInWords(ms, trip.timeZone, formats)}`;
  return minutesAhead(ms, trip.timeZone, homeZone(trip)) === 0
    ? { title: there }
    : {
        title: `${there} ${trip.destinationCity} time`,
        detail: `${momentInWords(ms, homeZone(trip), formats)} at home`,
      };
}

const departure = (scene: Scene): TripFact[] => [
  { kind: 'departure', ...onBothClocks(scene, 'Leaving', scene.trip.departureMs) },
];

const homecoming = (scene: Scene): TripFact[] => [
  { kind: 'return', ...onBothClocks(scene, 'Heading home', scene.trip.returnMs) },
];

function clockFact(
  { nowMs, formats }: Scene,
  zone: string,
  where: string,
  compared: string,
): TripFact[] {
  const { date, time } = wallClockAt(nowMs, zone);
  const detail = [formats.day(date), compared].filter(Boolean).join(' · ');
  return [{ kind: 'clock', title: `It's ${formats.time(time)} ${where}`, detail }];
}

const difference = (minutes: number, other: string): string =>
  minutes === 0
    ? `Same time as ${other}`
    : `${minutesInWords(minutes)} ${minutes > 0 ? 'ahead of' : 'behind'} ${other}`;

function timeThere(scene: Scene): TripFact[] {
  const { timeZone, homeTimeZone, destinationCity } = scene.trip;
  const compared = homeTimeZone
    ? difference(minutesAhead(scene.nowMs, timeZone, homeTimeZone), 'home')
    : '';
  return clockFact(scene, timeZone, `in ${destinationCity}`, compared);
}

function timeAtHome(scene: Scene): TripFact[] {
  const { timeZone, homeTimeZone, destinationCity } = scene.trip;
  if (!homeTimeZone) {
    return [];
  }
  const compared = difference(minutesAhead(scene.nowMs, homeTimeZone, timeZone), destinationCity);
  return clockFact(scene, homeTimeZone, 'at home', compared);
}

function nextMilestone({ trip, nowMs, formats }: Scene): TripFact[] {
  const sleeps = sleepsLeft(trip, nowMs);
  const next = milestonesAhead(trip, nowMs).find(mark => mark.sleeps < sleeps && mark.sleeps > 1);
  return next
    ? [
        {
          kind: 'milestone',
          title: `Next milestone: ${next.words.toLowerCase()}`,
          detail: formats.date(next.date),
        },
      ]
    : [];
}

function comingClockChanges({ trip, nowMs, formats }: Scene): TripFact[] {
  const places = [
    { zone: trip.timeZone, where: `in ${trip.destinationCity}` },
    ...(homeZone(trip) === trip.timeZone ? [] : [{ zone: homeZone(trip), where: 'at home' }]),
  ];
  // Zones that change together, as most of Europe does, share one notice.
  const notices = new Map<string, { what: string; on: string; places: string[] }>();
  for (const { zone, where } of places) {
    const [change] = clockChanges(zone, nowMs, trip.returnMs);
    if (change) {
      const what = `Clocks go ${change.minutes > 0 ? 'forward' : 'back'} ${minutesInWords(change.minutes)}`;
      const key = what + change.date;
      const earlier = notices.get(key)?.places ?? [];
      notices.set(key, { what, on: formats.date(change.date), places: [...earlier, where] });
    }
  }
  return [...notices.values()].map(notice => ({
    kind: 'clockChange',
    title: `${notice.what} ${notice.places.join(' and ')}`,
    detail: `${notice.on} · The countdown allows for it`,
  }));
}

function lastFullDay({ trip, nowMs, formats }: Scene): TripFact[] {
  const date = addDays(trip.endDate, -1);
  return date > dateAt(nowMs, trip.timeZone)
    ? [{ kind: 'lastFullDay', title: `Last full day: ${formats.day(date)}` }]
    : [];
}

const PART_STARTS: Record<DayPart, ClockTime> = {
  morning: '00:00',
  afternoon: '12:00',
  evening: '18:00',
};

function planForNow({ trip, days, nowMs }: Scene): TripFact[] {
  const { date, time } = wallClockAt(nowMs, trip.timeZone);
  const part = DAY_PARTS.filter(candidate => PART_STARTS[candidate] <= time).pop();
  const slot = days.find(day => day.date === date)?.slots.find(each => each.part === part);
  if (!slot || !hasText(slot)) {
    return [];
  }
  return [
    { kind: 'plan', title: `This ${part}${slot.title && `: ${slot.title}`}`, detail: slot.notes },
  ];
}
