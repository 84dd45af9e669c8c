import * as Keychain from 'react-native-keychain';
import type { StoredSession } from '../stores/session';

const service = 'com.vacationcountdown.app.session';

export async function readSession(): Promise<StoredSession | null> {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? { userId: entry.username, token: entry.password } : null;
}

export async function writeSession({ userId, token }: StoredSession): Promise<void> {
  // iOS can start the app while the phone is locked, and that must not look like a sign-out.
  const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  await Keychain.setGenericPassword(userId, token, { service, accessible });
}

export async function eraseSession(): Promise<void> {
  await Keychain.resetGenericPassword({ service });
}
