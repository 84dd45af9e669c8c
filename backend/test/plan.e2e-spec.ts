import { planSchema } from '@countdown/core';
import { useApi } from './support/api';
import type { Owner } from './support/client';

const api = useApi();
let owner: Owner;
let path: string;
beforeEach(async () => {
  owner = await api.signUp();
  path = `/trips/${(await owner.addTrip()).id}`;
});

const days = async () => (await owner.read(`${path}/plan`)).days;
const edit = (slot: { id: string }, body: object) => owner.patch(`${path}/slots/${slot.id}`, body);
const writeOn = async (day: number, title: string) =>
  (await edit((await days())[day].slots[0], { title }).expect(200)).body;
const mornings = async () =>
  (await days()).map(day => `${day.index} ${day.date} ${day.slots[0].title}`.trim());

test('a new trip has each of its days once, across a clock change, with three empty slots', async () => {
  const trip = await owner.addTrip({
    startDate: '2027-11-05',
    endDate: '2027-11-09',
    timeZone: 'America/New_York',
  });
  const plan = await owner.read(`/trips/${trip.id}/plan`);
  expect(planSchema.parse(plan)).toEqual(plan);
  expect(plan.days.map(day => day.date)).toEqual(
    ['05', '06', '07', '08', '09'].map(day => `2027-11-${day}`),
  );
  for (const day of plan.days) {
    expect(day.slots).toMatchObject(
      ['morning', 'afternoon', 'evening'].map(part => ({ part, title: '', notes: '' })),
    );
  }
});

describe('editing a slot', () => {
  test('keeps text as typed, marks it manual, and leaves the other field', async () => {
    const slot = await writeOn(0, ' 東京タワー & <chips> ');
    const { body } = await edit(slot, {
      notes: "'); DROP TABLE; 👨‍👩‍👧",
      baseVersion: slot.version,
    }).expect(200);
    expect(body).toMatchObject({
      title: '東京タワー & <chips>',
      notes: "'); DROP TABLE; 👨‍👩‍👧",
      source: 'manual',
      version: 2,
    });
    expect((await days())[0].slots[0]).toEqual(body);
  });

  test('counts an emoji as one character', async () => {
    const slot = await writeOn(0, '👨‍👩‍👧'.repeat(80));
    expect((await edit(slot, { title: 'x'.repeat(81) }).expect(400)).body.fields).toHaveProperty(
      'title',
    );
  });

  test('from an old version is a clash that carries the current slot', async () => {
    const slot = await writeOn(0, 'Zoo');
    const { body } = await edit(slot, { title: 'Museum', baseVersion: 0 }).expect(409);
    expect(body).toEqual({ code: 'slot_changed', message: expect.any(String), slot });
  });

  test('can be replayed', async () => {
    const slot = await writeOn(0, 'Zoo');
    expect((await edit(slot, { title: 'Zoo', baseVersion: 0 }).expect(200)).body).toEqual(slot);
  });

  test('from one version on many devices lets exactly one through', async () => {
    const [slot] = (await days())[0].slots;
    const replies = await Promise.all(
      [...'abcdefgh'].map(title => edit(slot, { title, baseVersion: 0 })),
    );
    expect(replies.filter(reply => reply.ok).map(reply => reply.body)).toEqual([
      (await days())[0].slots[0],
    ]);
  });

  test("cannot reach another trip's slot", async () => {
    const other = await owner.addTrip();
    await edit((await owner.read(`/trips/${other.id}/plan`)).days[0].slots[0], {
      title: 'Zoo',
    }).expect(404);
  });
});

describe('changing the dates', () => {
  const move = (startDate: string, endDate: string, more = {}) =>
    owner.patch(path, { startDate, endDate, ...more });

  test('to another month takes the plan along, slot ids and all', async () => {
    const zoo = await writeOn(1, 'Zoo');
    await move('2027-07-01', '2027-07-05').expect(200);
    expect((await days())[1]).toMatchObject({ date: '2027-07-02', slots: [zoo, {}, {}] });
  });

  test('to start earlier leaves slots on their dates', async () => {
    await writeOn(1, 'Zoo');
    await move('2027-06-09', '2027-06-11').expect(200);
    expect(await mornings()).toEqual(['0 2027-06-09', '1 2027-06-10', '2 2027-06-11 Zoo']);
    expect((await days())[0].slots).toHaveLength(3);
  });

  test('drops hand-written days only when confirmed, and otherwise changes nothing', async () => {
    const zoo = await writeOn(4, 'Zoo');
    const before = [await owner.read(path), await days()];
    const { body } = await move('2027-06-10', '2027-06-11', { name: 'Shorter' }).expect(409);
    expect(body).toMatchObject({ code: 'drops_days', dates: ['2027-06-14'] });
    expect([await owner.read(path), await days()]).toEqual(before);

    await move('2027-06-10', '2027-06-11', { confirmDropDays: true }).expect(200);
    expect(await mornings()).toEqual(['0 2027-06-10', '1 2027-06-11']);
    await edit(zoo, { title: 'Aquarium' }).expect(404);
  });

  test('drops a day emptied by hand without asking', async () => {
    await writeOn(4, 'Zoo');
    await writeOn(4, '');
    await move('2027-06-10', '2027-06-11').expect(200);
  });

  test('from several devices at once leaves a plan that fits the trip', async () => {
    await Promise.all(
      [1, 2, 3, 4, 5, 6].map(month =>
        move(`2028-0${month}-01`, `2028-0${month}-0${month + 1}`).expect(200),
      ),
    );
    const trip = await owner.read(path);
    const plan = await days();
    expect([plan[0].date, plan.at(-1).date, plan.length]).toEqual([
      trip.startDate,
      trip.endDate,
      Number(trip.endDate.slice(8)),
    ]);
  });
});
