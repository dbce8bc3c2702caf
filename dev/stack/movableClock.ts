import type { Clock } from '@phusa/backend/context';
import type { EpochMs } from '@phusa/core';

export type MovableClock = Clock & {
  advance: (durationMs: number) => void;
  setTime: (time: EpochMs) => void;
};

/** Returns a clock that stands still until it is moved. */
export function createMovableClock(startTime: EpochMs = Date.now()): MovableClock {
  let currentTime = startTime;
  return {
    now: () => currentTime,
    advance(durationMs) {
      currentTime += durationMs;
    },
    setTime(time) {
      currentTime = time;
    },
  };
}
