import { LIMITS } from '@countdown/core';
import * as z from 'zod';
import { outingFields } from '../../guide/destination-schema';
import { suitsAge } from '../../guide/destinations';
import { guideFile } from '../../guide/guide-file';
import type { Season } from './season';

const range = z.tuple([z.number(), z.number()]);

const ideaSchema = z.strictObject({
  title: z
    .string()
    .min(1)
    .max(LIMITS.slotTitle - 20),
  /** A day has one idea of a theme at most. */
  theme: z.string().min(1),
  /**
   * An `outing` takes some effort and an `easy` idea little. A `rest` is a small child's afternoon,
   * and `early` a young child's evening.
   */
  kind: z.enum(['outing', 'easy', 'rest', 'early']),
  ...outingFields,
  /** Needs the place where the family sleeps, which a day trip or a last morning lacks. */
  atBase: z.boolean().default(false),
  /** The typical daily highs that it suits. */
  highC: range.optional(),
  sunsetHour: range.optional(),
});
export type Idea = z.infer<typeof ideaSchema>;

export const ideasFile = guideFile(
  'ideas.json',
  z.strictObject({ provenance: z.literal('model-written'), ideas: z.array(ideaSchema) }),
);

/** Offered only where the guide knows of a beach in season. */
export const BEACH_THEME = 'beach';

const within = (value: number | null, limits: [number, number] | undefined): boolean =>
  limits === undefined || (value !== null && limits[0] <= value && value <= limits[1]);

/** An idea that depends on something unknown is left out. */
export const suitableIdeas = (youngest: number, season: Season): Idea[] =>
  ideasFile().ideas.filter(
    idea =>
      suitsAge(idea, youngest) &&
      within(season.highC, idea.highC) &&
      within(season.sunsetHour, idea.sunsetHour) &&
      (idea.theme !== BEACH_THEME || season.beach),
  );
