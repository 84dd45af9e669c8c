import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test, type TestingModuleBuilder } from '@nestjs/testing';
import { AppModule } from '../../src/app.module';
import { Clock } from '../../src/clock/clock';
import { Database } from '../../src/database/database';
import { HttpAdapter } from '../../src/http/http-adapter';
import { ServerAddress } from '../../src/http/server-address';
import { setUpHttp } from '../../src/http/set-up-http';
import { ENVIRONMENT } from '../../src/settings/settings-from';
import { Client, signUp } from './client';
import { testDatabase } from './database';

/** Five months before the trip that `addTrip` makes, so that no test depends on today's date. */
export const START_OF_TESTS = '2027-01-10T12:00:00Z';

/** Stands still until a test moves it. */
class TestClock extends Clock {
  private ms = Date.parse(START_OF_TESTS);

  override now() {
    return this.ms;
  }

  set(instant: string) {
    this.ms = Date.parse(instant);
  }

  advance(ms: number) {
    this.ms += ms;
  }
}

export interface ApiOptions {
  settings?: Record<string, string>;
  /** For example `builder => builder.overrideProvider(Advisor).useValue(standIn)`. */
  override?: (builder: TestingModuleBuilder) => unknown;
}

/** The whole API in this process, on a real database of its own and a free port. */
export async function startApi({ settings, override }: ApiOptions = {}) {
  const database = await testDatabase();
  const clock = new TestClock();
  const builder = Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(ENVIRONMENT)
    .useValue({
      RATE_LIMIT_PER_MINUTE: '100000000',
      LOG_LEVEL: 'error',
      ...database.settings,
      ...settings,
    })
    .overrideProvider(Clock)
    .useValue(clock);
  override?.(builder);
  const app = (await builder.compile()).createNestApplication<NestExpressApplication>(
    new HttpAdapter(),
    {
      bodyParser: false,
    },
  );
  setUpHttp(app);
  await app.listen(0, '127.0.0.1');
  const url = app.get(ServerAddress).local;
  return {
    app,
    url,
    clock,
    db: app.get(Database),
    anonymous: new Client(url),
    signUp: () => signUp(url),
    async close() {
      await app.close();
      await database.remove();
    },
  };
}

export type Api = Awaited<ReturnType<typeof startApi>>;

/** One API for the tests of a file, with the clock put back before each. */
export function useApi(options?: ApiOptions): Api {
  const api = {} as Api;
  beforeAll(async () => {
    Object.assign(api, await startApi(options));
  });
  beforeEach(() => api.clock.set(START_OF_TESTS));
  afterAll(() => api.close());
  return api;
}
