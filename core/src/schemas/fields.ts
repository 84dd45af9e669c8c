import * as z from 'zod';
import { isCountryCode } from '../countries';
import { LIMITS } from '../limits';
import { characterCount } from '../text';
import { isCalendarDate } from '../time/calendar';
import { zoneSpelling } from '../time/zones';

// PostgreSQL cannot store NUL, and half a surrogate pair is not text in any encoding.
const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

/** Trimmed text of up to `max` characters. With a `missing` message, it may not be empty. */
export function textField(max: number, missing?: string): z.ZodString {
  const text = z
    .string(missing ?? 'Enter this as text.')
    .trim()
    .refine(value => !UNSTORABLE.test(value), 'Remove the invisible character from this text.')
    .refine(
      value => value.length <= max || characterCount(value) <= max,
      `Use at most ${max} characters.`,
    );
  return missing ? text.min(1, missing) : text;
}

export const dateField = (missing: string): z.ZodString =>
  z
    .string(missing)
    .trim()
    .min(1, { error: missing, abort: true })
    .refine(isCalendarDate, { error: 'Enter a real date, as YYYY-MM-DD.', abort: true })
    .refine(
      date => date >= `${LIMITS.firstYear}` && date < `${LIMITS.lastYear + 1}`,
      `Choose a year from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`,
    );

const TIME_MESSAGE = 'Enter a time from 00:00 to 23:59.';
export const timeField = z
  .string(TIME_MESSAGE)
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE)
  .overwrite(time => time.padStart(5, '0'));

export const zoneField = z
  .string('Choose a time zone.')
  .overwrite(name => zoneSpelling(name) ?? name)
  .refine(name => zoneSpelling(name) !== null, 'Choose an IANA time zone, such as Europe/Paris.');

export const countryField = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .refine(isCountryCode, 'Choose a country, by its two-letter code.');

export const idField = z.uuid('This is not a valid id.').toLowerCase();

/** ISO 8601, in UTC. */
export const instantField = z.iso.datetime();

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The cause for each field at fault, by field name. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
