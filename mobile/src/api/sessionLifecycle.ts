import type { SessionGrant } from '@countdown/core';
import { eraseSession, readSession, writeSession } from '../device/keychain';
import { useSession } from '../stores/session';
import { clearOfflineCache, openOfflineCache } from './offlineCache';

/** Needs no network, so that a cold start shows the cached trips wherever the phone is. */
export async function restoreSession(): Promise<void> {
  try {
    const session = await readSession();
    if (session) {
      // The server still has everything, so a cache that won't open must not block the start.
      await openOfflineCache(session.userId).catch(clearOfflineCache);
    }
    useSession.setState({ session });
  } finally {
    useSession.setState({ restoring: false });
  }
}

export async function beginSession({ token, user }: Required<SessionGrant>): Promise<void> {
  const session = { token, userId: user.id };
  await clearOfflineCache();
  await Promise.all([writeSession(session), openOfflineCache(user.id)]);
  useSession.setState({ session, expired: false });
}

/** Forgets the session and its cache on this device. Unsent edits are kept apart, and stay. */
export async function endSession({ expired }: { expired: boolean }): Promise<void> {
  useSession.setState({ session: null, expired });
  await Promise.all([eraseSession(), clearOfflineCache()]);
}
