import * as z from 'zod';
import { LIMITS } from '../limits';
import { textField } from './fields';

export const placeQuerySchema = z.object({ q: textField(LIMITS.destinationCity) });

export const placeSchema = z.object({
  name: z.string(),
  region: z.string(),
  countryCode: z.string(),
  timeZone: z.string(),
  latitude: z.number(),
  longitude: z.number(),
});
export type Place = z.infer<typeof placeSchema>;
