import type { Credentials, SessionGrant, SignInRequest } from '@countdown/core';
import { send } from './http';
import { beginSession } from './sessionLifecycle';

const openSession = async (url: string, data: unknown): Promise<void> =>
  beginSession(await send<Required<SessionGrant>>({ method: 'POST', url, data }));

export const register = (credentials: Credentials): Promise<void> =>
  openSession('/auth/register', credentials);

export const signIn = (request: SignInRequest): Promise<void> =>
  openSession('/auth/session', request);
