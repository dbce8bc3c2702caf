import { createCandleRecorder } from '@phusa/backend/candles/candleRecorder';
import { getCandleChunks } from '@phusa/backend/candles/candleStore';
import { TIMEFRAMES } from '@phusa/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { createMovableClock } from '../../dev/stack/movableClock';
import { readStoredCandles } from '../support/candles';
import { createIsolatedContext } from '../support/stack';

const SYMBOL = 'KCEH27';
const TRADING_DAY = '2027-01-05';
const parseTime = text => Date.parse(`${TRADING_DAY}T${text}Z`);

let context;
let recorder;

beforeEach(() => {
  context = { ...createIsolatedContext(), clock: createMovableClock() };
  recorder = createCandleRecorder(context);
});

function recordTrade(time, price) {
  recorder.recordTrade(SYMBOL, { time: parseTime(time), price, qty: 1 }, TRADING_DAY);
}

function flushAt(time) {
  context.clock.setTime(parseTime(time));
  return recorder.flush();
}

function restartRecorder(publishedCandles) {
  recorder = createCandleRecorder(context);
  recorder.restoreLiveCandles(SYMBOL, publishedCandles);
}

const readCandles = (timeframe = '1m') => readStoredCandles(context, SYMBOL, timeframe);

test('ended candles are stored, and the live one is not', async () => {
  recordTrade('10:00:05', 100);
  recordTrade('10:01:05', 101);
  recordTrade('10:02:05', 102);
  await flushAt('10:02:06');
  expect(await readCandles()).toMatchObject([{ c: 100 }, { c: 101 }]);
});

test.each(TIMEFRAMES)('the last %s candle before a break is stored', async timeframe => {
  recordTrade('18:29:59', 100);
  await flushAt('19:00:00');
  expect(await readCandles(timeframe)).toEqual([recorder.getLiveCandles(SYMBOL)[timeframe]]);
});

test('a daily candle stored during a pause is updated when its day resumes', async () => {
  recordTrade('13:44:00', 100);
  await flushAt('14:00:00');
  recordTrade('14:30:00', 90);
  await flushAt('15:00:00');
  expect(await readCandles('1D')).toMatchObject([{ o: 100, c: 90, v: 2 }]);
});

test('a flush with nothing new writes nothing', async () => {
  recordTrade('10:00:05', 100);
  await flushAt('10:01:00');
  const createBatch = vi.spyOn(context.db, 'batch');
  await flushAt('10:01:01');
  expect(createBatch).not.toHaveBeenCalled();
});

test('a restart continues the live candle and keeps the stored ones', async () => {
  recordTrade('10:00:05', 100);
  recordTrade('10:01:05', 101);
  await flushAt('10:01:06');
  restartRecorder(recorder.getLiveCandles(SYMBOL));
  recordTrade('10:01:30', 105);
  await flushAt('10:02:00');
  expect(await readCandles()).toMatchObject([{ c: 100 }, { o: 101, c: 105, v: 2 }]);
});

test('a restored candle that is older than its stored version does not replace it', async () => {
  recordTrade('10:00:05', 100);
  const publishedCandles = recorder.getLiveCandles(SYMBOL);
  recordTrade('10:00:59', 105);
  await flushAt('10:01:00');
  restartRecorder(publishedCandles);
  await flushAt('10:01:10');
  expect(await readCandles()).toMatchObject([{ c: 105, v: 2 }]);
});

test('the next flush stores the candles of a failed one', async () => {
  recordTrade('10:00:05', 100);
  recordTrade('10:01:05', 101);
  vi.spyOn(context.db, 'getAll').mockRejectedValueOnce(new Error('UNAVAILABLE'));
  await expect(flushAt('10:01:06')).rejects.toThrow('UNAVAILABLE');
  await flushAt('10:01:07');
  expect(await readCandles()).toMatchObject([{ c: 100 }]);
});

test('only the chunks of timeframes below an hour expire', async () => {
  recordTrade('10:00:05', 100);
  await flushAt('11:00:00');
  const { docs } = await getCandleChunks(context.db).get();
  const expiring = docs.map(snapshot => snapshot.data()).filter(chunk => chunk.expiresAt);
  expect(expiring.map(chunk => chunk.tf).sort()).toEqual(['15m', '1m', '5m']);
});
