import { SECOND_MS, STALE_AFTER_MS } from '@phusa/core';
import { createObservable, type Observable } from '../utils/observable';

/** `connecting` lasts from a start until the first heartbeat: not live yet, but no cause for a warning. */
export type FeedState = 'connecting' | 'live' | 'delayed';

export type FeedMonitor = Observable<FeedState> & {
  recordBoard: (counter: number, isExchangeFeedFresh: boolean) => void;
  /** Returns the function that stops monitoring. */
  start: () => () => void;
};

type Options = {
  online: Observable<boolean>;
  foreground: Observable<boolean>;
  reconnect: () => void;
};

/** Leaves time to render, so that the banner is on screen within `STALE_AFTER_MS`. */
const HEARTBEAT_TIMEOUT_MS = STALE_AFTER_MS - 400;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

/**
 * Prices are live only while the board's counter is seen to advance: a new
 * listener also receives the last board of a gateway that has stopped.
 */
export function createFeedMonitor({ online, foreground, reconnect }: Options): FeedMonitor {
  const state = createObservable<FeedState>('connecting');
  let lastCounter: number | null = null;
  // The first new board after an interruption can be of any age, so it only sets the baseline.
  let hasBaseline = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function expectHeartbeat(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      state.setValue('delayed');
      hasBaseline = false;
      reconnect();
      expectHeartbeat(Math.min(timeoutMs * 2, MAX_RECONNECT_DELAY_MS));
    }, timeoutMs);
  }

  function restartMonitoring(): void {
    clearTimeout(timer);
    hasBaseline = false;
    if (!online.getValue()) {
      state.setValue('delayed');
    } else if (state.getValue() === 'live') {
      state.setValue('connecting');
    }
    if (online.getValue() && foreground.getValue()) {
      expectHeartbeat(HEARTBEAT_TIMEOUT_MS);
    }
  }

  function recordBoard(counter: number, isExchangeFeedFresh: boolean): void {
    if (counter === lastCounter) {
      return;
    }
    if (hasBaseline && online.getValue()) {
      state.setValue(isExchangeFeedFresh ? 'live' : 'delayed');
      expectHeartbeat(HEARTBEAT_TIMEOUT_MS);
    }
    lastCounter = counter;
    hasBaseline = true;
  }

  function start(): () => void {
    const stopWatchingForeground = foreground.subscribe(restartMonitoring);
    const stopWatchingNetwork = online.subscribe(() => {
      restartMonitoring();
      if (online.getValue()) {
        reconnect();
      }
    });
    restartMonitoring();
    return () => {
      clearTimeout(timer);
      stopWatchingForeground();
      stopWatchingNetwork();
    };
  }

  return { getValue: state.getValue, subscribe: state.subscribe, recordBoard, start };
}
