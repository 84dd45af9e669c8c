import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Client, PASSWORD, signUp } from './support/client';
import {
  embeddedDatabase,
  POSTGRES_URL,
  temporaryFolder,
  testDatabase,
  type TestDatabase,
} from './support/database';
import { runCli, spawnServer, stopServers } from './support/server-process';

const databases: TestDatabase[] = [];
const folder = temporaryFolder();
const settingsOf = async (made: Promise<TestDatabase>) => {
  databases.push(await made);
  return (await made).settings;
};
afterEach(stopServers);
afterAll(async () => {
  await Promise.all(databases.map(database => database.remove()));
  rmSync(folder, { recursive: true });
});

test('an unknown command prints the usage', async () => {
  expect(await runCli({}, 'reset')).toEqual({
    ok: false,
    output: expect.stringContaining('reset-password EMAIL'),
  });
});

test('reset-password works while the server is busy, and ends the sessions', async () => {
  const settings = await settingsOf(testDatabase());
  const { url } = await spawnServer(settings);
  const [owner, other] = [await signUp(url), await signUp(url)];
  const { id } = await other.addTrip();
  let busy = true;
  const traffic = (async () => {
    while (busy) {
      await Promise.all([
        other.read('/companions'),
        other.patch(`/trips/${id}`, { name: 'Busy' }).expect(200),
      ]);
    }
  })();
  const { output } = await runCli(settings, 'reset-password', owner.email.toUpperCase());
  busy = false;
  await traffic;

  expect(output).toMatch(
    POSTGRES_URL ? /Using the PostgreSQL/ : /embedded database .* running server/,
  );
  const signIn = (password: string) =>
    owner.post('/auth/session', { provider: 'password', email: owner.email, password });
  await owner.get('/me').expect(401);
  await signIn(PASSWORD).expect(401);
  await signIn(/New password for \S+: (\S+)/.exec(output)![1]).expect(200);
  expect(await runCli(settings, 'reset-password', 'nobody@example.com')).toEqual({
    ok: false,
    output: expect.stringContaining('No account'),
  });
});

// On PostgreSQL, this is the move from the embedded database.
test('a backup of a running embedded server restores whole, or not at all', async () => {
  const source = await settingsOf(embeddedDatabase());
  const owner = await signUp((await spawnServer(source)).url);
  const { id: ada } = await owner.addCompanion('Åda 👧\n\u2028"x"', '2015-06-10');
  const path = `/trips/${(await owner.addTrip({ companionIds: [ada], latitude: 35.689722 })).id}`;
  await owner.post(`${path}/plan/generate`, { scope: 'all' }).expect(200);
  await owner.post(`${path}/questions`, { text: 'Is it hot?' }).expect(201);
  const { token } = (await owner.post(`${path}/share`)).body;
  const everything = (client: Client) =>
    Promise.all(['/me', '/companions', '/trips', `/share/${token}`].map(client.read));

  const file = join(folder, 'backup.jsonl');
  expect(await runCli(source, 'backup', file)).toMatchObject({ ok: true });
  expect((await runCli(source, 'backup', file)).output).toMatch(/Cannot write.*exists/);

  const JWT_SECRET = readFileSync(join(source.DATA_DIR, 'jwt-secret'), 'utf8');
  const target = { ...(await settingsOf(testDatabase())), JWT_SECRET };
  writeFileSync(`${file}.cut`, readFileSync(file, 'utf8').replace(/{"total.*\n$/, ''));
  expect((await runCli(target, 'restore', `${file}.cut`)).output).toMatch(/not a whole backup/);
  expect(await runCli(target, 'restore', file)).toMatchObject({ ok: true });
  expect(await everything(owner.at((await spawnServer(target)).url))).toEqual(
    await everything(owner),
  );
  expect((await runCli(target, 'restore', file)).output).toMatch(/already has accounts/);
}, 120_000);
