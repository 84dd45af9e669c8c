import { MINUTE_MS } from '@countdown/core';
import { type Api, startApi } from './support/api';

let api: Api;
afterEach(() => api.close());

const statuses = async (count: number, call: (index: number) => Promise<{ status: number }>) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => call(index))))
    .map(reply => reply.status)
    .sort();
const signInFrom = (address: string) =>
  api.anonymous
    .post('/auth/session', { provider: 'share', shareToken: 'unknown' })
    .set('X-Forwarded-For', address);

test('sign-ins get a fortieth of the limit and anonymous routes a quarter, each minute', async () => {
  api = await startApi({ settings: { RATE_LIMIT_PER_MINUTE: '80' } });
  // The forwarded address is the caller's own claim, so it earns no fresh allowance.
  expect(await statuses(4, index => signInFrom(`192.0.2.${index}`))).toEqual([410, 410, 429, 429]);
  const { body, headers } = await signInFrom('192.0.2.9');
  expect([body.code, headers['retry-after']]).toEqual(['rate_limited', '60']);
  expect(await statuses(21, () => api.anonymous.get('/share/unknown'))).toEqual([
    ...Array(20).fill(410),
    429,
  ]);

  api.clock.advance(MINUTE_MS);
  const owner = await api.signUp();
  await api.anonymous.get('/share/unknown').expect(410);
  expect(await statuses(81, () => owner.get('/me'))).toEqual([...Array(80).fill(200), 429]);
  await api.anonymous.get('/health').expect(200);
});

test('behind a trusted proxy, each caller is counted by the address that the proxy saw', async () => {
  api = await startApi({ settings: { RATE_LIMIT_PER_MINUTE: '40', TRUST_PROXY: 'true' } });
  expect(await statuses(2, index => signInFrom(`192.0.2.${index}`))).toEqual([410, 410]);
  await signInFrom('198.51.100.7, 192.0.2.1').expect(429);
});
