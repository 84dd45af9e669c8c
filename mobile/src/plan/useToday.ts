import { type CalendarDate, dateAt, type SharedTrip, type Timed } from '@countdown/core';
import { useMinute, usePhase } from '../components/Countdown/useCountdown';

/** The date at the destination while the family is away, and otherwise null. */
export function useToday(trip: Timed<SharedTrip>): CalendarDate | null {
  const nowMs = useMinute();
  return usePhase(trip) === 'during' ? dateAt(nowMs, trip.timeZone) : null;
}
