import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database';

@Injectable()
export class ReminderScheduler {
  /** Called after a trip is edited, in the same transaction, with the trip locked. */
  async reschedule(_tx: Transaction, _tripId: string): Promise<void> {}

  /** Called as a trip is deleted, in the same transaction, with the trip locked. */
  async cancel(_tx: Transaction, _tripId: string): Promise<void> {}
}
