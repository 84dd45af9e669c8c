// Writers take these locks first, an account's before any of its trips'.
import type { Trip } from '../generated/client';
import { notFound, unauthorized } from '../http/refusal';
import type { Transaction } from './database';

export async function lockAccount(tx: Transaction, userId: string): Promise<void> {
  const found =
    await tx.$executeRaw`SELECT 1 FROM "User" WHERE id = ${userId}::uuid FOR NO KEY UPDATE`;
  if (!found) {
    throw unauthorized();
  }
}

export type LockedTrip = Trip & { premiumUntil: Date | null };

/**
 * Every change to a trip's travellers, plan or questions starts here. Besides locking the row, it
 * gives the trip a new version, which is what tells each replica's cache that it has changed.
 */
export async function lockTrip(tx: Transaction, tripId: string): Promise<LockedTrip> {
  const [trip] = await tx.$queryRaw<LockedTrip[]>`
    UPDATE "Trip" t SET version = DEFAULT FROM "User" u
    WHERE t.id = ${tripId}::uuid AND t."deletedAt" IS NULL AND u.id = t."ownerId"
    RETURNING t.*, u."premiumUntil"`;
  if (!trip) {
    throw notFound('trip');
  }
  return trip;
}
