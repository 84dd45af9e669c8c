import { SECOND_MS } from '@countdown/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { RecurringJob } from '../clock/recurring-job';
import { Database } from '../database/database';
import { lockTrip } from '../database/locks';
import { Settings } from '../settings/settings';

export const NOT_ANSWERED_IN_TIME =
  'This could not be answered in time. It did not use up a question, so try again.';

/** Fails the questions of a server that died while answering. Nothing had been charged for them. */
@Injectable()
export class LapsedReservationsJob extends RecurringJob implements OnModuleInit {
  protected readonly pauseMs = 2 * SECOND_MS;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {
    super();
  }

  /** The embedded database has no other server, so whatever is reserved at start-up was cut short. */
  async onModuleInit(): Promise<void> {
    if (!this.settings.DATABASE_URL) {
      await this.db.planGeneration.deleteMany({ where: { done: false } });
      await this.failQuestions({ not: null });
    }
  }

  run(): Promise<void> {
    return this.failQuestions({ lte: this.clock.date() });
  }

  private async failQuestions(deadline: { lte: Date } | { not: null }): Promise<void> {
    for (const { tripId } of await this.db.question.groupBy({
      by: 'tripId',
      where: { deadline },
    })) {
      await this.db.$transaction(async tx => {
        await lockTrip(tx, tripId);
        await tx.question.updateMany({
          where: { tripId, deadline },
          data: { status: 'failed', answer: NOT_ANSWERED_IN_TIME, deadline: null },
        });
      });
    }
  }
}
