import {
  isUpcoming,
  type ReminderChange,
  REMINDERS_OFF,
  type ReminderSettings,
  reminderSwitchesSchema,
  tripReminders,
  type TripSwitches,
} from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { lockTrip } from '../database/locks';
import { ReminderScheduler } from './reminder-scheduler';

@Injectable()
export class RemindersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scheduler: ReminderScheduler,
  ) {}

  list(ownerId: string): Promise<TripSwitches[]> {
    return this.db.reminderSetting.findMany({
      where: { trip: { ownerId } },
      orderBy: { tripId: 'asc' },
    });
  }

  async read(tripId: string): Promise<ReminderSettings> {
    const { reminderSetting, ...trip } = await this.db.trip.findUniqueOrThrow({
      where: { id: tripId },
      include: { reminderSetting: true },
    });
    const switches = reminderSwitchesSchema.parse(reminderSetting ?? REMINDERS_OFF);
    const schedule = tripReminders(trip, switches)
      .filter(reminder => isUpcoming(reminder, this.clock.now()))
      .map(({ id, kind, at }) => ({ id, kind, at }));
    return { ...switches, schedule };
  }

  async change(tripId: string, change: ReminderChange): Promise<ReminderSettings> {
    await this.db.$transaction(async tx => {
      await lockTrip(tx, tripId);
      await tx.reminderSetting.upsert({
        where: { tripId },
        create: { ...change, tripId },
        update: change,
      });
      await this.scheduler.reschedule(tx, tripId);
    });
    return this.read(tripId);
  }
}
