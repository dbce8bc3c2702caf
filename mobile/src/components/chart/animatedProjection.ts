import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import type { Projection } from '../../chart/projection';
import { isAxisCovered } from '../../chart/tileCoverage';

/** Two numbers instead of one object, because a shared value skips its readers only for an identical value. */
export type AnimatedProjection = { scale: DerivedValue<number>; offset: DerivedValue<number> };

export function readProjection({ scale, offset }: AnimatedProjection): Projection {
  'worklet';
  return { scale: scale.get(), offset: offset.get() };
}

/** Calls the worklet `requestTile`, once per tile, when a gesture takes an axis beyond what was drawn. */
export function useCoverageCheck(
  drawn: Projection,
  current: AnimatedProjection,
  length: number,
  overscan: number,
  requestTile: () => void,
): void {
  useAnimatedReaction(
    () => (isAxisCovered(drawn, readProjection(current), length, overscan) ? null : drawn.offset),
    (outdatedOffset, previousOffset) => {
      if (outdatedOffset !== null && outdatedOffset !== previousOffset) {
        requestTile();
      }
    },
  );
}
