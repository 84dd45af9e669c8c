import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler, Response } from 'express';
import { join } from 'node:path';
import { notFound, Refusal } from '../http/refusal';
import { ROOT_DIR } from '../paths';

const APP_DIR = join(ROOT_DIR, 'frontend', 'dist', 'app');
const SHARE_DIR = join(ROOT_DIR, 'frontend', 'dist', 'share');

const revalidate = (response: Response): Response => response.set('Cache-Control', 'no-cache');

const indexPage =
  (root: string): RequestHandler =>
  (_request, response, next) =>
    revalidate(response).sendFile('index.html', { root }, error => {
      if (error && !response.headersSent) {
        next(new Refusal(404, 'not_found', 'The browser app is not built. Run "make build".'));
      }
    });

/** The build names these files by their content, so they never change. */
function serveAssets(app: NestExpressApplication, prefix: string, root: string): void {
  app.useStaticAssets(join(root, 'assets'), {
    prefix,
    index: false,
    redirect: false,
    setHeaders: (response: Response) =>
      response.set('Cache-Control', 'public, max-age=31536000, immutable'),
  });
  app.use(prefix, () => {
    throw notFound('file');
  });
}

export function servePages(app: NestExpressApplication): void {
  const express = app.getHttpAdapter().getInstance();
  express.get(/^\/(app)?$/, (_request, response) => response.redirect('/app/'));

  serveAssets(app, '/app/assets', APP_DIR);
  app.useStaticAssets(APP_DIR, { prefix: '/app', redirect: false, setHeaders: revalidate });
  express.get(/^\/app\//, indexPage(APP_DIR));

  serveAssets(app, '/s/assets', SHARE_DIR);
  express.get(/^\/s\/[^/]+\/?$/, indexPage(SHARE_DIR));
}
