import fc from 'fast-check';
import { addDays, tripMoments, type TripSchedule, type WidgetTrip } from '../src';

type Sketch = Partial<WidgetTrip & TripSchedule> & { startDate: string };

/** A week in London, with its moments worked out as the server does. */
export function widgetTrip(sketch: Sketch): WidgetTrip {
  const trip = {
    id: `trip-${sketch.startDate}`,
    name: 'London with the kids',
    destinationCity: 'London',
    countryCode: 'GB',
    endDate: addDays(sketch.startDate, 6),
    timeZone: 'Europe/London',
    homeTimeZone: null,
    departTime: '08:00',
    returnTime: '18:00',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...sketch,
  };
  const { departureMs, returnMs } = tripMoments(trip);
  return {
    ...trip,
    departureAt: new Date(departureMs).toISOString(),
    returnAt: new Date(returnMs).toISOString(),
  };
}

/** Santiago, Havana, Beirut and Cairo skip midnight; the rest have odd or extreme offsets. */
export const AWKWARD_ZONES = [
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
  'Africa/Cairo',
  'Atlantic/Azores',
  'Europe/London',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Up to six trips, often overlapping, in the `spreadDays` from 2027-02-20; soonest first. */
export const anyTrips = (spreadDays: number): fc.Arbitrary<WidgetTrip[]> =>
  fc
    .array(
      fc.record({
        start: fc.nat(spreadDays),
        nights: fc.nat(29),
        timeZone: fc.constantFrom(...AWKWARD_ZONES),
        homeTimeZone: fc.option(fc.constantFrom(...AWKWARD_ZONES)),
        departTime: fc.constantFrom('00:00', '00:30', '08:00', '17:59'),
        returnTime: fc.constantFrom('18:00', '23:59'),
      }),
      { maxLength: 6 },
    )
    .map(sketches =>
      sketches
        .map(({ start, nights, ...rest }, index) =>
          widgetTrip({
            ...rest,
            id: `trip-${index}`,
            name: `Trip ${index}`,
            startDate: addDays('2027-02-20', start),
            endDate: addDays('2027-02-20', start + nights),
          }),
        )
        .sort((a, b) => a.departureAt.localeCompare(b.departureAt)),
    );
