import { DESTINATIONS, findDestination, suitableSights } from './destinations';

const find = (destinationCity, countryCode, latitude = null, longitude = null) =>
  findDestination({ destinationCity, countryCode, latitude, longitude })?.name ?? null;

describe('the destination files', () => {
  it('cover at least 40 places, each found by every name it has', () => {
    expect(DESTINATIONS.length).toBeGreaterThanOrEqual(40);
    for (const { name, aliases, countryCode, latitude, longitude } of DESTINATIONS) {
      for (const typed of [name, ...aliases]) {
        expect(find(typed, countryCode)).toBe(name);
      }
      expect(find('A hotel', countryCode, latitude, longitude)).toBe(name);
    }
  });

  it('give no prices or opening hours', () => {
    const priceOrHour = /[$€£¥]|\b\d{1,2}([:.]\d\d| ?[ap]m)\b|\b(euros?|dollars?)\b/i;
    const texts = DESTINATIONS.flatMap(place => [
      place.gettingAround,
      place.whereToStay,
      place.food,
      ...place.sights.map(sight => sight.note),
    ]);
    expect(texts.filter(text => priceOrHour.test(text))).toEqual([]);
  });

  it('have something for every age in every month', () => {
    for (const destination of DESTINATIONS) {
      for (const age of [0, 3, 8, 15, 18]) {
        for (let month = 1; month <= 12; month++) {
          const enough = suitableSights(destination, age, month).length >= 4;
          expect([destination.name, age, month, enough]).toEqual([
            destination.name,
            age,
            month,
            true,
          ]);
        }
      }
    }
  });
});

describe('findDestination', () => {
  it.each([
    [' CANCUN ', 'MX', 'Cancún'],
    ['mallorca', 'ES', 'Majorca'],
    ['Washington, D.C.', 'US', 'Washington'],
    ['O‘ahu', 'US', 'Oahu'],
    ['東京', 'JP', 'Tokyo'],
    ['London', 'CA', null],
    ['constructor', 'FR', null],
  ])('reads %j in %s as %s', (city, country, expected) => {
    expect(find(city, country)).toBe(expected);
  });

  it.each([
    ['Cala Millor', 'ES', 39.6, 3.38, 'Majorca'],
    ['Chania', 'GR', 35.51, 24.02, 'Crete'],
    ['Brooklyn', 'US', 40.65, -73.95, 'New York'],
    ['Orlando', 'US', 38.87, -80.59, null],
    ['Vancouver', 'US', 45.64, -122.66, null],
    ['Versailles', 'FR', 48.8, 2.13, null],
    ['Hoboken', 'US', 40.744, -74.032, null],
    ['Oakland', 'US', 37.8, -122.27, null],
    ['Yokohama', 'JP', 35.44, 139.64, null],
    ['Sharjah', 'AE', 25.34, 55.41, null],
    ['Ciutadella', 'ES', 40, 3.84, null],
    ['San Sebastián de la Gomera', 'ES', 28.09, -17.11, null],
    ['Johor Bahru', 'MY', 1.47, 103.76, null],
  ])('places %s, %s at %d, %d in %s', (city, country, latitude, longitude, expected) => {
    expect(find(city, country, latitude, longitude)).toBe(expected);
  });
});

it('leaves out sights that are too old, too young or out of season', () => {
  const amsterdam = DESTINATIONS.find(({ name }) => name === 'Amsterdam');
  const names = (age, month) => suitableSights(amsterdam, age, month).map(sight => sight.name);
  expect(names(4, 4)).toEqual(expect.arrayContaining(['Keukenhof', 'NEMO Science Museum']));
  expect(names(4, 4)).not.toContain('Anne Frank House');
  expect(names(18, 10)).toContain('Anne Frank House');
  expect(names(18, 10)).not.toContain('Keukenhof');
  expect(names(18, 10)).not.toContain('Amsterdamse Bos goat farm');
});
