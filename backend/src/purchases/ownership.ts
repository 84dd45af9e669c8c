import { idField } from '@countdown/core';
import type { Transaction } from '../database/database';
import type { Purchase } from '../generated/client';
import { otherAccount, receiptUsed } from './refusals';
import type { StoreReport } from './store-report';

/** The account that paid, if it still exists, else the one holding the rest of the subscription. */
async function buyerOf(tx: Transaction, report: StoreReport): Promise<string | null> {
  const { store, originId, accountToken } = report;
  const { data: id } = idField.safeParse(accountToken);
  if (id && (await tx.user.count({ where: { id } }))) {
    return id;
  }
  if (!originId) {
    return null;
  }
  const related = await tx.purchase.findFirst({
    where: { store, userId: { not: null }, OR: [{ originId }, { transactionId: originId }] },
    orderBy: { expiresAt: 'desc' },
  });
  return related?.userId ?? null;
}

/**
 * Whose purchase it is. `claimant` is the account that sent the receipt, which gets it only if it
 * is no one else's. An unlock never changes hands; a subscription can, once its account is deleted.
 */
export async function ownerOf(
  tx: Transaction,
  report: StoreReport,
  known: Purchase | null,
  claimant: string | null,
): Promise<string | null> {
  const isSpent = known?.productId === 'trip_unlock' && !known.userId;
  if (claimant && (isSpent || (known && known.productId !== report.productId))) {
    throw receiptUsed();
  }
  const owner = isSpent ? null : (known?.userId ?? (await buyerOf(tx, report)) ?? claimant);
  if (claimant && owner !== claimant) {
    throw otherAccount();
  }
  return owner;
}
