import { waitFor } from '@testing-library/react-native';
import { nativeStore as store } from '../src/device/billing';
import { UndeliveredPurchase } from '../src/purchases/billing';
import { storeBilling } from '../src/purchases/storeBilling';
import { useSession } from '../src/stores/session';
import { launch, signedInAccount } from './support/launch';

jest.mock('../src/device/billing', () => ({ nativeStore: {} }));

let account, trip, billing, unfinished;

const tierOf = async ({ id }) => (await account.call('GET', `/trips/${id}`)).tier;

/** The test server takes `local:` receipts, and refuses any other. */
function pay(receipt = `local:${trip.id}`, accountToken = account.session.userId) {
  const purchase = { id: receipt, productId: 'trip_unlock', receipt, accountToken };
  unfinished.push(purchase);
  return { status: 'purchased', purchase };
}

beforeEach(async () => {
  account = await signedInAccount();
  trip = await account.addTrip();
  unfinished = [];
  Object.assign(store, {
    purchase: jest.fn(async () => pay()),
    getUnfinishedPurchases: async () => unfinished,
    restorePurchases: async () => unfinished,
    finishPurchase: async id => void (unfinished = unfinished.filter(held => held.id !== id)),
    onPurchasesChanged: () => ({ remove() {} }),
  });
  useSession.setState({ session: account.session });
  billing = storeBilling(store, account.session.userId);
});

test('a purchase unlocks its trip and is finished', async () => {
  expect(await billing.purchase('trip_unlock', trip.id)).toBe('purchased');
  expect(store.purchase).toHaveBeenCalledWith('trip_unlock', account.session.userId);
  expect(await tierOf(trip)).toBe('unlocked');
  expect(unfinished).toEqual([]);
});

test('a purchase that the server refuses stays unfinished, and is not sold twice', async () => {
  store.purchase.mockImplementation(async () => pay('refused'));
  await expect(billing.purchase('trip_unlock', trip.id)).rejects.toThrow(UndeliveredPurchase);
  expect(unfinished).toHaveLength(1);

  unfinished[0].receipt = `local:${trip.id}`;
  expect(await billing.purchase('trip_unlock', trip.id)).toBe('purchased');
  expect(store.purchase).toHaveBeenCalledTimes(1);
  expect(await tierOf(trip)).toBe('unlocked');
});

test('a pending unlock reaches its trip at the next start, despite a cancelled one', async () => {
  const other = await account.addTrip();
  store.purchase
    .mockResolvedValueOnce({ status: 'pending', purchase: null })
    .mockResolvedValueOnce({ status: 'cancelled', purchase: null });
  expect(await billing.purchase('trip_unlock', trip.id)).toBe('pending');
  expect(await billing.purchase('trip_unlock', other.id)).toBe('cancelled');
  expect(await billing.entitlements()).toEqual([]);

  pay();
  useSession.setState(useSession.getInitialState());
  await launch();
  await waitFor(() => expect(unfinished).toEqual([]));
  expect([await tierOf(trip), await tierOf(other)]).toEqual(['unlocked', 'free']);
});

test("recovery leaves another account's purchase alone", async () => {
  pay(undefined, 'someone-else');
  expect(await billing.recover()).toBe(false);
  expect(unfinished).toHaveLength(1);
});

test('Restore delivers the rest when one receipt is refused', async () => {
  pay('refused');
  pay();
  await expect(billing.restore()).rejects.toThrow(UndeliveredPurchase);
  expect(await billing.entitlements()).toMatchObject([{ tripId: null, state: 'active' }]);
  expect(unfinished).toMatchObject([{ id: 'refused' }]);
});
