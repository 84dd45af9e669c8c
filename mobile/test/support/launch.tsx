import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAccount } from '../../../scripts/test-account.cjs';
import App from '../../App';
import { clearOfflineCache } from '../../src/api/offlineCache';
import { queryClient } from '../../src/api/queryClient';
import { eraseSession, writeSession } from '../../src/device/keychain';
import { storage } from '../../src/device/storage';
import { useConnection } from '../../src/stores/connection';
import { useSession } from '../../src/stores/session';

export { daysFromNow } from '../../../scripts/test-account.cjs';

/** A new account on the test server, with its token already in the keychain. */
export async function signedInAccount() {
  const account = await createAccount(process.env.SERVER_URL);
  await writeSession(account.session);
  return account;
}

/** A cold start, from a link if one is given. */
export async function launch(link = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  await renderAsync(<App />);
}

/** Closes the app: memory is lost, and the keychain and storage stay. */
export async function quit() {
  await cleanupAsync();
  const stored = await storage.getMany(await storage.getAllKeys());
  await clearOfflineCache();
  queryClient.clear();
  await storage.setMany(stored);
  useSession.setState(useSession.getInitialState());
  useConnection.setState(useConnection.getInitialState());
}

let clockShift = 0;
const realNow = Date.now;

/** Sets the device's clock, which runs on from there. Timers and the network stay real. */
export function setDeviceTime(iso) {
  clockShift = Date.parse(iso) - realNow();
  Date.now = () => realNow() + clockShift;
}

afterEach(async () => {
  await quit();
  await Promise.all([storage.clear(), eraseSession()]);
  Date.now = realNow;
});
