import { slotEditSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';

export class SlotEditDto extends createZodDto(slotEditSchema) {}
