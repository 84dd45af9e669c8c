import { generationSchema, slotEditSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';
import { createUnionDto } from '../http/validation';

export class SlotEditDto extends createZodDto(slotEditSchema) {}
export class GenerationDto extends createUnionDto(generationSchema) {}
