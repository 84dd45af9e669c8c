import { useSession } from '../stores/session';
import { hasStatus, type Request, send } from './http';
import { endSession } from './sessionLifecycle';

/** Calls the API as the signed-in owner. A 401 ends the session, which shows Sign-in. */
export async function callApi<T>(request: Request): Promise<T> {
  const token = useSession.getState().session?.token;
  const stillCurrent = (): boolean => useSession.getState().session?.token === token;
  let reply: T;
  try {
    reply = await send<T>({ ...request, token });
  } catch (error) {
    if (hasStatus(error, 401) && token && stillCurrent()) {
      await endSession({ expired: true });
    }
    throw error;
  }
  if (!stillCurrent()) {
    // Its caller would write one account's data into the next one's cache.
    throw new Error('The session ended before the answer came.');
  }
  return reply;
}
