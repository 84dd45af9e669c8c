import type { Reminder } from '@countdown/core';

export type Permission = 'granted' | 'denied' | 'unasked';

export interface Notifications {
  /** How many can wait to show while the app is closed. */
  capacity: number;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  show(reminder: Reminder): Promise<void>;
  /** Replaces a waiting one with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  scheduledIds(): Promise<string[]>;
  unschedule(id: string): Promise<void>;
  /** Removes those waiting and those on show. */
  clear(): Promise<void>;
  /** Reports taps, including the one that started the app. Call it once. */
  watchTaps(onTap: (tripId: string) => void): void;
}
