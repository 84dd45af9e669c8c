import { MINUTE_MS } from '@countdown/core';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { workerFile } from '../paths';

/** bcrypt runs on low-priority threads, so that a rush of sign-ins does not stall reads. */
@Injectable()
export class PasswordHasher implements OnApplicationShutdown {
  private readonly workers = new Piscina({
    filename: workerFile('accounts/password'),
    minThreads: 0,
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: MINUTE_MS,
    niceIncrement: 5,
    execArgv: [],
  });

  hash(password: string): Promise<string> {
    return this.workers.run(password, { name: 'hash' });
  }

  /** With no stored hash it takes as long, so the time does not tell whether an account exists. */
  matches(password: string, stored: string | null | undefined): Promise<boolean> {
    return stored
      ? this.workers.run([password, stored], { name: 'compare' })
      : this.hash(password).then(() => false);
  }

  onApplicationShutdown(): Promise<void> {
    return this.workers.destroy();
  }
}
