import { DAY_MS, MINUTE_MS, tripReminders } from '@countdown/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { collectMessages } from '../api/devices';
import { useNudgedPlans, useTripSwitches } from '../api/reminders';
import { useTrips } from '../api/trips';
import { push } from '../device/push';
import { useClock } from '../stores/clock';
import { useSession, useUserId } from '../stores/session';
import { cancelReminders, scheduleReminders, showOnce } from './delivery';
import { usePermission, watchPermission } from './permission';
import { useTappedReminder } from './taps';

function useLocalSchedule(): void {
  const reading = usePermission();
  const signedIn = useUserId() !== null;
  const { data: trips } = useTrips();
  const { data: switches } = useTripSwitches();
  const reminded = useMemo(() => {
    if (!signedIn || !trips || !switches) {
      // What was scheduled last time is the best there is.
      return null;
    }
    const byTrip = new Map(switches.map(set => [set.tripId, set]));
    return trips.flatMap(trip => {
      const set = byTrip.get(trip.id);
      const over = trip.returnMs + DAY_MS < useClock.getState().nowMs;
      return set && !over ? [{ trip, set }] : [];
    });
  }, [signedIn, trips, switches]);
  const nudged = useMemo(
    () => (reminded ?? []).filter(({ set }) => set.dailyNudge).map(({ trip }) => trip.id),
    [reminded],
  );
  const plans = useNudgedPlans(nudged);

  useEffect(() => {
    if (reminded && reading.permission) {
      const allowed = reading.permission === 'granted' ? reminded : [];
      void scheduleReminders(
        allowed.flatMap(({ trip, set }) =>
          tripReminders(trip, set, plans[nudged.indexOf(trip.id)]?.days),
        ),
      );
    }
  }, [reminded, nudged, plans, reading]);
}

function useServerMessages(): void {
  const userId = useUserId();
  const allowed = usePermission(({ permission }) => permission === 'granted');
  const inUse = !!useTripSwitches().data?.length;
  useEffect(() => push.onMessage(message => void showOnce(message)), []);
  useQuery({
    queryKey: ['messages', userId],
    queryFn: async () => {
      (await collectMessages()).forEach(push.fire);
      return null;
    },
    enabled: userId !== null && allowed && inUse,
    refetchInterval: MINUTE_MS,
    retry: false,
    gcTime: 0,
  });
}

/** Keeps the phone's notifications in step with the account's trips, switches and plans. */
export function useReminderSync(): void {
  const signedOut = useSession(state => !state.restoring && !state.session);
  useEffect(watchPermission, []);
  useEffect(() => {
    if (signedOut) {
      void cancelReminders();
    }
  }, [signedOut]);
  useLocalSchedule();
  useServerMessages();
  useTappedReminder();
}
