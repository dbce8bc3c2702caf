import { type PlaneProjection, projectValue } from './projection';
import type { IndexRange } from './viewport';

/** The bars to draw, and their projection to device pixels. Whole pixels keep edges sharp. */
export type Surface = PlaneProjection & IndexRange & { pixelRatio: number };

/** Widths in device pixels. Both have the same parity, so the wick is centred on the body. */
export type BarWidths = { wickWidth: number; bodyWidth: number };

const BODY_WIDTH_RATIO = 0.66;

export function getBarWidths({ x, pixelRatio }: Surface): BarWidths {
  const wickWidth = Math.max(1, Math.floor(Math.min(pixelRatio, x.scale / 3)));
  const overhang = Math.max(0, Math.round((x.scale * BODY_WIDTH_RATIO - wickWidth) / 2));
  return { wickWidth, bodyWidth: wickWidth + 2 * overhang };
}

/** Returns a rectangle centred on the bar at `index`, between two values and at least one pixel high. */
export function buildColumnPath(
  { x, y }: Surface,
  index: number,
  width: number,
  fromValue: number,
  toValue: number,
): string {
  const left = Math.round(projectValue(x, index) - width / 2);
  const fromY = Math.round(projectValue(y, fromValue));
  const toY = Math.round(projectValue(y, toValue));
  const height = Math.max(1, Math.abs(toY - fromY));
  return `M${left} ${Math.min(fromY, toY)}h${width}v${height}h-${width}z`;
}

/** Returns `x y` pairs. They start one bar early, to join the previous drawing, and skip NaN values. */
export function listLinePoints(surface: Surface, getValue: (index: number) => number): string[] {
  const points = [];
  for (let index = surface.firstIndex - 1; index <= surface.lastIndex; index++) {
    const value = getValue(index);
    if (!Number.isNaN(value)) {
      const pointY = Math.round(projectValue(surface.y, value) * 4) / 4;
      points.push(`${Math.round(projectValue(surface.x, index))} ${pointY}`);
    }
  }
  return points;
}

export function buildPolylinePath(points: string[]): string {
  return points.length < 2 ? '' : `M${points.join('L')}`;
}
