import { dateFormats, tripMoments } from '../time';
import { tripFacts } from './facts';
import { milestones } from './milestones';
import { countdownNote, countdownSentence } from './wording';

function trip(more = {}) {
  const fields = {
    destinationCity: 'Orlando',
    timeZone: 'America/New_York',
    homeTimeZone: 'Europe/London',
    startDate: '2027-07-20',
    endDate: '2027-07-29',
    departTime: '06:00',
    returnTime: '18:00',
    ...more,
  };
  return { ...fields, ...tripMoments(fields) };
}

const factsAt = (iso, about = trip(), days = []) =>
  tripFacts({ trip: about, days, nowMs: Date.parse(iso), formats: dateFormats('en-GB') }).map(
    ({ title, detail }) => [title, detail].filter(Boolean).join(' | '),
  );

test.each([
  ['before', [12, 7, 42], '12 days, 7 hours and 42 minutes until you leave'],
  ['during', [1, 1, 1], '1 day, 1 hour and 1 minute until you head home'],
  ['before', [0, 3, 0], '3 hours until you leave'],
  ['before', [0, 0, 0], 'Less than a minute until you leave'],
  ['after', [0, 0, 0], 'Trip finished'],
])('the sentence for %s %j', (phase, [days, hours, minutes], sentence) => {
  expect(countdownSentence(phase, { days, hours, minutes })).toBe(sentence);
});

test.each([
  ['2027-06-10', '2027-05-10'],
  ['2027-03-15', '2027-02-15'],
  ['2027-03-31', '2027-02-28'],
  ['2028-01-01', '2027-12-01'],
])('one month before %s is %s', (leaving, reached) => {
  expect(milestones(leaving).find(mark => mark.words === 'One month to go').date).toBe(reached);
});

test.each([
  ['2027-04-11T12:00Z', '100 sleeps to go', '100 days to go'],
  ['2027-04-12T12:00Z', '99 sleeps to go', null],
  ['2027-06-20T12:00Z', '30 sleeps to go', 'One month to go'],
  ['2027-07-13T12:00Z', '7 sleeps to go', 'One week to go'],
  ['2027-07-19T22:59Z', '1 sleep to go', 'You leave tomorrow'],
  ['2027-07-19T23:00Z', 'No more sleeps', 'You leave today'],
  ['2027-07-23T12:00Z', 'Day 4 of 10 · 6 sleeps left', null],
  ['2027-07-28T12:00Z', 'Day 9 of 10 · 1 sleep left', 'Last full day'],
  ['2027-07-29T12:00Z', 'Day 10 of 10 · Home today', null],
  ['2027-07-29T22:00Z', '10 days in Orlando', null],
])('the note at %s', (iso, line, milestone) => {
  expect(countdownNote(trip(), Date.parse(iso))).toEqual({ line, milestone });
});

test('before departure: both clocks, the time there, a milestone and each clock change', () => {
  expect(factsAt('2027-03-01T12:00Z')).toEqual([
    'Leaving Tue 20 Jul, 06:00 Orlando time | Tue 20 Jul, 11:00 at home',
    "It's 07:00 in Orlando | Mon 1 Mar · 5 hours behind home",
    'Next milestone: 100 days to go | 11 Apr 2027',
    'Clocks go forward 1 hour in Orlando | 14 Mar 2027 · The countdown allows for it',
    'Clocks go forward 1 hour at home | 28 Mar 2027 · The countdown allows for it',
  ]);
});

test('zones that change together share a notice, and half hours are spelled out', () => {
  const paris = trip({ destinationCity: 'Paris', timeZone: 'Europe/Paris' });
  expect(factsAt('2027-03-01T12:00Z', paris).filter(fact => fact.startsWith('Clocks'))).toEqual([
    'Clocks go forward 1 hour in Paris and at home | 28 Mar 2027 · The countdown allows for it',
  ]);
  const goa = trip({ destinationCity: 'Goa', timeZone: 'Asia/Kolkata' });
  expect(factsAt('2027-07-15T12:00Z', goa)[1]).toContain('4 hours 30 minutes ahead of home');
});

test('with no home zone there is one clock', () => {
  expect(factsAt('2027-07-15T12:00Z', trip({ homeTimeZone: null }))).toEqual([
    'Leaving Tue 20 Jul, 06:00',
    "It's 08:00 in Orlando | Thu 15 Jul",
  ]);
});

test('while away: the plan for now, the last full day, the return and the time at home', () => {
  const slots = [
    { part: 'morning', title: '', notes: '' },
    { part: 'afternoon', title: 'Pool', notes: 'Bring towels' },
  ];
  const days = [{ date: '2027-07-23', slots }];
  expect(factsAt('2027-07-23T16:00Z', trip(), days)).toEqual([
    'This afternoon: Pool | Bring towels',
    'Last full day: Wed 28 Jul',
    'Heading home Thu 29 Jul, 18:00 Orlando time | Thu 29 Jul, 23:00 at home',
    "It's 17:00 at home | Fri 23 Jul · 5 hours ahead of Orlando",
  ]);
  expect(factsAt('2027-07-23T15:59Z', trip(), days)[0]).toBe('Last full day: Wed 28 Jul');
  expect(factsAt('2027-08-01T00:00Z')).toEqual([]);
});
