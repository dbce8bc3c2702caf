import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addTradeToCandles,
  decodeChunk,
  encodeChunk,
  getCandleStart,
  getChunkKey,
  mergeCandles,
  MINUTE_MS,
} from '../src';

const TRADING_DAY = '2027-01-05';
const parseTime = text => Date.parse(`2027-01-05T${text}Z`);
const buildCandle = (t, v) => ({ t, o: 1, h: 2, l: -3, c: 0, v });

function addTrades(trades) {
  return trades.reduce(
    (candles, [time, price, tradingDay = TRADING_DAY]) =>
      addTradeToCandles(candles, { time: parseTime(time), price, qty: 2 }, tradingDay),
    {},
  );
}

test.each([
  ['1m', '14:38'],
  ['5m', '14:35'],
  ['15m', '14:30'],
  ['1h', '14:00'],
  ['1D', '00:00'],
])('the %s candle of a trade at 14:38:59 starts at %s', (timeframe, start) => {
  expect(getCandleStart(timeframe, parseTime('14:38:59'), TRADING_DAY)).toBe(parseTime(start));
});

test('a candle holds the first, highest, lowest and last price and the sum of the lots', () => {
  const candles = addTrades([
    ['10:00:00', 1],
    ['10:00:10', 4],
    ['10:00:20', -3],
    ['10:00:59', 0],
  ]);
  expect(candles['1m']).toEqual({ t: parseTime('10:00'), o: 1, h: 4, l: -3, c: 0, v: 8 });
});

test('identical trades all count', () => {
  const trade = ['10:00:00', 5];
  expect(addTrades([trade, trade])['1m'].v).toBe(4);
});

test('a new period opens at its own first trade', () => {
  const candles = addTrades([
    ['10:00:59', 5],
    ['10:01:00', 9],
  ]);
  expect(candles['1m']).toEqual({ t: parseTime('10:01'), o: 9, h: 9, l: 9, c: 9, v: 2 });
});

test('a late trade counts in the newest candle', () => {
  const candles = addTrades([
    ['10:01:00', 5],
    ['10:00:59', 9],
  ]);
  expect(candles['1m']).toEqual({ t: parseTime('10:01'), o: 5, h: 9, l: 5, c: 9, v: 4 });
});

test('the daily candle changes with the trading day, not at midnight', () => {
  const candles = addTrades([
    ['21:59:00', 5],
    ['23:00:00', 9, '2027-01-06'],
  ]);
  expect(candles['1D']).toMatchObject({ t: Date.parse('2027-01-06'), o: 9 });
});

test('merging sorts by time and keeps the version with the most volume', () => {
  const stored = [buildCandle(2, 5), buildCandle(3, 5)];
  const updates = [buildCandle(3, 4), buildCandle(2, 6), buildCandle(1, 1)];
  expect(mergeCandles(stored, updates)).toEqual([updates[2], updates[1], stored[1]]);
});

test('a chunk decodes to the candles that it encodes', () => {
  const key = getChunkKey('KCEH27', '1m', parseTime('10:00'));
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(239)), fc.nat(), (periodIndexes, volume) => {
      const candles = periodIndexes.map(index =>
        buildCandle(key.startsAt + index * MINUTE_MS, volume),
      );
      expect(decodeChunk(encodeChunk(key, candles))).toEqual(candles);
    }),
  );
});
