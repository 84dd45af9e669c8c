import {
  MINUTE_MS,
  msLeft,
  type Phase,
  phaseAt,
  splitDuration,
  type TimeLeft,
  type TripMoments,
} from '@countdown/core';
import { useNow } from '../../stores/clock';

export const usePhase = (trip: TripMoments): Phase => useNow(nowMs => phaseAt(trip, nowMs));

/** Days, hours and minutes. It renders again once a minute. */
export function useMinutesLeft(trip: TripMoments): Omit<TimeLeft, 'seconds'> {
  const minutes = useNow(nowMs => Math.floor(msLeft(trip, nowMs) / MINUTE_MS));
  return splitDuration(minutes * MINUTE_MS);
}

/** The start of the current minute, for whatever needs zone arithmetic. */
export const useMinute = (): number => useNow(nowMs => Math.floor(nowMs / MINUTE_MS) * MINUTE_MS);
