import type { Bars } from './bars';
import type { PaneFrame } from './layout';
import type { Pane } from './panes';
import type { Projection } from './projection';
import { getOverlappingRange, type IndexRange } from './viewport';

export type ValueRange = { low: number; high: number };

/**
 * All that the UI thread needs to scale a pane: the lowest and highest value of each bar
 * of one tile. Its size depends on the screen, never on the length of the history.
 */
export type PaneExtents = IndexRange & {
  lows: number[];
  highs: number[];
  minSpan: number;
  frame: PaneFrame;
};

export function getBarValueRange({ plots }: Pane, bars: Bars, index: number): ValueRange {
  let low = Infinity;
  let high = -Infinity;
  for (const plot of plots) {
    const plotLow = plot.getLow(bars, index);
    const plotHigh = plot.getHigh(bars, index);
    // Unlike Math.min, a comparison skips NaN.
    low = plotLow < low ? plotLow : low;
    high = plotHigh > high ? plotHigh : high;
  }
  return { low, high };
}

export function measurePaneExtents(
  pane: Pane,
  frame: PaneFrame,
  bars: Bars,
  { firstIndex, lastIndex }: IndexRange,
): PaneExtents {
  const lows = [];
  const highs = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const { low, high } = getBarValueRange(pane, bars, index);
    lows.push(low);
    highs.push(high);
  }
  return { firstIndex, lastIndex, lows, highs, minSpan: pane.minSpan, frame };
}

/** Returns the vertical projection that fits the bars visible under `x` between the pane's insets. */
export function fitVisibleBars(extents: PaneExtents, x: Projection, plotWidth: number): Projection {
  'worklet';
  const { firstIndex, lows, highs, minSpan, frame } = extents;
  const visible = getOverlappingRange(x, 0, plotWidth, extents);
  let low = Infinity;
  let high = -Infinity;
  for (let index = visible.firstIndex; index <= visible.lastIndex; index++) {
    low = Math.min(low, lows[index - firstIndex]);
    high = Math.max(high, highs[index - firstIndex]);
  }
  const span = Math.max(high - low, minSpan);
  const scale = -(frame.height - frame.insetTop - frame.insetBottom) / span;
  return { scale, offset: frame.insetTop - ((low + high + span) / 2) * scale };
}
