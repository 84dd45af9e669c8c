import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Puts a reply into a cached query. A read under way would undo that, so it starts again. */
export async function updateQuery<Data>(
  queryKey: QueryKey,
  change: (data: Data | undefined) => Data | undefined,
): Promise<void> {
  const wasReading = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, change);
  if (wasReading) {
    void queryClient.refetchQueries({ queryKey });
  }
}
