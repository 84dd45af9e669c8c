import type { Request, Response } from 'express';
import type { Params } from 'nestjs-pino';
import type { Settings } from '../settings/settings';

/** A request is logged by its route's pattern: its address and headers can hold tokens. */
export const loggingOptions = ({ LOG_LEVEL }: Settings): Params => ({
  // Following a request slows it, so that is done only when requests are logged.
  forRoutes: LOG_LEVEL === 'info' ? undefined : [],
  pinoHttp: {
    level: LOG_LEVEL,
    wrapSerializers: false,
    serializers: {
      req: ({ method }: Request) => ({ method }),
      res: ({ statusCode, req }: Response) => ({ statusCode, route: req.route?.path }),
      // A database error's other fields quote the row.
      err: ({ name, message, stack }: Error) => ({ name, message, stack }),
    },
  },
});
