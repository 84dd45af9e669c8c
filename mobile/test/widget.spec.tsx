import { widgetEntryAt } from '@countdown/core';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as http from '../src/api/http';
import { beginSession, endSession } from '../src/api/sessionLifecycle';
import { refreshTrips } from '../src/api/trips';
import { widgetStorage } from '../src/device/widget';
import { storage } from '../src/device/storage';
import { navigationRef } from '../src/navigation/routes';
import { launch, quit, setDeviceTime, signedInAccount } from './support/launch';

let mockFile = null;
jest.mock('../src/device/widget', () => ({
  widgetStorage: {
    writeTimeline: jest.fn(async json => void (mockFile = json)),
    clearTimeline: jest.fn(async () => void (mockFile = null)),
  },
}));

const onWidget = () => mockFile && widgetEntryAt(JSON.parse(mockFile), Date.now());
const widgetShows = expected => waitFor(() => expect(onWidget()).toMatchObject(expected));
const pause = () => act(() => new Promise(resolve => setTimeout(resolve, 1000)));

const appStateListeners = new Set();
const moveApp = state => act(() => [...appStateListeners].forEach(listener => listener(state)));

async function accountWithTrip() {
  const account = await signedInAccount();
  const trip = await account.addTrip({ startDate: '2099-06-10', endDate: '2099-06-19' });
  return { account, trip };
}

beforeEach(() => {
  mockFile = null;
  jest.clearAllMocks();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setDeviceTime('2099-05-29T12:00+09:00');
});

describe("the widget's file", () => {
  it('follows the trips, and is left alone when a sync changes nothing', async () => {
    const { account, trip } = await accountWithTrip();
    await launch();
    await widgetShows({ name: 'Tokyo adventure', figure: '12 days' });

    await act(refreshTrips);
    await pause();
    expect(widgetStorage.writeTimeline).toHaveBeenCalledTimes(1);

    await account.call('PATCH', `/trips/${trip.id}`, { startDate: '2099-06-12' });
    await act(refreshTrips);
    await widgetShows({ figure: '14 days' });

    await account.call('DELETE', `/trips/${trip.id}`);
    await act(refreshTrips);
    await widgetShows({ label: 'Plan your next trip.' });
  });

  it('waits for the screen to be drawn, but not once the app is leaving it', async () => {
    const { account, trip } = await accountWithTrip();
    await launch();
    await widgetShows({ name: 'Tokyo adventure' });
    await account.call('PATCH', `/trips/${trip.id}`, { name: 'Cherry blossom' });

    // Held, as a phone holds timers in the background.
    const realTimeout = setTimeout;
    global.setTimeout = (run, ms) => realTimeout(ms > 100 ? () => {} : run, ms);
    await act(refreshTrips);
    await screen.findByText('Cherry blossom');
    global.setTimeout = realTimeout;
    expect(onWidget().name).toBe('Tokyo adventure');

    await moveApp('background');
    expect(onWidget().name).toBe('Cherry blossom');
  });

  it('is written again on coming to the foreground, after a failed write too', async () => {
    const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    widgetStorage.writeTimeline.mockRejectedValueOnce(new Error('The disk is full'));
    await accountWithTrip();
    await launch();
    await waitFor(() =>
      expect(warning).toHaveBeenCalledWith(expect.any(String), expect.any(Error)),
    );
    warning.mockRestore();

    await moveApp('background');
    await moveApp('active');
    await widgetShows({ figure: '12 days' });
  });

  it('is kept through a start with no cache and no network', async () => {
    await accountWithTrip();
    await launch();
    await widgetShows({ figure: '12 days' });
    await quit();
    await storage.clear();

    const offline = jest.spyOn(http, 'send').mockRejectedValue(new Error('Network Error'));
    await launch();
    await screen.findByText("Couldn't load your trips");
    await moveApp('active');
    await pause();
    offline.mockRestore();
    expect(onWidget()).toMatchObject({ figure: '12 days' });
  });

  it("is cleared on signing out, and never shows the next account the last one's trip", async () => {
    await accountWithTrip();
    await launch();
    await widgetShows({ name: 'Tokyo adventure' });

    await act(() => endSession({ expired: false }));
    expect(mockFile).toBeNull();

    widgetStorage.writeTimeline.mockClear();
    const { session } = await signedInAccount();
    await act(() => beginSession({ token: session.token, user: { id: session.userId } }));
    await widgetShows({ phase: 'none' });
    expect(widgetStorage.writeTimeline.mock.calls.join()).not.toContain('Tokyo');
  });

  it('is cleared when the account is deleted on another device', async () => {
    const { account } = await accountWithTrip();
    await launch();
    await widgetShows({ name: 'Tokyo adventure' });
    await account.call('DELETE', '/me');
    await act(refreshTrips);
    await waitFor(() => expect(mockFile).toBeNull());
  });
});

describe('a tap on the widget, from a cold start', () => {
  async function tap() {
    await launch();
    await waitFor(() => expect(mockFile).not.toBeNull());
    await quit();
    await launch(onWidget().link);
  }

  it('opens the trip, with Trips behind it', async () => {
    await accountWithTrip();
    await tap();
    expect(await screen.findByTestId('countdown-days')).toHaveTextContent('11');
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByRole('heading', { name: 'Trips' })).toBeVisible();
  });

  it('opens the editor when there is no trip', async () => {
    await signedInAccount();
    await tap();
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('NewTrip'));
  });
});

it('previews each size and stage on the Widget page, and says how to add one', async () => {
  await accountWithTrip();
  await launch('vacationcountdown://widget');
  for (const size of ['Small', 'Medium', 'Lock screen']) {
    const name = new RegExp(`^${size} widget. Tokyo adventure. 12 days until you leave`);
    expect(await screen.findByRole('img', { name })).toBeVisible();
  }
  await userEvent.press(screen.getByRole('radio', { name: 'Away' }));
  expect(screen.getByRole('img', { name: /^Small.*9 days until you head home/ })).toBeVisible();
  expect(screen.getByText('Add it on an iPhone')).toBeVisible();
  expect(screen.queryByText('Add it on Android')).toBeNull();
});
