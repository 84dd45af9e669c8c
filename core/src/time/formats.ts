import { type CalendarDate, type ClockTime, wallMs } from './calendar';

/** Words for dates and times that zone arithmetic has already worked out. */
export interface DateFormats {
  /** "Thu 10 Jun" */
  day(date: CalendarDate): string;
  /** "10 Jun" */
  monthDay(date: CalendarDate): string;
  /** "10 Jun 2027" */
  date(date: CalendarDate): string;
  /** "08:00", or "8:00 AM" where that is the custom. */
  time(time: ClockTime): string;
}

/** `locale` undefined follows the device. Intl runs in UTC here, so its zone rules play no part. */
export function dateFormats(locale: string | undefined): DateFormats {
  const formatter = (options: Intl.DateTimeFormatOptions): ((ms: number) => string) => {
    let intl: Intl.DateTimeFormat | undefined;
    return ms =>
      (intl ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(ms);
  };
  const day = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const monthDay = formatter({ day: 'numeric', month: 'short' });
  const date = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const time = formatter({ timeStyle: 'short' });
  return {
    day: value => day(wallMs(value)),
    monthDay: value => monthDay(wallMs(value)),
    date: value => date(wallMs(value)),
    time: value => time(wallMs('2000-01-01', value)),
  };
}
