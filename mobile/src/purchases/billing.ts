import type { ProductId, Purchase } from '@countdown/core';

export interface Product {
  productId: ProductId;
  /** In the store's currency and words. */
  price: string;
}

export type PurchaseStatus = 'purchased' | 'cancelled' | 'pending';

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** `purchased` means that the server has the purchase too. */
  purchase(productId: ProductId, tripId?: string): Promise<PurchaseStatus>;
  restore(): Promise<void>;
  /** The account's purchases, as the server has them. */
  entitlements(): Promise<Purchase[]>;
}

/** The store took the payment, and the server has not recorded it yet. */
export class UndeliveredPurchase extends Error {
  constructor(readonly reason: unknown) {
    super('The server has not recorded a paid purchase.');
  }
}
