import type { ProductId } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import * as z from 'zod';
import { Clock } from '../../clock/clock';
import { unauthorized } from '../../http/refusal';
import { ServerAddress } from '../../http/server-address';
import { IdTokens } from '../../vendors/id-tokens';
import { VendorSettings } from '../../vendors/vendor-settings';
import { nullIfRefused, storeNotSetUp } from '../refusals';
import { stateAt, type StoreReport } from '../store-report';
import { PlayStore } from './play-store';

const PUSH_PATH = '/purchases/notifications/google';
const SUBSCRIPTION_REVOKED = 12;
const VOIDED_ONE_TIME_PRODUCT = 2;

const about = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: about.extend({ notificationType: z.number() }).optional(),
  oneTimeProductNotification: about.optional(),
  voidedPurchaseNotification: about.extend({ productType: z.number() }).optional(),
});

function decode(data: string): z.infer<typeof notificationSchema> | null {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    return null;
  }
}

/** Real-time developer notifications, which Pub/Sub pushes with a token that Google signs. */
@Injectable()
export class PlayNotifications {
  constructor(
    private readonly settings: VendorSettings,
    private readonly address: ServerAddress,
    private readonly tokens: IdTokens,
    private readonly store: PlayStore,
    private readonly clock: Clock,
  ) {}

  /** Anyone can have Google sign a token for this address, so the account is what counts. */
  async authenticate(authorization = ''): Promise<void> {
    const account = this.settings.PLAY_PUSH_ACCOUNT?.toLowerCase();
    if (!account) {
      throw storeNotSetUp('Google Play');
    }
    const token = authorization.replace(/^Bearer /, '');
    const claims = await this.tokens.verify('google', token, this.address.public + PUSH_PATH);
    if (claims?.verifiedEmail !== account) {
      throw unauthorized('This notification did not come from the Play push subscription.');
    }
  }

  async read(data: string): Promise<StoreReport | null> {
    const notification = decode(data);
    if (!notification || notification.packageName !== this.settings.ANDROID_PACKAGE) {
      return null;
    }
    const {
      voidedPurchaseNotification: voided,
      subscriptionNotification: subscription,
      oneTimeProductNotification: product,
    } = notification;
    if (voided) {
      return voided.productType === VOIDED_ONE_TIME_PRODUCT
        ? this.refundedUnlock(voided.purchaseToken)
        : this.refundedSubscription(voided.purchaseToken);
    }
    if (subscription) {
      return subscription.notificationType === SUBSCRIPTION_REVOKED
        ? this.refundedSubscription(subscription.purchaseToken)
        : this.lookUp('premium_yearly', subscription.purchaseToken);
    }
    return product ? this.lookUp('trip_unlock', product.purchaseToken) : null;
  }

  private lookUp(productId: ProductId, token: string): Promise<StoreReport | null> {
    return this.store.lookUp(productId, token).catch(nullIfRefused);
  }

  /** Not looked up: Play can go on calling a consumed purchase paid after a refund. */
  private refundedUnlock(token: string): StoreReport {
    return {
      store: 'google',
      productId: 'trip_unlock',
      transactionId: token,
      expiresAt: null,
      refunded: true,
      reportedAt: this.clock.date(),
    };
  }

  /** One token covers every year, and the refund may be of an earlier one. */
  private async refundedSubscription(token: string): Promise<StoreReport | null> {
    const report = await this.lookUp('premium_yearly', token);
    return report && { ...report, refunded: stateAt(report, this.clock.date()) === 'expired' };
  }
}
