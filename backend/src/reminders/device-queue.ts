import { DAY_MS, isDue, type Reminder } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { notFound } from '../http/refusal';
import { currentReminders, type OwnedReminder } from './current-reminders';
import { ReminderSender } from './reminder-sender';

/** A change of zone can make a sent reminder true again, by up to 26 hours. */
const KEPT_AFTER_EXPIRY_MS = 2 * DAY_MS;

/** The local sender. It queues by account and install, since the local token is the same everywhere. */
@Injectable()
export class DeviceQueue extends ReminderSender {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    super();
  }

  async send(due: readonly OwnedReminder[]): Promise<void> {
    const devices = await this.db.device.findMany({
      where: { userId: { in: due.map(({ userId }) => userId) } },
      select: { userId: true, installId: true },
    });
    await this.db.deviceMessage.createMany({
      data: due.flatMap(({ userId, reminder: { id, tripId, expiresAt } }) =>
        devices
          .filter(device => device.userId === userId)
          .map(device => ({ ...device, reminderId: id, tripId, expiresAt })),
      ),
      skipDuplicates: true,
    });
  }

  /** Those still true. Reading removes none, so a reply lost on the way loses nothing. */
  async collect(userId: string, installId: string): Promise<Reminder[]> {
    const device = await this.db.device.findUnique({
      where: { userId_installId: { userId, installId } },
      select: { messages: true },
    });
    if (!device) {
      throw notFound('device');
    }
    const current = await currentReminders(this.db, device.messages);
    return device.messages
      .flatMap(({ reminderId }) => current.get(reminderId)?.reminder ?? [])
      .filter(reminder => isDue(reminder, this.clock.now()))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  }

  async removeExpired(): Promise<void> {
    const before = new Date(this.clock.now() - KEPT_AFTER_EXPIRY_MS);
    await this.db.deviceMessage.deleteMany({ where: { expiresAt: { lt: before } } });
  }
}
