import { existsSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { type Client, signUp, TOKYO } from './support/client';
import { testDatabase, type TestDatabase } from './support/database';
import { eventually, spawnServer, stopServers } from './support/server-process';
import { silentModel } from './support/silent-model';

const KILLS = 20;
const WEATHER = { text: 'What will the weather be like?' };

let database: TestDatabase;
beforeEach(async () => {
  database = await testDatabase();
});
afterEach(async () => {
  await stopServers();
  await database.remove();
});

/** Saves the few seconds that a killed server's lock takes to go stale. */
function ageLock() {
  const { DATA_DIR } = database.settings;
  if (DATA_DIR && existsSync(join(DATA_DIR, 'lock'))) {
    utimesSync(join(DATA_DIR, 'lock'), 0, 0);
  }
}

test('kill -9 during writes, 20 times, loses nothing acknowledged and charges only answers', async () => {
  let server = await spawnServer(database.settings);
  let owner: Client = await signUp(server.url);
  const acknowledged = new Map<string, { notes?: string; questionId?: string; moved?: boolean }>();

  async function keepWriting(client: Client, onReply: () => void) {
    const send = async (call: Promise<{ ok: boolean; body: never }>) => {
      const { ok, body } = await call;
      expect({ ok, body }).toMatchObject({ ok: true });
      onReply();
      return body as { id: string; days: { slots: { id: string }[] }[] };
    };
    for (;;) {
      const { id } = await send(client.post('/trips', TOKYO));
      const seen: { notes?: string; questionId?: string; moved?: boolean } = {};
      acknowledged.set(id, seen);
      seen.questionId = (await send(client.post(`/trips/${id}/questions`, WEATHER))).id;
      const { days } = await send(client.post(`/trips/${id}/plan/generate`, { scope: 'all' }));
      await send(client.patch(`/trips/${id}/slots/${days[0].slots[0].id}`, { notes: id }));
      seen.notes = id;
      await send(client.patch(`/trips/${id}`, { startDate: '2027-07-01', endDate: '2027-07-07' }));
      seen.moved = true;
    }
  }

  for (let kill = 0; kill < KILLS; kill++) {
    const victim = server;
    let repliesLeft = 3 + kill;
    const onReply = () => --repliesLeft === 0 && victim.stop('SIGKILL');
    const endings = await Promise.all(
      [1, 2, 3].map(() => keepWriting(owner, onReply).catch(error => error)),
    );
    expect(endings.map(error => error.code ?? error)).toEqual(
      Array(3).fill(expect.stringMatching(/^E(CONN|PIPE)/)),
    );
    await victim.stop('SIGKILL');
    ageLock();
    server = await spawnServer(database.settings);
    owner = owner.at(server.url);
  }

  const trips = await owner.read('/trips');
  expect(trips.map(trip => trip.id)).toEqual(expect.arrayContaining([...acknowledged.keys()]));
  for (const trip of trips) {
    const { notes, questionId, moved } = acknowledged.get(trip.id) ?? {};
    const { days } = await owner.read(`/trips/${trip.id}/plan`);
    const slots = days.flatMap(day => day.slots);
    const answered = await eventually(async () => {
      const questions = await owner.read(`/trips/${trip.id}/questions`);
      expect(questions.map(question => question.status)).not.toContain('pending');
      return questions
        .filter(question => question.status === 'answered')
        .map(question => question.id);
    });
    expect([days[0].date, days.at(-1).date, slots.length]).toEqual([
      trip.startDate,
      trip.endDate,
      days.length * 3,
    ]);
    expect([trip.questionsUsed, trip.generationsUsed]).toEqual([
      answered.length,
      slots[1].title ? 1 : 0,
    ]);
    expect({
      notes: notes && slots[0].notes,
      questionId: questionId && answered[0],
      moved: moved && days.length === 7,
    }).toEqual({ notes, questionId, moved });
  }
}, 400_000);

test('a question and a generation cut short by kill -9 are given back', async () => {
  const model = await silentModel();
  const server = await spawnServer({ ...database.settings, ...model.settings });
  let owner: Client = await signUp(server.url);
  const path = `/trips/${(await owner.addTrip()).id}`;
  const calls = Promise.allSettled([
    owner.post(`${path}/questions`, WEATHER),
    owner.post(`${path}/plan/generate`, { scope: 'all' }),
  ]);
  await eventually(() => expect(model.waiting.length).toBeGreaterThanOrEqual(2));
  await server.stop('SIGKILL');
  await calls;
  model.close();

  owner = owner.at((await spawnServer(database.settings)).url);
  expect(await owner.read(path)).toMatchObject({ questionsLeft: 5, generationsUsed: 0 });
  await eventually(async () =>
    expect(await owner.read(`${path}/questions`)).toMatchObject([{ status: 'failed' }]),
  );
  await eventually(() => owner.post(`${path}/plan/generate`, { scope: 'all' }).expect(200));
}, 120_000);
