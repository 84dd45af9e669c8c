import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshEntitlements } from '../api/purchases';
import { nativeStore } from '../device/billing';
import { useOffline } from '../stores/connection';
import { useUserId } from '../stores/session';
import { storeBilling } from './storeBilling';

/** Delivers interrupted purchases, late approvals and renewals, whichever screen is open. */
export function usePurchaseRecovery(): void {
  const userId = useUserId();
  const offline = useOffline();
  useEffect(() => {
    if (!nativeStore || !userId || offline) {
      return;
    }
    const billing = storeBilling(nativeStore, userId);
    const recover = async (): Promise<void> => {
      // What failed stays with the store for the next try; some may have gone through.
      if (await billing.recover().catch(() => true)) {
        await refreshEntitlements();
      }
    };
    const subscriptions = [
      nativeStore.onPurchasesChanged(recover),
      AppState.addEventListener('change', state => state === 'active' && void recover()),
    ];
    void recover();
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [userId, offline]);
}
