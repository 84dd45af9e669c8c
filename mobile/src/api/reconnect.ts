import { SECOND_MS } from '@countdown/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '../stores/connection';
import { send } from './http';

const PROBE_EVERY_MS = 5 * SECOND_MS;

/** `send` records the outcome, which is all that is wanted. */
export function probe(): void {
  send({ url: '/health', timeout: 2 * PROBE_EVERY_MS }).catch(() => undefined);
}

/** Looks for the API while offline, and has queries refresh on its return or the app's. */
export function followConnection(): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const update = (): void => {
    const { offline } = useConnection.getState();
    const inFront = AppState.currentState !== 'background';
    onlineManager.setOnline(!offline);
    focusManager.setFocused(inFront);
    clearInterval(timer);
    timer = offline && inFront ? setInterval(probe, PROBE_EVERY_MS) : undefined;
  };
  const unsubscribe = useConnection.subscribe(update);
  const subscription = AppState.addEventListener('change', update);
  return () => {
    clearInterval(timer);
    unsubscribe();
    subscription.remove();
  };
}
