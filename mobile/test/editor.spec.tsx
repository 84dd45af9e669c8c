import { instantOf, wallClockAt } from '@countdown/core';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { formats } from '../src/lib/formats';
import { navigationRef } from '../src/navigation/routes';
import { useClock } from '../src/stores/clock';
import { launch, signedInAccount } from './support/launch';

/** Does not wait for the handler, which may itself be waiting for the answer to a question. */
async function press(name) {
  const control = await screen.findByLabelText(name);
  await act(async () => void fireEvent.press(control));
}

const nativePicker = () => screen.UNSAFE_queryAllByType('RNDateTimePicker')[0];
const route = () => navigationRef.getCurrentRoute().name;

/**
 * Acts as the native view does: it shows its instant in `timeZoneName`, or else the device's zone,
 * and reports the instant at which that zone's clocks read what was picked.
 */
async function pick(label, picked) {
  await press(label);
  await waitFor(() => expect(!!nativePicker()).toBe(true));
  const { date, timeZoneName } = nativePicker().props;
  const zone = timeZoneName ?? useClock.getState().deviceZone;
  const opening = wallClockAt(date, zone);
  const wall = { ...opening, ...picked };
  const timestamp = instantOf(wall.date, wall.time, zone);
  await act(async () => nativePicker().props.onChange({ nativeEvent: { timestamp } }));
  await fireEventAsync.press(screen.getByText('Confirm'));
  await waitFor(() => expect(!!nativePicker()).toBe(false));
  return opening;
}

async function openNewTrip(deviceZone, destination) {
  await launch();
  await screen.findByText('No trips yet');
  act(() => useClock.setState({ deviceZone }));
  await press('Create a trip');
  await press(/^Destination:/);
  await fireEventAsync.changeText(screen.getByLabelText('Search for a destination'), destination);
  await fireEventAsync.press((await screen.findAllByLabelText(new RegExp(`^${destination},`)))[0]);
}

async function save(account) {
  await press('Save');
  await waitFor(() => expect(route()).toBe('Plan'));
  return (await account.call('GET', '/trips'))[0];
}

it.each(['Asia/Kolkata', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  "the phone's picker saves the date that it shows, in %s",
  async deviceZone => {
    const account = await signedInAccount();
    await openNewTrip(deviceZone, 'Rome');
    await pick('Start date', { date: '2027-10-30' });
    expect(screen.getByLabelText('Start date')).toHaveTextContent(formats.date('2027-10-30'), {
      exact: false,
    });
    expect((await pick('End date', { date: '2027-11-02' })).date).toBe('2027-10-30');
    expect((await pick('Departure time', { time: '23:45' })).time).toBe('08:00');
    expect(await save(account)).toMatchObject({
      startDate: '2027-10-30',
      endDate: '2027-11-02',
      departTime: '23:45',
      homeTimeZone: deviceZone,
    });
  },
);

it('converts home time after asking, for someone added on the way', async () => {
  const account = await signedInAccount();
  await openNewTrip('Australia/Sydney', 'Los Angeles');
  await pick('Start date', { date: '2027-06-10' });
  await pick('End date', { date: '2027-06-20' });
  await press('Add person');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Mia');
  await pick('Birth date', { date: '2015-06-10' });
  await press('Save person');
  expect(await screen.findByLabelText('Mia, age 12')).toBeChecked();

  await press('Enter it in home time');
  await pick('Time at home', { time: '10:00' });
  await press('Use this time');
  await screen.findByText(/Mia's age at departure becomes 11/);
  await press('Change the date');
  await screen.findByLabelText('Mia, age 11');
  expect(await save(account)).toMatchObject({ startDate: '2027-06-09', departTime: '17:00' });
  await screen.findByText('Mia · age 11');
});

it('holds a swipe back until changes are discarded', async () => {
  const trip = await (await signedInAccount()).addTrip();
  await launch(`vacationcountdown://trips/${trip.id}`);
  await press('Edit trip');
  const held = () => screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true });
  expect(held().length).toBe(0);
  await fireEventAsync.changeText(await screen.findByLabelText('Trip name'), 'Half typed');
  await waitFor(() => expect(held().length).toBeGreaterThan(0));

  // What iOS reports when it has refused the swipe.
  await act(async () =>
    held()[0].props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
  await screen.findByText('Discard your changes?');
  expect(route()).toBe('EditTrip');
  await press('Discard');
  await waitFor(() => expect(route()).toBe('Plan'));
});

it('clears a birth date, which makes an adult', async () => {
  const account = await signedInAccount();
  await account.addCompanion('Mia', '2015-06-10');
  await launch('vacationcountdown://companions');
  await fireEventAsync.press(await screen.findByText('Mia'));
  await press('Clear the birth date');
  await press('Save person');
  await screen.findByText('No birth date · adult');
  expect(await account.call('GET', '/companions')).toMatchObject([{ birthDate: null }]);
});
