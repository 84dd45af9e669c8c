import { Inject, Injectable } from '@nestjs/common';
import type * as z from 'zod';
import { OperatorError } from '../operator-error';

export const ENVIRONMENT = Symbol('environment');
export type Environment = Record<string, string | undefined>;

/**
 * Makes the base of an injectable settings class, whose fields are the schema's variables:
 *
 *     class MailSettings extends settingsFrom(z.object({ MAIL_FROM: z.email() })) {}
 *
 * An empty variable counts as unset. A bad one stops the start, naming it.
 */
export function settingsFrom<T extends object>(
  schema: z.ZodType<T>,
): new (environment: Environment) => Readonly<T> {
  @Injectable()
  class Checked {
    constructor(@Inject(ENVIRONMENT) environment: Environment) {
      const given = Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]);
      const { data, error } = schema.safeParse(Object.fromEntries(given));
      if (error) {
        const faults = error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
        throw new OperatorError(['Check these settings:', ...faults].join('\n  '));
      }
      Object.assign(this, data);
    }
  }
  return Checked as new (environment: Environment) => T;
}
