import { type Question, SECOND_MS } from '@countdown/core';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { withQuestion } from '../questions/exchanges';
import { callApi } from './client';
import { queryClient, tripKey } from './queryClient';
import { refreshTrips } from './trips';
import { updateQuery } from './updateQuery';

const POLL_MS = 10 * SECOND_MS;
const POLL_WHILE_PENDING_MS = 2 * SECOND_MS;

const threadKey = (tripId: string): string[] => tripKey(tripId, 'questions');

const settledCount = (thread: readonly Question[]): number =>
  thread.filter(({ status }) => status !== 'pending').length;

async function readThread(tripId: string): Promise<Question[]> {
  const thread = await callApi<Question[]>({ url: `/trips/${tripId}/questions` });
  const known = queryClient.getQueryData<Question[]>(threadKey(tripId));
  if (known && settledCount(known) !== settledCount(thread)) {
    // Relatives draw on the same allowance.
    void refreshTrips();
  }
  return thread;
}

const threadQuery = (tripId: string) =>
  queryOptions({ queryKey: threadKey(tripId), queryFn: () => readThread(tripId) });

/** While `watching`, it looks for relatives' questions and for answers still to come. */
export const useQuestions = (tripId: string, watching: boolean): UseQueryResult<Question[]> =>
  useQuery({
    ...threadQuery(tripId),
    enabled: watching,
    refetchInterval: ({ state: { data = [] } }) =>
      settledCount(data) < data.length ? POLL_WHILE_PENDING_MS : POLL_MS,
  });

export const prefetchQuestions = (tripId: string, staleTime: number): Promise<void> =>
  queryClient.prefetchQuery({ ...threadQuery(tripId), staleTime });

export async function askQuestion(tripId: string, text: string, key: string): Promise<void> {
  try {
    const asked = await callApi<Question>({
      method: 'POST',
      url: `/trips/${tripId}/questions`,
      headers: { 'Idempotency-Key': key },
      data: { text },
    });
    await updateQuery<Question[]>(threadKey(tripId), (thread = []) => withQuestion(thread, asked));
  } catch (error) {
    // A call that got no answer may still have gone through.
    void queryClient.invalidateQueries({ queryKey: threadKey(tripId) });
    throw error;
  } finally {
    void refreshTrips();
  }
}
