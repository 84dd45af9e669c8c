import { LocalDate, Period } from '@js-joda/core';
import fc from 'fast-check';
import { dateFormats } from '../time/formats';
import { ageOn, partyInWords, partyOf } from './ages';
import { removalInWords, travellerNotes, travellersFault, withAgesOn } from './travellers';

const formats = { ...dateFormats('en-GB'), day: date => date };

describe('ages', () => {
  it.each([
    ['2015-06-10', '2026-06-09', 10],
    ['2015-06-10', '2026-06-10', 11],
    ['2016-02-29', '2027-02-28', 10],
    ['2016-02-29', '2027-03-01', 11],
    ['2016-02-29', '2028-02-29', 12],
  ])('born %s, on %s: %i', (born, date, age) => expect(ageOn(born, date)).toBe(age));

  it('agree with js-joda, on and around birthdays', () => {
    const birthDates = fc.integer({ min: -25_567, max: 20_000 }).map(LocalDate.ofEpochDay);
    fc.assert(
      fc.property(
        birthDates,
        fc.integer({ min: 1, max: 70 }),
        fc.integer({ min: -2, max: 2 }),
        (born, years, days) => {
          const date = born.plusYears(years).plusDays(days);
          return ageOn(born.toString(), date.toString()) === Period.between(born, date).years();
        },
      ),
      { seed: 1, numRuns: 5000 },
    );
  });

  it('stay as stored for those whom a departed trip remembers', () => {
    const people = ['a', 'b'].map(id => ({ id, name: id, birthDate: '2015-06-10' }));
    const ages = withAgesOn(people, '2026-06-10', [{ companionId: 'a', ageAtDeparture: null }]);
    expect(ages.map(person => person.ageAtDeparture)).toEqual([null, 11]);
  });
});

it.each([
  [[null, 1, 40, 7], '2 adults, children 7 and 1'],
  [[18, 0], '1 adult, child under 1'],
  [[17, 3, 3], 'Children 17, 3 and 3'],
  [[], ''],
])('a party aged %j is "%s"', (ages, words) => {
  expect(partyInWords(partyOf(ages.map(ageAtDeparture => ({ ageAtDeparture }))))).toBe(words);
});

it('refuses the unborn by name, and a thirty-first traveller', () => {
  const born = birthDate => withAgesOn([{ id: 'a', name: 'Ada', birthDate }], '2027-06-10');
  expect(travellersFault(born('2027-06-10'), 29)).toBeNull();
  expect(travellersFault(born('2027-06-11'), 0)).toMatch(/^Ada's birth date is after the start/);
  expect(travellersFault(born(null), 30)).toBe('A trip has at most 30 travellers. Untick 1.');
});

describe('notes', () => {
  const notes = (birthDate, startDate, endDate, today = '2027-01-01') =>
    travellerNotes([{ name: 'Leo', birthDate }], { startDate, endDate }, today, formats).map(
      ({ title, detail }) => `${title}. ${detail}`,
    );

  it.each([
    ['2020-06-17', /^Leo turns 7 on 2027-06-17\. A birthday during/],
    ['2020-06-10', /on the day you leave/],
    ['2025-06-17', /^Leo turns 2 .* Check the seat home/],
    ['2025-06-10', /seats both ways/],
    ['2009-06-12', /^Leo turns 18 .* A child when you leave/],
  ])('for someone born %s', (born, note) => {
    expect(notes(born, '2027-06-10', '2027-06-17')).toEqual([expect.stringMatching(note)]);
  });

  it.each(['2025-06-09', '2025-06-18', '2027-06-10', null])('are none for %s', born => {
    expect(notes(born, '2027-06-10', '2027-06-17')).toEqual([]);
  });

  it('find a birthday across New Year, and a leap-day one on 1 March', () => {
    expect(notes('2020-01-02', '2027-12-28', '2028-01-04')[0]).toMatch('turns 8 on 2028-01-02');
    expect(notes('2016-02-29', '2027-02-20', '2027-02-28')).toEqual([]);
    expect(notes('2016-02-29', '2027-02-20', '2027-03-01')[0]).toMatch('turns 11 on 2027-03-01');
  });

  it('follow the day', () => {
    const on = today => notes('2020-06-12', '2027-06-10', '2027-06-17', today)[0];
    expect(on('2027-06-12')).toMatch('Leo turns 7 today');
    expect(on('2027-06-13')).toMatch('Leo turned 7 on');
  });
});

it('names the trips that lose a deleted companion, and those that keep them', () => {
  const trip = (name, departureMs, companionId = 'mia') => ({
    name,
    departureMs,
    travellers: [{ companionId }],
  });
  const trips = [trip('Oslo', 30), trip('Rome', 10), trip('Bali', 11), trip('Nice', 40, 'sam')];
  expect(removalInWords({ id: 'mia', name: 'Mia' }, trips, 10)).toBe(
    'Mia will be removed from “Bali” and “Oslo”. Their name and age stay on “Rome”, which you have already left for.',
  );
  expect(removalInWords({ id: 'jo', name: 'Jo' }, trips, 10)).toBe(
    'Jo is on no trip that is still ahead.',
  );
});
