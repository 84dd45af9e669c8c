import { Module } from '@nestjs/common';
import { DeviceQueue } from './device-queue';
import { DevicesController } from './devices.controller';
import { DevicesService } from './devices.service';
import { DispatchJob } from './dispatch.job';
import { QueueExpiryJob } from './queue-expiry.job';
import { ReminderScheduler } from './reminder-scheduler';
import { ReminderSender } from './reminder-sender';
import { RemindersController } from './reminders.controller';
import { RemindersService } from './reminders.service';

@Module({
  controllers: [RemindersController, DevicesController],
  providers: [
    RemindersService,
    ReminderScheduler,
    DevicesService,
    DeviceQueue,
    { provide: ReminderSender, useExisting: DeviceQueue },
    DispatchJob,
    QueueExpiryJob,
  ],
  exports: [ReminderScheduler],
})
export class RemindersModule {}
