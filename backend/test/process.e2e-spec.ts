import { cpSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { BACKEND_DIR } from '../src/paths';
import { Client, PASSWORD, signUp } from './support/client';
import {
  embeddedDatabase,
  temporaryFolder,
  testDatabase,
  type TestDatabase,
} from './support/database';
import { eventually, spawnServer, stopServers } from './support/server-process';
import { silentModel } from './support/silent-model';

let database: TestDatabase;
beforeEach(async () => {
  database = await testDatabase();
});
afterEach(async () => {
  await stopServers();
  await database.remove();
});

test('data and sessions survive restarts, and read the same in any server zone', async () => {
  let server = await spawnServer({ ...database.settings, TZ: 'Pacific/Kiritimati' });
  const owner = await signUp(server.url);
  const { id } = await owner.addCompanion('Ada', '2015-10-30');
  const trip = await owner.addTrip({
    startDate: '2027-10-30',
    endDate: '2027-11-01',
    timeZone: 'Europe/London',
    companionIds: [id],
  });
  const plan = await owner.read(`/trips/${trip.id}/plan`);
  expect(trip).toMatchObject({
    departureAt: '2027-10-30T07:00:00.000Z',
    returnAt: '2027-11-01T18:00:00.000Z',
    travellers: [{ ageAtDeparture: 12 }],
  });
  expect(plan.days.map(day => day.date)).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
  // Wider than any test run, and narrower than the zones' offsets.
  for (const instant of [trip.createdAt, plan.days[0].slots[0].updatedAt]) {
    expect(Math.abs(Date.parse(instant) - Date.now())).toBeLessThan(3_600_000);
  }

  for (const TZ of ['Pacific/Pago_Pago', 'Asia/Kolkata']) {
    expect(await server.stop()).toBe(0);
    server = await spawnServer({ ...database.settings, TZ });
    const again = owner.at(server.url);
    expect((await again.patch(`/trips/${trip.id}`, { companionIds: [id] })).body).toEqual(trip);
    expect(await again.read(`/trips/${trip.id}/plan`)).toEqual(plan);
  }
});

test('a second server on the same data folder is refused, and one on a copy is not', async () => {
  const { settings, remove } = await embeddedDatabase();
  const first = await spawnServer(settings);
  await expect(spawnServer(settings)).rejects.toThrow(
    /Exit code 1: The data folder .* is already in use/,
  );
  await new Client(first.url).get('/health').expect(200);
  expect(statSync(join(settings.DATA_DIR, 'jwt-secret')).mode & 0o077).toBe(0);

  const copy = temporaryFolder();
  cpSync(settings.DATA_DIR, copy, { recursive: true, filter: path => !path.endsWith('lock') });
  await spawnServer({ DATA_DIR: copy });
  expect(readFileSync(join(copy, 'sockets.json'), 'utf8')).toContain(copy);
  await stopServers();
  rmSync(copy, { recursive: true });
  await remove();
});

test('a bad setting or a taken port stops the start with its cause and no stack trace', async () => {
  await expect(spawnServer({ ...database.settings, BILLING: 'free' })).rejects.toThrow(
    /BILLING: Use store or local.\n$/,
  );
  const taken = await silentModel();
  const PORT = new URL(taken.settings.MODEL_URL).port;
  await expect(spawnServer({ ...database.settings, PORT })).rejects.toThrow(
    /Choose another PORT or HOST.\n$/,
  );
  taken.close();
});

test('shutdown lets a question in progress finish', async () => {
  const model = await silentModel();
  const server = await spawnServer({ ...database.settings, ...model.settings });
  const owner = await signUp(server.url);
  const { id } = await owner.addTrip();
  const asked = owner
    .post(`/trips/${id}/questions`, { text: 'What will the weather be like?' })
    .then(reply => reply.body);
  await eventually(() => expect(model.waiting).toHaveLength(1));
  const stopped = server.stop();
  await eventually(() => expect(owner.get('/health')).rejects.toThrow(/ECONNREFUSED/));
  model.giveUp();
  expect([(await asked).status, await stopped]).toEqual(['answered', 0]);
  model.close();
});

test('the log names routes and local billing, and holds no token, password or address', async () => {
  const server = await spawnServer({ ...database.settings, LOG_LEVEL: 'info' });
  const owner = await signUp(server.url);
  const { token, url } = (await owner.post(`/trips/${(await owner.addTrip()).id}/share`)).body;
  expect(url).toBe(`${server.url}/s/${token}`);
  await owner.get(`/share/${token}`).expect(200);
  await owner.get(`/share/${token}/unknown`).expect(404);
  await owner.get(`/s/${token}`);
  await owner.post('/auth/session', `{"password": "${PASSWORD}`).expect(400);
  await server.stop();
  expect(server.output()).toMatch('"route":"/share/:token"');
  expect(server.output()).toMatch('BILLING=local');
  for (const secret of [token, owner.token, owner.email, PASSWORD]) {
    expect(server.output()).not.toContain(secret);
  }
});

test('the demo seeds trips before, during and after, once, and never into DATABASE_URL', async () => {
  const { settings, remove } = await embeddedDatabase();
  for (let start = 0; start < 2; start++) {
    const server = await spawnServer(
      { ...settings, DATABASE_URL: 'not to be read' },
      join(BACKEND_DIR, 'dist/demo/main.js'),
    );
    const [, email, password] = await eventually(() => [
      ...server.output().match(/Sign in as (\S+) with the password (\S+)/)!,
    ]);
    const { token } = (
      await new Client(server.url).post('/auth/session', { provider: 'password', email, password })
    ).body;
    const trips = await new Client(server.url, token).read('/trips');
    const passed = trips.map(
      trip => [trip.departureAt, trip.returnAt].filter(at => Date.parse(at) < Date.now()).length,
    );
    expect(passed).toEqual([2, 1, 0, 0]);
    await server.stop();
  }
  await remove();
});
