import { PRODUCT_IDS } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import * as z from 'zod';
import { unauthorized } from '../../http/refusal';
import { VendorSettings } from '../../vendors/vendor-settings';
import { badReceipt, nullIfRefused, storeNotSetUp } from '../refusals';
import type { StoreReport } from '../store-report';
import { openSigned } from './signed-data';

const transactionSchema = z
  .object({
    bundleId: z.string(),
    environment: z.string().toLowerCase(),
    productId: z.enum(PRODUCT_IDS),
    transactionId: z.string(),
    originalTransactionId: z.string(),
    appAccountToken: z.string().optional(),
    signedDate: z.number(),
    expiresDate: z.number().optional(),
    revocationDate: z.number().optional(),
  })
  .refine(({ productId, expiresDate }) => (productId === 'premium_yearly') === !!expiresDate);

const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string().optional() }),
});

const graceSchema = z.object({ gracePeriodExpiresDate: z.number() });

/** Reads StoreKit 2 transactions and version 2 server notifications. It never calls Apple. */
@Injectable()
export class AppStore {
  constructor(private readonly settings: VendorSettings) {}

  async readReceipt(jws: string): Promise<StoreReport> {
    const payload = await this.open(jws);
    if (!payload) {
      throw badReceipt('This receipt was not signed by the App Store.');
    }
    const { data: transaction } = transactionSchema.safeParse(payload);
    if (!transaction || transaction.bundleId !== this.settings.APPLE_BUNDLE_ID) {
      throw badReceipt('This receipt is for another app or product.');
    }
    const { environment, productId, expiresDate } = transaction;
    if (!this.settings.APP_STORE_ENVIRONMENTS?.some(allowed => allowed === environment)) {
      throw badReceipt(`This server does not accept ${environment} receipts.`);
    }
    return {
      store: 'apple',
      productId,
      // Each renewal has its own, so refunding an earlier year leaves the current one alone.
      transactionId: transaction.transactionId,
      originId: expiresDate ? transaction.originalTransactionId : undefined,
      accountToken: transaction.appAccountToken,
      expiresAt: expiresDate ? new Date(expiresDate) : null,
      refunded: transaction.revocationDate !== undefined,
      reportedAt: new Date(transaction.signedDate),
    };
  }

  /** The transaction inside holds the whole state, so the notification's type is not needed. */
  async readNotification(signedPayload: string): Promise<StoreReport | null> {
    const payload = await this.open(signedPayload);
    if (!payload) {
      throw unauthorized('This notification was not signed by the App Store.');
    }
    const signed = notificationSchema.safeParse(payload).data?.data;
    const report =
      signed && (await this.readReceipt(signed.signedTransactionInfo).catch(nullIfRefused));
    if (!report?.expiresAt || !signed?.signedRenewalInfo) {
      return report ?? null;
    }
    const { data: grace } = graceSchema.safeParse(await this.open(signed.signedRenewalInfo));
    const until = Math.max(report.expiresAt.getTime(), grace?.gracePeriodExpiresDate ?? 0);
    return { ...report, expiresAt: new Date(until) };
  }

  private open(jws: string): Promise<object | null> {
    if (!this.settings.APP_STORE_ENVIRONMENTS) {
      throw storeNotSetUp('the App Store');
    }
    return openSigned(jws, this.settings.APP_STORE_ROOT_SHA256);
  }
}
