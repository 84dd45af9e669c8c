import fc from 'fast-check';
import moment from 'moment-timezone';
import { addDays, tripMoments } from '../time';
import { isDue, isUpcoming, reminderSchema, REMINDERS_OFF, tripReminders } from '.';

const ALL = { d30: true, d7: true, d1: true, departMorning: true, dailyNudge: true };
const PARIS = {
  id: 'trip',
  name: 'Easter',
  destinationCity: 'Paris',
  startDate: '2027-03-29',
  endDate: '2027-03-31',
  timeZone: 'Europe/Paris',
  homeTimeZone: null as string | null,
  departTime: '08:00',
  returnTime: '18:00',
};
const ORLANDO = {
  ...PARIS,
  destinationCity: 'Orlando',
  startDate: '2027-07-20',
  endDate: '2027-07-21',
  timeZone: 'America/New_York',
  homeTimeZone: 'Europe/London',
  departTime: '06:00',
};
const TOKYO_FROM_NEW_YORK = {
  ...PARIS,
  destinationCity: 'Tokyo',
  startDate: '2027-06-11',
  endDate: '2027-06-12',
  timeZone: 'Asia/Tokyo',
  homeTimeZone: 'America/New_York',
};

const only = (kind, trip) => tripReminders(trip, { ...REMINDERS_OFF, [kind]: true })[0];
const day = (date, title) => ({
  date,
  slots: [
    { part: 'afternoon', title: 'Nap' },
    { part: 'morning', title },
  ],
});

test("times are in the trip's zone, across a clock change", () => {
  const reminders = tripReminders(PARIS, { ...ALL, dailyNudge: false });
  expect(reminders.map(({ kind, at, body }) => [kind, at, body])).toEqual([
    ['d30', '2027-02-27T08:00:00.000Z', '30 days until you leave for Paris.'],
    ['d7', '2027-03-22T08:00:00.000Z', '7 days until you leave for Paris.'],
    ['d1', '2027-03-28T07:00:00.000Z', 'You leave for Paris tomorrow.'],
    ['departMorning', '2027-03-29T05:00:00.000Z', "Today's the day: you leave for Paris."],
  ]);
});

test('the departure reminder moves to 07:00 at home when it would come after take-off', () => {
  expect(only('departMorning', ORLANDO).at).toBe('2027-07-20T06:00:00.000Z');
});

test('that morning at home can be the day before the start date', () => {
  const { at } = only('departMorning', { ...TOKYO_FROM_NEW_YORK, departTime: '00:00' });
  expect(at).toBe('2027-06-10T11:00:00.000Z');
});

test('when no 07:00 is early enough, it says that the trip has begun', () => {
  expect(only('departMorning', { ...ORLANDO, homeTimeZone: null })).toMatchObject({
    at: '2027-07-20T11:00:00.000Z',
    body: 'Your trip to Orlando has begun.',
  });
});

test('the words count midnights at home, as the widget does', () => {
  const trip = { ...TOKYO_FROM_NEW_YORK, departTime: '20:00' };
  expect(only('d1', trip).body).toBe('2 days until you leave for Tokyo.');
  expect(only('departMorning', trip).body).toBe('You leave for Tokyo tomorrow.');
});

test("nudges list the morning slot, and the first shares the departure's notification", () => {
  const days = [day('2027-03-29', 'Eurostar'), day('2027-03-30', 'Louvre'), day('2027-03-31', '')];
  const reminders = tripReminders(PARIS, ALL, days).slice(3);
  expect(reminders.map(({ kind, title, body }) => [kind, title, body])).toEqual([
    ['departMorning', 'Easter', "Today's the day: you leave for Paris. Morning: Eurostar"],
    ['dailyNudge', 'Easter', 'Day 2 in Paris. Morning: Louvre'],
    ['dailyNudge', 'Easter', 'Day 3 in Paris. Nothing is planned for the morning yet.'],
  ]);
});

test('the first nudge stands alone when the departure reminder goes earlier', () => {
  const kinds = tripReminders(ORLANDO, ALL).map(reminder => reminder.kind);
  expect(kinds.slice(3)).toEqual(['departMorning', 'dailyNudge', 'dailyNudge']);
});

test('a nudge makes no claim about a plan that is not at hand', () => {
  expect(only('dailyNudge', PARIS).body).toBe('Day 1 in Paris.');
});

test('an id outlives a new name, time or zone, but not new dates', () => {
  const { id } = only('d7', PARIS);
  const edited = { ...PARIS, name: 'Spring', departTime: '15:00', timeZone: 'Europe/London' };
  expect(only('d7', edited).id).toBe(id);
  expect(only('d7', { ...PARIS, startDate: '2027-03-30' }).id).not.toBe(id);
});

test.each([
  ['d1', '2027-03-28T06:59:59Z', true, false],
  ['d1', '2027-03-28T07:00:00Z', false, true],
  ['d1', '2027-03-28T21:59:59Z', false, true],
  ['d1', '2027-03-28T22:00:00Z', false, false],
  ['departMorning', '2027-03-29T05:59:59Z', false, true],
  ['departMorning', '2027-03-29T06:00:00Z', false, false],
])('%s at %s: upcoming %s, due %s', (kind, now, upcoming, due) => {
  const reminder = only(kind, PARIS);
  const nowMs = Date.parse(now);
  expect([isUpcoming(reminder, nowMs), isDue(reminder, nowMs)]).toEqual([upcoming, due]);
});

test('in any zones, reminders are distinct, ordered, on the hour promised and true for a while', () => {
  const zone = fc.constantFrom(...moment.tz.names());
  const trips = fc
    .record({
      offset: fc.integer({ min: 0, max: 1500 }),
      length: fc.integer({ min: 2, max: 30 }),
      hour: fc.integer({ min: 0, max: 23 }),
      timeZone: zone,
      homeTimeZone: fc.option(zone),
    })
    .map(({ offset, length, hour, ...zones }) => ({
      ...PARIS,
      ...zones,
      length,
      startDate: addDays('2027-01-01', offset),
      endDate: addDays('2027-01-01', offset + length - 1),
      departTime: `${String(hour).padStart(2, '0')}:00`,
    }));
  fc.assert(
    fc.property(trips, trip => {
      const reminders = reminderSchema.array().parse(tripReminders(trip, ALL));
      const times = reminders.map(reminder => reminder.at);
      const local = (at, zoneName = trip.timeZone) => moment.tz(at, zoneName).format('HH:mm');

      expect(new Set(reminders.map(reminder => reminder.id)).size).toBe(reminders.length);
      expect(times).toEqual([...times].sort());
      expect(reminders.every(reminder => isDue(reminder, Date.parse(reminder.at)))).toBe(true);
      for (const days of [30, 7, 1]) {
        const expected = moment.tz(`${trip.startDate} 09:00`, trip.timeZone).subtract(days, 'days');
        expect(reminders.find(({ kind }) => kind === `d${days}`)?.at).toBe(expected.toISOString());
      }
      const mornings = times.filter(at => local(at) === '07:00');
      expect(new Set(mornings).size).toBeGreaterThanOrEqual(trip.length);

      const departure = reminders.find(({ kind }) => kind === 'departMorning')!;
      const { departureMs } = tripMoments(trip);
      if (local(departureMs, trip.homeTimeZone ?? trip.timeZone) > '07:00') {
        expect(Date.parse(departure.expiresAt)).toBeLessThanOrEqual(departureMs);
      }
    }),
    { seed: 8, numRuns: 300 },
  );
});
