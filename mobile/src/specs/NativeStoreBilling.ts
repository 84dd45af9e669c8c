import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** In the store's currency and words, such as "£4.99". A subscription's is its renewal price. */
  price: string;
};

/** A paid purchase. One that awaits payment or approval is never listed. */
export type StorePurchase = {
  /** For `finishPurchase`: Apple's transaction id or Google's purchase token. */
  id: string;
  productId: string;
  /** For the server: Apple's signed transaction (JWS) or Google's purchase token. */
  receipt: string;
  /** The token given to `purchase`, in lower case; null if it was bought outside the app. */
  accountToken: string | null;
};

export type PurchaseOutcome = {
  /**
   * `pending` awaits a parent's approval or a slow payment, perhaps for days. If it is paid, it
   * appears among the unfinished purchases.
   */
  status: 'purchased' | 'cancelled' | 'pending';
  /** Set only when purchased. */
  purchase: StorePurchase | null;
};

/**
 * StoreKit 2 and Play Billing. A rejection's `code` is one of `store_unavailable`, `network`,
 * `unknown_product`, `already_owned` (submit the unfinished purchases, or restore), `busy`,
 * `cancelled` (the store's sign-in was dismissed during a restore) and `failed`.
 */
export interface Spec extends TurboModule {
  /** Leaves out the ids that the store doesn't sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /**
   * Shows the store's sheet. `accountToken` must be a UUID; it comes back to the server as Apple's
   * `appAccountToken` or Google's `obfuscatedExternalAccountId`.
   */
  purchase(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  /** Paid but not finished. Never prompts: call it at start and on coming to the foreground. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** The unfinished purchases and any live subscription. It may prompt, so only on a tap. */
  restorePurchases(): Promise<StorePurchase[]>;
  /**
   * Call it only once the server has the purchase; Google refunds one left unfinished for three
   * days. It consumes an unlock and acknowledges a subscription. Finishing twice is harmless.
   */
  finishPurchase(purchaseId: string): Promise<void>;
  /**
   * A purchase arrived outside `purchase`: a renewal, an approval, a slow payment. Ask for the
   * unfinished purchases. It fires only after some method here has been called.
   */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
