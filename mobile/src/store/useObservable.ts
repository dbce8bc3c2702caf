import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Observable } from '../utils/observable';

/** False inside a hidden tab or a covered screen. */
export const ScreenVisibilityContext = createContext(true);

/** Follows `observable` while the screen is visible, so that a hidden screen does no work on a tick. */
export function useObservable<Value>(observable: Observable<Value>): Value {
  const isVisible = useContext(ScreenVisibilityContext);
  return useSyncExternalStore(
    isVisible ? observable.subscribe : skipSubscription,
    observable.getValue,
  );
}

function skipSubscription(): () => void {
  return () => {};
}
