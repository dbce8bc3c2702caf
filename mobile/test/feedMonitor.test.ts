import { STALE_AFTER_MS } from '@phusa/core';
import { createFeedMonitor } from '../src/store/feedMonitor';
import { createObservable } from '../src/utils/observable';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startMonitor({ isOnline = true } = {}) {
  const online = createObservable(isOnline);
  const foreground = createObservable(true);
  const reconnect = jest.fn();
  const monitor = createFeedMonitor({ online, foreground, reconnect });
  const recordBoards = (...counters) =>
    counters.forEach(counter => monitor.recordBoard(counter, true));
  return { monitor, online, foreground, reconnect, recordBoards, stop: monitor.start() };
}

function startLiveMonitor() {
  const fixture = startMonitor();
  fixture.recordBoards(1, 2);
  return fixture;
}

test('prices are live only once the counter advances', () => {
  const { monitor, recordBoards } = startMonitor();
  recordBoards(7, 7);
  expect(monitor.getValue()).toBe('connecting');
  recordBoards(8);
  expect(monitor.getValue()).toBe('live');
});

test('a board each second keeps prices live with no reconnection', () => {
  const { monitor, recordBoards, reconnect } = startLiveMonitor();
  for (let counter = 3; counter < 30; counter += 1) {
    jest.advanceTimersByTime(1000);
    recordBoards(counter);
  }
  expect(monitor.getValue()).toBe('live');
  expect(reconnect).not.toHaveBeenCalled();
});

test('a silent stream is delayed after four seconds and within five', () => {
  const { monitor } = startLiveMonitor();
  jest.advanceTimersByTime(4000);
  expect(monitor.getValue()).toBe('live');
  jest.advanceTimersByTime(999);
  expect(monitor.getValue()).toBe('delayed');
});

test('losing the network delays prices at once', () => {
  const { monitor, online } = startLiveMonitor();
  online.setValue(false);
  expect(monitor.getValue()).toBe('delayed');
});

test('an offline start is delayed, and reconnects only when the network returns', () => {
  const { monitor, online, reconnect } = startMonitor({ isOnline: false });
  expect(monitor.getValue()).toBe('delayed');
  jest.advanceTimersByTime(60_000);
  online.setValue(true);
  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('an advancing board with the exchange feed down is delayed', () => {
  const { monitor } = startLiveMonitor();
  monitor.recordBoard(3, false);
  expect(monitor.getValue()).toBe('delayed');
});

test('prices are live again when boards resume', () => {
  const { monitor, recordBoards } = startLiveMonitor();
  jest.advanceTimersByTime(STALE_AFTER_MS);
  recordBoards(9, 10);
  expect(monitor.getValue()).toBe('live');
});

test('the cached board followed by the last board of a stopped gateway is not live', () => {
  const { monitor, recordBoards } = startLiveMonitor();
  jest.advanceTimersByTime(STALE_AFTER_MS);
  recordBoards(2, 4);
  expect(monitor.getValue()).toBe('delayed');
});

test('reconnection backs off to once in 30 seconds', () => {
  const { reconnect } = startLiveMonitor();
  jest.advanceTimersByTime(60_000);
  expect(reconnect).toHaveBeenCalledTimes(3);
  jest.advanceTimersByTime(300_000);
  expect(reconnect).toHaveBeenCalledTimes(13);
});

test('time in the background ends live prices with no warning and no reconnection', () => {
  const { monitor, foreground, reconnect } = startLiveMonitor();
  foreground.setValue(false);
  jest.advanceTimersByTime(60_000);
  foreground.setValue(true);
  expect(monitor.getValue()).toBe('connecting');
  expect(reconnect).not.toHaveBeenCalled();
});

test('a stopped monitor leaves no timer and ignores the network', () => {
  const { online, stop } = startLiveMonitor();
  stop();
  [false, true].forEach(online.setValue);
  expect(jest.getTimerCount()).toBe(0);
});
