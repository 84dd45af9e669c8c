import { isCountryCode } from '@countdown/core';
import * as z from 'zod';
import { guideFile } from './guide-file';

/** A fact that is left out is not known, and a question about it goes unanswered. */
const countrySchema = z.strictObject({
  /** Socket types, one IEC letter each. */
  plugs: z.string().regex(/^[A-O]+$/),
  /** More than one where it varies by region. */
  volts: z.array(z.int().min(100).max(240)).min(1),
  drivesOn: z.enum(['left', 'right']),
  /** Completes "In an emergency, call …". */
  emergency: z.string().min(1).optional(),
  /** The main one first. */
  languages: z.array(z.string().min(1)).min(1),
  english: z.enum(['main', 'widely', 'tourist', 'limited']).optional(),
  cards: z.enum(['everywhere', 'widely', 'cash']).optional(),
  tipping: z.enum(['none', 'optional', 'customary', 'expected']).optional(),
});
export type CountryFacts = z.infer<typeof countrySchema>;

const greetingsSchema = z.partialRecord(
  z.enum(['hello', 'please', 'thank you', 'goodbye']),
  z.string(),
);

export const countriesFile = guideFile(
  'countries.json',
  z.strictObject({
    source: z.string(),
    countries: z.record(z.string().refine(isCountryCode), countrySchema),
    greetings: z.record(z.string(), greetingsSchema),
    /** Each government's advice for its own citizens, by home country. */
    officialAdvice: z.record(z.string(), z.strictObject({ travel: z.url(), health: z.url() })),
  }),
);
