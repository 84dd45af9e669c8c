import { LIMITS } from '@countdown/core';
import { TimeLimit } from '../src/allowance/time-limit';
import { useApi } from './support/api';
import type { Owner } from './support/client';
import { standInAdvisor } from './support/stand-in-advisor';

const advisor = standInAdvisor();
const api = useApi({ override: advisor.override, settings: { LOG_LEVEL: 'silent' } });
let owner: Owner;
let id: string;
beforeEach(async () => {
  api.app.get(TimeLimit).workMs = LIMITS.serverWorkMs;
  owner = await api.signUp();
  ({ id } = await owner.addTrip());
});

const DAY_TWO = { scope: 'day', date: '2027-06-11' };
const generate = (body: object = { scope: 'all' }, key = '') =>
  owner
    .post(`/trips/${id}/plan/generate`, body)
    .set('Idempotency-Key', key)
    .then(reply => reply);
const slots = async () => (await owner.read(`/trips/${id}/plan`)).days.flatMap(day => day.slots);
const write = async (index: number, title: string) =>
  (
    await owner
      .patch(`/trips/${id}/slots/${(await slots())[index].id}`, { title, notes: '' })
      .expect(200)
  ).body;
const unlock = () => api.db.trip.update({ where: { id }, data: { tier: 'unlocked' } });
const used = async () => (await owner.read(`/trips/${id}`)).generationsUsed;

test('a free trip gets one plan, however many ask at once, and can still be edited', async () => {
  const replies = await Promise.all(Array.from({ length: 10 }, () => generate()));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(9).fill(402)]);
  expect(await slots()).toMatchObject(
    Array(15).fill({ notes: 'Bring water.', source: 'generated', version: 1 }),
  );
  expect(replies.find(reply => reply.ok)!.body).toEqual(await owner.read(`/trips/${id}/plan`));
  expect([await used(), (await generate()).status, (await write(0, 'Zoo')).source]).toEqual([
    1,
    402,
    'manual',
  ]);
});

test('regenerating a day is a 402 on a free trip, even with its generation unused', async () => {
  expect([(await generate(DAY_TWO)).status, await used()]).toEqual([402, 0]);
});

test('a whole plan keeps hand-written slots, and fills one emptied by hand', async () => {
  await unlock();
  await generate();
  const zoo = await write(0, 'Zoo');
  await write(1, '');
  await generate();
  expect((await slots()).slice(0, 2)).toMatchObject([
    zoo,
    { source: 'generated', notes: 'Bring water.' },
  ]);
  const [, { existing }] = advisor.plan.mock.calls[1];
  expect(existing.filter(slot => slot.kept)).toEqual([
    { date: '2027-06-10', part: 'morning', title: 'Zoo', kept: true },
  ]);
});

test('regenerating day 2 overwrites that whole day, and only it', async () => {
  await unlock();
  await generate();
  await write(3, 'Zoo');
  const before = await slots();
  await generate(DAY_TWO);
  const changed = (await slots()).flatMap((slot, index) =>
    slot.title === before[index].title ? [] : index,
  );
  expect(changed).toEqual([3, 4, 5]);
  expect((await generate({ scope: 'day', date: '2027-06-15' })).body.fields).toHaveProperty('date');
});

test.each([{ scope: 'all' }, DAY_TWO])(
  'a hand edit made while generating %j is kept',
  async body => {
    await unlock();
    const { reached, release } = advisor.hold();
    const generating = generate(body);
    await reached;
    const zoo = await write(3, 'Zoo');
    release();
    await generating;
    expect((await slots()).slice(3, 5)).toMatchObject([zoo, { notes: 'Bring water.' }]);
  },
);

describe('stores nothing and leaves the free generation unused when', () => {
  afterEach(async () => {
    expect((await slots()).filter(slot => slot.title)).toEqual([]);
    advisor.mend();
    api.app.get(TimeLimit).workMs = LIMITS.serverWorkMs;
    expect([await used(), (await generate({ scope: 'all' }, 'k')).status]).toEqual([0, 200]);
  });
  const failure = async () => (await generate({ scope: 'all' }, 'k')).body.code;

  test('the advisor breaks', async () => {
    advisor.breakDown();
    expect(await failure()).toBe('generation_failed');
  });

  test('the advisor leaves out a day', async () => {
    advisor.plan.mockResolvedValueOnce([]);
    expect(await failure()).toBe('generation_failed');
  });

  test('time runs out', async () => {
    api.app.get(TimeLimit).workMs = 20;
    advisor.hold();
    expect(await failure()).toBe('generation_failed');
  });

  test.each([
    [
      'the destination changes meanwhile',
      'trip_changed',
      () => owner.patch(`/trips/${id}`, { destinationCity: 'Kyoto' }),
    ],
    ['its reservation lapses', 'generation_failed', () => api.clock.advance(LIMITS.appRequestMs)],
  ])('%s', async (_name, code, interrupt) => {
    const { reached, release } = advisor.hold();
    const failing = failure();
    await reached;
    await interrupt();
    release();
    expect(await failing).toBe(code);
  });
});

test('a retry with the same key gets the plan, not the Paywall', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => generate({ scope: 'all' }, 'k')));
  api.clock.advance(LIMITS.appRequestMs);
  replies.push(await generate({ scope: 'all' }, 'k'));
  expect(replies.map(reply => reply.body)).toEqual(
    Array(4).fill(await owner.read(`/trips/${id}/plan`)),
  );
  expect([advisor.plan.mock.calls.length, await used()]).toEqual([1, 1]);
  expect((await generate(DAY_TWO, 'k')).body.code).toBe('key_reused');
});
