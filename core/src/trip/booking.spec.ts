import { bookingLinks } from './booking';

const person = (ageAtDeparture: number | null, isChild: boolean) => ({
  companionId: null,
  name: 'Ada',
  ageAtDeparture,
  isChild,
});
const TOKYO = {
  destinationCity: 'Tokyo',
  countryCode: 'JP',
  startDate: '2027-06-10',
  endDate: '2027-06-17',
  travellers: [person(null, false), person(18, false), person(8, true), person(0, true)],
};
const stay = (changes: object) => bookingLinks({ ...TOKYO, ...changes })[0]!.url;

test("links carry the place and dates, and stays each child's age", () => {
  expect(bookingLinks(TOKYO).map(link => link.url)).toEqual([
    'https://www.booking.com/searchresults.html?ss=Tokyo%2C%20Japan&checkin=2027-06-10&checkout=2027-06-17&group_adults=2&no_rooms=1&group_children=2&age=8&age=0',
    'https://www.kayak.com/cars/Tokyo%2C%20Japan/2027-06-10/2027-06-17',
    'https://www.getyourguide.com/s/?q=Tokyo%2C%20Japan&date_from=2027-06-10&date_to=2027-06-17',
  ]);
});

test('one adult is assumed when none is ticked', () => {
  expect(stay({ travellers: [person(8, true)] })).toContain('group_adults=1&');
});

test('a day trip asks for one night', () => {
  expect(stay({ endDate: TOKYO.startDate })).toContain('checkout=2027-06-11');
});

test('a destination stays text', () => {
  for (const { url } of bookingLinks({ ...TOKYO, destinationCity: 'a/b&c=#?' })) {
    expect(url).toContain('a%2Fb%26c%3D%23%3F');
  }
});
