import type { ErrorBody } from '@countdown/core';
import { HttpException } from '@nestjs/common';

/** An error that the caller is meant to read. `extra` joins the code and message in the body. */
export class Refusal extends HttpException {
  constructor(
    status: number,
    code: string,
    message: string,
    extra: Pick<ErrorBody, 'fields'> & Record<string, unknown> = {},
  ) {
    super({ code, message, ...extra }, status);
  }
}

export const invalidInput = (fields: Record<string, string>): Refusal =>
  new Refusal(400, 'invalid_input', Object.values(fields).join(' '), { fields });

export const unauthorized = (message = 'Sign in to continue.'): Refusal =>
  new Refusal(401, 'unauthorized', message);

/** Also for what belongs to someone else. */
export const notFound = (thing: string): Refusal =>
  new Refusal(404, 'not_found', `There is no such ${thing}.`);

export const limitReached = (message: string): Refusal =>
  new Refusal(409, 'limit_reached', message);

export const linkInactive = (): Refusal =>
  new Refusal(410, 'link_inactive', 'This link is no longer shared.');

export const unavailable = (message: string): Refusal => new Refusal(503, 'unavailable', message);

export const paymentRequired = (message: string): Refusal =>
  new Refusal(402, 'payment_required', message);
