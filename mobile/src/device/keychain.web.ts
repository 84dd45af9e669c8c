import type { StoredSession } from '../stores/session';

const KEY = 'session';

export const readSession = async (): Promise<StoredSession | null> =>
  JSON.parse(localStorage.getItem(KEY) ?? 'null');

export const writeSession = async (session: StoredSession): Promise<void> =>
  localStorage.setItem(KEY, JSON.stringify(session));

export const eraseSession = async (): Promise<void> => localStorage.removeItem(KEY);
