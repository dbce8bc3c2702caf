import { MINUTE_MS } from '@phusa/core';
import type { Observable } from '../utils/observable';

/** Long enough to make a transfer in a bank's app and come back. */
export const AUTO_LOCK_MINUTES = 2;

/** Calls `lock` when the app returns from too long in the background. Returns a stop function. */
export function startAutoLock(foreground: Observable<boolean>, lock: () => void): () => void {
  let backgroundedAt = Date.now();
  return foreground.subscribe(() => {
    if (!foreground.getValue()) {
      backgroundedAt = Date.now();
      return;
    }
    // A monotonic clock stops while the phone sleeps. A negative duration means the date was set back.
    const durationMs = Date.now() - backgroundedAt;
    if (durationMs < 0 || durationMs >= AUTO_LOCK_MINUTES * MINUTE_MS) {
      lock();
    }
  });
}
