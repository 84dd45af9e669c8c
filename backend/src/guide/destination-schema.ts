import { ADULT_AGE, DAY_PARTS, isCountryCode, LIMITS } from '@countdown/core';
import * as z from 'zod';

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

const words = z.string().trim().min(1);
const age = z.int().min(0).max(ADULT_AGE);

/** What sights and general ideas have in common. */
export const outingFields = {
  parts: z.array(z.enum(DAY_PARTS)).min(1),
  minAge: age,
  /** Only for children's attractions: offered while the youngest is no older than this. */
  maxAge: age.optional(),
  indoors: z.boolean(),
  note: words.max(200),
};

const sightSchema = z.strictObject({
  // Leaves room for the words that a plan puts around the name.
  name: words.max(LIMITS.slotTitle - 20),
  area: words,
  ...outingFields,
  /** Takes the morning and the afternoon. */
  wholeDay: z.boolean().default(false),
  /** Too far from the centre for a day of arriving or leaving. */
  farOut: z.boolean().default(false),
  /** Kept out of the note, which adults on their own read too. */
  playground: z.boolean().default(false),
  /** 1 to 12. Absent means all year. */
  months: z.array(z.int().min(1).max(12)).min(1).optional(),
  /** For scheduling only: never shown as opening hours. */
  closedOn: z.array(z.enum(WEEKDAYS)).default([]),
});
export type Sight = z.infer<typeof sightSchema>;

export const destinationSchema = z.strictObject({
  provenance: z.literal('model-written'),
  name: words,
  /** Other spellings, and the towns and resorts that belong to it. */
  aliases: z.array(words),
  countryCode: z.string().refine(isCountryCode, 'Unknown country code'),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  /** Everything this close to the centre is the destination itself. */
  radiusKm: z.number().positive().max(80),
  /** When its beaches are for bathing. Empty where it has none. */
  beachMonths: z.array(z.int().min(1).max(12)),
  gettingAround: words,
  whereToStay: words,
  food: words,
  /** The best known first. */
  sights: z
    .array(sightSchema)
    .min(12)
    .refine(all => new Set(all.map(sight => sight.name)).size === all.length, 'Repeated sight'),
});
export type Destination = z.infer<typeof destinationSchema>;
