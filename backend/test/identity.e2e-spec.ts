import { hash, randomUUID } from 'node:crypto';
import { Client, PASSWORD } from './support/client';
import { encode, rsaKeys, signed } from './vendors/signing';
import { APP_ID, GOOGLE_CLIENT_ID, useApiWithVendors } from './vendors/stand-in';

const AUDIENCES = { apple: APP_ID, google: GOOGLE_CLIENT_ID };

const { api, vendors } = useApiWithVendors();
let sub: string;
beforeEach(() => {
  sub = randomUUID();
});

const tokenFrom = (provider, claims: object = {}, key?) =>
  vendors.idToken(provider, { sub, aud: AUDIENCES[provider], ...claims }, key);
const send = (provider, identityToken = tokenFrom(provider), extra: object = {}) =>
  api.anonymous.post('/auth/session', { provider, identityToken, ...extra });
const signIn = async (provider, claims: object = {}, extra: object = {}) =>
  (await send(provider, tokenFrom(provider, claims), extra).expect(200)).body;

// First, because the keys are kept once they have been fetched.
test('an outage at the provider is not blamed on the token', async () => {
  vendors.isDown = true;
  expect((await send('apple').expect(503)).body.message).toContain('Apple is not answering');
});

test('features name the providers that are set up', async () => {
  expect(await api.anonymous.read('/features')).toEqual({
    billing: 'store',
    appleSignIn: true,
    googleClientId: GOOGLE_CLIENT_ID,
  });
});

describe.each(['apple', 'google'])('%s', provider => {
  test('the subject names the account, and the address only describes it', async () => {
    const first = await signIn(provider, { email: 'Ann@Example.com', email_verified: 'true' });
    expect(await new Client(api.url, first.token).read('/me')).toMatchObject({
      email: 'ann@example.com',
      provider,
    });
    expect((await signIn(provider)).user).toEqual(first.user);
    const moved = await signIn(provider, { email: 'new@example.com', email_verified: true });
    expect(moved.user).toEqual({ ...first.user, email: 'new@example.com' });
  });

  test('a matching address never opens a password account, verified or not', async () => {
    const { id, email } = await api.signUp();
    const unverified = await signIn(provider, { email, email_verified: 'false' });
    expect(unverified.user.email).toBeNull();
    const verified = await signIn(provider, { sub: email, email, email_verified: true });
    expect(new Set([id, unverified.user.id, verified.user.id]).size).toBe(3);
    const credentials = { provider: 'password', email, password: PASSWORD };
    expect((await api.anonymous.post('/auth/session', credentials)).body.user.id).toBe(id);
  });

  test('first sign-ins at the same moment make one account', async () => {
    const before = await api.db.user.count();
    const grants = await Promise.all(Array.from({ length: 5 }, () => signIn(provider)));
    expect(new Set(grants.map(({ user }) => user.id)).size).toBe(1);
    expect(await api.db.user.count()).toBe(before + 1);
  });

  test("forged, expired and other apps' tokens are refused", async () => {
    const payload = tokenFrom(provider).split('.')[1];
    const { privateKey } = rsaKeys();
    for (const token of [
      tokenFrom(provider, {}, privateKey),
      tokenFrom(provider, { aud: 'com.example.other' }),
      tokenFrom(provider, { iss: 'https://example.com' }),
      tokenFrom(provider, { exp: api.clock.now() / 1000 - 120 }),
      tokenFrom(provider, { exp: undefined }),
      tokenFrom(provider, { sub: undefined }),
      tokenFrom(provider === 'apple' ? 'google' : 'apple', { aud: AUDIENCES[provider] }),
      signed({ alg: 'RS256', kid: 'unknown' }, { sub }, privateKey),
      `${encode({ alg: 'none' })}.${payload}.`,
      `${encode({ alg: 'RS256', kid: provider, crit: ['x'] })}.${payload}.`,
      'not a token',
    ]) {
      await send(provider, token).expect(401);
    }
  });
});

test("both of Google's spellings of its name are good", async () => {
  const { user } = await signIn('google');
  expect((await signIn('google', { iss: 'accounts.google.com' })).user.id).toBe(user.id);
});

test('one subject at two providers is two people', async () => {
  expect((await signIn('apple')).user.id).not.toBe((await signIn('google')).user.id);
});

test("Apple's token is good only with its nonce", async () => {
  const hashed = hash('sha256', 'secret');
  const token = tokenFrom('apple', { nonce: hashed });
  await send('apple', token).expect(401);
  await send('apple', token, { nonce: hashed }).expect(401);
  await send('apple', tokenFrom('apple'), { nonce: 'secret' }).expect(401);
  await send('apple', token, { nonce: 'secret' }).expect(200);
});

describe('deleting an Apple account', () => {
  const remove = ({ token }) => new Client(api.url, token).delete('/me').expect(204);

  test('revokes its grant, and signing in again starts afresh', async () => {
    await signIn('apple', {}, { authorizationCode: sub });
    const grant = await signIn('apple');
    await remove(grant);
    expect(vendors.revoked).toContain(`refresh-${sub}`);
    expect((await signIn('apple')).user.id).not.toBe(grant.user.id);
  });

  test("never revokes someone else's", async () => {
    await remove(await signIn('apple', {}, { authorizationCode: 'someone-else' }));
    expect(vendors.revoked).not.toContain('refresh-someone-else');
  });

  test('goes ahead while Apple is down, as does signing in', async () => {
    await signIn('apple', {}, { authorizationCode: sub });
    vendors.isDown = true;
    const grant = await signIn('apple', {}, { authorizationCode: sub });
    await remove(grant);
    expect(await api.db.user.count({ where: { id: grant.user.id } })).toBe(0);
  });
});
