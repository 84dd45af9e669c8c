import { type Device, deviceSchema, type Reminder, reminderSchema } from '@countdown/core';
import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { UserId } from '../access/access';
import { Replies } from '../http/openapi';
import { DeviceQueue } from './device-queue';
import { DevicesService } from './devices.service';
import { DeviceDto, InstallDto } from './reminders.dto';

@Controller('devices')
export class DevicesController {
  constructor(
    private readonly devices: DevicesService,
    private readonly queue: DeviceQueue,
  ) {}

  @Post()
  @Replies(201, deviceSchema)
  register(@UserId() userId: string, @Body() device: DeviceDto): Promise<Device> {
    return this.devices.register(userId, device);
  }

  @Get(':installId/messages')
  @Replies(200, reminderSchema.array())
  collect(@UserId() userId: string, @Param() { installId }: InstallDto): Promise<Reminder[]> {
    return this.queue.collect(userId, installId);
  }

  @Delete(':installId')
  @Replies(204)
  remove(@UserId() userId: string, @Param() { installId }: InstallDto): Promise<void> {
    return this.devices.remove(userId, installId);
  }
}
