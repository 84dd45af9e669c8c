import { SECOND_MS, zoneSpelling } from '@countdown/core';
import { AppState } from 'react-native';
import { create } from 'zustand';

interface Clock {
  /** The device's time, at the start of the current second. */
  nowMs: number;
  deviceZone: string;
}

const readTime = (): number => Math.floor(Date.now() / SECOND_MS) * SECOND_MS;
const readZone = (): string =>
  zoneSpelling(new Intl.DateTimeFormat().resolvedOptions().timeZone ?? '') ?? 'UTC';

export const useClock = create<Clock>(() => ({ nowMs: readTime(), deviceZone: readZone() }));

/** Renders again only when `read` gives another value, so return a primitive. */
export const useNow = <T>(read: (nowMs: number) => T): T => useClock(clock => read(clock.nowMs));

/** Runs the app's one timer while it is in the foreground. Returns the way to stop it. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let offset: number | undefined;

  const tick = (): void => {
    // Asking Intl for the zone is slow, so it is asked only when the offset has moved.
    const offsetNow = new Date().getTimezoneOffset();
    const deviceZone = offsetNow === offset ? useClock.getState().deviceZone : readZone();
    offset = offsetNow;
    timer = setTimeout(tick, SECOND_MS - (Date.now() % SECOND_MS));
    useClock.setState({ nowMs: readTime(), deviceZone });
  };

  const follow = (state: string): void => {
    clearTimeout(timer);
    offset = undefined;
    if (state !== 'background') {
      tick();
    }
  };

  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
