import {
  type Candidate,
  type Companion,
  type Timed,
  type Traveller,
  travellersFault,
  type Trip,
  tripMoments,
  withAgesOn,
} from '@countdown/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { loadCompanions, useCompanions } from '../api/companions';
import { useNow } from '../stores/clock';
import type { TripForm } from './useTripForm';

interface Choice {
  candidates: Candidate[];
  ticked: Candidate[];
  fault: string | null;
}

export interface Travellers extends Choice {
  query: UseQueryResult<Companion[]>;
  /** On a departed trip, those whose companion has been deleted. They cannot be unticked. */
  kept: Traveller[];
  changed: boolean;
  tick: (id: string, on: boolean) => void;
  /** Waits for the list, so that an early Save does not leave everyone at home. */
  settle: () => Promise<Choice>;
}

export function useTravellers(
  trip: Timed<Trip> | undefined,
  { dates, journey }: TripForm,
): Travellers {
  const query = useCompanions();
  // Only the person's own taps are held, so a list that arrives late is still pre-ticked.
  const [taps, setTaps] = useState<Record<string, boolean>>({});
  const departureMs = journey ? tripMoments(journey).departureMs : Infinity;
  const agesStay = useNow(nowMs => departureMs <= nowMs) && dates.startDate === trip?.startDate;

  const kept = trip?.travellers.filter(traveller => traveller.companionId === null) ?? [];
  const tickedAtFirst = (id: string): boolean =>
    !trip || trip.travellers.some(traveller => traveller.companionId === id);

  const choose = (companions: Companion[]): Choice => {
    const candidates = withAgesOn(companions, dates.startDate, agesStay ? trip?.travellers : []);
    const ticked = candidates.filter(({ id }) => taps[id] ?? tickedAtFirst(id));
    return { candidates, ticked, fault: travellersFault(ticked, kept.length) };
  };

  return {
    ...choose(query.data ?? []),
    query,
    kept,
    changed: Object.entries(taps).some(([id, on]) => on !== tickedAtFirst(id)),
    tick: (id, on) => setTaps(earlier => ({ ...earlier, [id]: on })),
    settle: async () => choose(await loadCompanions()),
  };
}
