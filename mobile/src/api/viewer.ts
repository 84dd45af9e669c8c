import { type Question, SECOND_MS, type SharedView } from '@countdown/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { withQuestion } from '../questions/exchanges';
import { hasStatus, send } from './http';
import { queryClient } from './queryClient';
import { updateQuery } from './updateQuery';

const POLL_MS = 5 * SECOND_MS;

/** Outside the account's keys, so that someone else's trip is never stored on the device. */
const viewKey = (link: string): string[] => ['shared', link];

const pathOf = (link: string): string => `/share/${encodeURIComponent(link)}`;

/** Anonymous sessions by link token. They are apart from the owner's, so a 401 signs nobody out. */
const sessions = new Map<string, string>();

async function readView(link: string): Promise<SharedView | null> {
  try {
    return await send<SharedView>({ url: pathOf(link) });
  } catch (error) {
    if (hasStatus(error, 410)) {
      return null;
    }
    throw error;
  }
}

/** Null takes the trip's place once the link is no longer shared. */
export const useSharedView = (link: string): UseQueryResult<SharedView | null> =>
  useQuery({
    queryKey: viewKey(link),
    queryFn: () => readView(link),
    gcTime: 0,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data !== null && POLL_MS,
  });

async function openSession(link: string): Promise<string> {
  const { token } = await send<{ token: string }>({
    method: 'POST',
    url: '/auth/session',
    data: { provider: 'share', shareToken: link },
  });
  sessions.set(link, token);
  return token;
}

export async function askAsViewer(
  link: string,
  question: { text: string; viewerLabel?: string },
  key: string,
): Promise<void> {
  try {
    const asked = await send<Question>({
      method: 'POST',
      url: `${pathOf(link)}/questions`,
      token: sessions.get(link) ?? (await openSession(link)),
      headers: { 'Idempotency-Key': key },
      data: question,
    });
    await updateQuery<SharedView | null>(
      viewKey(link),
      view => view && { ...view, questions: withQuestion(view.questions, asked) },
    );
  } catch (error) {
    if (hasStatus(error, 401)) {
      sessions.delete(link);
      throw new Error('The viewer session ended; the next try opens another.', { cause: error });
    }
    throw error;
  } finally {
    // The allowance may have changed, or the link been revoked.
    void queryClient.invalidateQueries({ queryKey: viewKey(link) });
  }
}
