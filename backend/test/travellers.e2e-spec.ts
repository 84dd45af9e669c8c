import { useApi } from './support/api';
import { type Owner, TOKYO } from './support/client';

const api = useApi();
let owner: Owner;
beforeEach(async () => {
  owner = await api.signUp();
});

const week = (startDate: string) => ({ startDate, endDate: `${startDate.slice(0, 8)}28` });
const travellersOf = async (trip: { id: string }) =>
  (await owner.read(`/trips/${trip.id}`)).travellers;
const agesOf = async (trip: { id: string }) =>
  (await travellersOf(trip)).map(person => person.ageAtDeparture);

test.each([
  ['2015-06-10', '2026-06-09', 10],
  ['2015-06-10', '2026-06-10', 11],
  ['2016-02-29', '2027-02-28', 10],
  ['2016-02-29', '2027-03-01', 11],
  ['2027-06-10', '2027-06-10', 0],
])('born %s and leaving %s, the age is %i', async (birthDate, startDate, age) => {
  const { id } = await owner.addCompanion('Ada', birthDate);
  const trip = await owner.addTrip({ ...week(startDate), companionIds: [id] });
  expect(trip.travellers).toEqual([
    { companionId: id, name: 'Ada', ageAtDeparture: age, isChild: true },
  ]);
});

test('someone of 18, or with no birth date, is an adult; the order is as ticked', async () => {
  const gran = await owner.addCompanion('Gran');
  const teen = await owner.addCompanion('Sam', '2009-06-10');
  expect(teen.isChild).toBe(true);
  expect(
    (await owner.addTrip({ companionIds: [teen.id, gran.id, teen.id] })).travellers,
  ).toMatchObject([
    { name: 'Sam', ageAtDeparture: 18, isChild: false },
    { name: 'Gran', ageAtDeparture: null, isChild: false },
  ]);
});

test('a birth date that never was is refused', async () => {
  const { body } = await owner
    .post('/companions', { name: 'Ada', birthDate: '2021-02-29' })
    .expect(400);
  expect(body.fields).toHaveProperty('birthDate');
});

test('someone born after the start is refused by name, whichever date moves', async () => {
  const baby = await owner.addCompanion('Noor', '2027-06-11');
  const created = await owner.post('/trips', { ...TOKYO, companionIds: [baby.id] }).expect(400);
  expect(created.body.fields.companionIds).toMatch(/Noor/);
  expect(await owner.read('/trips')).toEqual([]);

  const trip = await owner.addTrip({ startDate: '2027-06-12', companionIds: [baby.id] });
  await owner.patch(`/trips/${trip.id}`, { startDate: '2027-06-10' }).expect(400);
  const changed = await owner
    .patch(`/companions/${baby.id}`, { birthDate: '2027-06-13' })
    .expect(400);
  expect(changed.body.fields.birthDate).toMatch(/Noor.*Tokyo/);
  expect(await owner.read('/trips')).toEqual([trip]);
  expect(await owner.read('/companions')).toEqual([baby]);
});

test("another account's companion cannot travel", async () => {
  const { id } = await (await api.signUp()).addCompanion('Stranger');
  await owner.post('/trips', { ...TOKYO, companionIds: [id] }).expect(404);
  expect(await owner.read('/trips')).toEqual([]);
});

test('an account holds 100 companions, and a trip 30', async () => {
  const rows = await api.db.companion.createManyAndReturn({
    data: Array(100).fill({ ownerId: owner.id, name: 'Cousin' }),
  });
  expect((await owner.post('/companions', { name: 'One more' }).expect(409)).body.message).toMatch(
    /100 companions/,
  );
  const ids = rows.map(row => row.id);
  await owner.post('/trips', { ...TOKYO, companionIds: ids.slice(0, 31) }).expect(400);
  expect((await owner.addTrip({ companionIds: ids.slice(0, 30) })).travellers).toHaveLength(30);
});

describe('with one trip departed and one ahead', () => {
  let ada, departed, ahead;
  beforeEach(async () => {
    ada = await owner.addCompanion('Ada', '2015-06-10');
    departed = await owner.addTrip({ ...week('2027-01-05'), companionIds: [ada.id] });
    ahead = await owner.addTrip({ companionIds: [ada.id] });
    // Read once, so that a stale cached reply would show.
    expect([await agesOf(departed), await agesOf(ahead)]).toEqual([[11], [12]]);
  });

  test('a new name shows on both, and keeps the birth date', async () => {
    const { body } = await owner.patch(`/companions/${ada.id}`, { name: 'Adaline' }).expect(200);
    expect(body.birthDate).toBe('2015-06-10');
    expect([...(await travellersOf(departed)), ...(await travellersOf(ahead))]).toMatchObject([
      { name: 'Adaline' },
      { name: 'Adaline' },
    ]);
  });

  test("a new birth date changes only the trip ahead, until the other's start moves", async () => {
    await owner.patch(`/companions/${ada.id}`, { birthDate: '2017-06-10' }).expect(200);
    await owner
      .patch(`/trips/${departed.id}`, { name: 'Renamed', companionIds: [ada.id] })
      .expect(200);
    expect([await agesOf(departed), await agesOf(ahead)]).toEqual([[11], [10]]);
    await owner.patch(`/trips/${departed.id}`, { startDate: '2027-01-04' }).expect(200);
    expect(await agesOf(departed)).toEqual([9]);
  });

  test('clearing the birth date makes an adult', async () => {
    await owner.patch(`/companions/${ada.id}`, { birthDate: null }).expect(200);
    expect(await travellersOf(ahead)).toMatchObject([{ ageAtDeparture: null, isChild: false }]);
  });

  test('moving the start over a birthday changes the age', async () => {
    await owner.patch(`/trips/${ahead.id}`, { startDate: '2027-06-09' }).expect(200);
    expect(await agesOf(ahead)).toEqual([11]);
  });

  test('a deleted companion stays on the departed trip, through later edits too', async () => {
    await owner.delete(`/companions/${ada.id}`).expect(204);
    const remembered = [{ companionId: null, name: 'Ada', ageAtDeparture: 11, isChild: true }];
    expect([await travellersOf(departed), await travellersOf(ahead)]).toEqual([remembered, []]);
    await owner
      .patch(`/trips/${departed.id}`, { startDate: '2027-01-03', companionIds: [] })
      .expect(200);
    expect(await travellersOf(departed)).toEqual(remembered);
  });

  test.each([
    ['2027-06-09T22:59:59Z', 0],
    ['2027-06-09T23:00:00Z', 1],
  ])('deleted at %s, %i traveller stays on a trip leaving at 23:00Z', async (now, count) => {
    api.clock.set(now);
    await owner.delete(`/companions/${ada.id}`).expect(204);
    expect(await travellersOf(ahead)).toHaveLength(count);
  });
});
