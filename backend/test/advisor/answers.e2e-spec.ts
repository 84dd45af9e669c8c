import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { understand } from '../../src/advisor/questions/understand';
import { tripFacts } from '../../src/advisor/trip-facts';
import { DESTINATIONS } from '../../src/guide/destinations';
import { advisorWith, locator, NEVER, NOW_MS, trip, TRIPS } from './trips';

const advisor = advisorWith();
const ask = (brief, text) => advisor.answer(brief, text, NEVER);
const answer = async (brief, text) => {
  const reply = await ask(brief, text);
  expect(reply.answered).toBe(true);
  return reply.text;
};

it('answers everyday questions on their own topics, and declines the traps', async () => {
  const rows = readFileSync(join(__dirname, 'fixtures/questions.tsv'), 'utf8').trim().split('\n');
  const expected = rows.filter(row => !row.startsWith('#'));
  const actual = [];
  for (const [name, , question] of expected.map(row => row.split('\t'))) {
    const brief = TRIPS[name];
    const topics = understand(question, tripFacts(brief, locator.locate(brief), NOW_MS)).map(
      part => (part.kind === 'topic' ? part.topic.subject : 'declined'),
    );
    const { answered } = await ask(brief, question);
    actual.push(
      [name, answered ? [...new Set(topics)].join(' + ') : 'declined', question].join('\t'),
    );
  }
  expect(actual).toEqual(expected);
});

it('answers the sample questions in every guide destination, and outside the guide', async () => {
  const places = [...DESTINATIONS, { name: 'Tartu', countryCode: 'EE' }];
  const samples = [
    'What will the weather be like?',
    'What should we pack?',
    'What can we do on a rainy day?',
    'What can we do with the children?',
  ];
  const unanswered = [];
  for (const { name, countryCode } of places) {
    for (const [month, ages] of [
      ['01', [0]],
      ['07', [15]],
      ['10', []],
    ]) {
      const brief = trip(`${name}, ${countryCode}, UTC, 2027-${month}-10, 2027-${month}-15`, ages);
      for (const question of samples) {
        if (!(await ask(brief, question)).answered) {
          unanswered.push(`${name} ${month}: ${question}`);
        }
      }
    }
  }
  expect(unanswered).toEqual([]);
});

it.each([
  [
    'Paris',
    'What will the weather be like?',
    /July is typically warm: about 26 °C \(79 °F\).*not a forecast/,
  ],
  ['London', 'what should we pack', /winter coat[^]*adapter for type G[^]*nappies/],
  [
    'Orlando',
    'time difference?',
    /5 hours behind.*31 Oct it is 4 hours behind.*7 Nov it is 5 hours/,
  ],
  ['Tokyo', 'do we need an adapter', /United States fit, so you need no adapter/],
  ['Tokyo', 'do UK plugs fit', /United Kingdom do not fit/],
  ['Paris', 'any public holidays', /14 Jul: Bastille Day/],
  ['Paris', 'is the Louvre ok for a 4 year old', /not ideal for a child aged 4/],
  ['Paris', 'do we need a visa', /official source.*gov\.uk\/foreign-travel-advice$/],
  ['Paris', 'how many sleeps?', /181 sleeps/],
  [
    'Paris',
    'which currency, and how much is a taxi?',
    /Euro \(EUR\)[^]*can't answer the rest.*prices/,
  ],
])('%s: %s', async (name, question, expected) => {
  expect(await answer(TRIPS[name], question)).toMatch(expected);
});

it('leaves out sights that the youngest is too young for', async () => {
  expect(await answer(TRIPS.Paris, 'best museums')).not.toContain('Louvre.');
  expect(await answer(TRIPS.Paris, 'best museums for a 9 year old')).toContain('The Louvre.');
});

it('knows the polar night and lunar holidays across a new year', async () => {
  const north = trip('Tromsø, NO, Europe/Oslo, 2027-12-18, 2027-12-22');
  expect(await answer(north, 'how much daylight is there')).toContain('the sun does not rise');
  const singapore = trip('Singapore, SG, Asia/Singapore, 2027-12-30, 2028-01-28');
  expect(await answer(singapore, 'public holidays')).toMatch(/1 Jan[^]*26 Jan.*Chinese New Year/);
});

it('declines the weather of a place that it cannot find, and says what can be asked', async () => {
  const reply = await ask(trip('Zzyxton, FR, Europe/Paris, 2027-07-10, 2027-07-16'), 'weather?');
  expect(reply.answered).toBe(false);
  expect(reply.text).toMatch(/don't have typical weather for Zzyxton.*can ask about things to do/);
});

it.each([
  '???',
  '天気はどうですか',
  'constructor',
  'thesight 999',
  'what '.repeat(100),
  '<b>🙂</b>',
])('declines %s', async text => expect((await ask(TRIPS.Paris, text)).answered).toBe(false));
