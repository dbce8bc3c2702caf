import { createHash } from 'node:crypto';
import {
  advanceCandle,
  type Candle,
  DAY_MS,
  getCandleStart,
  HOUR_MS,
  type LiveCandles,
  type Lots,
  MINUTE_MS,
  type Ticks,
  type Timeframe,
  TIMEFRAME_MS,
  TIMEFRAMES,
} from '@phusa/core';
import type { HistoryStep } from './historySteps';

export type SampleHistory = Array<{ timeframe: Timeframe; candles: Candle[] }>;

type HistoryOptions = {
  /** The same seed and steps give the same history. */
  seed: string;
  steps: HistoryStep[];
  /** The newest existing candles, which the history continues. */
  liveCandles: LiveCandles;
  endPrice: Ticks;
};

/** These two are close to those of the live price walk, so that the history joins it without a seam. */
const DAILY_VOLATILITY = 0.022;
const MEAN_LOTS_PER_MINUTE = 90;

/** The mean of a candle's high minus its low, in standard deviations of its return. */
const MEAN_RANGE = 1.6;
const ACTIVITY_PERIODS_MS = [5 * MINUTE_MS, HOUR_MS, DAY_MS];

/** Generates a random walk that ends at `endPrice`. Every timeframe aggregates the same steps. */
export function generateSampleHistory(options: HistoryOptions): SampleHistory {
  const stepCandles = generateStepCandles(options);
  return TIMEFRAMES.map(timeframe => {
    const candlesByStart = new Map<number, Candle>();
    let candle = options.liveCandles[timeframe];
    options.steps.forEach((step, index) => {
      if (TIMEFRAME_MS[step.timeframe] <= TIMEFRAME_MS[timeframe]) {
        const t = getCandleStart(timeframe, step.time, step.tradingDay);
        candle = advanceCandle(candle, { ...stepCandles[index], t });
        candlesByStart.set(candle.t, candle);
      }
    });
    return { timeframe, candles: [...candlesByStart.values()] };
  });
}

function generateStepCandles({ seed, steps, liveCandles, endPrice }: HistoryOptions): Candle[] {
  const getRandom = createRandomGenerator(seed);
  const drawVolume = createVolumeGenerator(getRandom);
  const drawReturn = (step: HistoryStep): number => {
    const standardNormal = 2 * (getRandom() + getRandom() + getRandom()) - 3;
    return standardNormal * getVolatility(step);
  };
  let totalReturn = 0;
  const cumulativeReturns = steps.map(step => (totalReturn += drawReturn(step)));
  let totalMs = 0;
  const cumulativeMs = steps.map(step => (totalMs += TIMEFRAME_MS[step.timeframe]));
  const startPrice = liveCandles['1m']?.c ?? endPrice;

  /** The walk without its drift, around the straight line from `startPrice` to `endPrice`. */
  function getPriceAfter(stepCount: number): Ticks {
    const progress = (cumulativeMs[stepCount - 1] ?? 0) / totalMs;
    const deviation = (cumulativeReturns[stepCount - 1] ?? 0) - totalReturn * progress;
    return Math.round((startPrice + (endPrice - startPrice) * progress) * Math.exp(deviation));
  }

  return steps.map((step, index) => {
    const o = getPriceAfter(index);
    const c = getPriceAfter(index + 1);
    const drawWick = (): Ticks => Math.round(Math.abs((c * drawReturn(step)) / 2));
    const h = Math.max(o, c) + drawWick();
    const l = Math.min(o, c) - drawWick();
    const relativeRange = (h - l) / (MEAN_RANGE * getVolatility(step) * Math.max(Math.abs(c), 1));
    return { t: step.time, o, h, l, c, v: drawVolume(step, relativeRange) };
  });
}

function getVolatility({ timeframe }: HistoryStep): number {
  return DAILY_VOLATILITY * Math.sqrt(TIMEFRAME_MS[timeframe] / DAY_MS);
}

/** Volume rises with the range. Each of `ACTIVITY_PERIODS_MS` scales it at random, so that it varies on every timeframe. */
function createVolumeGenerator(
  getRandom: () => number,
): (step: HistoryStep, relativeRange: number) => Lots {
  const factorsByPeriod: Record<string, number> = {};
  return ({ time, timeframe }, relativeRange) => {
    const stepMs = TIMEFRAME_MS[timeframe];
    let volume = MEAN_LOTS_PER_MINUTE * (stepMs / MINUTE_MS) * (0.3 + 0.7 * relativeRange);
    for (const periodMs of ACTIVITY_PERIODS_MS.filter(period => period >= stepMs)) {
      const periodKey = `${periodMs} ${Math.floor(time / periodMs)}`;
      factorsByPeriod[periodKey] ??= 0.5 + getRandom();
      volume *= factorsByPeriod[periodKey];
    }
    return Math.ceil(volume);
  };
}

/** The Park–Miller generator. It returns numbers between 0 and 1. */
function createRandomGenerator(seed: string): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
