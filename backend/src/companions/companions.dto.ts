import { companionChangeSchema, companionInputSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';

export class CompanionInputDto extends createZodDto(companionInputSchema) {}
export class CompanionChangeDto extends createZodDto(companionChangeSchema) {}
