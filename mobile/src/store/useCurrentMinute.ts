import { type EpochMs, MINUTE_MS, SECOND_MS } from '@phusa/core';
import type { Observable } from '../utils/observable';
import { useObservable } from './useObservable';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

const minuteClock: Observable<EpochMs> = {
  getValue: () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  subscribe(listener) {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

/** Returns the start of the current minute, and re-renders when it changes. */
export function useCurrentMinute(): EpochMs {
  return useObservable(minuteClock);
}
