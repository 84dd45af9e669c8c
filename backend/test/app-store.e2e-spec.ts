import { DAY_MS } from '@countdown/core';
import { randomUUID } from 'node:crypto';
import { START_OF_TESTS, useApi } from './support/api';
import type { Owner } from './support/client';
import {
  AUTHORITY,
  certify,
  fingerprintOf,
  type Link,
  signedBy,
  SIGNER,
  storeChain,
} from './vendors/apple-chain';
import { encode } from './vendors/signing';
import { APP_ID } from './vendors/stand-in';

const YEAR_MS = 365 * DAY_MS;
const FIRST_EXPIRY = Date.parse(START_OF_TESTS) + YEAR_MS;

const settings: Record<string, string> = { APP_STORE_ENVIRONMENTS: 'Production' };
let chain: Link[];
beforeAll(async () => {
  chain = await storeChain();
  settings.APP_STORE_ROOT_SHA256 = fingerprintOf(chain[2]);
});
const api = useApi({ settings });

let owner: Owner;
let tripId: string;
beforeEach(async () => {
  owner = await api.signUp();
  tripId = (await owner.addTrip()).id;
});

function transaction(fields: object = {}) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: APP_ID,
    environment: 'Production',
    productId: 'trip_unlock',
    appAccountToken: owner.id,
    ...fields,
  };
}
const subscription = (fields: object = {}) =>
  transaction({ productId: 'premium_yearly', expiresDate: FIRST_EXPIRY, ...fields });
const renewalOf = first =>
  subscription({ ...first, transactionId: randomUUID(), expiresDate: FIRST_EXPIRY + YEAR_MS });
const refundOf = paid => ({ ...paid, revocationDate: api.clock.now(), revocationReason: 0 });

const sign = (payload: object, links = chain) =>
  signedBy(links, { signedDate: api.clock.now(), ...payload });
const submit = (receipt: string, productId = 'trip_unlock', who = owner) =>
  who.post('/purchases', { store: 'apple', productId, receipt, tripId });
const subscribe = (paid: object, who = owner) => submit(sign(paid), 'premium_yearly', who);

function notification(notificationType: string, paid: object, renewal?: object) {
  const data = { signedTransactionInfo: sign(paid), signedRenewalInfo: renewal && sign(renewal) };
  return { signedPayload: sign({ notificationType, data }) };
}
const deliver = (body: object) => api.anonymous.post('/purchases/notifications/apple', body);
const notify = (...about: Parameters<typeof notification>) =>
  deliver(notification(...about)).expect(200);

const isPremium = async () => (await owner.read(`/trips/${tripId}`)).premium;
const premiumUntil = async (who = owner) => Date.parse((await who.read('/me')).premiumUntil);

describe('a receipt', () => {
  test('unlocks its trip, and no second one however it is signed again', async () => {
    const paid = transaction();
    await submit(sign(paid)).expect(201);
    expect(await isPremium()).toBe(true);

    api.clock.advance(1000);
    tripId = (await owner.addTrip()).id;
    await submit(sign(paid)).expect(409);
    expect(await isPremium()).toBe(false);
  });

  const under = async (authority: Link, options: object = SIGNER) => [
    await certify('Signer', { ...options, issuer: authority }),
    authority,
    chain[2],
  ];
  const byRoot = (options: object) => certify('Authority', { ...options, issuer: chain[2] });

  test.each<[string, () => Promise<Link[]>]>([
    ['another root', storeChain],
    ['an authority that the root never signed', async () => under((await storeChain())[1])],
    [
      'a signer that the authority never signed',
      async () => [(await storeChain())[0], ...chain.slice(1)],
    ],
    ["a developer's certificate", () => under(chain[1], {})],
    ['an authority for something else', async () => under(await byRoot({ isCa: true }))],
    ['an issuer that is no authority', async () => under(await byRoot({ oid: AUTHORITY.oid }))],
    ['a signer that had expired', () => under(chain[1], { ...SIGNER, until: '2026-06-01' })],
    ['no root', async () => chain.slice(0, 2)],
  ])('is refused with %s', async (_, links) => {
    const { body } = await submit(sign(transaction(), await links())).expect(400);
    expect(body.message).toBe('This receipt was not signed by the App Store.');
  });

  test('is good after its signer has expired', async () => {
    const receipt = sign(transaction(), await under(chain[1], { ...SIGNER, until: '2027-02-01' }));
    api.clock.set('2027-03-01T00:00:00Z');
    await submit(receipt).expect(201);
  });

  test('is refused when altered, unsigned, malformed or a test receipt', async () => {
    const [header, , signature] = sign(transaction()).split('.');
    const other = encode({ ...transaction(), signedDate: api.clock.now() });
    const unsigned = encode({ alg: 'none', x5c: chain.map(link => link.der) });
    for (const receipt of [
      `${header}.${other}.${signature}`,
      `${unsigned}.${other}.`,
      `${encode({ alg: 'ES256', x5c: ['a', 'b', 'c'] })}.${other}.${signature}`,
      'nonsense',
      'local:free',
    ]) {
      await submit(receipt).expect(400);
    }
    expect(await owner.read('/purchases')).toEqual([]);
  });

  test.each([
    [{ bundleId: 'com.example.other' }, 'another app'],
    [{ productId: 'coins' }, 'another app or product'],
    [{ productId: 'premium_yearly', expiresDate: FIRST_EXPIRY }, 'another product'],
    [{ environment: 'Sandbox' }, 'sandbox receipts'],
  ])('is refused with %j', async (fields, cause) => {
    const { body } = await submit(sign(transaction(fields))).expect(400);
    expect(body.message).toContain(cause);
  });

  test('is refused from another account, even before its buyer has sent it', async () => {
    const { body } = await subscribe(subscription(), await api.signUp()).expect(409);
    expect(body.code).toBe('other_account');
  });

  test('grants nothing when expired or refunded', async () => {
    const lapsed = await subscribe(subscription({ expiresDate: api.clock.now() - 1 })).expect(201);
    const refunded = await submit(sign(refundOf(transaction()))).expect(201);
    expect([lapsed.body.state, refunded.body.state]).toEqual(['expired', 'refunded']);
    expect(await isPremium()).toBe(false);
  });
});

describe('notifications', () => {
  test('a refund locks the trip again, the old receipt cannot undo it, and a reversal can', async () => {
    const paid = transaction();
    const receipt = sign(paid);
    await submit(receipt).expect(201);
    expect(await isPremium()).toBe(true);

    api.clock.advance(DAY_MS);
    const refund = notification('REFUND', refundOf(paid));
    await deliver(refund).expect(200);
    expect((await submit(receipt).expect(201)).body.state).toBe('refunded');
    expect(await isPremium()).toBe(false);

    api.clock.advance(DAY_MS);
    await notify('REFUND_REVERSED', paid);
    await deliver(refund).expect(200);
    expect(await isPremium()).toBe(true);
  });

  test("a refund that comes before anyone's receipt still counts", async () => {
    const paid = transaction({ appAccountToken: undefined });
    const receipt = sign(paid);
    api.clock.advance(DAY_MS);
    await notify('REFUND', refundOf(paid));
    await submit(receipt).expect(409);
  });

  test('an unlock that the phone never reported is kept for its buyer', async () => {
    const paid = transaction();
    await notify('ONE_TIME_CHARGE', paid);
    expect(await owner.read('/purchases')).toMatchObject([{ state: 'active', tripId: null }]);
    await submit(sign(paid)).expect(201);
    expect(await isPremium()).toBe(true);
  });

  test('a renewal extends Premium, whatever arrives about the year before', async () => {
    const first = subscription();
    const late = notification('SUBSCRIBED', first);
    await subscribe(first).expect(201);
    api.clock.advance(300 * DAY_MS);
    const second = renewalOf(first);
    await notify('DID_RENEW', second);
    await deliver(late).expect(200);
    await notify('REFUND', refundOf(first));
    expect(await premiumUntil()).toBe(FIRST_EXPIRY + YEAR_MS);

    api.clock.advance(1000);
    await notify('REFUND', refundOf(second));
    expect(await isPremium()).toBe(false);
  });

  test('Premium lasts through a grace period, which a restore does not cut short', async () => {
    const paid = subscription({ expiresDate: api.clock.now() + DAY_MS });
    await subscribe(paid).expect(201);
    api.clock.advance(2 * DAY_MS);
    expect(await isPremium()).toBe(false);

    await notify('DID_FAIL_TO_RENEW', paid, { gracePeriodExpiresDate: api.clock.now() + DAY_MS });
    api.clock.advance(1000);
    await subscribe(paid).expect(201);
    expect(await isPremium()).toBe(true);
    api.clock.advance(DAY_MS);
    await notify('EXPIRED', paid, {});
    expect(await isPremium()).toBe(false);
  });

  test('renewals follow a subscription that was restored to a new account', async () => {
    const first = subscription();
    await subscribe(first).expect(201);
    await owner.delete('/me').expect(204);
    const heir = await api.signUp();
    await subscribe(first, heir).expect(201);

    const second = renewalOf(first);
    await subscribe(second, await api.signUp()).expect(409);
    await notify('DID_RENEW', second);
    expect(await premiumUntil(heir)).toBe(FIRST_EXPIRY + YEAR_MS);
  });

  test("a forged one is refused; a test one and another app's change nothing", async () => {
    const data = { signedTransactionInfo: sign(subscription()) };
    await deliver({ signedPayload: sign({ data }, await storeChain()) }).expect(401);
    await deliver({}).expect(400);
    await deliver({ signedPayload: sign({ notificationType: 'TEST', data: {} }) }).expect(200);
    await notify('SUBSCRIBED', subscription({ bundleId: 'com.example.other' }));
    await notify('SUBSCRIBED', subscription({ environment: 'Sandbox' }));
    expect(await owner.read('/purchases')).toEqual([]);
  });
});
