import { PRODUCT_IDS, type ProductId, type Purchase } from '@countdown/core';
import { ApiError } from '../api/http';
import { listPurchases, submitReceipt } from '../api/purchases';
import { storage } from '../device/storage';
import type { Spec, StorePurchase } from '../specs/NativeStoreBilling';
import { useSession } from '../stores/session';
import { type Billing, type PurchaseStatus, UndeliveredPurchase } from './billing';

export interface StoreBilling extends Billing {
  /** Delivers what was paid for but never finished, and says whether there was any. */
  recover(): Promise<boolean>;
}

// Closing Play's sheet brings the app to the front, so recovery would race the purchase.
let lastTurn: Promise<unknown> = Promise.resolve();
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export function storeBilling(store: Spec, userId: string): StoreBilling {
  // A receipt doesn't name its trip, and the app may be closed before the payment ends.
  const targetKey = `unlock-target-1:${userId}`;
  const setTarget = (tripId?: string | null): Promise<void> =>
    tripId ? storage.setItem(targetKey, tripId) : storage.removeItem(targetKey);

  /** Null when the receipt was spent before. */
  async function deliver({ id, productId, receipt }: StorePurchase): Promise<Purchase | null> {
    const unlock = productId === 'trip_unlock';
    const tripId = unlock ? await storage.getItem(targetKey) : null;
    if (useSession.getState().session?.userId !== userId) {
      throw new Error('The session ended before the purchase was delivered.');
    }
    let recorded: Purchase | null = null;
    try {
      recorded = await submitReceipt({ productId: productId as ProductId, receipt, tripId });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'receipt_used')) {
        throw new UndeliveredPurchase(error);
      }
    }
    if (unlock && recorded?.state === 'active') {
      await setTarget(null);
    }
    // The person has what they paid for. If this fails, the next recovery finishes it.
    await store.finishPurchase(id).catch(() => undefined);
    return recorded;
  }

  /** One refusal doesn't hold up the rest. */
  async function deliverAll(purchases: StorePurchase[]): Promise<(Purchase | null)[]> {
    const recorded: (Purchase | null)[] = [];
    const failures: unknown[] = [];
    for (const purchase of purchases) {
      try {
        recorded.push(await deliver(purchase));
      } catch (error) {
        failures.push(error);
      }
    }
    if (failures.length > 0) {
      throw failures[0];
    }
    return recorded;
  }

  const unfinished = async (): Promise<StorePurchase[]> =>
    (await store.getUnfinishedPurchases()).filter(
      ({ accountToken }) => accountToken === null || accountToken === userId.toLowerCase(),
    );

  async function buy(productId: ProductId, tripId?: string): Promise<PurchaseStatus> {
    // A second tap after a failed delivery must not charge twice.
    const earlier = await deliverAll((await unfinished()).filter(p => p.productId === productId));
    if (earlier.some(p => p?.state === 'active' && (p.tripId === null || p.tripId === tripId))) {
      return 'purchased';
    }
    const pendingTarget = await storage.getItem(targetKey);
    if (productId === 'trip_unlock') {
      await setTarget(tripId);
    }
    const { status, purchase } = await store.purchase(productId, userId).catch(async error => {
      // After other failures the payment may still go through, so the new trip stays.
      if (error?.code === 'already_owned') {
        await setTarget(pendingTarget);
      }
      throw error;
    });
    if (purchase) {
      await deliver(purchase);
    } else if (status === 'cancelled') {
      await setTarget(pendingTarget);
    }
    return status;
  }

  return {
    async getProducts() {
      const sold = await store.getProducts([...PRODUCT_IDS]);
      return PRODUCT_IDS.flatMap(productId =>
        sold.filter(p => p.productId === productId).map(({ price }) => ({ productId, price })),
      );
    },
    purchase: (productId, tripId) => inTurn(() => buy(productId, tripId)),
    restore: () => inTurn(async () => void (await deliverAll(await store.restorePurchases()))),
    entitlements: listPurchases,
    recover: () => inTurn(async () => (await deliverAll(await unfinished())).length > 0),
  };
}
