import * as z from 'zod';
import { PRODUCT_IDS } from '../trip/entitlement';
import { idField, instantField, textField } from './fields';

const storeField = z.enum(['apple', 'google'], 'The store is apple or google.');

export const purchaseInputSchema = z.object({
  store: storeField,
  productId: z.enum(PRODUCT_IDS, 'The product is trip_unlock or premium_yearly.'),
  receipt: textField(20_000, 'Send the receipt.'),
  tripId: idField.nullish(),
});
export type PurchaseInput = z.infer<typeof purchaseInputSchema>;

export const purchaseSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  /** Null for a subscription, and for an unlock that is still free to use on a trip. */
  tripId: z.string().nullable(),
  productId: z.enum(PRODUCT_IDS),
  store: storeField,
  transactionId: z.string(),
  expiresAt: instantField.nullable(),
  state: z.enum(['active', 'expired', 'refunded']),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** `PUT /purchases/{id}/trip`: spends an unlock that has no trip yet. */
export const unlockTargetSchema = z.object({ tripId: idField });

/** Paid for, and not yet used on a trip. */
export const isSpareUnlock = ({ productId, state, tripId }: Purchase): boolean =>
  productId === 'trip_unlock' && state === 'active' && tripId === null;
