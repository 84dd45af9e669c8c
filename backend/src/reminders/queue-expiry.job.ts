import { HOUR_MS } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { RecurringJob } from '../clock/recurring-job';
import { DeviceQueue } from './device-queue';

@Injectable()
export class QueueExpiryJob extends RecurringJob {
  protected readonly pauseMs = HOUR_MS;

  constructor(private readonly queue: DeviceQueue) {
    super();
  }

  run(): Promise<void> {
    return this.queue.removeExpired();
  }
}
