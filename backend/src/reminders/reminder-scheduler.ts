import { isUpcoming } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import type { Transaction } from '../database/database';
import { currentReminders } from './current-reminders';

@Injectable()
export class ReminderScheduler {
  constructor(private readonly clock: Clock) {}

  /** Called after a trip or its switches change, in the same transaction, with the trip locked. */
  async reschedule(tx: Transaction, tripId: string): Promise<void> {
    const current = await currentReminders(tx, [{ tripId }]);
    const reminders = [...current.values()].map(({ reminder }) => reminder);
    const upcoming = reminders.filter(reminder => isUpcoming(reminder, this.clock.now()));
    // A row whose time is unchanged stays, or renaming a trip could lose one that is just due.
    await tx.reminder.deleteMany({
      where: { tripId, NOT: reminders.map(({ id, at }) => ({ id, at })) },
    });
    await tx.reminder.createMany({
      data: upcoming.map(({ id, at }) => ({ id, tripId, at })),
      skipDuplicates: true,
    });
  }

  /** Called as a trip is deleted, in the same transaction, with the trip locked. */
  async cancel(tx: Transaction, tripId: string): Promise<void> {
    await tx.reminderSetting.deleteMany({ where: { tripId } });
    await tx.reminder.deleteMany({ where: { tripId } });
    await tx.deviceMessage.deleteMany({ where: { tripId } });
  }
}
