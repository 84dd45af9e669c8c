import { rawTimeZones } from '@vvo/tzdb';
import { countries } from 'countries-list';
import moment from 'moment-timezone';
import { zoneSpelling } from '../time/zones';
import { searchCountries, zonesOfCountry } from './country-choices';
import { offsetsInWords, searchZones } from './zone-choices';

const july = { startDate: '2027-07-10', endDate: '2027-07-17' };
const january = { startDate: '2027-01-10', endDate: '2027-01-17' };
const found = (query, dates = july, first = []) =>
  searchZones(query, dates, first).map(({ zone }) => zone);

describe('zone search', () => {
  it.each([
    ['  SAO paulo ', 'America/Sao_Paulo'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['america/new_york', 'America/New_York'],
    ['Mumbai', 'Asia/Kolkata'],
    ['Calcutta', 'Asia/Kolkata'],
    ['US/Eastern', 'America/New_York'],
    ['spain', 'Europe/Madrid'],
    ['usa', 'America/New_York'],
    ['Deutschland', 'Europe/Berlin'],
    ["st. john's", 'America/St_Johns'],
    ['pacific time', 'America/Los_Angeles'],
    ['utc', 'UTC'],
    ['UTC +5:45', 'Asia/Kathmandu'],
    ['+0545', 'Asia/Kathmandu'],
    ['+5.75', 'Asia/Kathmandu'],
    ['gmt−9:30', 'Pacific/Marquesas'],
  ])('%s gives %s first', (query, zone) => expect(found(query)[0]).toBe(zone));

  it('finds nothing for nonsense', () => expect(found('zzz (.*')).toEqual([]));

  it("matches an offset on the trip's dates, with the sign that people use", () => {
    expect(found('-5', january)).toEqual(expect.arrayContaining(['America/New_York', 'Etc/GMT+5']));
    expect(found('-5', july)).not.toContain('America/New_York');
  });

  it("lists every country's zones once, the destination's first", () => {
    const list = found('', july, ['Atlantic/Canary', 'Europe/Madrid', 'Atlantic/Canary']);
    expect(list.slice(0, 3)).toEqual(['Atlantic/Canary', 'Europe/Madrid', 'Africa/Abidjan']);
    expect(new Set(list).size).toBe(list.length);
    expect(list.filter(zone => zoneSpelling(zone) !== zone)).toEqual([]);
    const inUse = moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code));
    expect(inUse.filter(zone => !list.includes(zone))).toEqual([]);
  });

  it('finds something for every IANA name, old ones included', () => {
    expect(moment.tz.names().filter(name => found(name).length === 0)).toEqual([]);
  });

  it('gives both offsets when the clocks change during the trip', () => {
    const dates = { startDate: '2027-11-05', endDate: '2027-11-09' };
    expect(offsetsInWords('America/New_York', dates)).toBe('UTC−4, then UTC−5');
    expect(offsetsInWords('Asia/Kolkata', dates)).toBe('UTC+5:30');
    expect(offsetsInWords('Europe/London', dates)).toBe('UTC');
  });
});

describe("a country's zones", () => {
  it('exist for every country', () => {
    const lacking = Object.keys(countries).filter(code => {
      const zones = zonesOfCountry(code);
      return zones.length === 0 || !zones.every(zoneSpelling);
    });
    expect(lacking).toEqual([]);
  });

  it('are one for each clock, the main one first', () => {
    const mains = ['US', 'AU', 'ES', 'PT', 'BR', 'RU'].map(code => zonesOfCountry(code)[0]);
    expect(mains.join(' ')).toBe(
      'America/New_York Australia/Sydney Europe/Madrid Europe/Lisbon America/Sao_Paulo Europe/Moscow',
    );
    expect(zonesOfCountry('NO')).toEqual(['Europe/Oslo']);
    for (const { countryCode } of rawTimeZones) {
      const clocks = rawTimeZones.filter(zone => zone.countryCode === countryCode);
      expect(zonesOfCountry(countryCode)).toHaveLength(clocks.length);
    }
  });
});

it.each([
  ['uk', 'GB'],
  ['Scotland', 'GB'],
  ['turkey', 'TR'],
  ['España', 'ES'],
  ["cote d'iv", 'CI'],
  ['niger', 'NE'],
])('the country search for %s gives %s first', (query, code) => {
  expect(searchCountries(query)[0]).toBe(code);
});
