import { countryName } from '../countries';
import type { Trip } from '../schemas/trip';
import { addDays } from '../time/calendar';

type BookedTrip = Pick<
  Trip,
  'destinationCity' | 'countryCode' | 'startDate' | 'endDate' | 'travellers'
>;

export interface BookingLink {
  kind: 'stays' | 'cars' | 'tours';
  site: string;
  url: string;
}

/** Who needs a bed. Children do not book alone, so there is always an adult. */
export function bookingParty(travellers: Trip['travellers']): {
  adults: number;
  childAges: number[];
} {
  const childAges = travellers.filter(one => one.isChild).map(one => one.ageAtDeparture ?? 0);
  return { adults: Math.max(1, travellers.length - childAges.length), childAges };
}

export function bookingLinks(trip: BookedTrip): BookingLink[] {
  const { destinationCity: city, startDate, endDate } = trip;
  const country = countryName(trip.countryCode);
  const place = encodeURIComponent(city === country ? city : `${city}, ${country}`);
  const { adults, childAges } = bookingParty(trip.travellers);
  // A stay is at least one night, even on a day trip.
  const checkout = endDate > startDate ? endDate : addDays(startDate, 1);
  const stay = [
    `ss=${place}&checkin=${startDate}&checkout=${checkout}`,
    `group_adults=${adults}&no_rooms=1&group_children=${childAges.length}`,
    ...childAges.map(age => `age=${age}`),
  ].join('&');
  return [
    {
      kind: 'stays',
      site: 'Booking.com',
      url: `https://www.booking.com/searchresults.html?${stay}`,
    },
    {
      kind: 'cars',
      site: 'Kayak',
      url: `https://www.kayak.com/cars/${place}/${startDate}/${endDate}`,
    },
    {
      kind: 'tours',
      site: 'GetYourGuide',
      url: `https://www.getyourguide.com/s/?q=${place}&date_from=${startDate}&date_to=${endDate}`,
    },
  ];
}
