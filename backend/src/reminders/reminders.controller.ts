import {
  type ReminderSettings,
  reminderSettingsSchema,
  type TripSwitches,
  tripSwitchesSchema,
} from '@countdown/core';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { GuardedTrip, type TripStamp, UserId } from '../access/access';
import { Replies } from '../http/openapi';
import { ReminderChangeDto } from './reminders.dto';
import { RemindersService } from './reminders.service';

@Controller()
export class RemindersController {
  constructor(private readonly reminders: RemindersService) {}

  @Get('reminders')
  @Replies(200, tripSwitchesSchema.array())
  list(@UserId() userId: string): Promise<TripSwitches[]> {
    return this.reminders.list(userId);
  }

  @Get('trips/:tripId/reminders')
  @Replies(200, reminderSettingsSchema)
  read(@GuardedTrip() trip: TripStamp): Promise<ReminderSettings> {
    return this.reminders.read(trip.id);
  }

  @Put('trips/:tripId/reminders')
  @Replies(200, reminderSettingsSchema)
  change(
    @GuardedTrip() trip: TripStamp,
    @Body() change: ReminderChangeDto,
  ): Promise<ReminderSettings> {
    return this.reminders.change(trip.id, change);
  }
}
