import { MINUTE_MS } from '@phusa/core';
import { startAutoLock } from '../src/session/autoLock';
import { createObservable } from '../src/utils/observable';

jest.useFakeTimers();

test.each([
  [2 * MINUTE_MS - 1, 0],
  [2 * MINUTE_MS, 1],
  [-1, 1],
])('after %d ms in the background the app locks %d times', (durationMs, expectedLockCount) => {
  const foreground = createObservable(true);
  const lock = jest.fn();
  startAutoLock(foreground, lock);
  jest.advanceTimersByTime(10 * MINUTE_MS);

  foreground.setValue(false);
  jest.setSystemTime(Date.now() + durationMs);
  foreground.setValue(true);

  expect(lock).toHaveBeenCalledTimes(expectedLockCount);
});
