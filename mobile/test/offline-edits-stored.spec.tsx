// The fixtures are what release 1 leaves on a device. Add one for a new format; never edit these.
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { writeSession } from '../src/device/keychain';
import { storage } from '../src/device/storage';
import cache from './offline-edits-fixtures/cache-1.json';
import queue from './offline-edits-fixtures/edits-1.json';
import { launch, setDeviceTime, signedInAccount } from './support/launch';

const edits = Object.values(queue).map(row => JSON.parse(row));
const [{ userId, tripId }] = edits;
const rows = Object.values(cache).map(row => JSON.parse(row));
const cached = name => rows.find(({ queryKey }) => queryKey.at(-1) === name).data;

test('the cache and edit queue of release 1 open whole, with no network', async () => {
  await storage.setMany({ ...cache, ...queue });
  await writeSession({ userId, token: 'never sent' });
  setDeviceTime('2027-06-01T12:00:00Z');
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed'));
  await launch(`vacationcountdown://trips/${tripId}`);

  await screen.findByRole('timer', { name: /until you leave$/ });
  expect(await screen.findAllByText('Waiting to send')).toHaveLength(edits.length);
  for (const { queryKey, data } of rows) {
    expect(queryClient.getQueryData(queryKey)).toEqual(data);
  }
  for (const slot of cached('plan').days.flatMap(day => day.slots)) {
    const { title, notes } = edits.find(edit => edit.slotId === slot.id)?.text ?? slot;
    [title, notes].filter(Boolean).forEach(text => screen.getAllByText(text));
  }

  await userEvent.press(screen.getByRole('tab', { name: 'Questions' }));
  for (const { text, answer } of cached('questions')) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByText(answer)).toBeOnTheScreen();
  }
  network.mockRestore();
});

test('the edit queue of release 1 reaches the server', async () => {
  const account = await signedInAccount();
  const trip = await account.addTrip();
  const savedSlots = async () =>
    (await account.call('GET', `/trips/${trip.id}/plan`)).days.flatMap(day => day.slots);
  let stored = JSON.stringify(queue)
    .replaceAll(userId, account.session.userId)
    .replaceAll(tripId, trip.id);
  for (const [index, { id }] of (await savedSlots()).slice(0, edits.length).entries()) {
    const { slotId, replaces } = edits[index];
    stored = stored.replaceAll(slotId, id);
    await account.call('PATCH', `/trips/${trip.id}/slots/${id}`, replaces[0]);
  }
  await storage.setMany(JSON.parse(stored));

  await launch();
  await waitFor(async () =>
    expect((await savedSlots()).slice(0, edits.length)).toMatchObject(
      edits.map(({ text }) => text),
    ),
  );
});
