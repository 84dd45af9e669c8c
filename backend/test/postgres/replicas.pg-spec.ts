import { execFileSync } from 'node:child_process';
import { Client, openAsViewer, PASSWORD, signUp } from '../support/client';
import { eventually } from '../support/server-process';
import { type Replicas, startReplicas } from './replicas';

const WEATHER = { text: 'What will the weather be like?' };
let replicas: Replicas;

describe('across two replicas', () => {
  let here: Client;
  let there: Client;
  let path: string;
  beforeAll(async () => {
    replicas = await startReplicas();
  });
  afterAll(() => replicas.close());
  beforeEach(async () => {
    here = await signUp(replicas.first.url);
    there = here.at(replicas.second.url);
    path = `/trips/${(await here.addTrip()).id}`;
  });
  const onBoth = <T>(count: number, call: (client: Client) => PromiseLike<T>) =>
    Promise.all(Array.from({ length: count }, (_, index) => call(index % 2 ? here : there)));

  test('50 simultaneous questions answer exactly 5', async () => {
    const replies = await onBoth(50, client => client.post(`${path}/questions`, WEATHER));
    expect(replies.map(reply => reply.status).sort()).toEqual([
      ...Array(5).fill(201),
      ...Array(45).fill(402),
    ]);
    expect(await there.read(path)).toMatchObject({ questionsUsed: 5, questionsLeft: 0 });
  });

  test('simultaneous generations make one plan', async () => {
    const replies = await onBoth(20, client =>
      client.post(`${path}/plan/generate`, { scope: 'all' }),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(19).fill(402)]);
  });

  test('one Idempotency-Key is charged once', async () => {
    const replies = await onBoth(10, client =>
      client.post(`${path}/questions`, WEATHER).set('Idempotency-Key', 'k'),
    );
    expect(replies.map(reply => reply.body)).toEqual(
      Array(10).fill((await here.read(`${path}/questions`))[0]),
    );
    expect((await here.read(path)).questionsUsed).toBe(1);
  });

  test("an edit on one shows through the other's cache", async () => {
    const [slot] = (await there.read(`${path}/plan`)).days[0].slots;
    await here.patch(`${path}/slots/${slot.id}`, { title: 'Zoo' }).expect(200);
    expect((await there.read(`${path}/plan`)).days[0].slots[0].title).toBe('Zoo');
  });

  test('revoking a link or a session on one ends it on the other at once', async () => {
    const { token } = (await here.post(`${path}/share`)).body;
    const viewer = await openAsViewer(there.url, token);
    await viewer.read(`/share/${token}`);
    await here.delete(`${path}/share`).expect(204);
    await viewer.get(`/share/${token}`).expect(410);
    await viewer.post(`/share/${token}/questions`, WEATHER).expect(410);
    await here.delete('/auth/session').expect(204);
    await there.get(path).expect(401);
  });

  test('writes that race with deleting the account neither deadlock nor leave rows', async () => {
    const { id } = await here.addCompanion('Ada', '2015-06-10');
    const writes = (client: Client) => [
      client.patch(path, { companionIds: [id], endDate: '2027-06-20' }),
      client.patch(`/companions/${id}`, { birthDate: '2016-01-01' }),
      client.post(`${path}/questions`, WEATHER),
      client.post(`${path}/plan/generate`, { scope: 'all' }),
      client.post(`${path}/share`),
      client.put(`${path}/reminders`, {
        d30: true,
        d7: true,
        d1: true,
        departMorning: true,
        dailyNudge: true,
      }),
    ];
    const replies = await Promise.all([
      ...writes(here),
      ...writes(there),
      there.delete('/me'),
      ...writes(here),
    ]);
    expect(replies.filter(reply => reply.status >= 500).map(reply => reply.body)).toEqual([]);
    expect(
      (await replicas.sql.query('SELECT 1 FROM "Trip" WHERE id = $1', [path.split('/')[2]])).rows,
    ).toEqual([]);
  });

  test.each(['fast', 'immediate'])(
    'stopping the database (%s) gives clear errors, then recovery',
    async mode => {
      const control = (...words: string[]) =>
        execFileSync('sh', [process.env.POSTGRES_CONTROL!, ...words]);
      const trip = await here.read(path);
      const inFlight = onBoth(40, client => client.patch(path, { name: trip.name }));
      await there.read('/me');
      control('stop', '-m', mode);
      try {
        expect(
          (await inFlight)
            .filter(reply => ![200, 503].includes(reply.status))
            .map(reply => reply.body),
        ).toEqual([]);
        const anonymous = new Client(here.url);
        for (const call of [
          here.get(path),
          there.post(`${path}/questions`, WEATHER),
          anonymous.get('/health'),
          anonymous.post('/auth/register', { email: 'a@example.com', password: PASSWORD }),
        ]) {
          const { status, body } = await call;
          expect([status, body]).toEqual([
            503,
            { code: 'unavailable', message: expect.stringMatching(/database/) },
          ]);
        }
      } finally {
        control('start');
      }
      for (const client of [here, there]) {
        expect(await eventually(() => client.read(path))).toEqual(trip);
      }
      await onBoth(2, client => client.post(`${path}/questions`, WEATHER).expect(201));
    },
  );
});

test('the sign-in limit is one count for both replicas', async () => {
  replicas = await startReplicas({ RATE_LIMIT_PER_MINUTE: '200' });
  try {
    const guess = { provider: 'password', email: 'ana@example.com', password: 'a guess' };
    const urls = Array(6).fill([replicas.first.url, replicas.second.url]).flat();
    const replies = await Promise.all(
      urls.map(url => new Client(url).post('/auth/session', guess)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(7).fill(429),
    ]);
  } finally {
    await replicas.close();
  }
});
