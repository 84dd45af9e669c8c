import { SECOND_MS } from '@countdown/core';

/** Short enough that a request making two calls ends before the app gives up on it. */
export const VENDOR_WAIT_MS = 10 * SECOND_MS;

/** jose is an ES module, which Jest on Node 20 can import but not require. */
export const loadJose = (): Promise<typeof import('jose')> => import('jose');

export const callVendor = (url: string, init: RequestInit): Promise<Response> =>
  fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(VENDOR_WAIT_MS) });

export async function postForm(url: string, form: Record<string, string>): Promise<Response> {
  const response = await callVendor(url, { method: 'POST', body: new URLSearchParams(form) });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}
