import { placeQuerySchema, placeSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';

export class PlaceQueryDto extends createZodDto(placeQuerySchema) {}
export class PlaceDto extends createZodDto(placeSchema) {}
