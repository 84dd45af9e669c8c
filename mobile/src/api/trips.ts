import {
  type Timed,
  type Trip,
  type TripChange,
  type TripInput,
  withMoments,
} from '@countdown/core';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useUserId } from '../stores/session';
import { callApi } from './client';
import { ACCOUNT, queryClient, tripKey } from './queryClient';

const TRIPS = [ACCOUNT, 'trips'];

const list = { queryKey: TRIPS, queryFn: () => callApi<Trip[]>({ url: '/trips' }) };

const timed = (trips: Trip[]): Timed<Trip>[] => trips.map(withMoments);

/** Every screen reads trips from this one list, so a change shows everywhere at once. */
export function useTrips(): UseQueryResult<Timed<Trip>[]> {
  return useQuery({
    ...list,
    select: timed,
    enabled: useUserId() !== null,
  });
}

/** The list as the server has it now, for a question that must name the right trips. */
export const loadTrips = async (): Promise<Timed<Trip>[]> =>
  timed(await queryClient.fetchQuery({ ...list, staleTime: 0 }));

/** For changes that the server makes to trips: allowance, tier, travellers. */
export const refreshTrips = (): Promise<void> => queryClient.invalidateQueries({ queryKey: TRIPS });

async function changeList(change: (trips: Trip[]) => Trip[]): Promise<void> {
  // A read that began before the change would put the old list back.
  await queryClient.cancelQueries({ queryKey: TRIPS });
  queryClient.setQueryData<Trip[]>(TRIPS, (trips = []) => change(trips));
  void refreshTrips();
}

/** Creates a trip, or changes the one named. */
export function useSaveTrip(
  tripId?: string,
): UseMutationResult<Trip, Error, TripInput | TripChange> {
  return useMutation({
    mutationFn: data =>
      callApi<Trip>(
        tripId
          ? { method: 'PATCH', url: `/trips/${tripId}`, data }
          : { method: 'POST', url: '/trips', data },
      ),
    onSuccess: async saved => {
      await changeList(trips => [...trips.filter(trip => trip.id !== saved.id), saved]);
      void queryClient.invalidateQueries({ queryKey: tripKey(saved.id) });
    },
  });
}

export function useDeleteTrip(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: tripId => callApi<void>({ method: 'DELETE', url: `/trips/${tripId}` }),
    onSuccess: async (_, tripId) => {
      await changeList(trips => trips.filter(trip => trip.id !== tripId));
      queryClient.removeQueries({ queryKey: tripKey(tripId) });
    },
  });
}
