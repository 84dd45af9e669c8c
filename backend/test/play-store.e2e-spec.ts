import { DAY_MS } from '@countdown/core';
import { randomUUID } from 'node:crypto';
import { Client, type Owner } from './support/client';
import { rsaKeys } from './vendors/signing';
import { APP_ID, PUSH_ACCOUNT, useApiWithVendors } from './vendors/stand-in';

const PUSH_PATH = '/purchases/notifications/google';
const [RENEWED, CANCELED, PURCHASED, REVOKED] = [2, 3, 4, 12];

const { api, vendors } = useApiWithVendors();
let owner: Owner;
let tripId: string;
let token: string;
beforeEach(async () => {
  owner = await api.signUp();
  tripId = (await owner.addTrip()).id;
  token = `abcdef.AO-J1O_${randomUUID()}`;
});

const inDays = (days: number) => new Date(api.clock.now() + days * DAY_MS).toISOString();

const playHasUnlock = (fields: object = {}) =>
  vendors.purchases.set(`products/trip_unlock/tokens/${token}`, {
    kind: 'androidpublisher#productPurchase',
    purchaseState: 0,
    consumptionState: 0,
    obfuscatedExternalAccountId: owner.id,
    ...fields,
  });
const playHasSubscription = (state: string, days: number, fields: object = {}) =>
  vendors.purchases.set(`subscriptionsv2/tokens/${token}`, {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: 'premium_yearly', expiryTime: inDays(days) }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: owner.id },
    ...fields,
  });

const submit = (productId: string, { receipt = token, who = owner } = {}) =>
  who.post('/purchases', { store: 'google', productId, receipt, tripId });

const pushToken = (claims: object = {}, key?) =>
  vendors.idToken(
    'google',
    { sub: '1', aud: api.url + PUSH_PATH, email: PUSH_ACCOUNT, email_verified: true, ...claims },
    key,
  );
function push(notification: object, bearer = pushToken()) {
  const json = JSON.stringify({ version: '1.0', packageName: APP_ID, ...notification });
  const message = { data: Buffer.from(json).toString('base64'), messageId: '1' };
  return new Client(api.url, bearer).post(PUSH_PATH, { message, subscription: 'projects/p/s' });
}
const changed = (notificationType: number) => ({
  subscriptionNotification: { notificationType, purchaseToken: token },
});
const voided = (productType: number) => ({
  voidedPurchaseNotification: { purchaseToken: token, productType, refundType: 1 },
});

const isPremium = async () => (await owner.read(`/trips/${tripId}`)).premium;
const premiumUntil = async () => (await owner.read('/me')).premiumUntil;
const states = async () => (await owner.read('/purchases')).map(purchase => purchase.state);

describe('a token', () => {
  test('unlocks one trip, for the account that paid', async () => {
    playHasUnlock();
    await submit('trip_unlock', { who: await api.signUp() }).expect(409);
    await submit('trip_unlock').expect(201);
    expect(await isPremium()).toBe(true);

    tripId = (await owner.addTrip()).id;
    await submit('trip_unlock').expect(409);
    for (const receipt of [`${token}?again`, `${token}#again`, `x/../${token}`]) {
      await submit('trip_unlock', { receipt }).expect(400);
    }
    expect(await isPremium()).toBe(false);
  });

  test("is refused if it is made up, another app's or another product's", async () => {
    await submit('trip_unlock').expect(400);
    vendors.purchases.set(
      `applications/com.example.other/purchases/products/trip_unlock/tokens/${token}`,
      { purchaseState: 0 },
    );
    await submit('trip_unlock').expect(400);
    playHasUnlock({ productId: 'coins' });
    await submit('trip_unlock').expect(400);
    playHasSubscription('ACTIVE', 30, {
      lineItems: [{ productId: 'monthly', expiryTime: inDays(30) }],
    });
    await submit('premium_yearly').expect(400);
    expect(await states()).toEqual([]);
  });

  test('grants nothing until a pending payment is made', async () => {
    playHasUnlock({ purchaseState: 2 });
    playHasSubscription('PENDING', 365, { lineItems: [{ productId: 'premium_yearly' }] });
    for (const productId of ['trip_unlock', 'premium_yearly']) {
      expect((await submit(productId).expect(409)).body.code).toBe('purchase_pending');
    }
    playHasUnlock();
    await push({ oneTimeProductNotification: { purchaseToken: token, sku: 'trip_unlock' } });
    expect(await owner.read('/purchases')).toMatchObject([{ state: 'active', tripId: null }]);
  });

  test('of a cancelled order grants nothing', async () => {
    playHasUnlock({ purchaseState: 1 });
    expect((await submit('trip_unlock').expect(201)).body.state).toBe('refunded');
    expect(await isPremium()).toBe(false);
  });

  test.each([
    ['ACTIVE', 365, true],
    ['CANCELED', 100, true],
    ['IN_GRACE_PERIOD', 3, true],
    ['ON_HOLD', 1, false],
    ['PAUSED', 1, false],
    ['EXPIRED', -1, false],
  ])('of a subscription that is %s for %d days: Premium %s', async (state, days, premium) => {
    playHasSubscription(state, days);
    await submit('premium_yearly').expect(201);
    expect(await isPremium()).toBe(premium);
  });

  test('can be sent again after an outage at Play', async () => {
    playHasUnlock();
    vendors.isDown = true;
    await submit('trip_unlock').expect(503);
    vendors.isDown = false;
    await submit('trip_unlock').expect(201);
  });
});

test('a package name that Play does not know is not blamed on the receipt', async () => {
  vendors.knowsApp = false;
  await submit('trip_unlock').expect(503);
});

describe('notifications', () => {
  test('a renewal extends Premium, and a late notice of something older changes nothing', async () => {
    playHasSubscription('ACTIVE', 1);
    await submit('premium_yearly').expect(201);
    api.clock.advance(DAY_MS);
    expect(await isPremium()).toBe(false);

    playHasSubscription('ACTIVE', 365);
    for (const notification of [changed(RENEWED), changed(CANCELED), voided(1)]) {
      await push(notification).expect(200);
      expect(await premiumUntil()).toBe(inDays(365));
    }
    expect(await states()).toEqual(['active']);
  });

  test('a revoked subscription ends at once, and stays refunded', async () => {
    playHasSubscription('ACTIVE', 365);
    await submit('premium_yearly').expect(201);
    playHasSubscription('EXPIRED', 0);
    await push(changed(REVOKED)).expect(200);
    await submit('premium_yearly').expect(201);
    expect([await isPremium(), await states()]).toEqual([false, ['refunded']]);
  });

  test('a refunded unlock is taken back, though Play still calls it paid', async () => {
    playHasUnlock();
    await submit('trip_unlock').expect(201);
    await push(voided(2)).expect(200);
    api.clock.advance(1000);
    await submit('trip_unlock').expect(201);
    expect([await isPremium(), await states()]).toEqual([false, ['refunded']]);
  });

  test('a replaced subscription ends, so that one payment never covers two accounts', async () => {
    const [first, firstTrip, oldToken] = [owner, tripId, token];
    playHasSubscription('CANCELED', 100);
    await submit('premium_yearly').expect(201);

    [owner, token] = [await api.signUp(), randomUUID()];
    playHasSubscription('ACTIVE', 100, { linkedPurchaseToken: oldToken });
    await push(changed(PURCHASED)).expect(200);
    expect(await premiumUntil()).toBe(inDays(100));

    [owner, tripId, token] = [first, firstTrip, oldToken];
    expect(await isPremium()).toBe(false);
    expect((await submit('premium_yearly').expect(201)).body.state).toBe('expired');
    expect(await isPremium()).toBe(false);
  });

  test('resubscribing in the Play Store finds the account', async () => {
    playHasSubscription('ACTIVE', 365, {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: owner.id },
      },
    });
    await push(changed(PURCHASED)).expect(200);
    expect(await isPremium()).toBe(true);
  });

  test("only the operator's push subscription is believed", async () => {
    playHasSubscription('ACTIVE', 365);
    for (const bearer of [
      '',
      owner.token,
      pushToken({}, rsaKeys().privateKey),
      pushToken({ email: 'other@project.iam.gserviceaccount.com' }),
      pushToken({ email_verified: false }),
      pushToken({ aud: 'https://example.com' }),
    ]) {
      await push(changed(PURCHASED), bearer).expect(401);
    }
    expect(await states()).toEqual([]);
  });

  test('Pub/Sub is asked to resend only what an outage held up', async () => {
    await push({ testNotification: { version: '1.0' } }).expect(200);
    await push(changed(PURCHASED)).expect(200);
    playHasSubscription('ACTIVE', 365);
    await push({ ...changed(PURCHASED), packageName: 'com.example.other' }).expect(200);
    vendors.isDown = true;
    await push(changed(PURCHASED)).expect(503);
    expect(await states()).toEqual([]);
  });
});
