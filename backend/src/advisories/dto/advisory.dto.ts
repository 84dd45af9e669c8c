import { advisorySchema, countryField } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';

export class AdvisoryParamsDto extends createZodDto(z.object({ countryCode: countryField })) {}
export class AdvisoryDto extends createZodDto(advisorySchema) {}
