import type { Device, Reminder } from '@countdown/core';
import { Platform } from 'react-native';
import { push } from '../device/push';
import { storage } from '../device/storage';
import { uniqueKey } from '../lib/uniqueKey';
import { callApi } from './client';
import { hasStatus } from './http';

const INSTALL_KEY = 'install-1';

async function installId(): Promise<string> {
  const id = (await storage.getItem(INSTALL_KEY)) ?? uniqueKey();
  await storage.setItem(INSTALL_KEY, id);
  return id;
}

/** The reminders queued for this install. It registers itself when the server does not know it. */
export async function collectMessages(): Promise<Reminder[]> {
  const id = await installId();
  try {
    return await callApi<Reminder[]>({ url: `/devices/${id}/messages` });
  } catch (error) {
    if (!hasStatus(error, 404)) {
      throw error;
    }
  }
  const data: Device = {
    installId: id,
    pushToken: await push.getToken(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
  await callApi({ method: 'POST', url: '/devices', data });
  return [];
}

/** Needs the session, so it comes before signing out. */
export async function unregisterDevice(): Promise<void> {
  await callApi({ method: 'DELETE', url: `/devices/${await installId()}` });
}
