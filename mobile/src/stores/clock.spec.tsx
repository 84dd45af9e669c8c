import { withMoments } from '@countdown/core';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, Text } from 'react-native';
import CountdownHero from '../components/Countdown/CountdownHero';
import TripCard from '../components/TripCard';
import { runClock, useClock } from './clock';

const NOW = Date.parse('2027-06-01T10:15:30.400Z');
const trip = withMoments({
  id: 'tokyo',
  name: 'Summer',
  destinationCity: 'Tokyo',
  timeZone: 'Asia/Tokyo',
  startDate: '2027-06-10',
  endDate: '2027-06-17',
  createdAt: '2027-01-01T00:00:00Z',
  departureAt: '2027-06-09T23:00:00Z',
  returnAt: '2027-06-17T09:00:00Z',
});

let stop;
const moveApp = state => act(() => AppState.addEventListener.mock.calls.at(-1)[1](state));
const advance = ms => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  stop = runClock();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('it ticks on the second, and reads the time afresh', () => {
  advance(599);
  expect(useClock.getState().nowMs).toBe(NOW - 400);
  advance(1);
  expect(useClock.getState().nowMs).toBe(NOW + 600);
  jest.setSystemTime(Date.parse('2026-01-01T00:00:00Z'));
  advance(1000);
  expect(useClock.getState().nowMs).toBe(Date.parse('2026-01-01T00:00:01Z'));
});

test('it stops in the background, and is right at once on return, in a new zone too', () => {
  moveApp('background');
  expect(jest.getTimerCount()).toBe(0);
  advance(3_600_000);
  const zone = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(() => ({ resolvedOptions: () => ({ timeZone: 'Asia/Tokyo' }) }));
  moveApp('active');
  zone.mockRestore();
  expect(useClock.getState()).toEqual({ nowMs: NOW - 400 + 3_600_000, deviceZone: 'Asia/Tokyo' });
});

test('a tick renders only the figures that changed', () => {
  render(<CountdownHero trip={trip} />);
  // A text whose props object is the same as before has not been rendered again.
  const rendersDuring = ms => {
    const before = new Set(screen.UNSAFE_getAllByType(Text).map(text => text.props));
    advance(ms);
    return screen
      .UNSAFE_getAllByType(Text)
      .filter(text => !before.has(text.props))
      .map(text => text.props.children);
  };
  expect(rendersDuring(600)).toEqual([29, 'seconds']);
  advance(29_000);
  expect(rendersDuring(1000)).toEqual([43, 'minutes', 59, 'seconds', 'until you leave']);
});

test('200 trips run one timer, and render once a minute', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="list" onRender={onRender}>
      {Array.from({ length: 200 }, (_, index) => (
        <TripCard key={index} trip={trip} onOpen={jest.fn()} />
      ))}
    </Profiler>,
  );
  onRender.mockClear();
  advance(30_000);
  expect(jest.getTimerCount()).toBe(1);
  expect(onRender).not.toHaveBeenCalled();
  advance(1000);
  expect(onRender).toHaveBeenCalledTimes(1);
});
