import { DAY_MS, isSpareUnlock, purchaseSchema } from '@countdown/core';
import { randomUUID } from 'node:crypto';
import { useApi } from './support/api';
import type { Owner } from './support/client';

const api = useApi({ settings: { BILLING: 'local' } });
let owner: Owner;
let trip;
beforeEach(async () => {
  owner = await api.signUp();
  trip = await owner.addTrip();
});

const receiptFor = (productId: string, tripId?: string) => ({
  store: 'apple',
  productId,
  receipt: `local:${randomUUID()}`,
  tripId,
});
const buy = async (input: object, buyer = owner) =>
  (await buyer.post('/purchases', input).expect(201)).body;
const refusal = async (input: object, buyer = owner) =>
  (await buyer.post('/purchases', input).expect(409)).body.code;
const tierOf = async ({ id }, reader = owner) => (await reader.read(`/trips/${id}`)).tier;

test('features say that billing is local, and that no provider is set up', async () => {
  expect(await api.anonymous.read('/features')).toEqual({
    billing: 'local',
    appleSignIn: false,
    googleClientId: null,
  });
  for (const provider of ['apple', 'google']) {
    await api.anonymous.post('/auth/session', { provider, identityToken: 'a.b.c' }).expect(400);
  }
});

test('an unlock upgrades its own trip only, and a cached reply is replaced', async () => {
  const other = await owner.addTrip();
  const { headers } = await owner.get(`/trips/${trip.id}`);
  await owner.read('/trips');

  const purchase = await buy(receiptFor('trip_unlock', trip.id));

  expect(purchaseSchema.strict().parse(purchase)).toMatchObject({
    userId: owner.id,
    tripId: trip.id,
    state: 'active',
    expiresAt: null,
  });
  const { body } = await owner.get(`/trips/${trip.id}`).set('If-None-Match', headers.etag);
  expect(body).toMatchObject({ tier: 'unlocked', premium: true, questionsLeft: null });
  expect((await owner.read('/trips')).filter(listed => listed.premium)).toHaveLength(1);
  expect(await tierOf(other)).toBe('free');
  expect(await owner.read('/purchases')).toEqual([purchase]);
});

test('Premium covers every trip for a year, which sending the receipt again does not extend', async () => {
  await owner.read('/trips');
  const input = receiptFor('premium_yearly', trip.id);
  expect(await buy(input)).toMatchObject({ tripId: null, expiresAt: '2028-01-10T12:00:00.000Z' });
  expect(await owner.read('/trips')).toMatchObject([{ tier: 'free', premium: true }]);

  api.clock.advance(200 * DAY_MS);
  await buy(input);
  expect(await owner.read('/me')).toMatchObject({
    premiumUntil: '2028-01-10T12:00:00.000Z',
    premiumProductId: 'premium_yearly',
  });

  api.clock.advance(165 * DAY_MS);
  expect(await owner.read('/trips')).toMatchObject([{ premium: false }]);
  expect(await owner.read('/purchases')).toMatchObject([{ state: 'expired' }]);
});

test('one receipt grants once: not to another trip, store, product or account', async () => {
  const input = receiptFor('trip_unlock', trip.id);
  const purchase = await buy(input);
  const other = await owner.addTrip();
  const stranger = await api.signUp();
  const theirs = await stranger.addTrip();

  expect(await buy(input)).toEqual(purchase);
  expect(await refusal({ ...input, tripId: other.id })).toBe('receipt_used');
  expect(await refusal({ ...input, tripId: other.id, store: 'google' })).toBe('receipt_used');
  expect(await refusal({ ...input, productId: 'premium_yearly' })).toBe('receipt_used');
  expect(await refusal({ ...input, tripId: theirs.id }, stranger)).toBe('other_account');
  expect([await tierOf(other), await tierOf(theirs, stranger)]).toEqual(['free', 'free']);
  expect(await stranger.read('/purchases')).toEqual([]);
});

test('one receipt sent for six trips at once unlocks one', async () => {
  const input = receiptFor('trip_unlock');
  const trips = await Promise.all(Array.from({ length: 6 }, () => owner.addTrip()));
  const replies = await Promise.all(
    trips.map(({ id }) => owner.post('/purchases', { ...input, tripId: id })),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
  expect((await owner.read('/trips')).filter(listed => listed.premium)).toHaveLength(1);
});

test('deleting an unlocked trip does not give the unlock back', async () => {
  const input = receiptFor('trip_unlock', trip.id);
  await buy(input);
  await owner.delete(`/trips/${trip.id}`).expect(204);
  expect(await refusal({ ...input, tripId: (await owner.addTrip()).id })).toBe('receipt_used');
});

test('an unlock that completes after its trip was deleted is spent later, by its id', async () => {
  await owner.delete(`/trips/${trip.id}`).expect(204);
  const spare = await buy(receiptFor('trip_unlock', trip.id));
  expect(isSpareUnlock(spare)).toBe(true);

  const [next, third] = [await owner.addTrip(), await owner.addTrip()];
  const spend = (tripId: string, who = owner) => who.put(`/purchases/${spare.id}/trip`, { tripId });
  const stranger = await api.signUp();
  await spend((await stranger.addTrip()).id, stranger).expect(404);
  expect((await spend(next.id).expect(200)).body.tripId).toBe(next.id);
  await spend(next.id).expect(200);
  await spend(third.id).expect(409);
  expect([await tierOf(next), await tierOf(third)]).toEqual(['unlocked', 'free']);
});

test('a second unlock for one trip stays spare, and its receipt can name another', async () => {
  await buy(receiptFor('trip_unlock', trip.id));
  const input = receiptFor('trip_unlock', trip.id);
  const spare = await buy(input);
  expect(spare.tripId).toBeNull();
  const { body } = await owner.put(`/purchases/${spare.id}/trip`, { tripId: trip.id }).expect(409);
  expect(body.code).toBe('unlock_not_needed');

  const other = await owner.addTrip();
  expect(await buy({ ...input, tripId: other.id })).toMatchObject({
    id: spare.id,
    tripId: other.id,
  });
});

test("someone else's trip is a 404, and the receipt is still good", async () => {
  const theirs = await (await api.signUp()).addTrip();
  const input = receiptFor('trip_unlock', theirs.id);
  await owner.post('/purchases', input).expect(404);
  expect((await buy({ ...input, tripId: trip.id })).tripId).toBe(trip.id);
});

test('after an account is deleted, its unlock is spent and its subscription can be restored', async () => {
  const [unlock, premium] = [receiptFor('trip_unlock', trip.id), receiptFor('premium_yearly')];
  await buy(unlock);
  await buy(premium);
  await owner.delete('/me').expect(204);

  const again = await api.signUp();
  const { id: tripId } = await again.addTrip();
  expect(await refusal({ ...unlock, tripId }, again)).toBe('receipt_used');
  expect(await buy(premium, again)).toMatchObject({ userId: again.id, state: 'active' });
});

test.each([
  ['apple', 'a.b.c', 'store'],
  ['google', 'token', 'store'],
  ['apple', 'local:', 'receipt'],
  ['apple', `local:${'x'.repeat(5000)}`, 'receipt'],
])(
  'a store that is not set up, or a bad test receipt, is refused (%#)',
  async (store, receipt, field) => {
    const input = { ...receiptFor('trip_unlock', trip.id), store, receipt };
    const { body } = await owner.post('/purchases', input).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  },
);
