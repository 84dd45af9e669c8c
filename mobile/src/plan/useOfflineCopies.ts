import { MINUTE_MS, unfinishedByNearness } from '@countdown/core';
import { useEffect } from 'react';
import { prefetchPlan } from '../api/plan';
import { prefetchQuestions } from '../api/questions';
import { useTrips } from '../api/trips';
import { useClock } from '../stores/clock';

const NEAREST = 3;
const FRESH_MS = 5 * MINUTE_MS;

/** Keeps the nearest trips' plans and answers on the device, opened or not. */
export function useOfflineCopies(): void {
  // It is 0 for the stored list, and moves each time the server has been reached.
  const { data: trips, dataUpdatedAt } = useTrips();
  useEffect(() => {
    if (trips && dataUpdatedAt > 0) {
      const nearest = unfinishedByNearness(trips, useClock.getState().nowMs).slice(0, NEAREST);
      for (const { id } of nearest) {
        void prefetchPlan(id, FRESH_MS);
        void prefetchQuestions(id, FRESH_MS);
      }
    }
  }, [trips, dataUpdatedAt]);
}
