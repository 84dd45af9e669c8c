import {
  type Credentials,
  type PasswordChange,
  SECOND_MS,
  type SessionGrant,
  type SignInRequest,
  type User,
} from '@countdown/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { discardEdits } from '../plan/editQueue';
import { useSession } from '../stores/session';
import { callApi } from './client';
import { unregisterDevice } from './devices';
import { send } from './http';
import { ACCOUNT } from './queryClient';
import { beginSession, endSession } from './sessionLifecycle';

const SIGN_OUT_WAIT_MS = 3 * SECOND_MS;

const openSession = async (url: string, data: unknown): Promise<void> =>
  beginSession(await send<Required<SessionGrant>>({ method: 'POST', url, data }));

export const register = (credentials: Credentials): Promise<void> =>
  openSession('/auth/register', credentials);

export const signIn = (request: SignInRequest): Promise<void> =>
  openSession('/auth/session', request);

export const useAccount = (): UseQueryResult<User> =>
  useQuery({ queryKey: [ACCOUNT, 'me'], queryFn: () => callApi<User>({ url: '/me' }) });

export const changePassword = (data: PasswordChange): Promise<void> =>
  callApi({ method: 'PUT', url: '/me/password', data });

/** The device forgets the account whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const token = useSession.getState().session?.token;
  const told = unregisterDevice()
    .catch(() => undefined)
    .then(() => send({ method: 'DELETE', url: '/auth/session', token }))
    .catch(() => undefined);
  await Promise.race([told, new Promise<void>(resolve => setTimeout(resolve, SIGN_OUT_WAIT_MS))]);
  await endSession({ expired: false });
}

export async function deleteAccount(userId: string): Promise<void> {
  await callApi({ method: 'DELETE', url: '/me' });
  await Promise.all([endSession({ expired: false }), discardEdits(userId)]);
}
