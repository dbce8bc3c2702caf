import { type EpochMs, SECOND_MS } from '@phusa/core';
import { useCallback, useSyncExternalStore } from 'react';

/** Counts down to `deadline` in whole seconds, and stays at zero after it. */
export function useSecondsLeft(deadline: EpochMs): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= deadline) {
          clearInterval(timer);
        }
        onTick();
      }, SECOND_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / SECOND_MS)),
  );
}
