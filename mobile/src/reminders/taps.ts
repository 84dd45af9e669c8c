import { useEffect } from 'react';
import { create } from 'zustand';
import { notifications } from '../device/notifications';
import { navigationRef } from '../navigation/routes';
import { useUserId } from '../stores/session';

const useTap = create<{ tripId: string | null }>(() => ({ tripId: null }));

export const watchReminderTaps = (): void =>
  notifications.watchTaps(tripId => useTap.setState({ tripId }));

// On loading, since Android reports taps before any screen exists.
watchReminderTaps();

/** Opens the tapped reminder's trip, as soon as there is a session and a navigator. */
export function useTappedReminder(): void {
  const { tripId } = useTap();
  const signedIn = useUserId() !== null;
  useEffect(() => {
    if (!tripId || !signedIn) {
      return;
    }
    const open = (): void => {
      useTap.setState({ tripId: null });
      navigationRef.navigate('TripHome', { tripId }, { pop: true });
    };
    return navigationRef.isReady() ? open() : navigationRef.addListener('ready', open);
  }, [tripId, signedIn]);
}
