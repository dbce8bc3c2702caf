import { getReprojection, type Projection, projectValue } from './projection';

/** How far a tile extends past each side of the plot, as a share of the plot's width. */
export const HORIZONTAL_OVERSCAN = 0.5;
/** The same above and below a pane, as a share of the pane's height. */
export const VERTICAL_OVERSCAN = 0.25;

/** A bitmap scaled by more than this factor, up or down, is visibly blurred. */
const MAX_SCALE_FACTOR = 1.25;
/** The share of the overscan that must remain, so that the next tile arrives before a blank edge shows. */
const RESERVE_RATIO = 0.25;

/** Whether a tile drawn with `drawn` still serves an axis of `length` points that now has `current`. */
export function isAxisCovered(
  drawn: Projection,
  current: Projection,
  length: number,
  overscan: number,
): boolean {
  'worklet';
  const reprojection = getReprojection(drawn, current);
  const margin = length * overscan;
  const reserve = margin * RESERVE_RATIO;
  return (
    reprojection.scale <= MAX_SCALE_FACTOR &&
    reprojection.scale >= 1 / MAX_SCALE_FACTOR &&
    projectValue(reprojection, -margin) <= -reserve &&
    projectValue(reprojection, length + margin) >= length + reserve
  );
}
