import { DAY_MS, LIMITS, questionSchema } from '@countdown/core';
import { LapsedReservationsJob } from '../src/allowance/lapsed-reservations.job';
import { TimeLimit } from '../src/allowance/time-limit';
import { useApi } from './support/api';
import { openAsViewer, type Owner } from './support/client';
import { standInAdvisor } from './support/stand-in-advisor';

const advisor = standInAdvisor();
const api = useApi({ override: advisor.override, settings: { LOG_LEVEL: 'silent' } });
let owner: Owner;
let tripId: string;
beforeEach(async () => {
  api.app.get(TimeLimit).workMs = LIMITS.serverWorkMs;
  owner = await api.signUp();
  tripId = (await owner.addTrip()).id;
});

/** Sent at once, where a bare supertest request waits to be awaited. */
const ask = (text = 'Is it hot?', key = '') =>
  owner
    .post(`/trips/${tripId}/questions`, { text })
    .set('Idempotency-Key', key)
    .then(reply => reply);
const askMany = (count: number) => Promise.all(Array.from({ length: count }, () => ask()));
const thread = () => owner.read(`/trips/${tripId}/questions`);
const left = async () => (await owner.read(`/trips/${tripId}`)).questionsLeft;
const subscribe = (ms: number) =>
  api.db.user.update({
    where: { id: owner.id },
    data: { premiumUntil: new Date(api.clock.now() + ms) },
  });

test('answers stay on the trip in order, and each draws on the free five', async () => {
  const replies = [await ask(' First? '), await ask('Second?')];
  expect(questionSchema.strict().parse(replies[0].body)).toMatchObject({
    askedBy: 'owner',
    text: 'First?',
    answer: 'About: First?',
    status: 'answered',
  });
  expect(await thread()).toEqual(replies.map(reply => reply.body));
  expect(await left()).toBe(3);
});

test('the advisor is told the ages and no name', async () => {
  await owner.patch(`/trips/${tripId}`, {
    name: "Ada's treat",
    companionIds: [(await owner.addCompanion('Ada', '2020-01-01')).id],
  });
  await ask();
  const [brief] = advisor.answer.mock.calls[0];
  expect(brief.party).toEqual({ adults: 1, childAges: [7] });
  expect(JSON.stringify(brief)).not.toMatch(/Ada/);
});

test('50 simultaneous questions on a free trip answer exactly 5', async () => {
  const replies = await askMany(50);
  expect(replies.filter(reply => reply.body.status === 'answered')).toHaveLength(5);
  expect(
    replies.filter(reply => reply.status === 402 && reply.body.code === 'payment_required'),
  ).toHaveLength(45);
  expect(await thread()).toHaveLength(5);
  expect(await left()).toBe(0);
});

describe('costs nothing when it', () => {
  afterEach(async () => {
    expect(await thread()).toMatchObject([{ status: 'failed', answer: expect.any(String) }]);
    expect(await left()).toBe(5);
  });

  test('cannot be answered', async () => {
    const { status, body } = await ask('Which lottery numbers?');
    expect([status, body.answer]).toEqual([201, 'I cannot say.']);
  });

  test('breaks the advisor', async () => {
    advisor.breakDown();
    expect((await ask()).status).toBe(201);
  });

  test('runs out of time', async () => {
    api.app.get(TimeLimit).workMs = 20;
    advisor.hold();
    expect((await ask()).body.answer).toMatch(/in time/);
  });

  test('is answered after its reservation lapsed', async () => {
    const { reached, release } = advisor.hold();
    const asked = ask();
    await reached;
    expect(await thread()).toMatchObject([{ status: 'pending' }]);
    api.clock.advance(LIMITS.appRequestMs);
    await api.app.get(LapsedReservationsJob).run();
    expect(await thread()).toMatchObject([{ status: 'failed' }]);
    release();
    await asked;
  });
});

describe('with an Idempotency-Key', () => {
  test('retries, during and after the first attempt, get its answer and are not charged', async () => {
    const { reached, release } = advisor.hold();
    const attempts = [ask('Hot?', 'k'), ask('Hot?', 'k'), ask('Hot?', 'k')];
    await reached;
    release();
    const replies = [...(await Promise.all(attempts)), await ask('Hot?', 'k')];
    expect(replies.map(reply => reply.body)).toEqual(Array(4).fill((await thread())[0]));
    expect([advisor.answer.mock.calls.length, await left()]).toEqual([1, 4]);
  });

  test('a retry of the fifth question is not a 402', async () => {
    await askMany(4);
    expect((await ask('Hot?', 'k')).body).toEqual((await ask('Hot?', 'k')).body);
  });

  test('a failed question is tried again in place', async () => {
    advisor.breakDown();
    const { id } = (await ask('Hot?', 'k')).body;
    advisor.mend();
    await ask('Hot?', 'k');
    expect(await thread()).toMatchObject([{ id, status: 'answered' }]);
    expect(await left()).toBe(4);
  });

  test('other text under the same key is refused', async () => {
    await ask('Hot?', 'k');
    expect((await ask('Cold?', 'k')).body.code).toBe('key_reused');
  });
});

test('questions asked on Premium leave the free five alone, and stay after it lapses', async () => {
  await askMany(2);
  await subscribe(DAY_MS);
  await askMany(6);
  expect(await left()).toBeNull();
  api.clock.advance(DAY_MS);
  expect([await left(), (await thread()).length]).toEqual([3, 8]);
});

test("fair use stops at 100 with a 429, until midnight in the trip's zone", async () => {
  await subscribe(9 * DAY_MS);
  const row = {
    tripId,
    askedBy: 'owner',
    text: 'Hot?',
    status: 'answered',
    createdAt: api.clock.date(),
  };
  await api.db.question.createMany({
    data: [...Array(97).fill(row), { ...row, status: 'failed' }],
  });
  expect((await askMany(6)).map(reply => reply.status).sort()).toEqual([
    201, 201, 201, 429, 429, 429,
  ]);
  api.clock.set('2027-01-10T14:59:59Z');
  expect((await ask()).body.code).toBe('fair_use');
  api.clock.set('2027-01-10T15:00:00Z');
  expect((await ask()).status).toBe(201);
});

describe('a viewer', () => {
  let askAsViewer;
  beforeEach(async () => {
    const { token } = (await owner.post(`/trips/${tripId}/share`)).body;
    const viewer = await openAsViewer(api.url, token);
    askAsViewer = (body: object) => viewer.post(`/share/${token}/questions`, body);
  });

  test("shares the trip's five, and is sent to the owner when they run out", async () => {
    await askMany(4);
    await askAsViewer({ text: 'Hot?', viewerLabel: ' Gran ' }).expect(201);
    expect((await thread())[4]).toMatchObject({ askedBy: 'viewer', viewerLabel: 'Gran' });
    expect((await askAsViewer({ text: 'Cold?' }).expect(402)).body.message).toMatch(
      /ask the trip's owner/,
    );
    expect((await ask()).status).toBe(402);
  });

  test('cannot fill the thread with free failures', async () => {
    const row = {
      tripId,
      askedBy: 'viewer',
      text: 'lottery',
      status: 'failed',
      createdAt: api.clock.date(),
    };
    await api.db.question.createMany({ data: Array(100).fill(row) });
    await askAsViewer({ text: 'lottery' }).expect(429);
    expect((await ask()).status).toBe(201);
  });
});
