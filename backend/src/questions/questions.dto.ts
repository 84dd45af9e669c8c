import { questionInputSchema, viewerQuestionInputSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';

export class QuestionDto extends createZodDto(questionInputSchema) {}
export class ViewerQuestionDto extends createZodDto(viewerQuestionInputSchema) {}
