import { advanceCandle, DAY_MS, getSessionState, TIMEFRAME_MS, TIMEFRAMES } from '@phusa/core';
import { expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { listHistorySteps } from '../candles/historySteps';
import { generateSampleHistory } from '../candles/sampleHistory';

const END_TIME = Date.parse('2027-01-10T14:37:20Z');
const START_TIME = Date.parse('2027-01-10') - 700 * DAY_MS;

function generateCandles(getSession = null) {
  const steps = listHistorySteps({ startTime: START_TIME, endTime: END_TIME, getSession });
  const history = generateSampleHistory({ seed: 'coffee', steps, liveCandles: {}, endPrice: 3740 });
  return Object.fromEntries(history.map(({ timeframe, candles }) => [timeframe, candles]));
}

const candlesByTimeframe = generateCandles();

test('the same seed gives the same history', () => {
  expect(generateCandles()).toEqual(candlesByTimeframe);
});

test.each(TIMEFRAMES)('%s has at least 700 candles and ends at the end price', timeframe => {
  expect(candlesByTimeframe[timeframe].length).toBeGreaterThanOrEqual(700);
  expect(candlesByTimeframe[timeframe].at(-1).c).toBe(3740);
});

test.each([
  ['5m', '1m'],
  ['15m', '5m'],
  ['1h', '15m'],
  ['1D', '1h'],
])('each %s candle aggregates its %s candles', (timeframe, finerTimeframe) => {
  const finerCandles = candlesByTimeframe[finerTimeframe];
  const candles = candlesByTimeframe[timeframe].filter(candle => candle.t >= finerCandles[0].t);
  const aggregates = candles.map(({ t }) =>
    finerCandles
      .filter(part => part.t >= t && part.t < t + TIMEFRAME_MS[timeframe])
      .map(part => ({ ...part, t }))
      .reduce(advanceCandle),
  );
  expect(candles.length).toBeGreaterThan(30);
  expect(candles).toEqual(aggregates);
});

test.each(TIMEFRAMES)('%s volume varies, and no bar dwarfs the others', timeframe => {
  const volumes = candlesByTimeframe[timeframe]
    .slice(-61, -1)
    .map(candle => candle.v)
    .sort((a, b) => a - b);
  const peakToMedian = volumes[59] / volumes[30];
  expect(peakToMedian).toBeGreaterThan(1.5);
  expect(peakToMedian).toBeLessThan(5);
});

test('pinning the end price puts no trend into the recent candles', () => {
  const minuteCandles = candlesByTimeframe['1m'];
  expect(Math.abs(minuteCandles[0].o / 3740 - 1)).toBeLessThan(0.04);
});

test('with real hours, every minute candle is inside a session', () => {
  const contract = buildContract();
  const minuteCandles = generateCandles(time => getSessionState(contract, time))['1m'];
  expect(minuteCandles.length).toBeGreaterThan(700);
  expect(minuteCandles.filter(candle => !getSessionState(contract, candle.t).isOpen)).toEqual([]);
});
