import type { Advisory } from '@countdown/core';
import { useQuery } from '@tanstack/react-query';
import { callApi } from './client';
import { hasStatus } from './http';

async function fetchAdvisory(countryCode: string): Promise<Advisory | null> {
  try {
    return await callApi<Advisory>({ url: `/advisories/${countryCode}` });
  } catch (error) {
    if (hasStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}

/** Not kept for offline reading, where it could go out of date unseen. */
export const useAdvisory = (countryCode: string): Advisory | null =>
  useQuery({ queryKey: ['advisory', countryCode], queryFn: () => fetchAdvisory(countryCode) })
    .data ?? null;
