import { createIndexAnchor, getIndexRange } from '../../src/chart/bars';
import { applyLiveCandle, applyStoredCandles } from '../../src/chart/candleSeries';
import { buildCandle, buildSeries, buildWave } from './builders';

const candles = buildWave(10);
const series = buildSeries(candles.slice(0, 3));

test('a tick replaces the live candle and keeps the identity of the history', () => {
  const tick = { ...series.liveCandle, c: 1, v: 11 };
  const nextSeries = applyLiveCandle(series, tick);
  expect(nextSeries.liveCandle).toBe(tick);
  expect(nextSeries.closedCandles).toBe(series.closedCandles);
});

test('a candle of a later period closes the live one', () => {
  expect(applyLiveCandle(series, candles[3])).toEqual(buildSeries(candles.slice(0, 4)));
});

test.each([
  ['an earlier period', buildCandle(1, 1, { v: 99 })],
  ['an earlier state of the live period', buildCandle(2, 1, { v: 9 })],
])('a late update for %s changes nothing', (_name, candle) => {
  expect(applyLiveCandle(series, candle)).toBe(series);
});

test('stored candles do not remove streamed ones that are newer', () => {
  expect(applyStoredCandles(series, candles.slice(0, 1))).toEqual(series);
});

test('after a reconnection, stored candles complete the interrupted candle and fill the gap', () => {
  const interrupted = { ...series, liveCandle: { ...series.liveCandle, v: 1 } };
  const reconnected = applyLiveCandle(interrupted, candles[9]);
  expect(applyStoredCandles(reconnected, candles.slice(0, 9))).toEqual(buildSeries(candles));
});

test('no stored and no live candle make no series', () => {
  expect(applyStoredCandles(null, [])).toBeNull();
});

test('loading older candles keeps the index of the live one', () => {
  const anchor = createIndexAnchor(candles[9].t, '1m');
  expect(getIndexRange(candles.slice(5, 9), anchor)).toEqual({ firstIndex: 605, lastIndex: 609 });
  expect(getIndexRange(candles.slice(0, 9), anchor)).toEqual({ firstIndex: 600, lastIndex: 609 });
});
