// Each exported function takes the purchases lock first, then the account's.
import type { Transaction } from '../database/database';
import { lockAccount } from '../database/locks';
import type { Purchase, Store } from '../generated/client';
import { invalidInput, notFound, Refusal } from '../http/refusal';
import { needsUnlock, refreshPremium, refreshTier } from './entitlements';
import { ownerOf } from './ownership';
import { receiptUsed } from './refusals';
import { standingAfter, type StoreReport } from './store-report';

/** One lock for all: these writes are rare and short, and one can touch two accounts. */
async function lockPurchases(tx: Transaction): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext('purchases'))`;
}

/** Play can still call a subscription live after issuing the token that replaces it. */
async function endIfReplaced(tx: Transaction, token: string, now: Date): Promise<void> {
  const replaced = await tx.purchase.findFirst({
    where: { store: 'google', transactionId: token, expiresAt: { gt: now } },
  });
  if (!replaced?.userId || !(await tx.purchase.count({ where: { originId: token } }))) {
    return;
  }
  await lockAccount(tx, replaced.userId);
  await tx.purchase.update({
    where: { id: replaced.id },
    data: { state: 'expired', expiresAt: now },
  });
  await refreshPremium(tx, replaced.userId);
}

async function findKnown(tx: Transaction, report: StoreReport): Promise<Purchase | null> {
  await lockPurchases(tx);
  // A test receipt would otherwise work once in each store's name.
  const stores: Store[] = report.isTest ? ['apple', 'google'] : [report.store];
  return tx.purchase.findFirst({
    where: { store: { in: stores }, transactionId: report.transactionId },
  });
}

async function save(
  tx: Transaction,
  report: StoreReport,
  { known, userId }: { known: Purchase | null; userId: string | null },
  now: Date,
): Promise<Purchase> {
  const { store, productId, transactionId, originId } = report;
  const data = { ...standingAfter(known, report, now), userId };
  if (userId) {
    await lockAccount(tx, userId);
  } else {
    // With no owner, only enough is kept to refuse the receipt later.
    data.expiresAt = null;
  }
  const { id, tripId } = known
    ? await tx.purchase.update({ where: { id: known.id }, data })
    : await tx.purchase.create({ data: { ...data, store, productId, transactionId, originId } });
  if (tripId) {
    await refreshTier(tx, tripId);
  }
  if (userId && productId === 'premium_yearly') {
    await refreshPremium(tx, userId);
    // The old token and the new one can arrive in either order.
    for (const token of originId ? [originId, transactionId] : [transactionId]) {
      await endIfReplaced(tx, token, now);
    }
  }
  return tx.purchase.findUniqueOrThrow({ where: { id } });
}

/** Leaves the unlock spare if the trip has gone, or has one already. */
async function spend(
  tx: Transaction,
  userId: string,
  unlock: Purchase,
  tripId: string,
): Promise<Purchase> {
  const isNeeded = await needsUnlock(tx, userId, tripId);
  if (unlock.tripId && unlock.tripId !== tripId) {
    throw receiptUsed();
  }
  if (unlock.state !== 'active' || !isNeeded) {
    return unlock;
  }
  const spent = await tx.purchase.update({ where: { id: unlock.id }, data: { tripId } });
  await refreshTier(tx, tripId);
  return spent;
}

export async function recordNotification(
  tx: Transaction,
  report: StoreReport,
  now: Date,
): Promise<void> {
  const known = await findKnown(tx, report);
  const userId = await ownerOf(tx, report, known, null);
  // A purchase that is no one's yet is recorded when the phone sends its receipt.
  if (userId || known || report.refunded) {
    await save(tx, report, { known, userId }, now);
  }
}

export async function recordReceipt(
  tx: Transaction,
  report: StoreReport,
  { userId, tripId }: { userId: string; tripId?: string | null },
  now: Date,
): Promise<Purchase> {
  const known = await findKnown(tx, report);
  const owner = await ownerOf(tx, report, known, userId);
  const purchase = await save(tx, report, { known, userId: owner }, now);
  return tripId && purchase.productId === 'trip_unlock'
    ? spend(tx, userId, purchase, tripId)
    : purchase;
}

export async function spendSpareUnlock(
  tx: Transaction,
  userId: string,
  id: string,
  tripId: string,
): Promise<Purchase> {
  await lockPurchases(tx);
  await lockAccount(tx, userId);
  const unlock = await tx.purchase.findUnique({ where: { id, userId } });
  if (!unlock) {
    throw notFound('purchase');
  }
  if (unlock.productId !== 'trip_unlock') {
    throw invalidInput({ id: 'Premium covers every trip already.' });
  }
  if (unlock.state !== 'active') {
    throw receiptUsed();
  }
  const spent = await spend(tx, userId, unlock, tripId);
  if (!spent.tripId) {
    const message = 'That trip is already unlocked, or was deleted. The unlock is still yours.';
    throw new Refusal(409, 'unlock_not_needed', message);
  }
  return spent;
}
