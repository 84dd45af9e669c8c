import type { Purchase, PurchaseInput } from '@countdown/core';
import { Platform } from 'react-native';
import { callApi } from './client';
import { ACCOUNT, queryClient } from './queryClient';

export const PURCHASES = [ACCOUNT, 'purchases'];

export const listPurchases = (): Promise<Purchase[]> => callApi({ url: '/purchases' });

export const submitReceipt = (input: Omit<PurchaseInput, 'store'>): Promise<Purchase> =>
  callApi({
    method: 'POST',
    url: '/purchases',
    data: { ...input, store: Platform.OS === 'android' ? 'google' : 'apple' },
  });

export const spendUnlock = (purchaseId: string, tripId: string): Promise<Purchase> =>
  callApi({ method: 'PUT', url: `/purchases/${purchaseId}/trip`, data: { tripId } });

/** A purchase changes the trips, the account and the list of purchases. */
export const refreshEntitlements = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [ACCOUNT] });
