import {
  isChildAge,
  isPremium,
  questionsLeft,
  type Tier,
  type Trip,
  tripMoments,
} from '@countdown/core';
import type { Transaction } from '../database/database';
import type { Prisma } from '../generated/client';
import { notFound } from '../http/refusal';

const VIEW_RELATIONS = {
  owner: { select: { premiumUntil: true } },
  travellers: {
    orderBy: { position: 'asc' },
    select: { companionId: true, name: true, ageAtDeparture: true },
  },
} satisfies Prisma.TripInclude;

type TripRow = Prisma.TripGetPayload<{ include: typeof VIEW_RELATIONS }>;

export const isPremiumTrip = (
  trip: { tier: Tier; premiumUntil: Date | null },
  nowMs: number,
): boolean => isPremium(trip.tier, trip.premiumUntil?.getTime() ?? null, nowMs);

function tripView(
  { owner, travellers, version, deletedAt, ...trip }: TripRow,
  nowMs: number,
): Trip {
  const { departureMs, returnMs } = tripMoments(trip);
  const premium = isPremiumTrip({ ...owner, tier: trip.tier }, nowMs);
  return {
    ...trip,
    createdAt: trip.createdAt.toISOString(),
    departureAt: new Date(departureMs).toISOString(),
    returnAt: new Date(returnMs).toISOString(),
    premium,
    questionsLeft: questionsLeft(premium, trip.questionsUsed),
    travellers: travellers.map(person => ({
      ...person,
      isChild: isChildAge(person.ageAtDeparture),
    })),
  };
}

/** Soonest departure first. */
export async function readTrips(
  db: Transaction,
  where: { id: string } | { ownerId: string },
  nowMs: number,
): Promise<Trip[]> {
  const rows = await db.trip.findMany({
    where: { ...where, deletedAt: null },
    include: VIEW_RELATIONS,
    orderBy: { id: 'asc' },
  });
  return rows
    .map(row => tripView(row, nowMs))
    .sort((a, b) => Date.parse(a.departureAt) - Date.parse(b.departureAt));
}

export async function readTrip(db: Transaction, id: string, nowMs: number): Promise<Trip> {
  const [trip] = await readTrips(db, { id }, nowMs);
  if (!trip) {
    throw notFound('trip');
  }
  return trip;
}
