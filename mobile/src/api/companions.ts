import type { Companion, CompanionInput } from '@countdown/core';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from './client';
import { ACCOUNT, queryClient } from './queryClient';
import { refreshTrips } from './trips';

const list = queryOptions({
  queryKey: [ACCOUNT, 'companions'],
  queryFn: () => callApi<Companion[]>({ url: '/companions' }),
});

export const useCompanions = (): UseQueryResult<Companion[]> => useQuery(list);

/** The list on screen, or the server's if none has arrived yet. */
export const loadCompanions = (): Promise<Companion[]> => queryClient.ensureQueryData(list);

async function changeList(change: (companions: Companion[]) => Companion[]): Promise<void> {
  const { queryKey } = list;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, companions => companions && change(companions));
  void queryClient.invalidateQueries({ queryKey });
  // The server has carried the change into their trips' names and ages.
  void refreshTrips();
}

/** Adds a companion, or changes the one named. */
export function useSaveCompanion(id?: string): UseMutationResult<Companion, Error, CompanionInput> {
  return useMutation({
    mutationFn: data =>
      callApi<Companion>(
        id
          ? { method: 'PATCH', url: `/companions/${id}`, data }
          : { method: 'POST', url: '/companions', data },
      ),
    onSuccess: saved =>
      changeList(companions =>
        companions.some(each => each.id === saved.id)
          ? companions.map(each => (each.id === saved.id ? saved : each))
          : [...companions, saved],
      ),
  });
}

export function useDeleteCompanion(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => callApi<void>({ method: 'DELETE', url: `/companions/${id}` }),
    onSuccess: (_, id) => changeList(companions => companions.filter(each => each.id !== id)),
  });
}
