import type { ShareLink } from '@countdown/core';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from './client';
import { hasStatus } from './http';
import { tripKey } from './queryClient';
import { updateQuery } from './updateQuery';

const linkKey = (tripId: string): string[] => tripKey(tripId, 'share');

async function readLink(tripId: string): Promise<ShareLink | null> {
  try {
    return await callApi<ShareLink>({ url: `/trips/${tripId}/share` });
  } catch (error) {
    if (hasStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}

/** Null while the trip is not shared. */
export const useShareLink = (tripId: string): UseQueryResult<ShareLink | null> =>
  useQuery({ queryKey: linkKey(tripId), queryFn: () => readLink(tripId), staleTime: 0 });

/** True creates the trip's link, and false revokes it. */
export const useSetShared = (tripId: string): UseMutationResult<void, Error, boolean> =>
  useMutation({
    mutationFn: async shared => {
      const method = shared ? 'POST' : 'DELETE';
      const link = await callApi<ShareLink>({ method, url: `/trips/${tripId}/share` });
      await updateQuery<ShareLink | null>(linkKey(tripId), () => (shared ? link : null));
    },
  });
