import { useMemo } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Tile } from '../../chart/tile';
import { HORIZONTAL_OVERSCAN } from '../../chart/tileCoverage';
import {
  followLiveBar,
  getIndexProjection,
  type Viewport,
  type ViewportBounds,
} from '../../chart/viewport';
import { type AnimatedProjection, useCoverageCheck } from './animatedProjection';

/** The viewport on the UI thread. Its functions are worklets. */
export type AnimatedViewport = {
  rightIndex: SharedValue<number>;
  x: AnimatedProjection;
  readViewport: () => Viewport;
  writeViewport: (viewport: Viewport) => void;
  /** Asks React to draw a tile for the current viewport. */
  requestTile: () => void;
};

export function useAnimatedViewport(
  tile: Tile,
  bounds: ViewportBounds,
  onViewportChange: (viewport: Viewport) => void,
): AnimatedViewport {
  const { plotWidth } = bounds;
  const rightIndex = useSharedValue(tile.viewport.rightIndex);
  const barWidth = useSharedValue(tile.viewport.barWidth);
  const offset = useDerivedValue(() => {
    const viewport = { rightIndex: rightIndex.get(), barWidth: barWidth.get() };
    return getIndexProjection(viewport, plotWidth).offset;
  });

  const animatedViewport = useMemo(() => {
    const readViewport = (): Viewport => {
      'worklet';
      return { rightIndex: rightIndex.get(), barWidth: barWidth.get() };
    };
    const writeViewport = (viewport: Viewport): void => {
      'worklet';
      rightIndex.set(viewport.rightIndex);
      barWidth.set(viewport.barWidth);
    };
    const requestTile = (): void => {
      'worklet';
      scheduleOnRN(onViewportChange, readViewport());
    };
    return { rightIndex, x: { scale: barWidth, offset }, readViewport, writeViewport, requestTile };
  }, [rightIndex, barWidth, offset, onViewportChange]);
  const { x, readViewport, writeViewport, requestTile } = animatedViewport;

  useAnimatedReaction(
    () => bounds,
    (currentBounds, previousBounds) => {
      const viewport = readViewport();
      const previousLastIndex = (previousBounds ?? currentBounds).lastIndex;
      const nextViewport = followLiveBar(viewport, previousLastIndex, currentBounds);
      // Writing an unchanged viewport would stop the momentum each time older bars load.
      if (nextViewport.rightIndex !== viewport.rightIndex) {
        writeViewport(nextViewport);
        requestTile();
      }
    },
  );
  useCoverageCheck(tile.x, x, plotWidth, HORIZONTAL_OVERSCAN, requestTile);
  return animatedViewport;
}
