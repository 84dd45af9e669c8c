import { REMINDERS_OFF, tripReminders } from '@countdown/core';
import { phone, resetPhone } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { endSession } from '../src/api/sessionLifecycle';
import { push } from '../src/device/push';
import { navigationRef } from '../src/navigation/routes';
import { scheduleReminders, showOnce } from '../src/reminders/delivery';
import { watchReminderTaps } from '../src/reminders/taps';
import { launch, setDeviceTime, signedInAccount } from './support/launch';

const DATES = { startDate: '2099-06-10', endDate: '2099-06-19' };
const TRIP = {
  ...DATES,
  id: 'trip',
  name: 'Summer',
  destinationCity: 'Tokyo',
  timeZone: 'Asia/Tokyo',
  homeTimeZone: null,
  departTime: '08:00',
  returnTime: '18:00',
};
const [WEEK] = tripReminders(TRIP, { ...REMINDERS_OFF, d7: true });

async function switchOn(label) {
  const trip = await (await signedInAccount()).addTrip(DATES);
  await launch(`vacationcountdown://trips/${trip.id}/reminders`);
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', true));
  return trip;
}

beforeEach(() => {
  resetPhone();
  setDeviceTime('2099-05-29T12:00+09:00');
});

test('a switch schedules its reminder, and signing out cancels it', async () => {
  const trip = await switchOn('7 days before');
  await waitFor(() =>
    expect([...phone.triggers.values()]).toMatchObject([
      { data: { tripId: trip.id }, timestamp: Date.parse('2099-06-03T09:00+09:00') },
    ]),
  );
  setDeviceTime('2099-06-03T09:01+09:00');
  push.fire(WEEK);
  await waitFor(() => expect(phone.shown).toMatchObject([{ id: WEEK.id }]));

  await act(() => endSession({ expired: false }));
  await waitFor(() => expect(phone.triggers.size).toBe(0));
});

test('a refusal shows the banner, which opens the settings', async () => {
  phone.answer = 0;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await switchOn('1 day before');
  await fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(phone.triggers.size).toBe(0);
});

test('a tap that starts the app opens its trip', async () => {
  const trip = await (await signedInAccount()).addTrip(DATES);
  phone.initial = { notification: { data: { tripId: trip.id } } };
  watchReminderTaps();
  await launch();
  await waitFor(() =>
    expect(navigationRef.getRootState()?.routes.at(-1)).toMatchObject({
      name: 'TripHome',
      params: { tripId: trip.id },
    }),
  );
});

test("the server's copy is dropped once the phone's has come", async () => {
  await scheduleReminders([WEEK]);
  setDeviceTime('2099-06-03T09:01+09:00');
  await showOnce(WEEK);
  expect(phone.shown).toEqual([]);
});

test("the server's copy shows once, and replaces the phone's later one", async () => {
  const later = { ...WEEK, at: '2099-06-03T08:00:00.000Z' };
  await scheduleReminders([later]);
  setDeviceTime('2099-06-03T09:01+09:00');
  await Promise.all([showOnce(WEEK), showOnce(WEEK), scheduleReminders([later])]);
  expect([phone.shown.length, phone.triggers.size]).toEqual([1, 0]);
});

test('only the soonest 48 wait on the phone', async () => {
  const nudges = tripReminders(
    { ...TRIP, endDate: '2099-08-01' },
    { ...REMINDERS_OFF, dailyNudge: true },
  );
  await scheduleReminders([...nudges].reverse());
  expect([...phone.triggers.keys()]).toEqual(nudges.slice(0, 48).map(({ id }) => id));
});
