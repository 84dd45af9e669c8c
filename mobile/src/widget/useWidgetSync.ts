import { widgetTimeline, type WidgetTrip } from '@countdown/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useTrips } from '../api/trips';
import { widgetStorage } from '../device/widget';
import { formats } from '../lib/formats';
import { useSession } from '../stores/session';

/** Long enough for the screen that shows the change to be drawn and slid in first. */
const AFTER_PAINT_MS = 600;

/** Null clears the widget. The native side leaves a file alone that would not change. */
async function publish(trips: WidgetTrip[] | null): Promise<void> {
  try {
    await (trips
      ? widgetStorage?.writeTimeline(JSON.stringify(widgetTimeline(trips, Date.now(), formats)))
      : widgetStorage?.clearTimeline());
  } catch (error) {
    console.warn('The widget was not updated; it will be when the app is next opened.', error);
  }
}

/** Keeps the widget's file in step with the account's trips. */
export function useWidgetSync(): void {
  const signedOut = useSession(state => !state.restoring && !state.session);
  const { data } = useTrips();
  // Undefined while the trips are unknown, when the file from last time is the best there is.
  const trips = signedOut ? null : data;

  useEffect(() => {
    if (!widgetStorage || trips === undefined) {
      return;
    }
    let due = true;
    const sync = (): void => {
      due = false;
      void publish(trips);
    };
    const syncSoon = (): ReturnType<typeof setTimeout> => {
      due = true;
      return setTimeout(() => due && sync(), AFTER_PAINT_MS);
    };

    let timer = syncSoon();
    if (trips === null) {
      sync();
    }
    const subscription = AppState.addEventListener('change', state => {
      clearTimeout(timer);
      if (state === 'active') {
        timer = syncSoon();
      } else if (due) {
        // Timers stop in the background, and the home screen is about to be seen.
        sync();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [trips]);
}
