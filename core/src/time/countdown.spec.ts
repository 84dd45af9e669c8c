import fc from 'fast-check';
import moment from 'moment-timezone';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './calendar';
import { nearestTrip, phaseAt, progressAt, sleepsLeft, timeLeft, tripDayAt } from './countdown';
import { tripMoments } from './moments';
import { instantOf } from './zones';

function trip(timeZone, startDate, endDate, more = {}) {
  const fields = {
    timeZone,
    startDate,
    endDate,
    departTime: '08:00',
    returnTime: '18:00',
    ...more,
  };
  return { ...fields, ...tripMoments(fields) };
}
const shown = (counted, nowMs) => {
  const { days, hours, minutes } = timeLeft(counted, nowMs);
  return [days, hours, minutes];
};

test.each([
  ['a count of days is not one short', '2027-12-25', '2027-12-23', '12:00', [1, 20, 0], 2],
  ['the day before', '2027-12-25', '2027-12-24', '07:00', [1, 1, 0], 1],
  ['the spring clock change', '2027-03-28', '2027-03-27', '08:00', [0, 23, 0], 1],
  ['the autumn clock change', '2027-10-31', '2027-10-30', '08:00', [1, 1, 0], 1],
])('%s', (_, start, date, time, figures, sleeps) => {
  const london = trip('Europe/London', start, addDays(start, 5));
  const now = instantOf(date, time, 'Europe/London');
  expect(shown(london, now)).toEqual(figures);
  expect(sleepsLeft(london, now)).toBe(sleeps);
});

test("the device's zone plays no part", () => {
  const tokyo = trip('Asia/Tokyo', '2027-06-10', '2027-06-17');
  const now = instantOf('2027-06-09', '18:00', 'America/New_York');
  expect([phaseAt(tokyo, now), shown(tokyo, now)]).toEqual(['before', [0, 1, 0]]);
  const later = now + HOUR_MS;
  expect([phaseAt(tokyo, later), shown(tokyo, later)]).toEqual(['during', [7, 10, 0]]);
  expect(tripDayAt(tokyo, later)).toBe(1);
});

test('sleeps are midnights at home before departure', () => {
  const home = 'America/New_York';
  const tokyo = trip('Asia/Tokyo', '2027-06-11', '2027-06-18', {
    departTime: '00:00',
    homeTimeZone: home,
  });
  const sleepsAt = (date, time) => sleepsLeft(tokyo, instantOf(date, time, home));
  expect([sleepsAt('2027-06-08', '00:00'), sleepsAt('2027-06-08', '23:59')]).toEqual([2, 2]);
  expect([sleepsAt('2027-06-09', '00:00'), sleepsAt('2027-06-10', '00:00')]).toEqual([1, 0]);
});

test('the nearest trip is the one underway that ends first, else the next to leave', () => {
  const long = trip('UTC', '2027-06-01', '2027-06-30');
  const short = trip('UTC', '2027-06-10', '2027-06-12');
  const nearestOn = date => nearestTrip([short, long], Date.parse(date));
  expect(
    ['2027-05-01', '2027-06-09', '2027-06-11', '2027-06-13', '2027-07-01'].map(nearestOn),
  ).toEqual([long, long, short, long, null]);
});

test('progress fills towards departure, then again across the stay', () => {
  const saved = {
    ...trip('UTC', '2027-06-11', '2027-06-15', { returnTime: '08:00' }),
    createdAt: '2027-06-01T08:00:00Z',
  };
  const at = iso => progressAt(saved, Date.parse(iso));
  expect(
    ['2027-05-01', '2027-06-06T08:00Z', '2027-06-11T08:00Z', '2027-06-12T08:00Z', '2028-01-01'].map(
      at,
    ),
  ).toEqual([0, 0.5, 0, 0.25, 1]);
});

const anyZone = fc.constantFrom(...moment.tz.names());
const anyTrip = fc
  .tuple(anyZone, anyZone, fc.integer({ min: 0, max: 20_000 }), fc.integer({ min: 1, max: 29 }))
  .map(([zone, homeTimeZone, day, nights]) =>
    trip(zone, addDays('2026-01-01', day), addDays('2026-01-01', day + nights), { homeTimeZone }),
  );
const seeded = { seed: 2027, numRuns: 2000 };

test('the figures add up to the time to the moment, and are never negative', () => {
  fc.assert(
    fc.property(anyTrip, fc.integer({ min: -400 * DAY_MS, max: 40 * DAY_MS }), (counted, shift) => {
      const now = counted.departureMs + shift;
      const { days, hours, minutes, seconds } = timeLeft(counted, now);
      const total = days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
      const target = [counted.departureMs, counted.returnMs].find(ms => ms > now) ?? now;
      expect(Math.min(days, hours, minutes, seconds)).toBeGreaterThanOrEqual(0);
      expect(hours < 24 && minutes < 60 && seconds < 60).toBe(true);
      expect(total).toBe(Math.floor((target - now) / SECOND_MS) * SECOND_MS);
      expect(Math.abs(sleepsLeft(counted, now) - days)).toBeLessThanOrEqual(2);
    }),
    seeded,
  );
});

test('each phase begins at its very instant', () => {
  fc.assert(
    fc.property(anyTrip, counted => {
      const { departureMs, returnMs } = counted;
      const phases = [departureMs - 1, departureMs, returnMs - 1, returnMs].map(ms =>
        phaseAt(counted, ms),
      );
      expect(phases).toEqual(['before', 'during', 'during', 'after']);
    }),
    seeded,
  );
});
