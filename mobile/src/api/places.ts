import { characterCount, LIMITS, type Place, zoneSpelling } from '@countdown/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { callApi } from './client';

const TYPING_PAUSE_MS = 150;

export interface PlaceSearch {
  /** Those of an earlier query stay until this one's arrive. */
  places: Place[];
  searching: boolean;
  error: Error | null;
}

// A server with newer rules can name a zone that this build cannot count in.
const inKnownZones = (places: Place[]): Place[] =>
  places.filter(place => zoneSpelling(place.timeZone));

/** Searches as the person types. Empty or over-long text asks nothing. */
export function usePlaceSearch(text: string): PlaceSearch {
  const typed = characterCount(text.trim()) > LIMITS.destinationCity ? '' : text.trim();
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data, error, isPlaceholderData, isPending } = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => (q ? callApi<Place[]>({ url: '/places', params: { q }, signal }) : []),
    select: inKnownZones,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });
  return typed
    ? { places: data ?? [], searching: q !== typed || isPlaceholderData || isPending, error }
    : { places: [], searching: false, error: null };
}
