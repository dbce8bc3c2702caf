import { clamp } from 'react-native-reanimated';
import { type Projection, unprojectPoint } from './projection';

export type Viewport = {
  /** The fractional bar index at the right edge of the plot. */
  rightIndex: number;
  /** Points from one bar to the next. */
  barWidth: number;
};

/** Both ends are inclusive. */
export type IndexRange = { firstIndex: number; lastIndex: number };

/** The loaded bars, and the width that shows them. */
export type ViewportBounds = IndexRange & { plotWidth: number };

export const MIN_BAR_WIDTH = 2;
export const MAX_BAR_WIDTH = 28;
export const DEFAULT_BAR_WIDTH = 6;

/** Points between the live bar and the price axis. */
const LIVE_BAR_MARGIN = 10;

/** Returns the lowest and the highest `rightIndex`. The highest is the live position. */
export function getScrollLimits(barWidth: number, bounds: ViewportBounds): [number, number] {
  'worklet';
  const livePosition = bounds.lastIndex + 0.5 + LIVE_BAR_MARGIN / barWidth;
  const oldestPosition = bounds.firstIndex - 1 + bounds.plotWidth / barWidth;
  return [Math.min(oldestPosition, livePosition), livePosition];
}

export function clampViewport(
  { rightIndex, barWidth }: Viewport,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const limits = getScrollLimits(barWidth, bounds);
  return { rightIndex: clamp(rightIndex, limits[0], limits[1]), barWidth };
}

/** A positive `distance`, in points, reveals older bars. */
export function panViewport(
  { rightIndex, barWidth }: Viewport,
  distance: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  return clampViewport({ rightIndex: rightIndex - distance / barWidth, barWidth }, bounds);
}

/** Scales the bars by `factor`, keeping the bar at `focalX` in position. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalX: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const barWidth = clamp(viewport.barWidth * factor, MIN_BAR_WIDTH, MAX_BAR_WIDTH);
  const distanceToEdge = bounds.plotWidth - focalX;
  const focalIndex = viewport.rightIndex - distanceToEdge / viewport.barWidth;
  return clampViewport({ rightIndex: focalIndex + distanceToEdge / barWidth, barWidth }, bounds);
}

/** Advances with new bars while the live bar is in view, and otherwise keeps the same bars in view. */
export function followLiveBar(
  { rightIndex, barWidth }: Viewport,
  previousLastIndex: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const newBarCount = rightIndex >= previousLastIndex ? bounds.lastIndex - previousLastIndex : 0;
  return clampViewport({ rightIndex: rightIndex + newBarCount, barWidth }, bounds);
}

/** Returns the projection from a bar index to the centre of that bar. */
export function getIndexProjection(
  { rightIndex, barWidth }: Viewport,
  plotWidth: number,
): Projection {
  'worklet';
  return { scale: barWidth, offset: plotWidth - rightIndex * barWidth };
}

/** Returns the bars of `available` that overlap the points from `left` to `right`, or else the nearest one. */
export function getOverlappingRange(
  x: Projection,
  left: number,
  right: number,
  available: IndexRange,
): IndexRange {
  'worklet';
  const { firstIndex, lastIndex } = available;
  return {
    firstIndex: clamp(Math.round(unprojectPoint(x, left)), firstIndex, lastIndex),
    lastIndex: clamp(Math.round(unprojectPoint(x, right)), firstIndex, lastIndex),
  };
}
