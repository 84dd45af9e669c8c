import { AppState } from 'react-native';
import { create } from 'zustand';
import { notifications } from '../device/notifications';
import type { Permission } from '../device/notificationsApi';
import { push } from '../device/push';

/** A new object at each reading, so whatever depends on it runs again on returning to the app. */
export const usePermission = create<{ permission: Permission | null }>(() => ({
  permission: null,
}));

const record = (reading: Promise<Permission>): Promise<void> =>
  reading.then(permission => usePermission.setState({ permission }), console.warn);

/** The system shows its question only while it is unanswered. */
export const askPermission = (): Promise<void> => record(push.requestPermission());

/** Permission can change in the system's settings. Returns the way to stop watching. */
export function watchPermission(): () => void {
  void record(notifications.permission());
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      void record(notifications.permission());
    }
  });
  return () => subscription.remove();
}
