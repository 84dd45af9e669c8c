import type { Request, Response } from 'express';
import type { Params } from 'nestjs-pino';
import type { Settings } from '../settings/settings';

/** A request is logged by its route's pattern: its address and headers can hold tokens. */
export const loggingOptions = ({ LOG_LEVEL }: Settings): Params => ({
  pinoHttp: {
    level: LOG_LEVEL,
    autoLogging: LOG_LEVEL === 'info',
    wrapSerializers: false,
    serializers: {
      req: ({ method }: Request) => ({ method }),
      res: ({ statusCode, req }: Response) => ({ statusCode, route: req.route?.path }),
      // A database error's other fields quote the row.
      err: ({ name, message, stack }: Error) => ({ name, message, stack }),
    },
  },
});
