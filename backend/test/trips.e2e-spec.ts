import { tripSchema } from '@countdown/core';
import { useApi } from './support/api';
import { type Owner, TOKYO } from './support/client';

const api = useApi();
let owner: Owner;
beforeEach(async () => {
  owner = await api.signUp();
});

test('a fresh account has no trips', async () => {
  expect(await owner.read('/trips')).toEqual([]);
});

test("a saved trip has its moments in the trip's zone, and exactly the documented fields", async () => {
  const trip = await owner.addTrip({
    name: '  Cherry time ',
    timeZone: 'asia/tokyo',
    countryCode: 'jp',
  });
  expect(tripSchema.strict().parse(trip)).toMatchObject({
    name: 'Cherry time',
    timeZone: 'Asia/Tokyo',
    countryCode: 'JP',
    departureAt: '2027-06-09T23:00:00.000Z',
    returnAt: '2027-06-14T09:00:00.000Z',
    createdAt: '2027-01-10T12:00:00.000Z',
    tier: 'free',
    premium: false,
    questionsLeft: 5,
    travellers: [],
  });
  expect(await owner.read(`/trips/${trip.id}`)).toEqual(trip);
});

test('trips are listed by the instant of departure, not the date', async () => {
  await owner.addTrip({
    name: 'Second',
    startDate: '2027-06-09',
    departTime: '22:00',
    timeZone: 'Pacific/Honolulu',
  });
  await owner.addTrip({ name: 'First' });
  expect((await owner.read('/trips')).map(trip => trip.name)).toEqual(['First', 'Second']);
});

test('a trip that leaves later today is saved', async () => {
  api.clock.set('2027-06-16T00:30:00Z');
  const trip = await owner.addTrip({
    startDate: '2027-06-15',
    endDate: '2027-06-18',
    departTime: '21:00',
    timeZone: 'America/Chicago',
  });
  expect(Date.parse(trip.departureAt) - api.clock.now()).toBe(90 * 60_000);
});

test.each([
  ['timeZone', { timeZone: 'Asia/Tokio' }],
  ['endDate', { endDate: '2027-07-10' }],
  ['endDate', { endDate: '2027-06-09' }],
  ['startDate', { startDate: '2027-02-30' }],
  ['returnTime', { endDate: '2027-06-10', returnTime: '08:00' }],
  ['name', { name: 'x'.repeat(61) }],
  ['name', { name: 'a\u0000b' }],
  ['countryCode', { countryCode: 'XX' }],
])('a bad %s is refused by name, and nothing is stored: %j', async (field, fault) => {
  const trip = await owner.addTrip();
  for (const call of [
    owner.post('/trips', { ...TOKYO, ...fault }),
    owner.patch(`/trips/${trip.id}`, fault),
  ]) {
    const { body } = await call.expect(400);
    expect(body).toEqual({
      code: 'invalid_input',
      message: expect.any(String),
      fields: { [field]: expect.any(String) },
    });
  }
  expect(await owner.read('/trips')).toEqual([trip]);
});

test('broken JSON, no body and a body over 64 kB are refused with their cause', async () => {
  expect((await owner.post('/trips', '{"name": ').expect(400)).body.fields.body).toMatch(/JSON/);
  expect((await owner.post('/trips').expect(400)).body.fields.body).toMatch(/JSON/);
  const { body } = await owner.post('/trips', { ...TOKYO, name: 'x'.repeat(66_000) }).expect(413);
  expect(body).toEqual({ code: 'too_large', message: 'A request is at most 64 kB.' });
});

test('a change leaves other fields alone, and cannot set what is bought', async () => {
  const trip = await owner.addTrip({
    departTime: '11:30',
    homeTimeZone: 'Europe/London',
    latitude: 35.7,
    longitude: 139.7,
  });
  const { body } = await owner
    .patch(`/trips/${trip.id}`, { name: 'Japan', tier: 'unlocked' })
    .expect(200);
  expect(body).toEqual({ ...trip, name: 'Japan' });
});

test("a new destination does not keep the old one's coordinates", async () => {
  const trip = await owner.addTrip({ latitude: 35.7, longitude: 139.7 });
  const { body } = await owner.patch(`/trips/${trip.id}`, { destinationCity: 'Sapporo' });
  expect(body).toMatchObject({ latitude: null, longitude: null });
});

test('a deleted trip is gone, with its plan and travellers', async () => {
  const { id: tripId } = await owner.addTrip({
    companionIds: [(await owner.addCompanion('Ada')).id],
  });
  await owner.read('/trips');
  await owner.delete(`/trips/${tripId}`).expect(204);
  await owner.get(`/trips/${tripId}`).expect(404);
  expect(await owner.read('/trips')).toEqual([]);
  expect(await api.db.planDay.count({ where: { tripId } })).toBe(0);
  expect(await api.db.tripTraveller.count({ where: { tripId } })).toBe(0);
});

test('an account holds 500 trips, however many are sent at once', async () => {
  const row = { ...TOKYO, ownerId: owner.id, departTime: '08:00', returnTime: '18:00' };
  await api.db.trip.createMany({ data: Array(498).fill(row) });
  const replies = await Promise.all([1, 2, 3, 4].map(() => owner.post('/trips', TOKYO)));
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 201, 409, 409]);
  expect(replies.find(reply => reply.status === 409).body.message).toMatch(/500 trips/);
});

describe.each(['/trips', '/trips/ID'])('the ETag of %s', pattern => {
  let path: string;
  let id: string;
  const revalidate = (etag: string) => owner.get(path).set('If-None-Match', etag);
  const etagNow = async () => (await owner.get(path)).headers.etag;
  beforeEach(async () => {
    ({ id } = await owner.addTrip());
    path = pattern.replace('ID', id);
  });

  test('gives 304 until the trip changes, by any writer', async () => {
    const etag = await etagNow();
    await revalidate(etag).expect(304);
    await api.db.trip.update({ where: { id }, data: { tier: 'unlocked' } });
    expect([(await revalidate(etag).expect(200)).body].flat()).toMatchObject([{ premium: true }]);
  });

  test('changes when Premium lapses, with no write', async () => {
    await api.db.user.update({
      where: { id: owner.id },
      data: { premiumUntil: new Date(api.clock.now() + 1000) },
    });
    const etag = await etagNow();
    api.clock.advance(999);
    await revalidate(etag).expect(304);
    api.clock.advance(1);
    expect([(await revalidate(etag).expect(200)).body].flat()).toMatchObject([
      { premium: false, questionsLeft: 5 },
    ]);
  });
});
