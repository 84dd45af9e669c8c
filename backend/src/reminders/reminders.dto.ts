import { deviceSchema, reminderChangeSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';

export class ReminderChangeDto extends createZodDto(reminderChangeSchema) {}
export class DeviceDto extends createZodDto(deviceSchema) {}
export class InstallDto extends createZodDto(deviceSchema.pick({ installId: true })) {}
