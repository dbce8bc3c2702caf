import {
  fitVisibleBars,
  getBarValueRange,
  measurePaneExtents,
  type PaneExtents,
} from './autoscale';
import type { Bars } from './bars';
import type { ChartLayout, PaneFrame } from './layout';
import type { Pane } from './panes';
import type { Shape } from './plots';
import { type PlaneProjection, type Projection, projectValue } from './projection';
import { HORIZONTAL_OVERSCAN, VERTICAL_OVERSCAN } from './tileCoverage';
import {
  clampViewport,
  getIndexProjection,
  getOverlappingRange,
  type IndexRange,
  type Viewport,
} from './viewport';

/** The content of one Svg, positioned from the top left corner of its pane. */
export type Drawing = {
  /** In whole points, because the native Svg truncates its size. */
  box: { left: number; top: number; width: number; height: number };
  /** The box in device pixels, the unit of `shapes` and `strokeWidth`. */
  viewBox: string;
  shapes: Shape[];
  strokeWidth: number;
};

export type TileInputs = {
  panes: Pane[];
  layout: ChartLayout;
  viewport: Viewport;
  pixelRatio: number;
};

type ProjectedPane = PlaneProjection & { pane: Pane; frame: PaneFrame; pixelRatio: number };

export type PaneTile = ProjectedPane & { extents: PaneExtents; drawing: Drawing };

/** The closed bars around a viewport, drawn once. Gestures move it with a view transform. */
export type Tile = {
  inputs: TileInputs;
  /** As of the tile's creation: later ticks do not update its live candle. */
  bars: Bars;
  viewport: Viewport;
  x: Projection;
  range: IndexRange;
  paneTiles: PaneTile[];
};

export function buildTile(bars: Bars, inputs: TileInputs): Tile {
  const { panes, layout, pixelRatio } = inputs;
  const { plotWidth } = layout;
  const viewport = clampViewport(inputs.viewport, { ...bars, plotWidth });
  const x = getIndexProjection(viewport, plotWidth);
  const left = -plotWidth * HORIZONTAL_OVERSCAN;
  const right = plotWidth - left;
  const range = getOverlappingRange(x, left, right, bars);
  const closedRange = { ...range, lastIndex: Math.min(range.lastIndex, bars.lastIndex - 1) };
  const contentRight = Math.min(right, projectValue(x, bars.lastIndex + 1));

  const paneTiles = panes.map((pane, paneIndex) => {
    const frame = layout.frames[paneIndex];
    const extents = measurePaneExtents(pane, frame, bars, range);
    const projected = { pane, frame, pixelRatio, x, y: fitVisibleBars(extents, x, plotWidth) };
    const drawing = drawBars(projected, bars, closedRange, left, contentRight);
    return { ...projected, extents, drawing };
  });
  return { inputs, bars, viewport, x, range, paneTiles };
}

/** Draws the live bar and the line segments that lead to it. Returns null when it is outside the tile. */
export function drawLiveBar(paneTile: PaneTile, bars: Bars): Drawing | null {
  const { lastIndex } = bars;
  if (lastIndex > paneTile.extents.lastIndex) {
    return null;
  }
  const left = projectValue(paneTile.x, lastIndex - 1.5);
  const right = projectValue(paneTile.x, lastIndex + 1);
  return drawBars(paneTile, bars, { firstIndex: lastIndex, lastIndex }, left, right);
}

export function getPriceTile({ paneTiles }: Tile): PaneTile {
  return paneTiles.filter(({ pane }) => pane.id === 'price')[0];
}

export function isLiveBarInView({ viewport, bars }: Tile): boolean {
  return viewport.rightIndex >= bars.lastIndex;
}

/** Whether the live bar is in view and has grown past the edge of a pane, which then needs a new scale. */
export function isLiveBarClipped(tile: Tile, bars: Bars): boolean {
  return (
    isLiveBarInView(tile) &&
    tile.paneTiles.some(({ pane, frame, y }) => {
      const { low, high } = getBarValueRange(pane, bars, bars.lastIndex);
      const isAbove = projectValue(y, high) < frame.insetTop / 2;
      return isAbove || Math.round(projectValue(y, low)) > frame.height - frame.insetBottom / 2;
    })
  );
}

function drawBars(
  { pane, frame, x, y, pixelRatio }: ProjectedPane,
  bars: Bars,
  range: IndexRange,
  left: number,
  right: number,
): Drawing {
  const surface = {
    ...range,
    x: { scale: x.scale * pixelRatio, offset: x.offset * pixelRatio },
    y: { scale: y.scale * pixelRatio, offset: y.offset * pixelRatio },
    pixelRatio,
  };
  const box = {
    left: Math.round(left),
    top: Math.round(-frame.height * VERTICAL_OVERSCAN),
    width: Math.round(right) - Math.round(left),
    height: Math.round(frame.height * (1 + 2 * VERTICAL_OVERSCAN)),
  };
  const viewBox = [box.left, box.top, box.width, box.height]
    .map(points => Math.round(points * pixelRatio))
    .join(' ');
  const shapes = pane.plots
    .flatMap(plot => plot.buildShapes(bars, surface))
    .filter(shape => shape.path !== '');
  return { box, viewBox, shapes, strokeWidth: pixelRatio };
}
