import { LIMITS } from '@countdown/core';
import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module';
import { HttpAdapter } from './http/http-adapter';
import { ServerAddress } from './http/server-address';
import { setUpHttp } from './http/set-up-http';
import { exitWith, OperatorError } from './operator-error';
import { Settings } from './settings/settings';

/** Takes no new connections, lets requests in progress finish, then closes the database. */
async function stop(app: NestExpressApplication): Promise<void> {
  const server = app.getHttpServer();
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  setInterval(() => server.closeIdleConnections(), 50);
  setTimeout(() => server.closeAllConnections(), LIMITS.appRequestMs);
  await app.close();
  process.exit(0);
}

/** `prepare` runs before the first request is taken. */
export async function startServer(
  prepare?: (app: NestExpressApplication) => Promise<void>,
): Promise<void> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule, new HttpAdapter(), {
    bodyParser: false,
    abortOnError: false,
    logger: false,
  });
  setUpHttp(app);
  await app.init();
  await prepare?.(app);

  const { PORT, HOST, BILLING } = app.get(Settings);
  await app.listen(PORT, HOST).catch(async (error: Error) => {
    await app.close();
    throw new OperatorError(`Cannot listen: ${error.message}. Choose another PORT or HOST.`);
  });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop(app).catch(exitWith)));
  }
  if (BILLING === 'local') {
    new Logger('Billing').warn('BILLING=local: test receipts are accepted, and nobody pays.');
  }
  console.log(`Vacation Countdown is running at ${app.get(ServerAddress).local}`);
}
