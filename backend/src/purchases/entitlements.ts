// A trip's tier and an account's Premium are always worked out afresh from the purchases.
// Cached replies follow: updating a trip changes its version, and each request reads Premium.
import type { Transaction } from '../database/database';
import { notFound } from '../http/refusal';

export async function refreshTier(tx: Transaction, tripId: string): Promise<void> {
  const unlocks = await tx.purchase.count({ where: { tripId, state: 'active' } });
  await tx.trip.update({ where: { id: tripId }, data: { tier: unlocks ? 'unlocked' : 'free' } });
}

export async function refreshPremium(tx: Transaction, userId: string): Promise<void> {
  const longest = await tx.purchase.findFirst({
    where: { userId, state: { not: 'refunded' }, expiresAt: { not: null } },
    orderBy: { expiresAt: 'desc' },
  });
  await tx.user.update({
    where: { id: userId },
    data: {
      premiumUntil: longest?.expiresAt ?? null,
      premiumProductId: longest?.productId ?? null,
    },
  });
}

/** False if an unlock would be wasted on the trip. The account must be locked. */
export async function needsUnlock(tx: Transaction, ownerId: string, id: string): Promise<boolean> {
  const trip = await tx.trip.findUnique({ where: { id, ownerId } });
  if (!trip) {
    throw notFound('trip');
  }
  return trip.tier === 'free' && !trip.deletedAt;
}
