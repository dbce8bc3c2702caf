import { formatNumber, formatPrice, getPriceDecimals, type Locale, type Ticks } from '@phusa/core';
import type { PaneId } from './panes';
import { unprojectPoint } from './projection';
import type { PaneTile } from './tile';

export type ValueLabel = { value: number; text: string };

/** The oversold and overbought levels. */
const RSI_LEVELS = [30, 70];
const MAX_LABEL_GAP = 52;
const MIN_LABEL_GAP = 24;
/** A label nearer than this to the edge of its pane would be clipped. */
const EDGE_MARGIN = 9;

/** Returns the labels of a pane's scale. Prices and MACD values fall on whole ticks. */
export function listValueLabels(
  { pane, frame, y }: Pick<PaneTile, 'pane' | 'frame' | 'y'>,
  tickSize: number,
  locale: Locale,
): ValueLabel[] {
  if (pane.id === 'volume') {
    return [];
  }
  if (pane.id === 'rsi') {
    return RSI_LEVELS.map(value => ({ value, text: formatNumber(value, locale) }));
  }
  const labelGap = Math.max(MIN_LABEL_GAP, Math.min(MAX_LABEL_GAP, frame.height / 6));
  const step = getTickStep(labelGap / -y.scale, tickSize);
  const lowest = Math.ceil(unprojectPoint(y, frame.height - EDGE_MARGIN) / step) * step;
  const highest = unprojectPoint(y, EDGE_MARGIN);
  const labels = [];
  for (let value = lowest; value <= highest; value += step) {
    labels.push({ value, text: formatPrice(value, tickSize, locale) });
  }
  return labels;
}

/** Returns the smallest whole number of ticks, at least `minStep`, that is a round price. */
export function getTickStep(minStep: number, tickSize: number): Ticks {
  // Four quarter ticks make a round price, and five do not.
  const multipliers = tickSize.toExponential().startsWith('2.5e') ? [1, 2, 4] : [1, 2, 5];
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minStep)));
  return magnitude * (multipliers.find(multiplier => multiplier * magnitude >= minStep) ?? 10);
}

/** Formats an indicator's value, which is in ticks except in the RSI pane. NaN prints as a dash. */
export function formatIndicatorValue(
  paneId: PaneId,
  value: number,
  tickSize: number,
  locale: Locale,
): string {
  if (Number.isNaN(value)) {
    return formatNumber(null, locale);
  }
  if (paneId === 'rsi') {
    return formatNumber(value, locale, { decimals: 2 });
  }
  // MACD is often a fraction of a tick.
  const decimals = getPriceDecimals(tickSize) + (paneId === 'macd' ? 1 : 0);
  return formatNumber(value * tickSize, locale, { decimals, isGrouped: false });
}
