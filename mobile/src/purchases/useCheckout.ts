import { isSpareUnlock, type ProductId } from '@countdown/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { PURCHASES, refreshEntitlements, spendUnlock } from '../api/purchases';
import { loadTrips } from '../api/trips';
import type { Billing } from './billing';
import { billingFailure } from './wording';

type Step = ProductId | 'restore' | 'useSpare';

interface Checkout {
  hasSpare: boolean;
  run: (step: Step) => void;
  running: Step | undefined;
  /** Why the trip is still locked after a step that didn't fail. */
  note: string | null | undefined;
  failure: string | null;
}

const NOTES = {
  cancelled: null,
  pending: 'Waiting for approval or payment. The upgrade will arrive by itself once that is done.',
  purchased: 'The purchase is recorded, but it has not upgraded this trip.',
  restored: 'Found no Premium subscription to restore. An unlock stays with the trip it was for.',
};

export function useCheckout(billing: Billing, tripId: string): Checkout {
  const owned = useQuery({ queryKey: PURCHASES, queryFn: billing.entitlements, staleTime: 0 });
  const spare = owned.data?.find(isSpareUnlock);

  async function take(step: Step): Promise<keyof typeof NOTES> {
    if (step === 'restore') {
      await billing.restore();
      return 'restored';
    }
    if (step !== 'useSpare') {
      return billing.purchase(step, step === 'trip_unlock' ? tripId : undefined);
    }
    if (spare) {
      await spendUnlock(spare.id, tripId);
    }
    return 'purchased';
  }

  const { mutate, isPending, variables, data, error } = useMutation({
    async mutationFn(step: Step) {
      const outcome = await take(step);
      if (outcome === 'cancelled' || outcome === 'pending') {
        return NOTES[outcome];
      }
      const upgraded = (await loadTrips()).some(({ id, premium }) => id === tripId && premium);
      return upgraded ? null : NOTES[outcome];
    },
    onSettled: () => void refreshEntitlements(),
  });

  return {
    hasSpare: !!spare,
    run: mutate,
    running: isPending ? variables : undefined,
    note: data,
    failure: error && billingFailure(error),
  };
}
