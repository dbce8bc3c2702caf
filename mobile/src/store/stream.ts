import { SECOND_MS } from '@phusa/core';
import type { StreamSpec } from '../api/streams';
import { createObservable, type Observable } from '../utils/observable';
import { foregroundState } from './foreground';
import type { Platform } from './platform';
import { loadSnapshot, saveSnapshot } from './savedSnapshots';

/** Shaped like a query result. */
export type StreamState<Value> = {
  /** Undefined until the first value. */
  data: Value | undefined;
  isError: boolean;
  /** True while `data` is the snapshot saved on the device. */
  isFromDevice: boolean;
  refetch: () => void;
};

export type Stream<Value> = Observable<StreamState<Value>> & { close: () => void };

/** A listener outlives its last reader by this long, so that navigation does not reopen it. */
const IDLE_TIMEOUT_MS = 2 * SECOND_MS;

/** Firestore ends a listener at its first error, so a failed one is reopened after this long. */
const RETRY_DELAY_MS = 10 * SECOND_MS;

/** Returns a stream whose listener is open while it has readers and the app is in the foreground. */
export function createStream<Value>(
  spec: StreamSpec<Value>,
  { firebase, device }: Platform,
): Stream<Value> {
  const { reportError } = device.crashReporter;
  const emptyState: StreamState<Value> = {
    data: undefined,
    isError: false,
    isFromDevice: false,
    refetch,
  };
  const state = createObservable(emptyState);
  let readerCount = 0;
  let savedAt = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined;
  let stopWatchingForeground: (() => void) | undefined;

  function stopListener(): void {
    clearTimeout(retryTimer);
    stopListening?.();
    stopListening = undefined;
  }

  function restartListener(): void {
    stopListener();
    if (foregroundState.getValue()) {
      stopListening = spec.listen(firebase, handleValue, handleError);
    }
  }

  function refetch(): void {
    if (state.getValue().isError) {
      state.setValue(emptyState);
      restartListener();
    }
  }

  function handleError(): void {
    // Set before readers are notified, so that a reader that calls `close` cancels it.
    retryTimer = setTimeout(restartListener, RETRY_DELAY_MS);
    state.setValue({ ...emptyState, isError: true });
  }

  function handleValue(data: Value): void {
    if (data === state.getValue().data) {
      return;
    }
    state.setValue({ ...emptyState, data });
    if (spec.saveIntervalMs !== undefined && Date.now() - savedAt >= spec.saveIntervalMs) {
      savedAt = Date.now();
      saveSnapshot(spec.key, data).catch(reportError);
    }
  }

  async function restoreSavedValue(): Promise<void> {
    const data = await loadSnapshot<Value>(spec.key);
    if (data !== undefined && state.getValue() === emptyState) {
      state.setValue({ ...emptyState, data, isFromDevice: true });
    }
  }

  function openStream(): void {
    stopWatchingForeground = foregroundState.subscribe(restartListener);
    restartListener();
    if (spec.saveIntervalMs !== undefined) {
      restoreSavedValue().catch(reportError);
    }
  }

  function close(): void {
    clearTimeout(idleTimer);
    stopListener();
    stopWatchingForeground?.();
    stopWatchingForeground = undefined;
    // An old order book must not be shown as live when the stream reopens.
    state.setValue(emptyState);
  }

  function subscribe(listener: () => void): () => void {
    const unsubscribe = state.subscribe(listener);
    readerCount += 1;
    clearTimeout(idleTimer);
    if (!stopWatchingForeground) {
      openStream();
    }
    return () => {
      unsubscribe();
      readerCount -= 1;
      if (readerCount === 0 && stopWatchingForeground) {
        idleTimer = setTimeout(close, IDLE_TIMEOUT_MS);
      }
    };
  }

  return { getValue: state.getValue, subscribe, close };
}
