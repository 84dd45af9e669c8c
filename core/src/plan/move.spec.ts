import fc from 'fast-check';
import { addDays, tripDates } from '../time/calendar';
import { movePlan } from './move';

const range = (start: number, length: number) => ({
  startDate: addDays('2027-06-01', start - 1),
  endDate: addDays('2027-06-01', start + length - 2),
});
const move = (from, to) =>
  movePlan(
    tripDates(from).map(date => ({ date })),
    from,
    to,
  );
const dayOf = ({ date }) => Number(date.slice(8));

test.each([
  ['the same length moves by day number', range(11, 3), ['10>11', '11>12', '12>13'], [], []],
  ['no date in common moves by day number', range(20, 2), ['10>20', '11>21'], [12], []],
  ['a longer trip elsewhere gains empty days', range(13, 4), ['10>13', '11>14', '12>15'], [], [16]],
  ['an earlier start keeps days on their dates', range(9, 4), ['10>10', '11>11', '12>12'], [], [9]],
  ['one date in common keeps that day', range(12, 2), ['12>12'], [10, 11], [13]],
])('from 10 to 12 June, %s', (_name, to, kept, dropped, added) => {
  const result = move(range(10, 3), to);
  expect(result.kept.map(place => `${dayOf(place.day)}>${dayOf(place)}`)).toEqual(kept);
  expect(result.dropped.map(dayOf)).toEqual(dropped);
  expect(result.added.map(dayOf)).toEqual(added);
});

test('every new date gets one day, and every old day is kept or dropped once', () => {
  const ranges = fc
    .tuple(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 30 }))
    .map(([start, length]) => range(start, length));
  fc.assert(
    fc.property(ranges, ranges, (from, to) => {
      const { kept, added, dropped } = move(from, to);
      const places = [...kept, ...added].sort((a, b) => a.index - b.index);
      expect(places.map(({ index, date }) => [index, date])).toEqual([...tripDates(to).entries()]);
      expect([...kept.map(({ day }) => day), ...dropped].map(({ date }) => date).sort()).toEqual(
        tripDates(from),
      );
    }),
    { seed: 1 },
  );
});
