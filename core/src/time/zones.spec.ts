import { execFileSync } from 'node:child_process';
import { Instant, LocalDate, LocalDateTime, ZoneId, ZoneRulesProvider } from '@js-joda/core';
import '@js-joda/timezone/dist/js-joda-timezone-empty';
import fc from 'fast-check';
import moment from 'moment-timezone';
import rules from 'moment-timezone/data/packed/latest.json';
import { clockChangeNotes, fromHomeTime } from '../trip/departure';
import { addDays, MINUTE_MS, tripDates } from './calendar';
import { dateFormats } from './formats';
import { tripMoments } from './moments';
import { instantOf, wallClockAt, zoneRules, zoneSpelling } from './zones';

// js-joda unpacks the same release of the rules by itself, and resolves times as java.time does.
ZoneRulesProvider.loadTzdbData(rules);

const ZONES = moment.tz.names();
const formats = dateFormats('en-GB');
// The last offset with seconds in it ended in 1972. js-joda rounds some of those down a second.
const [FIRST_MS, LAST_MS] = [Date.UTC(1973, 0), Date.UTC(2100, 10, 30)];

const local = ({ date, time }) => LocalDateTime.parse(`${date}T${time}`);
const oracleInstant = (wall, zone) =>
  local(wall).atZone(ZoneId.of(zone)).toInstant().toEpochMilli();
const split = text => ({ date: text.slice(0, 10), time: text.slice(11, 16) });
const oracleWall = (ms, zone) =>
  split(LocalDateTime.ofInstant(Instant.ofEpochMilli(ms), ZoneId.of(zone)).toString());

/** Wall times from 1973 to 2100, and as often within two hours of a clock change. */
function wallTimes(zone) {
  const anywhere = fc
    .integer({ min: FIRST_MS / MINUTE_MS, max: LAST_MS / MINUTE_MS })
    .map(minutes => split(new Date(minutes * MINUTE_MS).toISOString()));
  const changes = zoneRules(zone).untils.filter(ms => ms > FIRST_MS && ms < LAST_MS);
  if (changes.length === 0) {
    return anywhere;
  }
  const nearChange = fc
    .tuple(fc.constantFrom(...changes), fc.integer({ min: -8, max: 8 }))
    .map(([ms, quarters]) =>
      split(
        local(oracleWall(ms, zone))
          .plusMinutes(15 * quarters)
          .toString(),
      ),
    );
  return fc.oneof(anywhere, nearChange);
}

function inEveryZone(numRuns, propertyIn) {
  ZONES.forEach((zone, seed) => {
    try {
      fc.assert(propertyIn(zone), { seed, numRuns });
    } catch (cause) {
      throw new Error(`In ${zone}: ${cause.message}`, { cause });
    }
  });
}

const journeyAt = (wall, timeZone, homeTimeZone = 'UTC') => ({
  startDate: wall.date,
  departTime: wall.time,
  endDate: '2100-12-31',
  returnTime: '12:00',
  timeZone,
  homeTimeZone,
  place: 'There',
});

describe('in every zone', () => {
  it('moments and wall clocks agree with js-joda', () => {
    expect(ZONES.length).toBeGreaterThan(590);
    inEveryZone(30, zone =>
      fc.property(wallTimes(zone), wall => {
        const { departureMs } = tripMoments(journeyAt(wall, zone));
        return (
          departureMs === oracleInstant(wall, zone) &&
          JSON.stringify(wallClockAt(departureMs, zone)) ===
            JSON.stringify(oracleWall(departureMs, zone))
        );
      }),
    );
  });

  it('moments from 1900 to 1972 agree with js-joda to the second', () => {
    const early = fc.date({
      min: new Date('1900-01-01'),
      max: new Date(FIRST_MS),
      noInvalidDate: true,
    });
    inEveryZone(5, zone =>
      fc.property(
        early.map(date => split(date.toISOString())),
        wall => Math.abs(instantOf(wall.date, wall.time, zone) - oracleInstant(wall, zone)) <= 1000,
      ),
    );
  });

  it('a note is given for exactly the times that js-joda finds skipped or repeated', () => {
    const seen = [0, 0, 0];
    inEveryZone(20, zone =>
      fc.property(wallTimes(zone), wall => {
        const occurrences = ZoneId.of(zone).rules().validOffsets(local(wall)).length;
        const [note = ''] = clockChangeNotes(journeyAt(wall, zone), formats);
        seen[occurrences]++;
        return [/is skipped/, /^$/, /comes twice/][occurrences].test(note);
      }),
    );
    expect(Math.min(...seen)).toBeGreaterThan(100);
  });

  it('home time keeps its instant, or the person is told why not', () => {
    inEveryZone(10, zone =>
      fc.property(wallTimes(zone), fc.constantFrom(...ZONES), fc.boolean(), (wall, home, later) => {
        const there = local(wall).atZone(ZoneId.of(zone));
        const ms = (later ? there.withLaterOffsetAtOverlap() : there).toInstant().toEpochMilli();
        const typed = oracleWall(ms, home);
        const { schedule, notes } = fromHomeTime(typed, journeyAt(wall, zone, home), [], formats);
        const stored = instantOf(schedule.startDate, schedule.departTime, zone);
        return stored === oracleInstant(typed, home) || notes.join().includes('There go back');
      }),
    );
  });

  it('days never repeat or go missing, whatever the clocks do', () => {
    inEveryZone(5, zone =>
      fc.property(wallTimes(zone), fc.integer({ min: 1, max: 30 }), ({ date }, length) => {
        const startDate = addDays(date, -Math.floor(length / 2));
        const expected = Array.from({ length }, (_, day) =>
          LocalDate.parse(startDate).plusDays(day).toString(),
        );
        return tripDates({ startDate, endDate: expected.at(-1) }).join() === expected.join();
      }),
    );
  });
});

it("gives the same results whatever the process's own zone", () => {
  // Jest cannot change its own zone, so each one gets a process.
  const script = `
    const core = require('./src');
    const formats = core.dateFormats('en-GB');
    const people = [{ name: 'Mia', birthDate: '2015-03-28' }];
    const results = ${JSON.stringify(ZONES)}.map(timeZone => {
      const trip = { startDate: '2027-03-28', endDate: '2027-04-05', departTime: '01:30', returnTime: '02:30', timeZone, homeTimeZone: 'Europe/London', place: 'There' };
      return [
        core.tripMoments(trip), core.tripDates(trip), core.bothClocks(trip, formats),
        core.fromHomeTime({ date: '2027-03-28', time: '00:10' }, trip, people, formats),
        core.travellerNotes(people, trip, '2027-01-01', formats), core.offsetsInWords(timeZone, trip),
      ];
    });
    const digest = require('node:crypto').hash('sha1', JSON.stringify(results));
    console.log(JSON.stringify([new Date(2027, 0).getTimezoneOffset(), digest]));`;
  const runs = ['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'].map(TZ =>
    JSON.parse(
      execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
        cwd: `${__dirname}/../..`,
        env: { ...process.env, TZ },
      }),
    ),
  );
  expect(new Set(runs.map(([offset]) => offset)).size).toBe(3);
  expect(new Set(runs.map(([, digest]) => digest)).size).toBe(1);
});

it('takes old names and any letter case, and nothing else', () => {
  const typed = ['asia/calcutta', ' EUROPE/PARIS ', 'Europe_London', 'constructor', 'Mars/Olympus'];
  expect(typed.map(zoneSpelling)).toEqual(['Asia/Calcutta', 'Europe/Paris', null, null, null]);
});

it('has five days, each once, in New York from 5 to 9 November 2027', () => {
  expect(tripDates({ startDate: '2027-11-05', endDate: '2027-11-09' })).toEqual(
    [5, 6, 7, 8, 9].map(day => `2027-11-0${day}`),
  );
});
