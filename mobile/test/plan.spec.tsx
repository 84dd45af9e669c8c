import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { writeSession } from '../src/device/keychain';
import { storage } from '../src/device/storage';
import { discardEdits, useEditQueue } from '../src/plan/editQueue';
import { daysFromNow, launch, quit, signedInAccount } from './support/launch';

const TWO_DAYS = { startDate: daysFromNow(60), endDate: daysFromNow(61) };

const morning = async () => within(await screen.findByTestId('day-1-morning'));
const press = async name => userEvent.press(await screen.findByRole('button', { name }));
const flightMode = () => jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed'));
const queuedRows = async () => (await storage.getAllKeys()).filter(key => key.startsWith('edits/'));

async function openPlan() {
  const account = await signedInAccount();
  const trip = await account.addTrip(TWO_DAYS);
  const link = `vacationcountdown://trips/${trip.id}`;
  await launch(link);
  await morning();
  const expectSaved = fields =>
    waitFor(async () => {
      const { days } = await account.call('GET', `/trips/${trip.id}/plan`);
      expect(days[0].slots[0]).toMatchObject(fields);
    });
  return { account, link, expectSaved };
}

async function typeTitle(title) {
  await userEvent.press((await morning()).getByRole('button'));
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
}

async function saveTitle(title) {
  await typeTitle(title);
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
}

test('offline edits merge on disk, survive a restart, and are sent on the next start', async () => {
  const { link, expectSaved } = await openPlan();
  const network = flightMode();
  await saveTitle('A');
  await saveTitle('B');
  expect(await queuedRows()).toHaveLength(1);

  await quit();
  await launch(link);
  expect(await (await morning()).findByText('Waiting to send')).toBeOnTheScreen();
  expect((await morning()).getByText('B')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();

  await quit();
  network.mockRestore();
  await launch(link);
  await expectSaved({ title: 'B', source: 'manual' });
  await waitFor(async () => expect(await queuedRows()).toEqual([]));
});

test('the queue belongs to its account, and goes only when discarded', async () => {
  const { account, link } = await openPlan();
  const network = flightMode();
  await saveTitle('Private');
  await quit();
  network.mockRestore();

  await signedInAccount();
  await launch();
  await screen.findByText('No trips yet');
  expect(useEditQueue.getState().edits).toEqual([]);
  expect(await queuedRows()).toHaveLength(1);
  await quit();

  await discardEdits(account.session.userId);
  await writeSession(account.session);
  await launch(link);
  expect((await morning()).getByText('Tap to add')).toBeOnTheScreen();
  expect(await queuedRows()).toEqual([]);
});

test('sending the app to the background saves the open editor, which stays open', async () => {
  const { expectSaved } = await openPlan();
  const listen = jest.mocked(AppState.addEventListener);
  listen.mockClear();
  await typeTitle('Zoo');
  await act(async () => listen.mock.calls.forEach(([, listener]) => listener('background')));
  await expectSaved({ title: 'Zoo' });

  fireEvent.changeText(screen.getByLabelText('Title'), 'Zoo and picnic');
  await press('Save');
  await expectSaved({ title: 'Zoo and picnic' });
});

test('with storage full the editor stays open, and leaving still sends the text', async () => {
  const { expectSaved } = await openPlan();
  const { setItem } = storage;
  const disk = jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, value) =>
      key.startsWith('edits/') ? Promise.reject(new Error('Disk full')) : setItem(key, value),
    );
  await typeTitle('Zoo');
  await press('Save');
  expect(await screen.findByText(/^Couldn't save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Zoo');

  await press('Back');
  await expectSaved({ title: 'Zoo' });
  disk.mockRestore();
});

test('on a premium trip, Regenerate day runs after its confirmation', async () => {
  const account = await signedInAccount();
  const trip = await account.addTrip(TWO_DAYS);
  await account.unlock(trip);
  await launch(`vacationcountdown://trips/${trip.id}`);
  await saveTitle('Visit Grandma');

  await press('Regenerate day 1');
  expect(await screen.findByText(/what you wrote by hand for the morning/)).toBeOnTheScreen();
  await press('Regenerate');
  await waitFor(() => expect(screen.queryByText('Visit Grandma')).toBeNull());
  expect(within(screen.getByTestId('day-1')).queryByText('Tap to add')).toBeNull();
  expect(within(screen.getByTestId('day-2')).getAllByText('Tap to add')).toHaveLength(3);
});
