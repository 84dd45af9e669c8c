import { LIMITS } from '@countdown/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { servePages } from '../pages/serve-pages';
import { Settings } from '../settings/settings';
import { serveOpenApi } from './openapi';

const securityHeaders = (https: boolean): RequestHandler =>
  helmet({
    strictTransportSecurity: https,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });

/** Replies that may be kept say so themselves. */
const privateByDefault: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Robots-Tag', 'noindex, nofollow');
  next();
};

/** All that surrounds the routes. Create the app with `bodyParser: false`. */
export function setUpHttp(app: NestExpressApplication): void {
  const settings = app.get(Settings);
  app.useLogger(app.get(Logger));
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(securityHeaders(settings.PUBLIC_URL?.startsWith('https:') ?? false));
  app.use(privateByDefault);
  app.use(compression());
  app.useBodyParser('json', { limit: LIMITS.requestBytes });
  servePages(app);
  serveOpenApi(app);
}
