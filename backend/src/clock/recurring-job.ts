import { Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';

/** Runs `run` at start-up and then after each pause. Shutdown waits for the run in progress. */
export abstract class RecurringJob implements OnApplicationBootstrap, OnModuleDestroy {
  protected abstract readonly pauseMs: number;
  private timer?: NodeJS.Timeout;
  private current?: Promise<void>;

  abstract run(): Promise<void>;

  onApplicationBootstrap(): void {
    this.current = this.run()
      .catch((error: unknown) => new Logger(this.constructor.name).error(error))
      .then(() => {
        this.timer = setTimeout(() => this.onApplicationBootstrap(), this.pauseMs);
      });
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.timer);
    await this.current;
    clearTimeout(this.timer);
  }
}
