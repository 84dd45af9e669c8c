import * as z from 'zod';
import { instantField } from './fields';

const switchField = z.boolean('Send true or false.');

export const reminderSwitchesSchema = z.object({
  d30: switchField,
  d7: switchField,
  d1: switchField,
  departMorning: switchField,
  dailyNudge: switchField,
});
export type ReminderSwitches = z.infer<typeof reminderSwitchesSchema>;
export type ReminderKind = keyof ReminderSwitches;

/** A switch that is left out keeps its state, so two phones cannot undo each other's taps. */
export const reminderChangeSchema = reminderSwitchesSchema.partial();
export type ReminderChange = z.infer<typeof reminderChangeSchema>;

/** `GET /reminders` lists these, so that the phone can schedule every trip after one call. */
export const tripSwitchesSchema = reminderSwitchesSchema.extend({ tripId: z.string() });
export type TripSwitches = z.infer<typeof tripSwitchesSchema>;

const scheduledSchema = z.object({
  id: z.string(),
  kind: reminderSwitchesSchema.keyof(),
  at: instantField,
});

export const reminderSettingsSchema = reminderSwitchesSchema.extend({
  /** Those still to come, soonest first. */
  schedule: z.array(scheduledSchema),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

/** A reminder ready to show, whether the phone worked it out or the server queued it. */
export const reminderSchema = scheduledSchema.extend({
  tripId: z.string(),
  title: z.string(),
  body: z.string(),
  /** From this instant its words are no longer true, and it must not be shown. */
  expiresAt: instantField,
});
export type Reminder = z.infer<typeof reminderSchema>;
