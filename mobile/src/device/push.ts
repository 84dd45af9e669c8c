import type { Reminder } from '@countdown/core';
import { notifications } from './notifications';
import type { Permission } from './notificationsApi';

type Listener = (message: Reminder) => void;

export interface Push {
  requestPermission(): Promise<Permission>;
  getToken(): Promise<string>;
  /** Returns the way to stop listening. A message may come more than once. */
  onMessage(listener: Listener): () => void;
}

const listeners = new Set<Listener>();

/** The local version: a fixed token, and messages on demand. */
export const push: Push & { fire: Listener } = {
  requestPermission: () => notifications.requestPermission(),
  getToken: async () => 'local-push-token',
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  fire: message => listeners.forEach(listener => listener(message)),
};
