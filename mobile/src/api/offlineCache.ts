import type { QueryKey } from '@tanstack/react-query';
import { storage } from '../device/storage';
import { ACCOUNT, queryClient } from './queryClient';

// One row a query: a change rewrites little, and no row nears Android's 2 MB limit.
const FORMAT = 'cache/1/';

interface Row {
  queryKey: QueryKey;
  data: unknown;
}

let stopSaving: (() => void) | undefined;

const rowsUnder = async (prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Loads the account's saved queries, and saves each one from then on. */
export async function openOfflineCache(userId: string): Promise<void> {
  const prefix = `${FORMAT}${userId}/`;
  const saved = new WeakMap<object, unknown>();

  stopSaving?.();
  stopSaving = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const { queryKey, queryHash, state } = query;
    if (queryKey[0] !== ACCOUNT) {
      return;
    }
    if (type === 'removed') {
      void storage.removeItem(prefix + queryHash);
    } else if (type === 'updated' && state.data !== saved.get(query)) {
      saved.set(query, state.data);
      if (state.dataUpdatedAt > 0) {
        void storage.setItem(prefix + queryHash, JSON.stringify({ queryKey, data: state.data }));
      }
    }
  });

  for (const text of Object.values(await storage.getMany(await rowsUnder(prefix)))) {
    if (text) {
      const { queryKey, data }: Row = JSON.parse(text);
      // Dated as old as can be: painted at once, then fetched again.
      queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
    }
  }
}

export async function clearOfflineCache(): Promise<void> {
  stopSaving?.();
  queryClient.removeQueries({ queryKey: [ACCOUNT] });
  await storage.removeMany(await rowsUnder(FORMAT));
}
