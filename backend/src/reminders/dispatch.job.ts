import { isDue, isUpcoming, SECOND_MS } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { RecurringJob } from '../clock/recurring-job';
import { Database } from '../database/database';
import { currentReminders } from './current-reminders';
import { ReminderSender } from './reminder-sender';

const BATCH_SIZE = 50;
export const LEASE_MS = 30 * SECOND_MS;

interface Claim {
  id: string;
  tripId: string;
}

/**
 * Sends due reminders. Every replica runs it: a row is leased while it is sent and deleted after,
 * so the rows of a replica that dies are taken up by another when their lease ends.
 */
@Injectable()
export class DispatchJob extends RecurringJob {
  protected readonly pauseMs = 5 * SECOND_MS;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sender: ReminderSender,
  ) {
    super();
  }

  async run(): Promise<void> {
    let claims: Claim[];
    do {
      const lease = new Date(this.clock.now() + LEASE_MS);
      claims = await this.claim(lease);
      if (claims.length > 0) {
        await this.dispatch(claims, lease);
      }
    } while (claims.length === BATCH_SIZE);
  }

  private claim(lease: Date): Promise<Claim[]> {
    const now = this.clock.date();
    return this.db.$queryRaw<Claim[]>`
      WITH due AS MATERIALIZED (
        SELECT id FROM "Reminder"
        WHERE at <= ${now} AND ("leasedUntil" IS NULL OR "leasedUntil" <= ${now})
        ORDER BY at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED)
      UPDATE "Reminder" r SET "leasedUntil" = ${lease} FROM due WHERE r.id = due.id
      RETURNING r.id, r."tripId"`;
  }

  private async dispatch(claims: Claim[], lease: Date): Promise<void> {
    const current = await currentReminders(this.db, claims);
    const claimed = claims.flatMap(({ id }) => current.get(id) ?? []);
    const now = this.clock.now();
    await this.sender.send(claimed.filter(({ reminder }) => isDue(reminder, now)));

    // A release with newer zone rules can move a reminder later than its row says.
    for (const { reminder } of claimed.filter(early => isUpcoming(early.reminder, now))) {
      await this.db.reminder.updateMany({
        where: { id: reminder.id, leasedUntil: lease },
        data: { at: reminder.at, leasedUntil: null },
      });
    }
    // A row that an edit has replaced since has no lease, and stays. Waiting on one that an edit
    // holds could deadlock with it.
    await this.db.$executeRaw`
      DELETE FROM "Reminder" WHERE id IN (
        SELECT id FROM "Reminder"
        WHERE id = ANY(${claims.map(({ id }) => id)}) AND "leasedUntil" = ${lease}
        FOR UPDATE SKIP LOCKED)`;
  }
}
