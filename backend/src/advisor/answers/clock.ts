import {
  addDays,
  type CalendarDate,
  countOf,
  instantOf,
  listInWords,
  MINUTE_MS,
  offsetAt,
  phaseAt,
  sleepsLeft,
  tripDates,
  tripLength,
  tripMoments,
  wallClockAt,
  zoneCity,
} from '@countdown/core';
import { getTimes } from 'suncalc';
import { publicHolidays } from '../../guide/holidays';
import type { TripFacts } from '../trip-facts';
import { bullets, childrenInWords, duration, formats, sentences } from './wording';

const FIVE_MINUTES_MS = 5 * MINUTE_MS;
const roughly = (ms: number): number => Math.round(ms / FIVE_MINUTES_MS) * FIVE_MINUTES_MS;

export function daylight({ spot, brief, place }: TripFacts): string | null {
  if (!spot) {
    return null;
  }
  const on = (date: CalendarDate): string => {
    const noon = new Date(instantOf(date, '12:00', brief.timeZone));
    const { sunrise, sunset, alwaysUp } = getTimes(noon, spot.latitude, spot.longitude);
    if (!sunrise || !sunset) {
      return alwaysUp
        ? 'the sun does not set: it is light all night'
        : 'the sun does not rise: expect twilight at most, around midday';
    }
    const [rise, set] = [roughly(sunrise.getTime()), roughly(sunset.getTime())];
    const clock = (ms: number): string => wallClockAt(ms, brief.timeZone).time;
    return `the sun rises at about ${clock(rise)} and sets at about ${clock(set)}, giving ${duration((set - rise) / MINUTE_MS)} of daylight`;
  };
  const [first, last] = [on(brief.startDate), on(brief.endDate)];
  return sentences(
    `In ${place} on ${formats.day(brief.startDate)} ${first}.`,
    last !== first && `On ${formats.day(brief.endDate)} ${last}.`,
  );
}

const JET_LAG_MINUTES = 4 * 60;

export function timeDifference({ brief, place, youngest }: TripFacts): string {
  const { homeTimeZone, timeZone } = brief;
  const gapOn = (date: CalendarDate): number => {
    const noon = instantOf(date, '12:00', timeZone);
    return offsetAt(noon, timeZone) - (homeTimeZone ? offsetAt(noon, homeTimeZone) : 0);
  };
  const home = homeTimeZone ? `home (${zoneCity(homeTimeZone)})` : 'UTC (GMT)';
  const inWords = (gap: number): string =>
    gap === 0
      ? 'on the same time as'
      : `${duration(Math.abs(gap))} ${gap > 0 ? 'ahead of' : 'behind'}`;
  const gap = gapOn(brief.startDate);
  const changes = tripDates(brief)
    .slice(1)
    .filter(date => gapOn(date) !== gapOn(addDays(date, -1)));
  const noonHere = instantOf(brief.startDate, '12:00', timeZone);
  const atHome = homeTimeZone && wallClockAt(noonHere, homeTimeZone);
  const otherDay = {
    [addDays(brief.startDate, -1)]: ' the day before',
    [addDays(brief.startDate, 1)]: ' the next day',
  };
  const bodyClockGap = Math.min(Math.abs(gap), Math.abs(24 * 60 - Math.abs(gap)));
  return sentences(
    `On your dates ${place} is ${inWords(gap)} ${home}.`,
    atHome && gap !== 0 && `Midday there is ${atHome.time}${otherDay[atHome.date] ?? ''} at home.`,
    ...changes.map(
      date => `After a clock change on ${formats.day(date)} it is ${inWords(gapOn(date))} ${home}.`,
    ),
    !homeTimeZone && "Set the trip's home time zone to compare it with home.",
    atHome &&
      bodyClockGap >= JET_LAG_MINUTES &&
      `Expect some jet lag: keep the first days light, get outside in daylight and move ${youngest < 12 ? 'bedtimes' : 'meals'} to local time.`,
  );
}

export async function holidays({ brief, country, region }: TripFacts): Promise<string | null> {
  const calendar = await publicHolidays(brief.countryCode, region, brief);
  if (!calendar) {
    return null;
  }
  const where = calendar.region ?? country;
  const local = `${calendar.region ? 'Towns' : 'Regions and towns'} may have holidays of their own.`;
  if (calendar.holidays.length === 0) {
    const dates = `${formats.day(brief.startDate)} to ${formats.day(brief.endDate)}`;
    return `There is no public holiday in ${where} during your trip (${dates}). ${local}`;
  }
  return bullets(
    `Public holidays in ${where} during your trip:`,
    calendar.holidays.map(
      ({ name, startDate, endDate }) =>
        `${[...new Set([startDate, endDate])].map(formats.day).join(' to ')}: ${name}`,
    ),
    `Banks and some shops and sights may close. ${local}`,
  );
}

export function tripSummary({ brief, place, nowMs }: TripFacts): string {
  const trip = { ...brief, ...tripMoments(brief) };
  const { party } = brief;
  const sleeps = sleepsLeft(trip, nowMs);
  const left = sleeps === 0 ? 'That is today.' : `${countOf(sleeps, 'sleep')} to go.`;
  const phase = phaseAt(trip, nowMs);
  const group = [
    countOf(party.adults, 'adult'),
    ...(party.childAges.length > 0 ? [childrenInWords(party)] : []),
  ];
  return sentences(
    `You leave on ${formats.day(brief.startDate)} at ${brief.departTime}, ${place} time.`,
    phase === 'before' && left,
    `You head home on ${formats.day(brief.endDate)} at ${brief.returnTime}.`,
    phase === 'during' && left,
    `It is ${countOf(tripLength(brief), 'day')} in ${place} for ${listInWords(group)}.`,
  );
}
