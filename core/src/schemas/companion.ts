import * as z from 'zod';
import { LIMITS } from '../limits';
import { dateField, textField } from './fields';

export const companionInputSchema = z.object({
  name: textField(LIMITS.personName, 'Enter a name.'),
  birthDate: dateField('Choose a birth date.').nullish(),
});
export type CompanionInput = z.infer<typeof companionInputSchema>;

export const companionChangeSchema = companionInputSchema.partial();

export const companionSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  birthDate: z.string().nullable(),
  /** Under 18 today. A trip's travellers carry their own, as of departure. */
  isChild: z.boolean(),
});
export type Companion = z.infer<typeof companionSchema>;
