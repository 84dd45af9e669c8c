import { type CalendarDate, HOUR_MS, offsetAt, wallMs } from '@countdown/core';
import { getTimes } from 'suncalc';
import { typicalClimate } from '../../guide/climate';
import type { Destination } from '../../guide/destination-schema';
import type { TripBrief } from '../trip-brief';

/** What a month is like at the destination. Null means unknown. */
export interface Season {
  month: number;
  highC: number | null;
  wet: boolean;
  beach: boolean;
  /** On the local clock. Also null in polar day and night. */
  sunsetHour: number | null;
}

const WET_RAIN_DAYS = 14;
const HOT_C = 31;
const SCORCHING_C = 35;
const COLD_C = 6;

export const monthOf = (date: CalendarDate): number => Number(date.slice(5, 7));

export const isHot = ({ highC }: Season): boolean => highC !== null && highC >= HOT_C;
/** Too hot to start anything outdoors in the afternoon. */
export const isScorching = ({ highC }: Season): boolean => highC !== null && highC >= SCORCHING_C;
export const isCold = ({ highC }: Season): boolean => highC !== null && highC <= COLD_C;

export function seasonOf(
  brief: TripBrief,
  destination: Destination | null,
  date: CalendarDate,
): Season {
  const month = monthOf(date);
  const beach = destination?.beachMonths.includes(month) ?? false;
  const latitude = brief.latitude ?? destination?.latitude;
  const longitude = brief.longitude ?? destination?.longitude;
  if (latitude === undefined || longitude === undefined) {
    return { month, highC: null, wet: false, beach, sunsetHour: null };
  }
  const climate = typicalClimate({ ...brief, latitude, longitude }, month);
  const sunsetMs = getTimes(new Date(wallMs(date, '12:00')), latitude, longitude).sunset?.getTime();
  return {
    month,
    highC: climate?.highC ?? null,
    wet: climate !== null && climate.rainDays >= WET_RAIN_DAYS,
    beach,
    sunsetHour:
      sunsetMs === undefined
        ? null
        : (((sunsetMs / HOUR_MS + offsetAt(sunsetMs, brief.timeZone) / 60) % 24) + 24) % 24,
  };
}
