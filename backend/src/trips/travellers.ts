import { ageOn, LIMITS, tripMoments, type TripSchedule } from '@countdown/core';
import type { Transaction } from '../database/database';
import type { Companion, Trip } from '../generated/client';
import { invalidInput, Refusal } from '../http/refusal';

export const hasDeparted = (trip: TripSchedule, nowMs: number): boolean =>
  tripMoments(trip).departureMs <= nowMs;

/** Refuses someone not yet born on the start date, blaming `field`. */
export function ageAtDeparture(
  { name, birthDate }: Pick<Companion, 'name' | 'birthDate'>,
  trip: Pick<Trip, 'name' | 'startDate'>,
  field: string,
): number | null {
  if (birthDate && birthDate > trip.startDate) {
    throw invalidInput({
      [field]: `${name}'s birth date is after ${trip.name} starts, on ${trip.startDate}.`,
    });
  }
  return birthDate ? ageOn(birthDate, trip.startDate) : null;
}

interface TravellerChange {
  /** Unset keeps the present ones. */
  companionIds?: string[];
  /** A departed trip remembers the ages that its travellers had. */
  keepAges: boolean;
}

/** Travellers whose companion has been deleted cannot be ticked, so they always stay. */
export async function setTravellers(
  tx: Transaction,
  trip: Trip,
  { companionIds, keepAges }: TravellerChange,
): Promise<void> {
  const tripId = trip.id;
  const present = await tx.tripTraveller.findMany({
    where: { tripId },
    orderBy: { position: 'asc' },
  });
  const ids = companionIds ?? present.flatMap(traveller => traveller.companionId ?? []);
  const companions = await tx.companion.findMany({
    where: { ownerId: trip.ownerId, id: { in: ids } },
  });

  const ticked = ids.map(companionId => {
    const companion = companions.find(({ id }) => id === companionId);
    if (!companion) {
      const message = 'One of the travellers is not among your companions.';
      throw new Refusal(404, 'not_found', message, { fields: { companionIds: message } });
    }
    const kept = keepAges && present.find(traveller => traveller.companionId === companionId);
    const age = kept ? kept.ageAtDeparture : ageAtDeparture(companion, trip, 'companionIds');
    return { companionId, name: companion.name, ageAtDeparture: age };
  });
  const travellers = [...ticked, ...present.filter(traveller => !traveller.companionId)];
  if (travellers.length > LIMITS.travellersPerTrip) {
    throw invalidInput({
      companionIds: `A trip has at most ${LIMITS.travellersPerTrip} travellers.`,
    });
  }
  await tx.tripTraveller.deleteMany({ where: { tripId } });
  await tx.tripTraveller.createMany({
    data: travellers.map((traveller, position) => ({ ...traveller, tripId, position })),
  });
}
