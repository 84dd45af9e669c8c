import { type Reminder, tripReminders } from '@countdown/core';
import type { Transaction } from '../database/database';

export interface OwnedReminder {
  userId: string;
  reminder: Reminder;
}

/**
 * These trips' reminders by id, worded from the trips and plans as they are now. Rows hold no
 * text, so none can go stale: an id that is missing here has been switched off, moved or deleted.
 */
export async function currentReminders(
  db: Transaction,
  rows: readonly { tripId: string }[],
): Promise<Map<string, OwnedReminder>> {
  if (rows.length === 0) {
    return new Map();
  }
  const mornings = { where: { part: 'morning' }, select: { part: true, title: true } } as const;
  const settings = await db.reminderSetting.findMany({
    where: { tripId: { in: rows.map(row => row.tripId) }, trip: { deletedAt: null } },
    include: { trip: { include: { days: { select: { date: true, slots: mornings } } } } },
  });
  return new Map(
    settings.flatMap(({ trip, ...switches }) =>
      tripReminders(trip, switches, trip.days).map(reminder => [
        reminder.id,
        { userId: trip.ownerId, reminder },
      ]),
    ),
  );
}
