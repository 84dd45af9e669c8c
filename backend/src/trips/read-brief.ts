import { partyOf, withAnAdult } from '@countdown/core';
import type { TripBrief } from '../advisor/trip-brief';
import type { Transaction } from '../database/database';
import type { Trip } from '../generated/client';

/** Field by field, so that no name reaches the advisor or a model server. */
export async function readBrief(tx: Transaction, trip: Trip): Promise<TripBrief> {
  const travellers = await tx.tripTraveller.findMany({
    where: { tripId: trip.id },
    select: { ageAtDeparture: true },
  });
  return {
    destinationCity: trip.destinationCity,
    countryCode: trip.countryCode,
    latitude: trip.latitude,
    longitude: trip.longitude,
    startDate: trip.startDate,
    endDate: trip.endDate,
    departTime: trip.departTime,
    returnTime: trip.returnTime,
    timeZone: trip.timeZone,
    homeTimeZone: trip.homeTimeZone,
    party: withAnAdult(partyOf(travellers)),
  };
}
