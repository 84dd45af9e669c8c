import * as z from 'zod';
import { planDaySchema } from './plan';
import { questionSchema } from './question';
import { travellerSchema, tripSchema } from './trip';

export const shareLinkSchema = z.object({ token: z.string(), url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** Listed field by field, so that nothing added to a trip reaches viewers by accident. */
export const sharedTripSchema = tripSchema
  .pick({
    id: true,
    name: true,
    destinationCity: true,
    countryCode: true,
    startDate: true,
    endDate: true,
    timeZone: true,
    homeTimeZone: true,
    departTime: true,
    returnTime: true,
    createdAt: true,
    departureAt: true,
    returnAt: true,
    premium: true,
    questionsLeft: true,
  })
  .extend({ travellers: z.array(travellerSchema.pick({ ageAtDeparture: true, isChild: true })) });
export type SharedTrip = z.infer<typeof sharedTripSchema>;

export const sharedViewSchema = z.object({
  trip: sharedTripSchema,
  days: z.array(planDaySchema),
  questions: z.array(questionSchema),
});
export type SharedView = z.infer<typeof sharedViewSchema>;
