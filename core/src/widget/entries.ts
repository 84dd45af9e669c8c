import { countryName } from '../countries';
import type { Trip } from '../schemas/trip';
import { unitFor } from '../text';
import { tripLength } from '../time/calendar';
import { PHASE_LABELS, progressAt, sleepingZone, targetAt } from '../time/countdown';
import type { DateFormats } from '../time/formats';
import type { Timed } from '../time/moments';
import { wallClockAt, zoneCity } from '../time/zones';
import type { WidgetEntry } from './file';
import { dayNumber, localDays } from './local-days';

/** The part of a trip that the widget may know: nothing about its travellers. */
export type WidgetTrip = Pick<
  Trip,
  | 'id'
  | 'name'
  | 'destinationCity'
  | 'countryCode'
  | 'startDate'
  | 'endDate'
  | 'timeZone'
  | 'homeTimeZone'
  | 'departureAt'
  | 'returnAt'
  | 'createdAt'
>;

/** A stretch in which no trip departs or returns. */
export interface Stretch {
  trip: Timed<WidgetTrip>;
  following: WidgetTrip | undefined;
  fromMs: number;
  toMs: number;
}

const LINKS = 'vacationcountdown://';
const NO_TRIP = 'Plan your next trip.';
const LAST_DAY_LABELS = { before: 'You leave at', during: 'You head home at' };
/** Further off than this, the year says more than the weekday. */
const WEEKDAY_WITHIN_DAYS = 180;

export const noTripEntry = (at: number): WidgetEntry => ({
  at,
  tripId: null,
  phase: 'none',
  days: null,
  targetAt: null,
  link: `${LINKS}new-trip`,
  figure: '',
  count: '',
  unit: '',
  label: NO_TRIP,
  name: '',
  date: '',
  note: '',
  destination: '',
  progress: 0,
  following: '',
  spoken: NO_TRIP,
});

/** An entry for the stretch's start and for each midnight in it. */
export function stretchEntries(stretch: Stretch, formats: DateFormats): WidgetEntry[] {
  const { trip, following, fromMs, toMs } = stretch;
  const phase = fromMs < trip.departureMs ? 'before' : 'during';
  const zone = sleepingZone(trip, phase);
  const target = targetAt(trip, fromMs);
  // The date and time are those of the clock that the days are counted on.
  const here = wallClockAt(target, zone);
  const there = wallClockAt(target, trip.timeZone);
  const place = here.date === there.date ? '' : ` in ${zoneCity(zone)}`;
  const [firstDay, targetDay] = [dayNumber(trip.startDate), dayNumber(here.date)];
  const length = tripLength(trip);
  const link = `${LINKS}trips/${encodeURIComponent(trip.id)}`;
  const destination = `${trip.destinationCity}, ${countryName(trip.countryCode)}`;
  const then = following ? `Then ${following.name}, ${formats.date(following.startDate)}` : '';
  const bothClocks = (): string =>
    here.date === there.date && here.time === there.time
      ? ''
      : `${formats.time(here.time)} ${zoneCity(zone)}\n${formats.time(there.time)} ${zoneCity(trip.timeZone)}`;

  return localDays(zone, fromMs, toMs).map(({ at, day }) => {
    const days = Math.max(0, targetDay - day);
    const today = days === 0;
    const count = today ? 'Today' : String(days);
    const unit = today ? '' : unitFor(days, 'day');
    const figure = today ? count : `${count} ${unit}`;
    const label = today
      ? `${LAST_DAY_LABELS[phase]} ${formats.time(here.time)}`
      : PHASE_LABELS[phase];
    const written = days > WEEKDAY_WITHIN_DAYS ? formats.date(here.date) : formats.day(here.date);
    const date = today ? written : written + place;
    const dayOfTrip = phase === 'during' ? `Day ${day - firstDay + 1} of ${length}` : '';
    const note = today ? bothClocks() : dayOfTrip;
    const spokenNote = note && ` ${note.replace('\n', ', ')}.`;
    return {
      at,
      tripId: trip.id,
      phase,
      days,
      targetAt: target,
      link,
      figure,
      count,
      unit,
      label,
      name: trip.name,
      date,
      note,
      destination,
      progress: Math.round(progressAt(trip, at) * 1000) / 1000,
      following: then,
      spoken: `${trip.name}. ${figure}${today ? '.' : ''} ${label}, ${date}.${spokenNote}`,
    };
  });
}
