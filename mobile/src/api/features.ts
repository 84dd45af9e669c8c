import type { Features } from '@countdown/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { send } from './http';

export const featuresQuery = {
  queryKey: ['features'],
  queryFn: (): Promise<Features> => send({ url: '/features' }),
};

/** What this server's operator has set up. It needs no session. */
export const useFeatures = (): UseQueryResult<Features> => useQuery(featuresQuery);
