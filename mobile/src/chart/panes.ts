import { type Candle, trackBollinger, trackEma, trackMacd, trackRsi, trackSma } from '@phusa/core';
import { colors } from '../theme';
import {
  candlePlot,
  createBandPlot,
  createHistogramPlot,
  createLinePlot,
  type Plot,
  type ValueReader,
  volumePlot,
} from './plots';
import { AVERAGE_COLORS, getAverageName, type IndicatorSettings } from './settings';

export type PaneId = 'volume' | 'price' | 'rsi' | 'macd';

export type LegendEntry = { label: string; color: string; getValue: ValueReader };

/** Plots that share a vertical scale. */
export type Pane = {
  id: PaneId;
  plots: Plot[];
  legend: LegendEntry[];
  /** The least range of values that the scale shows, so that a flat series has one. */
  minSpan: number;
};

const BOLLINGER_PARAMETERS = [20, 2] as const;
const RSI_PERIOD = 14;
const MACD_PARAMETERS = [12, 26, 9] as const;

export const BOLLINGER_NAME = `Bollinger(${BOLLINGER_PARAMETERS.join(', ')})`;
export const RSI_NAME = `RSI(${RSI_PERIOD})`;
export const MACD_NAME = `MACD(${MACD_PARAMETERS.join(', ')})`;

const MIN_WARM_UP_BAR_COUNT = 300;
const MIN_PRICE_SPAN_TICKS = 12;
const VOLUME_PANE: Pane = { id: 'volume', plots: [volumePlot], legend: [], minSpan: 1 };

/** Computes the chosen indicators over `closedCandles`. Panes are in drawing order. */
export function buildPanes(closedCandles: Candle[], indicators: IndicatorSettings): Pane[] {
  const closes = listCloses(closedCandles);
  return [
    VOLUME_PANE,
    buildPricePane(closes, indicators),
    ...(indicators.hasRsi ? [buildRsiPane(closes)] : []),
    ...(indicators.hasMacd ? [buildMacdPane(closes)] : []),
  ];
}

/** Returns how many bars must precede a bar for its indicator values to have settled. */
export function getWarmUpBarCount({ averages }: IndicatorSettings): number {
  return Math.max(MIN_WARM_UP_BAR_COUNT, ...averages.map(average => average.period));
}

function listCloses(candles: Candle[]): Float64Array {
  const closes = new Float64Array(candles.length);
  for (let index = 0; index < closes.length; index++) {
    closes[index] = candles[index].c;
  }
  return closes;
}

function buildPricePane(closes: Float64Array, indicators: IndicatorSettings): Pane {
  const plots = [candlePlot];
  const legend = indicators.averages.map((average, index): LegendEntry => {
    const trackAverage = average.kind === 'MA' ? trackSma : trackEma;
    const { history, getLiveValue } = trackAverage(closes, average.period);
    const getValue = createReader(history, getLiveValue);
    return { label: getAverageName(average), color: AVERAGE_COLORS[index], getValue };
  });
  if (indicators.hasBollinger) {
    const { history, getLiveValue } = trackBollinger(closes, ...BOLLINGER_PARAMETERS);
    const [getMiddle, getUpper, getLower] = (['middle', 'upper', 'lower'] as const).map(band =>
      createReader(history[band], close => getLiveValue(close)[band]),
    );
    plots.unshift(createBandPlot(getLower, getUpper, colors.seriesBlue));
    legend.push(
      { label: 'BOLL', color: colors.seriesBlue, getValue: getMiddle },
      { label: 'UB', color: colors.seriesBlue, getValue: getUpper },
      { label: 'LB', color: colors.seriesBlue, getValue: getLower },
    );
  }
  plots.push(...createLinePlots(legend));
  return { id: 'price', plots, legend, minSpan: MIN_PRICE_SPAN_TICKS };
}

function buildRsiPane(closes: Float64Array): Pane {
  const { history, getLiveValue } = trackRsi(closes, RSI_PERIOD);
  const getValue = createReader(history, getLiveValue);
  const color = colors.seriesViolet;
  const plot = { ...createLinePlot(getValue, color), getLow: () => 0, getHigh: () => 100 };
  return { id: 'rsi', plots: [plot], legend: [{ label: RSI_NAME, color, getValue }], minSpan: 100 };
}

function buildMacdPane(closes: Float64Array): Pane {
  const { history, getLiveValue } = trackMacd(closes, ...MACD_PARAMETERS);
  const [getHistogram, getLine, getSignal] = (['histogram', 'line', 'signal'] as const).map(
    output => createReader(history[output], close => getLiveValue(close)[output]),
  );
  const lines = [
    { label: 'DIF', color: colors.seriesBlue, getValue: getLine },
    { label: 'DEA', color: colors.gold, getValue: getSignal },
  ];
  return {
    id: 'macd',
    plots: [createHistogramPlot(getHistogram), ...createLinePlots(lines)],
    legend: [{ label: 'MACD', color: colors.secondary, getValue: getHistogram }, ...lines],
    minSpan: 2,
  };
}

function createLinePlots(entries: LegendEntry[]): Plot[] {
  return entries.map(({ getValue, color }) => createLinePlot(getValue, color));
}

function createReader(history: Float64Array, getLiveValue: (close: number) => number): ValueReader {
  return (bars, index) =>
    index === bars.lastIndex
      ? getLiveValue(bars.liveCandle.c)
      : (history[index - bars.firstIndex] ?? NaN);
}
