import 'reflect-metadata';
import { Settings } from './settings';

test('the defaults are local and safe, and an empty variable is unset', () => {
  expect(new Settings({ DATABASE_URL: ' ', PORT: '' })).toMatchObject({
    PORT: 3001,
    HOST: '127.0.0.1',
    DATABASE_URL: undefined,
    BILLING: 'store',
    TRUST_PROXY: 0,
  });
});

test.each([
  ['PORT', { PORT: '80a' }],
  ['PORT', { PORT: '70000' }],
  ['BILLING', { BILLING: 'free' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'countdown.example.com' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.com/countdown' }],
  ['MODEL_URL', { MODEL_URL: 'localhost:11434' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'constructor' }],
  ['RATE_LIMIT_PER_MINUTE', { RATE_LIMIT_PER_MINUTE: '0' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://db/countdown' }],
  ['JWT_SECRET', { DATABASE_URL: 'postgresql://db/countdown' }],
  ['JWT_SECRET', { JWT_SECRET: 'secret' }],
])('a bad %s is named: %j', (name, environment) => {
  expect(() => new Settings(environment)).toThrow(`${name}: `);
});

test.each([
  ['true', 1],
  ['2', 2],
  ['Off', 0],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('TRUST_PROXY=%s trusts %j', (TRUST_PROXY, proxies) => {
  expect(new Settings({ TRUST_PROXY }).TRUST_PROXY).toEqual(proxies);
});
