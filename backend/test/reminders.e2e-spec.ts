import { DAY_MS, REMINDERS_OFF, reminderSchema, reminderSettingsSchema } from '@countdown/core';
import { DeviceQueue } from '../src/reminders/device-queue';
import { DispatchJob, LEASE_MS } from '../src/reminders/dispatch.job';
import { useApi } from './support/api';
import type { Owner } from './support/client';

const ALL = { d30: true, d7: true, d1: true, departMorning: true, dailyNudge: true };
const PARIS = {
  name: 'Easter',
  destinationCity: 'Paris',
  countryCode: 'FR',
  startDate: '2027-03-29',
  endDate: '2027-03-30',
  timeZone: 'Europe/Paris',
};
const WEEK_BEFORE = '2027-03-22T08:00:00Z';

const api = useApi();
let owner: Owner;
let path: string;
let tripId: string;

const register = (installId: string, who = owner) =>
  who.post('/devices', { installId, pushToken: 'local', platform: 'ios' }).expect(201);
const collect = (installId = 'phone', who = owner) => who.read(`/devices/${installId}/messages`);
const bodies = async () => (await collect()).map(message => message.body);
const set = async (switches: object) =>
  (await owner.put(`${path}/reminders`, switches).expect(200)).body;
const rowTimes = async () =>
  (await api.db.reminder.findMany({ where: { tripId }, orderBy: { at: 'asc' } })).map(row =>
    row.at.toISOString(),
  );
function dispatchAt(instant: string) {
  api.clock.set(instant);
  return api.app.get(DispatchJob).run();
}

// The tests run the job themselves.
beforeAll(() => api.app.get(DispatchJob).onModuleDestroy());
beforeEach(async () => {
  owner = await api.signUp();
  tripId = (await owner.addTrip(PARIS)).id;
  path = `/trips/${tripId}`;
  await register('phone');
});
afterEach(() => jest.restoreAllMocks());

describe('the schedule', () => {
  test('starts with every switch off', async () => {
    expect(await owner.read(`${path}/reminders`)).toEqual({ ...REMINDERS_OFF, schedule: [] });
  });

  test("is in the trip's zone, and is what the rows hold", async () => {
    const { schedule } = reminderSettingsSchema.strict().parse(await set(ALL));
    expect(schedule.map(({ kind, at }) => `${kind} ${at}`)).toEqual([
      'd30 2027-02-27T08:00:00.000Z',
      'd7 2027-03-22T08:00:00.000Z',
      'd1 2027-03-28T07:00:00.000Z',
      'departMorning 2027-03-29T05:00:00.000Z',
      'dailyNudge 2027-03-30T05:00:00.000Z',
    ]);
    expect(await rowTimes()).toEqual(schedule.map(({ at }) => at));
  });

  test('skips what has passed, even by a minute', async () => {
    api.clock.set('2027-03-22T08:01:00Z');
    expect((await set(ALL)).schedule[0].kind).toBe('d1');
    await dispatchAt('2027-03-22T08:02:00Z');
    expect(await collect()).toEqual([]);
  });

  test('keeps the switches that a change leaves out', async () => {
    await set({ d30: true, d7: true });
    expect(await set({ d30: false })).toMatchObject({ d30: false, d7: true });
    expect(await rowTimes()).toEqual(['2027-03-22T08:00:00.000Z']);
    expect(await owner.read('/reminders')).toEqual([{ ...REMINDERS_OFF, tripId, d7: true }]);
    await set({ d7: false });
    expect(await rowTimes()).toEqual([]);
  });

  test.each([
    [{ startDate: '2027-03-30' }, '2027-03-30T05:00:00.000Z'],
    [{ timeZone: 'Asia/Tokyo' }, '2027-03-28T22:00:00.000Z'],
    [{ departTime: '06:00', homeTimeZone: 'Asia/Dubai' }, '2027-03-29T03:00:00.000Z'],
  ])('follows a change of %j', async (change, at) => {
    await set({ departMorning: true });
    await owner.patch(path, change).expect(200);
    expect(await rowTimes()).toEqual([at]);
  });

  test('goes with its trip', async () => {
    await set(ALL);
    await dispatchAt(WEEK_BEFORE);
    await owner.delete(path).expect(204);
    expect([await rowTimes(), await collect(), await owner.read('/reminders')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test("is its owner's alone, and takes only booleans", async () => {
    const stranger = await api.signUp();
    await stranger.get(`${path}/reminders`).expect(404);
    await stranger.put(`${path}/reminders`, ALL).expect(404);
    const { body } = await owner.put(`${path}/reminders`, { d7: 'yes' }).expect(400);
    expect(body.fields).toEqual({ d7: 'Send true or false.' });
  });
});

describe('sending', () => {
  beforeEach(() => set(ALL));

  test("reaches each of the owner's installs once, on time, and no one else's", async () => {
    const stranger = await api.signUp();
    await register('phone', stranger);
    await register('tablet');
    await dispatchAt('2027-03-22T07:59:59Z');
    expect(await collect()).toEqual([]);

    await dispatchAt(WEEK_BEFORE);
    await dispatchAt(WEEK_BEFORE);

    const messages = await collect();
    expect(reminderSchema.strict().array().parse(messages)).toMatchObject([
      { tripId, kind: 'd7', title: 'Easter', body: '7 days until you leave for Paris.' },
    ]);
    expect(await collect('tablet')).toEqual(messages);
    expect(await collect('phone', stranger)).toEqual([]);
  });

  test("gives a nudge the morning slot's current title", async () => {
    const { days } = await owner.read(`${path}/plan`);
    const edit = (title: string) =>
      owner.patch(`${path}/slots/${days[1].slots[0].id}`, { title }).expect(200);
    await edit('Fish & <chips>');
    await dispatchAt('2027-03-30T05:00:00Z');
    expect(await bodies()).toEqual(['Day 2 in Paris. Morning: Fish & <chips>']);
    await edit('Louvre');
    expect(await bodies()).toEqual(['Day 2 in Paris. Morning: Louvre']);
  });

  test('after an outage, sends only what is still true', async () => {
    const send = jest.spyOn(api.app.get(DeviceQueue), 'send');
    await dispatchAt('2027-03-28T15:00:00Z');
    const sent = send.mock.calls.flatMap(([due]) => due).filter(due => due.userId === owner.id);
    expect(sent.map(({ reminder }) => reminder.kind)).toEqual(['d1']);
    expect(await rowTimes()).toHaveLength(2);
  });

  test('loses none to an edit made while it is due', async () => {
    api.clock.set(WEEK_BEFORE);
    await owner.patch(path, { name: 'Spring' }).expect(200);
    await dispatchAt(WEEK_BEFORE);
    expect(await collect()).toMatchObject([{ kind: 'd7', title: 'Spring' }]);
  });

  test('withdraws a queued reminder when the dates move, and sends the new one', async () => {
    await dispatchAt(WEEK_BEFORE);
    const [first] = await collect();
    await owner.patch(path, { startDate: '2027-03-30' }).expect(200);
    expect(await collect()).toEqual([]);
    await dispatchAt('2027-03-23T08:00:00Z');
    expect(await collect()).toEqual([expect.not.objectContaining({ id: first.id })]);
  });

  test('tries again when the lease of a failed send ends', async () => {
    await api.db.reminder.deleteMany({ where: { tripId: { not: tripId } } });
    jest.spyOn(api.app.get(DeviceQueue), 'send').mockRejectedValueOnce(new Error('down'));
    await expect(dispatchAt(WEEK_BEFORE)).rejects.toThrow('down');
    await dispatchAt(WEEK_BEFORE);
    expect(await collect()).toEqual([]);
    api.clock.advance(LEASE_MS);
    await api.app.get(DispatchJob).run();
    expect(await collect()).toHaveLength(1);
  });

  test('queues once a reminder that was sent just before a crash', async () => {
    const [row] = await api.db.reminder.findMany({ where: { tripId, at: WEEK_BEFORE } });
    await dispatchAt(WEEK_BEFORE);
    await api.db.reminder.create({ data: { ...row, leasedUntil: WEEK_BEFORE } });
    await dispatchAt(WEEK_BEFORE);
    expect(await collect()).toHaveLength(1);
    expect(await rowTimes()).toHaveLength(3);
  });

  test('waits for a reminder that newer zone rules have put later than its row', async () => {
    const early = '2027-03-22T07:00:00Z';
    await api.db.reminder.updateMany({ where: { tripId, at: WEEK_BEFORE }, data: { at: early } });
    await dispatchAt(early);
    await dispatchAt(WEEK_BEFORE);
    expect(await collect()).toHaveLength(1);
  });

  test('stops offering a reminder at midnight, and later forgets it', async () => {
    await dispatchAt(WEEK_BEFORE);
    api.clock.set('2027-03-22T23:00:00Z');
    expect(await collect()).toEqual([]);
    api.clock.advance(3 * DAY_MS);
    await api.app.get(DeviceQueue).removeExpired();
    expect(await api.db.deviceMessage.count({ where: { tripId } })).toBe(0);
  });
});

describe('devices', () => {
  test('registering again keeps the queue, and signing out removes it', async () => {
    await set(ALL);
    await dispatchAt(WEEK_BEFORE);
    await register('phone');
    await (await api.signUp()).delete('/devices/phone').expect(204);
    expect(await collect()).toHaveLength(1);
    await owner.delete('/devices/phone').expect(204);
    await owner.get('/devices/phone/messages').expect(404);
  });

  test('the twenty-first replaces the one longest unheard from', async () => {
    api.clock.advance(DAY_MS);
    for (let install = 0; install < 20; install++) {
      await register(`install-${install}`);
    }
    await owner.get('/devices/phone/messages').expect(404);
    expect(await api.db.device.count({ where: { userId: owner.id } })).toBe(20);
  });

  test('a malformed install id is refused', async () => {
    await owner.get('/devices/%00/messages').expect(400);
  });
});
