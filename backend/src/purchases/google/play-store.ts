import type { ProductId } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import * as z from 'zod';
import { Clock } from '../../clock/clock';
import { badReceipt, purchasePending } from '../refusals';
import type { StoreReport } from '../store-report';
import { PlayApi } from './play-api';

const PRODUCT_STATES = { purchased: 0, pending: 2 };
/** A cancelled subscription has only stopped renewing. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().nullish() });

const productSchema = accountSchema.extend({
  purchaseState: z.number(),
  productId: z.string().nullish(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().nullish() })),
  linkedPurchaseToken: z.string().nullish(),
  externalAccountIdentifiers: accountSchema.nullish(),
  /** Set when someone resubscribes in the Play Store itself. */
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountSchema.nullish() })
    .nullish(),
});

type Finding = Pick<StoreReport, 'accountToken' | 'expiresAt' | 'refunded' | 'originId'>;

/** A Play token says nothing by itself, so each one is looked up. */
@Injectable()
export class PlayStore {
  constructor(
    private readonly api: PlayApi,
    private readonly clock: Clock,
  ) {}

  async lookUp(productId: ProductId, token: string): Promise<StoreReport> {
    // Taken first, so that a slow answer cannot overwrite a later one.
    const reportedAt = this.clock.date();
    const finding =
      productId === 'trip_unlock'
        ? await this.unlock(token)
        : await this.subscription(token, reportedAt);
    if (!finding) {
      throw badReceipt('Google Play has no such purchase of this product.');
    }
    return { ...finding, store: 'google', productId, transactionId: token, reportedAt };
  }

  private async unlock(token: string): Promise<Finding | null> {
    const product = await this.api.purchase('products/trip_unlock', token, productSchema);
    if (!product || (product.productId ?? 'trip_unlock') !== 'trip_unlock') {
      return null;
    }
    if (product.purchaseState === PRODUCT_STATES.pending) {
      throw purchasePending();
    }
    return {
      accountToken: product.obfuscatedExternalAccountId ?? undefined,
      expiresAt: null,
      refunded: product.purchaseState !== PRODUCT_STATES.purchased,
    };
  }

  private async subscription(token: string, now: Date): Promise<Finding | null> {
    const found = await this.api.purchase('subscriptionsv2', token, subscriptionSchema);
    const state = found?.subscriptionState ?? '';
    if (state === 'SUBSCRIPTION_STATE_PENDING') {
      throw purchasePending();
    }
    const expiry = found?.lineItems.find(item => item.productId === 'premium_yearly')?.expiryTime;
    if (!found || !expiry || state === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
      return null;
    }
    const account =
      found.externalAccountIdentifiers ??
      found.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    return {
      accountToken: account?.obfuscatedExternalAccountId ?? undefined,
      originId: found.linkedPurchaseToken ?? undefined,
      expiresAt: ENTITLED_STATES.includes(state) || expiry < now ? expiry : now,
      refunded: false,
    };
  }
}
