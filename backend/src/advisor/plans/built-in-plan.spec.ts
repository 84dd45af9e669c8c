import { DAY_PARTS, tripDates } from '@countdown/core';
import { builtInPlan } from './built-in-plan';

const PARIS = {
  destinationCity: 'Paris',
  countryCode: 'FR',
  latitude: null,
  longitude: null,
  startDate: '2027-04-10',
  endDate: '2027-04-19',
  timeZone: 'Europe/Paris',
  homeTimeZone: 'Europe/Paris',
  departTime: '08:00',
  returnTime: '18:00',
  party: { adults: 2, childAges: [9] },
};
const SYDNEY = { destinationCity: 'Sydney', countryCode: 'AU', timeZone: 'Australia/Sydney' };

function plan(changes = {}, existing = [], seed = 1) {
  const brief = { ...PARIS, ...changes };
  return builtInPlan(brief, { dates: tripDates(brief), existing, seed });
}
const titles = days => days.flatMap(day => DAY_PARTS.map(part => day[part].title));
const typed = (title, date = '2027-04-12') => ({ date, part: 'morning', title, kept: true });

it('includes the best-known sight, in a plan that depends on the seed', () => {
  const plans = [1, 2, 3, 4, 5].map(seed => titles(plan({}, [], seed)));
  plans.forEach(all => expect(all).toContain('Eiffel Tower'));
  expect(new Set(plans.map(String)).size).toBe(5);
});

it.each([
  ['louvre with Gran!', 'The Louvre'],
  ['DISNEYLAND', 'Disneyland Paris'],
  ['notre dame', 'Notre-Dame'],
  ['Montmartre', 'Sacré-Cœur and Montmartre'],
])('does not repeat the hand-written %j', (title, sight) => {
  const longer = { endDate: '2027-04-28' };
  expect(titles(plan(longer))).toContain(sight);
  expect(titles(plan(longer, [typed(title)]))).not.toContain(sight);
});

it('spends no sight on a hand-written slot, and stays in the area that it names', () => {
  for (let seed = 0; seed < 20; seed++) {
    const { morning, afternoon } = plan({}, [typed('Notre-Dame')], seed)[2];
    expect(morning.notes).not.toContain('Area:');
    expect(afternoon.notes).not.toMatch(/Area: (?!Latin Quarter)/);
  }
});

it('allows a day for a journey across the world, and gives the time at home', () => {
  const days = plan({ ...SYDNEY, homeTimeZone: 'Europe/London', departTime: '19:00' });
  expect(titles(days).slice(0, 6)).toEqual([
    'Finish packing',
    'Last jobs at home',
    'Set off for Sydney',
    'Still on the way',
    'On the way',
    'Arrive and find dinner nearby',
  ]);
  expect(days[0].evening.notes).toContain('Leave at 10:00 home time');
});

it('packs the evening before an early return', () => {
  const days = plan({ returnTime: '06:30' });
  expect(titles(days).slice(-4)).toEqual([
    'Pack, then an early night',
    'Head home',
    'Home again',
    'A quiet evening at home',
  ]);
});

it('plans a day trip with sights and no hotel', () => {
  const [day] = plan({ endDate: PARIS.startDate });
  expect(day.morning.title).toBe('Eiffel Tower');
  expect(day.morning.notes).toMatch(/^Leave at 08:00/);
  expect(day.evening.title).toBe('Head home');
  expect(JSON.stringify(day)).not.toMatch(/check (in|out)|pack|bags/i);
});

it('goes to the beach only where and when the guide knows of one', () => {
  const august = { startDate: '2027-08-01', endDate: '2027-08-10' };
  const beaches = changes => titles(plan(changes)).filter(title => /beach/i.test(title)).length;
  const majorca = { destinationCity: 'Majorca', countryCode: 'ES' };
  expect(beaches({ ...majorca, ...august })).toBeGreaterThanOrEqual(3);
  expect(beaches({ ...majorca, startDate: '2027-01-01', endDate: '2027-01-10' })).toBe(0);
  expect(beaches({ destinationCity: 'Clermont-Ferrand', ...august })).toBe(0);
});

it('refuses a date outside the trip', () => {
  const request = { dates: ['2027-05-01'], existing: [], seed: 1 };
  expect(() => builtInPlan(PARIS, request)).toThrow('2027-05-01 is not a day of the trip');
});
