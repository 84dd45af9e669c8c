import { dateFormats } from '../time/formats';
import { bothClocks, clockChangeNotes, fromHomeTime, journeyInBrief } from './departure';

const formats = { ...dateFormats('en-GB'), day: date => date.slice(5) };
const orlando = {
  startDate: '2027-07-20',
  endDate: '2027-07-30',
  departTime: '11:00',
  returnTime: '18:00',
  timeZone: 'America/New_York',
  homeTimeZone: 'Europe/London',
  place: 'Orlando',
};

describe('both clocks', () => {
  it.each([
    [{}, 'You leave on 07-20 at 11:00 Orlando time, which is 16:00 at home.'],
    [
      { departTime: '21:00' },
      'You leave on 07-20 at 21:00 Orlando time, which is 02:00 on 07-21 at home.',
    ],
    [
      { homeTimeZone: 'America/Toronto' },
      'You leave on 07-20 at 11:00, the same time in Orlando as at home.',
    ],
    [{ homeTimeZone: 'America/New_York' }, null],
  ])('with %j', (change, sentence) => {
    expect(bothClocks({ ...orlando, ...change }, formats)).toBe(sentence);
  });
});

describe('home time', () => {
  const convert = (date, time, journey, people = []) =>
    fromHomeTime({ date, time }, { ...orlando, startDate: date, ...journey }, people, formats);
  const losAngeles = { timeZone: 'America/Los_Angeles', homeTimeZone: 'Australia/Sydney' };

  it('moves nothing while the date stays', () => {
    expect(convert('2027-07-20', '11:00')).toEqual({
      schedule: { startDate: '2027-07-20', departTime: '06:00', endDate: '2027-07-30' },
      sentence: '07-20, 11:00 at home is 07-20, 06:00 in Orlando.',
      notes: [],
      moves: [],
    });
  });

  it('from Los Angeles to Sydney is a day later, and takes a day trip along', () => {
    const { schedule, moves } = convert('2027-12-18', '22:30', {
      endDate: '2027-12-18',
      timeZone: 'Australia/Sydney',
      homeTimeZone: 'America/Los_Angeles',
    });
    expect(schedule).toEqual({
      startDate: '2027-12-19',
      departTime: '17:30',
      endDate: '2027-12-19',
    });
    expect(moves).toContain('The end date moves to 19 Dec too.');
  });

  it('from Sydney to Los Angeles is a day earlier, and names the ages that change', () => {
    const { schedule, moves } = convert(
      '2027-06-10',
      '10:00',
      { ...losAngeles, endDate: '2027-06-20' },
      [
        { name: 'Mia', birthDate: '2015-06-10' },
        { name: 'Leo', birthDate: '2020-01-01' },
        { name: 'Sam', birthDate: null },
      ],
    );
    expect(schedule).toMatchObject({ startDate: '2027-06-09', departTime: '17:00' });
    expect(moves).toEqual([
      'Day 1 of the plan and the booking dates move to 9 Jun.',
      'The end date stays, so the trip lasts 12 days.',
      "Mia's age at departure becomes 11.",
    ]);
  });

  it('explains a time that the home clocks skip', () => {
    expect(convert('2027-03-28', '01:30').notes).toEqual([
      'Clocks at home go forward 1 hour on 03-28, so 01:30 is skipped. Your departure counts as 02:30.',
    ]);
  });

  it('owns up to the hour lost on the second of a repeated time', () => {
    expect(convert('2027-11-07', '06:30', { endDate: '2027-11-09' }).notes).toEqual([
      'Clocks in Orlando go back 1 hour on 11-07, so 01:30 comes twice. Your departure counts as the first.',
    ]);
  });
});

it('explains a half-hour change', () => {
  const lordHowe = { timeZone: 'Australia/Lord_Howe', place: 'Lord Howe' };
  const returning = { ...orlando, ...lordHowe, endDate: '2027-10-03', returnTime: '02:15' };
  expect(clockChangeNotes(returning, formats)).toEqual([
    'Clocks in Lord Howe go forward 30 minutes on 10-03, so 02:15 is skipped. Your return counts as 02:45.',
  ]);
});

it.each([
  ['2027-07-19T22:59Z', '1 sleep to go'],
  ['2027-07-19T23:00Z', 'leaving today'],
  ['2027-07-20T15:00Z', 'already underway'],
  ['2027-07-30T22:00Z', 'already over'],
])('at %s the trip is %s', (now, words) => {
  expect(journeyInBrief(orlando, Date.parse(now))).toBe(`11-day trip · ${words}`);
});
