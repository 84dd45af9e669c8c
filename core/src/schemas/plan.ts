import * as z from 'zod';
import { LIMITS } from '../limits';
import { DAY_PARTS } from '../plan/parts';
import { dateField, instantField, textField } from './fields';

export const slotTextSchema = z.object({
  title: textField(LIMITS.slotTitle),
  notes: textField(LIMITS.slotNotes),
});
export type SlotText = z.infer<typeof slotTextSchema>;

export const slotEditSchema = slotTextSchema
  .partial()
  .extend({ baseVersion: z.int32().nonnegative().optional() });
export type SlotEdit = z.infer<typeof slotEditSchema>;

export const generationSchema = z.discriminatedUnion(
  'scope',
  [
    z.object({ scope: z.literal('all') }),
    z.object({ scope: z.literal('day'), date: dateField('Name the day to regenerate.') }),
  ],
  'The scope is "all" or "day".',
);
export type Generation = z.infer<typeof generationSchema>;

export const planSlotSchema = z.object({
  id: z.string(),
  dayId: z.string(),
  part: z.enum(DAY_PARTS),
  title: z.string(),
  notes: z.string(),
  source: z.enum(['generated', 'manual']),
  version: z.int(),
  updatedAt: instantField,
});
export type PlanSlot = z.infer<typeof planSlotSchema>;

export const planDaySchema = z.object({
  id: z.string(),
  date: z.string(),
  /** From 0. */
  index: z.int(),
  slots: z.array(planSlotSchema),
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const planSchema = z.object({ days: z.array(planDaySchema) });
export type Plan = z.infer<typeof planSchema>;
