import { companionInputSchema } from '../schemas/companion';
import { tripInputSchema } from '../schemas/trip';
import { blankDraft, draftOf, journeyOf, tripChanges, withDestination } from './draft';

const tokyo = {
  name: 'Tokyo',
  countryCode: 'JP',
  timeZone: 'Asia/Tokyo',
  latitude: 35,
  longitude: 139,
};
const paris = { name: 'Paris', countryCode: 'FR', timeZone: 'Europe/Paris' };
const dates = { startDate: '2027-06-10', endDate: '2027-06-17' };
const draft = { ...withDestination(blankDraft('Europe/London'), tokyo), ...dates };

describe('a new destination', () => {
  it("brings its name and zone, and drops the old one's coordinates", () => {
    expect(withDestination(draft, paris)).toMatchObject({
      name: 'Paris',
      timeZone: 'Europe/Paris',
      latitude: null,
    });
  });

  it('leaves a name and a zone chosen by hand', () => {
    expect(withDestination({ ...draft, name: 'Summer', zoneByHand: true }, paris)).toMatchObject({
      name: 'Summer',
      timeZone: 'Asia/Tokyo',
    });
  });

  it("keeps a saved trip's zone only if that came from another country", () => {
    const zoneAfter = saved => withDestination(draftOf({ ...draft, ...saved }), paris).timeZone;
    expect(zoneAfter({ timeZone: 'Europe/London' })).toBe('Europe/London');
    expect(zoneAfter({ countryCode: 'IN', timeZone: 'Asia/Calcutta' })).toBe('Europe/Paris');
    expect(zoneAfter({ countryCode: 'VN', timeZone: 'Asia/Bangkok' })).toBe('Europe/Paris');
  });

  it('makes a name that fits, however long its own', () => {
    const long = withDestination(draft, { ...paris, name: '🇫🇷'.repeat(70) });
    expect(tripInputSchema.parse(long).name).toBe('🇫🇷'.repeat(60));
  });
});

it('has no journey while a date is half typed', () => {
  expect(journeyOf({ ...draft, startDate: '0020-06-10' }, 'UTC')).toBeNull();
  expect(journeyOf(draft, 'UTC')).toMatchObject({ place: 'Tokyo', homeTimeZone: 'Europe/London' });
});

it('sends only what changed, and the coordinates with a changed place', () => {
  const changes = edit => tripChanges(draft, tripInputSchema.parse({ ...draft, ...edit }));
  expect(changes({ name: ' Tokyo ' })).toEqual({});
  expect(changes({ endDate: '2027-06-18' })).toEqual({ endDate: '2027-06-18' });
  expect(changes({ destinationCity: 'Tōkyō' })).toEqual({
    destinationCity: 'Tōkyō',
    latitude: 35,
    longitude: 139,
  });
});

it('refuses a birth date of 29 February 2021', () => {
  const accepted = birthDate => companionInputSchema.safeParse({ name: 'Leap', birthDate }).success;
  expect(['2021-02-29', '2016-02-29'].map(accepted)).toEqual([false, true]);
});
