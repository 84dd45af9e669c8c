import * as z from 'zod';
import { LIMITS } from '../limits';
import { instantField, textField } from './fields';

export const questionInputSchema = z.object({
  text: textField(LIMITS.question, 'Type a question.'),
});

export const viewerQuestionInputSchema = questionInputSchema.extend({
  viewerLabel: textField(LIMITS.personName).nullish(),
});
export type ViewerQuestionInput = z.infer<typeof viewerQuestionInputSchema>;

export const questionSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  askedBy: z.enum(['owner', 'viewer']),
  viewerLabel: z.string().nullable(),
  text: z.string(),
  /** For a failed question, why it failed. */
  answer: z.string().nullable(),
  status: z.enum(['pending', 'answered', 'failed']),
  createdAt: instantField,
});
export type Question = z.infer<typeof questionSchema>;
