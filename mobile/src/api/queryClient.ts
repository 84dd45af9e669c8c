import { SECOND_MS } from '@countdown/core';
import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './http';

/** Queries under this key are kept on the device for reading offline, until sign-out. */
export const ACCOUNT = 'account';

/** Queries under this key are dropped with their trip. */
export const tripKey = (tripId: string, ...rest: string[]): string[] => [
  ACCOUNT,
  'trip',
  tripId,
  ...rest,
];

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API decides what offline means, so no call waits on the system's view of the network.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5 * SECOND_MS,
      retry: (failures, error) => failures < 2 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

queryClient.setQueryDefaults([ACCOUNT], { gcTime: Infinity });
