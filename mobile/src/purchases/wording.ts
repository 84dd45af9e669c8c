import { LIMITS, type PaidAction } from '@countdown/core';
import { messageOf } from '../api/http';
import { UndeliveredPurchase } from './billing';

export const WHY_LOCKED: Record<PaidAction, string> = {
  ask: `This trip has used its ${LIMITS.freeQuestions} free questions.`,
  generate: 'This trip has used its free plan. You can still edit it by hand.',
  regenerateDay: 'Regenerating a day needs an upgrade. You can still edit it by hand.',
  savePdf: 'Saving a PDF needs an upgrade. Printing is free.',
};

const STORE_FAILURES: Record<string, string | null> = {
  cancelled: null,
  store_unavailable: 'The store is not available. Check that this phone is signed in to it.',
  network: "Couldn't reach the store. Check your connection and try again.",
  unknown_product: 'The store does not sell this at the moment.',
  already_owned: 'The store says that you already have this. Tap Restore purchases.',
  busy: 'Another purchase is under way. Finish it first.',
  failed: "The store couldn't complete this. Please try again.",
};

/** Null when the person chose to stop. */
export function billingFailure(error: Error & { code?: string }): string | null {
  if (error instanceof UndeliveredPurchase) {
    return `Your purchase is kept by the store, but we couldn't add it yet. ${messageOf(error.reason)}`;
  }
  const known = STORE_FAILURES[error.code ?? ''];
  return known === undefined ? messageOf(error) : known;
}
