import {
  MINUTE_MS,
  type Plan,
  type ReminderChange,
  type ReminderSettings,
  reminderSwitchesSchema,
  type TripSwitches,
} from '@countdown/core';
import {
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useUserId } from '../stores/session';
import { callApi } from './client';
import { planQuery } from './plan';
import { ACCOUNT } from './queryClient';
import { updateQuery } from './updateQuery';

const SWITCHES = [ACCOUNT, 'reminders'];

/** The switches of every trip that has had one set. */
export function useTripSwitches(): UseQueryResult<TripSwitches[]> {
  return useQuery({
    queryKey: SWITCHES,
    queryFn: () => callApi<TripSwitches[]>({ url: '/reminders' }),
    enabled: useUserId() !== null,
  });
}

export function useChangeReminders(tripId: string): UseMutationResult<void, Error, ReminderChange> {
  return useMutation({
    // Quick taps reach the server in order.
    scope: { id: `reminders-${tripId}` },
    mutationFn: async data => {
      const url = `/trips/${tripId}/reminders`;
      const saved = await callApi<ReminderSettings>({ method: 'PUT', url, data });
      await updateQuery<TripSwitches[]>(SWITCHES, (all = []) => [
        ...all.filter(other => other.tripId !== tripId),
        { ...reminderSwitchesSchema.parse(saved), tripId },
      ]);
    },
  });
}

const plansOnly = (results: { data?: Plan }[]): (Plan | undefined)[] =>
  results.map(result => result.data);

/** Shares the Plan tab's cache, so an edited morning rewords its nudge. */
export function useNudgedPlans(tripIds: string[]): (Plan | undefined)[] {
  return useQueries({
    queries: tripIds.map(tripId => ({
      ...planQuery(tripId),
      staleTime: 5 * MINUTE_MS,
    })),
    combine: plansOnly,
  });
}
