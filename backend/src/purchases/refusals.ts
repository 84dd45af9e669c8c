import { invalidInput, Refusal } from '../http/refusal';

export const badReceipt = (message: string): Refusal => invalidInput({ receipt: message });

export const storeNotSetUp = (name: string): Refusal =>
  invalidInput({ store: `This server is not set up for purchases from ${name}.` });

export const receiptUsed = (): Refusal =>
  new Refusal(409, 'receipt_used', 'This purchase has already been used or refunded.');

export const otherAccount = (): Refusal =>
  new Refusal(
    409,
    'other_account',
    'This purchase belongs to another account. Sign in to that account to use it.',
  );

export const purchasePending = (): Refusal =>
  new Refusal(409, 'purchase_pending', 'The store is still waiting for this payment.');

/** For notifications: a store resends what is refused, which helps only if the fault is ours. */
export function nullIfRefused(error: unknown): null {
  if (error instanceof Refusal && error.getStatus() < 500) {
    return null;
  }
  throw error;
}
