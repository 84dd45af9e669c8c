import { LIMITS } from '@countdown/core';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { isDatabaseOutage, isMissingRow } from '../database/failures';
import { invalidInput, notFound, Refusal, unavailable } from './refusal';

function statusOf(error: unknown): number {
  return error instanceof HttpException
    ? error.getStatus()
    : Number((error as { status?: unknown } | null)?.status);
}

/** Errors of Nest, Express and the body parser. Their messages quote the request, so none is kept. */
function refusalByStatus(status: number): Refusal | null {
  switch (status) {
    case 400:
    case 415:
      return invalidInput({ body: 'The request is malformed. Send valid JSON, in UTF-8.' });
    case 413:
      return new Refusal(
        413,
        'too_large',
        `A request is at most ${LIMITS.requestBytes / 1024} kB.`,
      );
    case 429:
      return new Refusal(429, 'rate_limited', 'Too many requests. Try again in a minute.');
    default:
      return status > 400 && status < 500 ? notFound('address') : null;
  }
}

/** Gives every error the one shape. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  private readonly logger = new Logger('Request');

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const refusal = this.refusalFor(error);
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(refusal.getStatus()).json(refusal.getResponse());
    }
  }

  private refusalFor(error: unknown): Refusal {
    const known = error instanceof Refusal ? error : refusalByStatus(statusOf(error));
    if (known) {
      return known;
    }
    if (isMissingRow(error)) {
      return notFound('record');
    }
    this.logger.error(error);
    return isDatabaseOutage(error)
      ? unavailable('The database is not answering. Try again in a moment.')
      : new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
  }
}
