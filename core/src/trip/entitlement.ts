import { LIMITS } from '../limits';

export type Tier = 'free' | 'unlocked';

export const PRODUCT_IDS = ['trip_unlock', 'premium_yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const isPremium = (tier: Tier, premiumUntilMs: number | null, nowMs: number): boolean =>
  tier === 'unlocked' || (premiumUntilMs !== null && premiumUntilMs > nowMs);

/** Null means no limit but fair use. */
export const questionsLeft = (premium: boolean, questionsUsed: number): number | null =>
  premium ? null : Math.max(0, LIMITS.freeQuestions - questionsUsed);

export type PaidAction = 'ask' | 'generate' | 'regenerateDay' | 'savePdf';

export interface Allowance {
  premium: boolean;
  questionsUsed: number;
  generationsUsed: number;
}

/** Whether the action needs a purchase first. `generate` covers Rebuild all. */
export function isLocked(action: PaidAction, trip: Allowance): boolean {
  if (trip.premium) {
    return false;
  }
  switch (action) {
    case 'ask':
      return trip.questionsUsed >= LIMITS.freeQuestions;
    case 'generate':
      return trip.generationsUsed >= LIMITS.freeGenerations;
    default:
      return true;
  }
}
