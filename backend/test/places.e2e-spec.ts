import { useApi } from './support/api';
import type { Owner } from './support/client';

const api = useApi();
let owner: Owner;
beforeAll(async () => {
  owner = await api.signUp();
});

test('a result has all that a trip needs', async () => {
  const [place] = await owner.read(`/places?q=${encodeURIComponent('Ténérife, Spain')}`);
  expect(place).toEqual({
    name: 'Tenerife',
    region: 'Canary Islands',
    countryCode: 'ES',
    timeZone: 'Atlantic/Canary',
    latitude: 28.1,
    longitude: -16.68,
  });
  const { name, region: _region, ...fields } = place;
  const trip = await owner.addTrip({ destinationCity: name, ...fields });
  expect(trip.departureAt).toBe('2027-06-10T07:00:00.000Z');
});

test('empty text finds nothing', async () => {
  expect(await owner.read('/places?q=')).toEqual([]);
});

test.each(['', `?q=${'a'.repeat(101)}`, '?q=a&q=b'])('refuses /places%s', async query => {
  const { body } = await owner.get(`/places${query}`).expect(400);
  expect(body).toMatchObject({ code: 'invalid_input', fields: { q: expect.any(String) } });
});

test('needs a session', async () => {
  await api.anonymous.get('/places?q=Rome').expect(401);
});
