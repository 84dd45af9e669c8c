import { LIMITS, SECOND_MS } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';

/** Time to store a result that came just within the limit. */
const SAVING_MS = 2 * SECOND_MS;

/** How long a question or a generation may take. */
@Injectable()
export class TimeLimit {
  workMs: number = LIMITS.serverWorkMs;

  constructor(private readonly clock: Clock) {}

  /** When a reservation made now lapses. Past it, nothing is stored or charged. */
  deadline(): Date {
    return new Date(this.clock.now() + this.workMs + SAVING_MS);
  }

  /** Rejects when time is up, whether or not the work heeds its signal. */
  async run<T>(deadline: Date, work: (signal: AbortSignal) => Promise<T>): Promise<T> {
    const stop = new AbortController();
    let timer: NodeJS.Timeout | undefined;
    const timeUp = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error('The time limit passed.')),
        deadline.getTime() - SAVING_MS - this.clock.now(),
      );
    });
    try {
      return await Promise.race([work(stop.signal), timeUp]);
    } finally {
      clearTimeout(timer);
      stop.abort();
    }
  }
}
