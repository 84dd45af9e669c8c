import { addDays, type CalendarDate, type DateRange, DAY_MS } from '@countdown/core';
import { LRUCache } from 'lru-cache';

export interface Holiday extends DateRange {
  name: string;
}

export interface HolidayCalendar {
  /** The region whose own holidays are included, if the data has it. */
  region: string | null;
  holidays: Holiday[];
}

const years = new LRUCache<string, Promise<HolidayCalendar | null>>({ max: 500 });

async function loadYear(
  countryCode: string,
  region: string | null,
  year: number,
): Promise<HolidayCalendar | null> {
  // Slow to load, so it waits for the first question. Its CommonJS build throws on lunar calendars.
  const { default: Holidays } = await import('date-holidays');
  const index = new Holidays();
  if (!Object.hasOwn(index.getCountries(), countryCode)) {
    return null;
  }
  const states = Object.entries(index.getStates(countryCode, 'en') ?? {});
  const state = states.find(([, name]) => name === region)?.[0];
  const calendar = new Holidays({ country: countryCode, state }, { types: ['public'] });
  const holidays = calendar.getHolidays(year, 'en').map(({ name, date, start, end }) => {
    const startDate = date.slice(0, 10);
    const days = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY_MS));
    return { name, startDate, endDate: addDays(startDate, days - 1) };
  });
  return { region: state ? region : null, holidays };
}

const yearOf = (date: CalendarDate): number => Number(date.slice(0, 4));

/** The public holidays that touch these dates, or null for a country that the data lacks. */
export async function publicHolidays(
  countryCode: string,
  region: string | null,
  { startDate, endDate }: DateRange,
): Promise<HolidayCalendar | null> {
  const holidays: Holiday[] = [];
  let calendar: HolidayCalendar | null = null;
  for (let year = yearOf(startDate); year <= yearOf(endDate); year++) {
    const key = `${countryCode} ${region} ${year}`;
    const loading = years.get(key) ?? loadYear(countryCode, region, year);
    years.set(key, loading);
    calendar = await loading;
    holidays.push(...(calendar?.holidays ?? []));
  }
  const during = holidays.filter(day => day.startDate <= endDate && day.endDate >= startDate);
  return calendar && { region: calendar.region, holidays: during };
}
