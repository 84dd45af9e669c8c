import type { ProductId } from '@countdown/core';
import type { Purchase, PurchaseState, Store } from '../generated/client';

/** What a store says about one purchase, once it has been verified. */
export interface StoreReport {
  store: Store;
  /** From a test receipt, which no store stands behind. */
  isTest?: boolean;
  productId: ProductId;
  transactionId: string;
  /** Apple's first transaction of the subscription, or the Play subscription that this replaces. */
  originId?: string;
  /** The id of the account that the app was signed in to at the till. */
  accountToken?: string;
  expiresAt: Date | null;
  refunded: boolean;
  reportedAt: Date;
}

type Standing = Pick<Purchase, 'state' | 'expiresAt' | 'reportedAt'>;
type Facts = Pick<StoreReport, 'refunded' | 'expiresAt'>;

export function stateAt({ refunded, expiresAt }: Facts, now: Date): PurchaseState {
  if (refunded) {
    return 'refunded';
  }
  return expiresAt && expiresAt <= now ? 'expired' : 'active';
}

const later = (a: Date | null, b: Date | null): Date | null => (!a || (b && b > a) ? b : a);

function combined(known: Standing, report: StoreReport, now: Date): Facts {
  const held = {
    refunded: known.state === 'refunded',
    expiresAt: known.expiresAt ?? report.expiresAt,
  };
  const newest = report.reportedAt >= known.reportedAt ? report : held;
  if (report.isTest) {
    return held;
  }
  if (report.store === 'apple') {
    // A grace period shows only in notifications, so a receipt must not cut it short.
    return { refunded: newest.refunded, expiresAt: later(held.expiresAt, report.expiresAt) };
  }
  // Play tells of a refund once. Later look-ups show only an ordinary purchase, or an expiry.
  const isPaidUp = newest.expiresAt !== null && newest.expiresAt > now;
  return { refunded: (held.refunded || report.refunded) && !isPaidUp, expiresAt: newest.expiresAt };
}

/** Reports come late, twice and out of order, and an old receipt can be sent at any time. */
export function standingAfter(known: Standing | null, report: StoreReport, now: Date): Standing {
  const facts = known ? combined(known, report, now) : report;
  return {
    state: stateAt(facts, now),
    expiresAt: facts.expiresAt,
    reportedAt: later(known?.reportedAt ?? null, report.reportedAt) ?? now,
  };
}
