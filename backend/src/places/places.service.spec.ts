import { isCountryCode, zoneSpelling } from '@countdown/core';
import fc from 'fast-check';
import moment from 'moment-timezone';
import typedPlaces from '../../test/places-typed.json';
import { readIndexFile } from './index-file';
import { PlacesService } from './places.service';

const places = new PlacesService();
const labels = (q: string) => places.search(q).map(place => `${place.name}, ${place.countryCode}`);

describe('search', () => {
  test.each([
    ['barcel', 'Barcelona, ES'],
    ['  MÁLAGA!! ', 'Málaga, ES'],
    ['tromso', 'Tromsø, NO'],
    ['Saint Moritz', 'St Moritz, CH'],
    ['st-tropez', 'Saint-Tropez, FR'],
    ['cote d azur', 'French Riviera, FR'],
    ['Côte d’Azur', 'French Riviera, FR'],
    ['the Algarve', 'Algarve, PT'],
    ['Köln', 'Cologne, DE'],
    ['Москва', 'Moscow, RU'],
    ['東京', 'Tokyo, JP'],
    ['Barcleona', 'Barcelona, ES'],
    ['Varcelona', 'Barcelona, ES'],
    ['Barcelna', 'Barcelona, ES'],
    ['Barcellona Spain', 'Barcelona, ES'],
    ['Cordoba', 'Córdoba, ES'],
    ['Cordoba, Argentina', 'Córdoba, AR'],
    ['argentina cordoba', 'Córdoba, AR'],
    ['Playa Blanca Lanzarote', 'Playa Blanca, ES'],
    ['Bali island', 'Bali, ID'],
    ['skye', 'Isle of Skye, GB'],
    ['Mount Rainier', 'Mount Rainier National Park, US'],
    ['Mexico Beach', 'Mexico Beach, US'],
    ['Disney World', 'Walt Disney World, US'],
    ['Hotel Sol Pelicanos Benidorm', 'Benidorm, ES'],
    ['Iceland', 'Iceland, IS'],
    ['Toscana', 'Tuscany, IT'],
    ['NYC', 'New York, US'],
    ['LA', 'Los Angeles, US'],
  ])('%s finds %s first', (q, label) => {
    expect(labels(q)[0]).toBe(label);
  });

  test.each([
    'Portland, Maine',
    'portland me',
    'Portland ME USA',
    'portland, mai',
    'Protland Maine',
    'Portland Miane',
    'Portland in Maine',
  ])('%s is not in Oregon', q => {
    expect(places.search(q)[0]).toMatchObject({
      name: 'Portland',
      region: 'Maine',
      timeZone: 'America/New_York',
    });
  });

  test.each([
    ['Badajoz', 'Europe/Madrid'],
    ['Elvas', 'Europe/Lisbon'],
    ['Tornio', 'Europe/Helsinki'],
    ['Haparanda', 'Europe/Stockholm'],
    ['Coolangatta', 'Australia/Brisbane'],
    ['Tweed Heads', 'Australia/Sydney'],
    ['Laughlin', 'America/Los_Angeles'],
    ['Bullhead City', 'America/Phoenix'],
    ['West Wendover', 'America/Denver'],
    ['Reykjavik', 'Atlantic/Reykjavik'],
  ])('%s has its own zone', (q, timeZone) => {
    expect(places.search(q)[0].timeZone).toBe(timeZone);
  });

  test('lists namesakes after the likeliest, and tells them apart', () => {
    const regions = places.search('St Ives').map(place => place.region);
    expect(regions[0]).toBe('Cornwall, England');
    expect(regions).toContain('Cambridgeshire, England');
  });

  test.each(['', ' , ', '🏖️', 'xqzzyv', 'qqq www zzzz'])('%j finds nothing', q => {
    expect(places.search(q)).toEqual([]);
  });

  test('any text gives at most eight rows, all different', () => {
    const typed = typedPlaces.groups.flatMap(group => group.typed);
    const unfinished = fc
      .tuple(fc.constantFrom(...typed), fc.nat(20))
      .map(([q, end]) => q.slice(0, end));
    fc.assert(
      fc.property(fc.oneof(unfinished, fc.string({ unit: 'grapheme' })), q => {
        const rows = places
          .search(q)
          .map(place => `${place.name}|${place.region}|${place.countryCode}`);
        expect(rows.length).toBeLessThanOrEqual(8);
        expect(new Set(rows).size).toBe(rows.length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('at least 97% of the typed list has the right country and zone first', () => {
    const { groups } = typedPlaces;
    const misses = groups.flatMap(({ country, zone, typed }) =>
      typed.filter(q => {
        const [first] = places.search(q);
        return first?.countryCode !== country || (zone && first.timeZone !== zone);
      }),
    );
    const allowed = Math.floor(groups.flatMap(group => group.typed).length * 0.03);
    expect(misses.length > allowed ? misses : []).toEqual([]);
  });
});

test('every place has a known country and one of its zones', () => {
  const pairs = new Set(
    readIndexFile().settings.map(each => `${each.countryCode} ${each.timeZone}`),
  );
  const wrong = [...pairs].filter(pair => {
    const [country, zone] = pair.split(' ');
    const zones = country === 'XK' ? ['Europe/Belgrade'] : moment.tz.zonesForCountry(country);
    return !isCountryCode(country) || zoneSpelling(zone) !== zone || !zones.includes(zone);
  });
  expect(pairs.size).toBeGreaterThan(350);
  expect(wrong).toEqual([]);
});

describe('locate', () => {
  test('finds the place in that country, with its height', () => {
    expect(places.locate('Paris', 'FR')).toMatchObject({ latitude: expect.closeTo(48.85, 1) });
    expect(places.locate('Portland, Maine', 'US')).toMatchObject({ region: 'Maine' });
    expect(places.locate('mallorca', 'ES')).toMatchObject({ name: 'Majorca' });
    expect(places.locate('Zermatt', 'CH').elevation).toBeGreaterThan(1500);
  });

  test.each([
    ['Springfield', 'US'],
    ['Portland', 'US'],
    ['Tokyo', 'FR'],
    ['Barcel', 'ES'],
    ['Barcleona', 'ES'],
    ['Granny’s house', 'GB'],
    ['', 'GB'],
  ])('does not guess at %j in %s', (city, country) => {
    expect(places.locate(city, country)).toBeNull();
  });
});
