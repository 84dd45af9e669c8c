import { tripChangeSchema, tripInputSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';

export class TripInputDto extends createZodDto(tripInputSchema) {}
export class TripChangeDto extends createZodDto(tripChangeSchema) {}
