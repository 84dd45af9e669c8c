import type { Reminder } from '@countdown/core';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Notifications, Permission } from './notificationsApi';

function permissionOf({ authorizationStatus }: NotificationSettings): Permission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android reads a notification's words as HTML. */
const asText = (words: string): string =>
  Platform.OS === 'android' ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words;

async function notificationOf({ id, tripId, title, body }: Reminder): Promise<Notification> {
  const channelId = await notifee.createChannel({ id: 'reminders', name: 'Trip reminders' });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { tripId },
    android: { channelId, smallIcon: 'ic_plane', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

export const notifications: Notifications = {
  // iOS keeps 64 and Android 50.
  capacity: 48,
  permission: async () => permissionOf(await notifee.getNotificationSettings()),
  requestPermission: async () => permissionOf(await notifee.requestPermission()),
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  async show(reminder) {
    await notifee.displayNotification(await notificationOf(reminder));
  },
  async schedule(reminder) {
    await notifee.createTriggerNotification(await notificationOf(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(reminder.at),
      // Wakes a dozing phone, and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  unschedule: id => notifee.cancelTriggerNotification(id),
  clear: () => notifee.cancelAllNotifications(),
  watchTaps(onTap) {
    const tapped = (notification?: Notification): void => {
      const tripId = notification?.data?.tripId;
      if (typeof tripId === 'string') {
        onTap(tripId);
      }
    };
    const onEvent = async ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) {
        tapped(detail.notification);
      }
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    notifee.getInitialNotification().then(initial => tapped(initial?.notification), console.warn);
  },
};
