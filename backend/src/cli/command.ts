import type { INestApplicationContext } from '@nestjs/common';

export interface Command {
  /** What each argument is, for the usage text. All are required. */
  parameters: string[];
  summary: string;
  /**
   * Returns what to tell the operator, or throws an OperatorError. `app` holds the settings, the
   * clock, the database and the password services.
   */
  run(app: INestApplicationContext, ...values: string[]): Promise<string>;
}
