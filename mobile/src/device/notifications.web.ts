import type { Notifications, Permission } from './notificationsApi';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

const supported = (): boolean => 'Notification' in window;
const onShow = new Set<Notification>();
let onTap: ((tripId: string) => void) | undefined;

/** A closed page can show nothing, so a browser shows only what the server queues. */
export const notifications: Notifications = {
  capacity: 0,
  permission: async () => (supported() ? PERMISSIONS[Notification.permission] : 'denied'),
  requestPermission: async () =>
    supported() ? PERMISSIONS[await Notification.requestPermission()] : 'denied',
  openSettings: null,
  async show({ id, tripId, title, body }) {
    const notification = new Notification(title, { body, tag: id });
    onShow.add(notification);
    notification.onclick = () => {
      window.focus();
      onTap?.(tripId);
    };
  },
  schedule: () => Promise.reject(new Error('A browser cannot schedule notifications.')),
  scheduledIds: async () => [],
  unschedule: async () => {},
  async clear() {
    onShow.forEach(notification => notification.close());
    onShow.clear();
  },
  watchTaps(listener) {
    onTap = listener;
  },
};
