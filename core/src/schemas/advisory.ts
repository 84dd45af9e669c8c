import * as z from 'zod';
import { instantField } from './fields';

export const advisorySchema = z.object({
  countryCode: z.string(),
  /** From 0, normal precautions, to 3, avoid all travel. */
  level: z.int().min(0).max(3),
  text: z.string(),
  source: z.string(),
  url: z.string().nullable(),
  publishedAt: instantField,
});
export type Advisory = z.infer<typeof advisorySchema>;
