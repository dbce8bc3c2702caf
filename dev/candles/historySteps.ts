import {
  DAY_MS,
  type EpochMs,
  getUtcDate,
  HOUR_MS,
  type IsoDate,
  type SessionState,
  type Timeframe,
  TIMEFRAME_MS,
} from '@phusa/core';

/** A period in which the market traded, generated as one candle of `timeframe`. */
export type HistoryStep = { time: EpochMs; timeframe: Timeframe; tradingDay: IsoDate };

export type HistoryPeriod = {
  /** The start of a minute. */
  startTime: EpochMs;
  endTime: EpochMs;
  /** Null for a market that never closes. */
  getSession: ((time: EpochMs) => SessionState) | null;
};

/** History older than `minAgeMs` is generated at `timeframe` and has no finer candles. */
const RESOLUTIONS: Array<{ timeframe: Timeframe; minAgeMs: number }> = [
  { timeframe: '1D', minAgeMs: 32 * DAY_MS },
  { timeframe: '1h', minAgeMs: 8 * DAY_MS },
  { timeframe: '15m', minAgeMs: 3 * DAY_MS },
  { timeframe: '5m', minAgeMs: 12 * HOUR_MS },
];

/** Lists the steps that start from `startTime` to `endTime`. Each timeframe gets about 700 candles. */
export function listHistorySteps(period: HistoryPeriod): HistoryStep[] {
  const steps = [];
  let time = period.startTime;
  while (time <= period.endTime) {
    const timeframe = chooseResolution(time, period);
    const tradingDay = findTradingDay(time, timeframe, period);
    if (tradingDay) {
      steps.push({ time, timeframe, tradingDay });
    }
    time += TIMEFRAME_MS[timeframe];
  }
  return steps;
}

function chooseResolution(time: EpochMs, { endTime, getSession }: HistoryPeriod): Timeframe {
  // With real hours, allow for a long weekend and a market that is open a third of the time.
  const ageMs = getSession ? (endTime - time - 3 * DAY_MS) / 3 : endTime - time;
  const resolution = RESOLUTIONS.find(
    ({ timeframe, minAgeMs }) => ageMs > minAgeMs && time % TIMEFRAME_MS[timeframe] === 0,
  );
  return resolution?.timeframe ?? '1m';
}

/** Returns null when the market is closed at `time`. */
function findTradingDay(
  time: EpochMs,
  timeframe: Timeframe,
  { getSession }: HistoryPeriod,
): IsoDate | null {
  if (!getSession) {
    return getUtcDate(time);
  }
  if (timeframe === '1D') {
    const isWeekend = [0, 6].includes(new Date(time).getUTCDay());
    return isWeekend ? null : getUtcDate(time);
  }
  const { isOpen, tradingDay } = getSession(time);
  return isOpen ? tradingDay : null;
}
