import { type ErrorBody, LIMITS } from '@countdown/core';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import { serverAddress } from '../device/serverAddress';
import { useConnection } from '../stores/connection';

export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is 0 when no answer came; `code` is then `offline` or `timeout`. */
  constructor(
    readonly status: number,
    readonly body: ErrorBody & Record<string, unknown>,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export const hasStatus = (error: unknown, status: number): error is ApiError =>
  error instanceof ApiError && error.status === status;

export const isUnreachable = (error: unknown): boolean => hasStatus(error, 0);

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';

const client = axios.create({ baseURL: serverAddress, timeout: LIMITS.appRequestMs });

const offline = (): ApiError =>
  new ApiError(0, { code: 'offline', message: 'Offline. Check your connection and try again.' });

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    throw error;
  }
  const { response, code } = error;
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') {
    return new ApiError(0, { code: 'timeout', message: 'The server took too long to answer.' });
  }
  // An answer without our error shape came from a proxy or a hotel's Wi-Fi, not from the API.
  return typeof response?.data?.code === 'string' && response.data.code !== 'unavailable'
    ? new ApiError(response.status, response.data)
    : offline();
}

export type Request = AxiosRequestConfig & { token?: string };

/** Calls the API, throws `ApiError`, and keeps the offline state true to the last call. */
export async function send<T>({ token, headers, ...request }: Request): Promise<T> {
  let failure: ApiError;
  try {
    const response = await client.request<T>({
      ...request,
      headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
    });
    // A Wi-Fi sign-in page answers 200 to anything, and must not replace cached trips.
    if (!String(response.headers['content-type']).includes('html')) {
      useConnection.setState({ offline: false });
      return response.data;
    }
    failure = offline();
  } catch (error) {
    if (isCancel(error)) {
      throw error;
    }
    failure = toApiError(error);
  }
  useConnection.setState({ offline: isUnreachable(failure) });
  throw failure;
}
