import type { Generation, Plan, PlanSlot, SlotEdit } from '@countdown/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient, tripKey } from './queryClient';
import { refreshTrips } from './trips';
import { updateQuery } from './updateQuery';

const planKey = (tripId: string): string[] => tripKey(tripId, 'plan');

export const planQuery = (
  tripId: string,
): { queryKey: string[]; queryFn: () => Promise<Plan> } => ({
  queryKey: planKey(tripId),
  queryFn: () => callApi<Plan>({ url: `/trips/${tripId}/plan` }),
});

export const usePlan = (tripId: string): UseQueryResult<Plan> => useQuery(planQuery(tripId));

export const prefetchPlan = (tripId: string, staleTime: number): Promise<void> =>
  queryClient.prefetchQuery({ ...planQuery(tripId), staleTime });

export const refreshPlan = (tripId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: planKey(tripId) });

export const cacheSlot = (tripId: string, slot: PlanSlot): Promise<void> =>
  updateQuery<Plan>(
    planKey(tripId),
    plan =>
      plan && {
        days: plan.days.map(day => ({
          ...day,
          slots: day.slots.map(held => (held.id === slot.id ? slot : held)),
        })),
      },
  );

export async function saveSlot(tripId: string, slotId: string, data: SlotEdit): Promise<void> {
  const url = `/trips/${tripId}/slots/${slotId}`;
  await cacheSlot(tripId, await callApi<PlanSlot>({ method: 'PATCH', url, data }));
}

export async function generatePlan(tripId: string, data: Generation, key: string): Promise<void> {
  try {
    const plan = await callApi<Plan>({
      method: 'POST',
      url: `/trips/${tripId}/plan/generate`,
      headers: { 'Idempotency-Key': key },
      data,
    });
    await updateQuery(planKey(tripId), () => plan);
  } finally {
    // A call that got no answer may still have gone through.
    void refreshPlan(tripId);
    void refreshTrips();
  }
}
