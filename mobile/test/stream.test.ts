import { AppState } from 'react-native';
import { clearSnapshots, loadSnapshot, saveSnapshot } from '../src/store/savedSnapshots';
import { createStream } from '../src/store/stream';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.useFakeTimers();

const [, setAppState] = AppState.addEventListener.mock.calls[0];
const openListeners = new Set();
let stream;

function emitValue(value) {
  openListeners.forEach(listener => listener.onValue(value));
}

/** Firestore ends a listener when it reports an error. */
function emitError() {
  const [listener] = openListeners;
  openListeners.clear();
  listener.onError(new Error('unavailable'));
}

function addReader() {
  return stream.subscribe(() => {});
}

beforeEach(() => {
  const spec = {
    key: 'prices',
    saveIntervalMs: 5000,
    listen(_, onValue, onError) {
      const listener = { onValue, onError };
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  };
  stream = createStream(spec, { device: { crashReporter: { reportError: jest.fn() } } });
});

afterEach(async () => {
  stream.close();
  await clearSnapshots();
});

test('readers share one listener, opened by the first', () => {
  expect(openListeners.size).toBe(0);
  addReader();
  addReader();
  expect(openListeners.size).toBe(1);
});

test('a reader that replaces the last one keeps the value', () => {
  const removeReader = addReader();
  emitValue('live');
  removeReader();
  jest.advanceTimersByTime(1000);
  addReader();
  jest.advanceTimersByTime(60_000);
  expect(stream.getValue().data).toBe('live');
});

test('a stream with no reader closes and drops its value', () => {
  const removeReader = addReader();
  emitValue('live');
  removeReader();
  jest.advanceTimersByTime(2000);
  expect(openListeners.size).toBe(0);
  expect(stream.getValue().data).toBeUndefined();
});

test('the listener is closed in the background, but not while inactive', () => {
  addReader();
  const listenerCounts = ['inactive', 'background', 'active'].map(appState => {
    setAppState(appState);
    return openListeners.size;
  });
  expect(listenerCounts).toEqual([1, 0, 1]);
});

test('the saved value shows until the server answers', async () => {
  await saveSnapshot('prices', 'saved');
  addReader();
  await jest.runAllTimersAsync();
  expect(stream.getValue()).toMatchObject({ data: 'saved', isFromDevice: true });
  emitValue('live');
  expect(stream.getValue()).toMatchObject({ data: 'live', isFromDevice: false });
});

test('the saved value never replaces an answer from the server', async () => {
  await saveSnapshot('prices', 'saved');
  addReader();
  emitValue('live');
  await jest.runAllTimersAsync();
  expect(stream.getValue().data).toBe('live');
});

test('values are saved at most once per saveIntervalMs', async () => {
  addReader();
  emitValue('first');
  emitValue('second');
  expect(await loadSnapshot('prices')).toBe('first');
  jest.advanceTimersByTime(5000);
  emitValue('third');
  expect(await loadSnapshot('prices')).toBe('third');
});

test('a failed listener reports the error and reopens by itself', () => {
  addReader();
  emitError();
  jest.advanceTimersByTime(10_000);
  expect(stream.getValue().isError).toBe(true);
  emitValue('live');
  expect(stream.getValue()).toMatchObject({ data: 'live', isError: false });
});

test('refetch reopens a failed listener at once', () => {
  addReader();
  emitError();
  stream.getValue().refetch();
  expect(stream.getValue().isError).toBe(false);
  expect(openListeners.size).toBe(1);
});

test('a closed stream does not retry', () => {
  addReader();
  emitError();
  stream.close();
  jest.advanceTimersByTime(60_000);
  expect(openListeners.size).toBe(0);
});

test('a stream that a reader closes on its error does not retry', () => {
  const removeReader = stream.subscribe(() => {
    if (stream.getValue().isError) {
      removeReader();
      stream.close();
    }
  });
  emitError();
  jest.advanceTimersByTime(60_000);
  expect(openListeners.size).toBe(0);
});
