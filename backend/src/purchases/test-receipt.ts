import { DAY_MS, type PurchaseInput } from '@countdown/core';
import { badReceipt } from './refusals';
import type { StoreReport } from './store-report';

const YEAR_MS = 365 * DAY_MS;

export const isTestReceipt = (receipt: string): boolean => receipt.startsWith('local:');

export function readTestReceipt(
  { store, productId, receipt }: PurchaseInput,
  now: Date,
): StoreReport {
  if (!/^local:.{1,200}$/.test(receipt)) {
    throw badReceipt('A test receipt is "local:" and an id of up to 200 characters.');
  }
  return {
    store,
    isTest: true,
    productId,
    transactionId: receipt,
    expiresAt: productId === 'premium_yearly' ? new Date(now.getTime() + YEAR_MS) : null,
    refunded: false,
    reportedAt: now,
  };
}
