import { type DailyResult, DAY_MS, type IsoDate, type StatementPeriod } from '@phusa/core';

export type PnlBar = { date: IsoDate; centerX: number; isGain: boolean; path: string };

export type PnlLayout = { bars: PnlBar[]; barWidth: number; zeroY: number };

const MIN_BAR_SIZE = 1;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.7;

/** Lays out a bar for each of `days`, on a time axis that spans `period` and a scale that includes zero. */
export function layOutPnlBars(
  days: DailyResult[],
  period: StatementPeriod,
  { width, height }: { width: number; height: number },
): PnlLayout {
  const getDayIndex = (date: IsoDate): number =>
    (Date.parse(date) - Date.parse(period.from)) / DAY_MS;
  const dayWidth = width / (getDayIndex(period.to) + 1);
  const barWidth = Math.min(MAX_BAR_WIDTH, Math.max(MIN_BAR_SIZE, dayWidth * BAR_WIDTH_RATIO));
  const amounts = days.map(day => day.RealisedPnl);
  const maxVnd = Math.max(0, ...amounts);
  const heightPerVnd = height / Math.max(1, maxVnd - Math.min(0, ...amounts));
  const zeroY = maxVnd * heightPerVnd;

  const bars = days.map(({ date, RealisedPnl: amountVnd }) => {
    const centerX = (getDayIndex(date) + 0.5) * dayWidth;
    const barHeight = Math.max(MIN_BAR_SIZE, Math.abs(amountVnd) * heightPerVnd);
    const endY = zeroY - Math.sign(amountVnd) * barHeight;
    const path = `M${centerX - barWidth / 2} ${zeroY}V${endY}h${barWidth}V${zeroY}z`;
    return { date, centerX, isGain: amountVnd > 0, path };
  });
  return { bars, barWidth, zeroY };
}

/** `bars` must not be empty. */
export function findNearestBar(bars: PnlBar[], x: number): PnlBar {
  return bars.reduce((nearest, bar) =>
    Math.abs(bar.centerX - x) < Math.abs(nearest.centerX - x) ? bar : nearest,
  );
}
