import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { launch, quit, setDeviceTime, signedInAccount } from './support/launch';

const TOKYO = { startDate: '2027-06-10', endDate: '2027-06-17' };
const storedToken = () =>
  Keychain.getGenericPassword({ service: 'com.vacationcountdown.app.session' });

test('a new account starts with no trips, and its token goes to the keychain', async () => {
  await launch();
  await userEvent.press(await screen.findByRole('button', { name: 'New here? Create an account' }));
  fireEvent.changeText(screen.getByLabelText('E-mail'), `new-${Date.now()}@example.com`);
  fireEvent.changeText(screen.getByLabelText('Password'), 'short');
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  expect(await storedToken()).toMatchObject({ password: expect.any(String) });
});

test("Trip home counts in the trip's zone, then to going home, then finishes", async () => {
  await (await signedInAccount()).addTrip(TOKYO);
  setDeviceTime('2027-06-09T21:29:01Z');
  await launch();
  await userEvent.press(await screen.findByRole('button', { name: /^Tokyo adventure/ }));
  setDeviceTime('2027-06-09T21:29:01Z');
  expect(
    await screen.findByRole('timer', { name: '1 hour and 30 minutes until you leave' }),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('countdown-minutes')).toHaveTextContent('30');

  setDeviceTime('2027-06-09T23:00:01Z');
  expect(
    await screen.findByRole('timer', {
      name: '7 days, 9 hours and 59 minutes until you head home',
    }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Off you go!')).toBeOnTheScreen();

  setDeviceTime('2027-06-17T09:00:00Z');
  expect(await screen.findByRole('timer', { name: 'Trip finished' })).toBeOnTheScreen();
});

test('the keyboard brings the compact line and takes the tab bar away', async () => {
  const trip = await (await signedInAccount()).addTrip();
  await launch(`vacationcountdown://trips/${trip.id}`);
  await screen.findByRole('tab', { name: 'Questions' });
  const compact = () => screen.queryByTestId('countdown-compact', { includeHiddenElements: true });
  expect(compact()).toBeNull();
  const keyboard = {
    duration: 0,
    easing: 'keyboard',
    endCoordinates: { screenY: 500, height: 300 },
  };
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', keyboard));
  expect(compact()).not.toBeNull();
  expect(screen.queryByRole('tab', { name: 'Questions' })).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardWillHide', keyboard));
  expect(compact()).toBeNull();
});

test('a cold start in flight mode shows the cached trip, not Sign-in', async () => {
  const trip = await (await signedInAccount()).addTrip();
  await launch();
  await screen.findByText('Tokyo adventure');
  await quit();

  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Load failed'));
  await launch(`vacationcountdown://trips/${trip.id}`);
  expect(await screen.findByRole('timer', { name: /until you leave$/ })).toBeOnTheScreen();
  expect(await screen.findAllByText('Offline')).not.toHaveLength(0);
  network.mockRestore();
});

test('a 401 clears the keychain and returns to Sign-in', async () => {
  await (await signedInAccount()).call('DELETE', '/auth/session');
  await launch();
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(await storedToken()).toBe(false);
});
