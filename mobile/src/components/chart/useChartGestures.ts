import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { unprojectPoint } from '../../chart/projection';
import {
  getScrollLimits,
  panViewport,
  type ViewportBounds,
  zoomViewport,
} from '../../chart/viewport';
import { readProjection } from './animatedProjection';
import type { AnimatedViewport } from './useAnimatedViewport';

export type GestureCallbacks = {
  onBarWidthChange: (barWidth: number) => void;
  /** `index` is null when the crosshair is hidden. */
  onCrosshairChange: (index: number | null) => void;
};

type ChartGestures = {
  gesture: ComposedGesture;
  /** Animates a pan of `distance` points, as `panViewport` counts them. */
  scrollBy: (distance: number) => void;
};

const LONG_PRESS_MS = 250;
const MAX_TAP_DISTANCE = 10;

/** Every handler runs on the UI thread. React hears of a new crosshair bar and of the end of a movement. */
export function useChartGestures(
  { rightIndex, x, readViewport, writeViewport, requestTile }: AnimatedViewport,
  bounds: ViewportBounds,
  { onBarWidthChange, onCrosshairChange }: GestureCallbacks,
): ChartGestures {
  const crosshairIndex = useSharedValue<number | null>(null);

  const setCrosshair = (index: number | null): void => {
    'worklet';
    if (index !== crosshairIndex.get()) {
      crosshairIndex.set(index);
      scheduleOnRN(onCrosshairChange, index);
    }
  };
  const moveCrosshair = (touch: { x: number }): void => {
    'worklet';
    const index = Math.round(
      unprojectPoint(readProjection(x), clamp(touch.x, 0, bounds.plotWidth)),
    );
    setCrosshair(clamp(index, bounds.firstIndex, bounds.lastIndex));
  };
  const animatePan = (distance: number): void => {
    'worklet';
    setCrosshair(null);
    const target = panViewport(readViewport(), distance, bounds);
    rightIndex.set(withTiming(target.rightIndex, undefined, requestTile));
  };

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => cancelAnimation(rightIndex),
    onActivate: () => setCrosshair(null),
    onUpdate: event => writeViewport(panViewport(readViewport(), event.changeX, bounds)),
    onDeactivate: event => {
      const { barWidth } = readViewport();
      const decay = {
        velocity: -event.velocityX / barWidth,
        clamp: getScrollLimits(barWidth, bounds),
      };
      rightIndex.set(withDecay(decay, requestTile));
    },
  });
  const pinch = usePinchGesture({
    onActivate: () => setCrosshair(null),
    onUpdate: event =>
      writeViewport(zoomViewport(readViewport(), event.scaleChange, event.focalX, bounds)),
    onDeactivate: () => {
      requestTile();
      scheduleOnRN(onBarWidthChange, readViewport().barWidth);
    },
  });
  const longPressPan = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: moveCrosshair,
    onUpdate: moveCrosshair,
  });
  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event =>
      crosshairIndex.get() === null ? moveCrosshair(event) : setCrosshair(null),
  });

  return {
    gesture: useCompetingGestures(longPressPan, useSimultaneousGestures(pan, pinch), tap),
    scrollBy: distance => scheduleOnUI(animatePan, distance),
  };
}
