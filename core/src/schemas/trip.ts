import * as z from 'zod';
import { LIMITS } from '../limits';
import { tripLength } from '../time/calendar';
import { DEFAULT_DEPART_TIME, DEFAULT_RETURN_TIME, tripMoments } from '../time/moments';
import {
  countryField,
  dateField,
  idField,
  instantField,
  textField,
  timeField,
  zoneField,
} from './fields';

const scheduleFields = z.object({
  startDate: dateField('Choose the day you leave.'),
  endDate: dateField('Choose the day you head home.'),
  timeZone: zoneField,
  departTime: timeField.default(DEFAULT_DEPART_TIME),
  returnTime: timeField.default(DEFAULT_RETURN_TIME),
});

const tripFields = scheduleFields.extend({
  name: textField(LIMITS.tripName, 'Give the trip a name.'),
  destinationCity: textField(LIMITS.destinationCity, 'Choose a destination.'),
  countryCode: countryField,
  companionIds: z
    .array(idField, 'Send a list of companion ids.')
    .overwrite(ids => [...new Set(ids)])
    .max(LIMITS.travellersPerTrip, `A trip has at most ${LIMITS.travellersPerTrip} travellers.`)
    .optional(),
  latitude: z.number().min(-90).max(90).nullish(),
  longitude: z.number().min(-180).max(180).nullish(),
  homeTimeZone: zoneField.nullish(),
  confirmDropDays: z.boolean().optional(),
});

function scheduleFault(input: unknown): { path: string[]; message: string } | null {
  const { data: schedule } = scheduleFields.safeParse(input);
  if (!schedule) {
    return null;
  }
  const length = tripLength(schedule);
  if (length < 1) {
    return { path: ['endDate'], message: 'The end date cannot be before the start date.' };
  }
  if (length > LIMITS.tripDays) {
    const message = `A trip lasts at most ${LIMITS.tripDays} days; these dates make ${length}.`;
    return { path: ['endDate'], message };
  }
  const { departureMs, returnMs } = tripMoments(schedule);
  return returnMs > departureMs
    ? null
    : { path: ['returnTime'], message: 'The return must be after the departure.' };
}

/** A whole trip. A change is merged into the stored trip, and the result is checked with this. */
export const tripInputSchema = tripFields.superRefine((trip, context) => {
  const fault = scheduleFault(trip);
  if (fault) {
    context.addIssue({ code: 'custom', ...fault });
  }
});
export type TripInput = z.output<typeof tripInputSchema>;

/** Without the default times, which would overwrite stored ones. */
export const tripChangeSchema = tripFields
  .extend({ departTime: timeField, returnTime: timeField })
  .partial();
export type TripChange = z.output<typeof tripChangeSchema>;

export const travellerSchema = z.object({
  /** Null once the companion has been deleted. */
  companionId: z.string().nullable(),
  name: z.string(),
  ageAtDeparture: z.int().nullable(),
  isChild: z.boolean(),
});
export type Traveller = z.infer<typeof travellerSchema>;

export const tripSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  destinationCity: z.string(),
  countryCode: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  timeZone: z.string(),
  homeTimeZone: z.string().nullable(),
  departTime: z.string(),
  returnTime: z.string(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  tier: z.enum(['free', 'unlocked']),
  questionsUsed: z.int(),
  generationsUsed: z.int(),
  createdAt: instantField,
  departureAt: instantField,
  returnAt: instantField,
  premium: z.boolean(),
  questionsLeft: z.int().nullable(),
  travellers: z.array(travellerSchema),
});
export type Trip = z.infer<typeof tripSchema>;
