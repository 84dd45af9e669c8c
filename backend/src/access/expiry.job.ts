import { HOUR_MS } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { RecurringJob } from '../clock/recurring-job';
import { Database } from '../database/database';
import { SESSION_LIFE_MS } from './sessions.service';

/** Removes lapsed sessions, and the callers' addresses in spent rate counters. */
@Injectable()
export class ExpiryJob extends RecurringJob {
  protected readonly pauseMs = HOUR_MS;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    super();
  }

  async run(): Promise<void> {
    const lapsed = new Date(this.clock.now() - SESSION_LIFE_MS);
    await this.db.session.deleteMany({ where: { lastUsedAt: { lt: lapsed } } });
    await this.db.rateCounter.deleteMany({ where: { resetsAt: { lt: this.clock.date() } } });
  }
}
