import type { Ticks } from '@phusa/core';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { projectValue, unprojectPoint } from '../../chart/projection';
import { readProjection } from './animatedProjection';
import { usePaneScale } from './chartContexts';

/** `draggedPrice` keeps its value after a drop, until the caller sets it to null. */
type LineDrag = { gesture: PanGesture; draggedPrice: SharedValue<Ticks | null> };

const MIN_DRAG_DISTANCE = 4;

/** Drags the line at `price` within its pane, in whole ticks. `onDrop` is not called for an unchanged price. */
export function useLineDrag(
  price: Ticks,
  isEnabled: boolean,
  onDrop: (price: Ticks) => void,
): LineDrag {
  const { y, height } = usePaneScale();
  const draggedPrice = useSharedValue<Ticks | null>(null);
  const offsetFromFinger = useSharedValue(0);
  const gesture = usePanGesture({
    enabled: isEnabled,
    minDistance: MIN_DRAG_DISTANCE,
    onBegin: event => {
      const lineY = clamp(projectValue(readProjection(y), price), 0, height);
      offsetFromFinger.set(lineY - event.absoluteY);
    },
    onUpdate: event => {
      const lineY = clamp(event.absoluteY + offsetFromFinger.get(), 0, height);
      draggedPrice.set(Math.round(unprojectPoint(readProjection(y), lineY)));
    },
    onDeactivate: event => {
      const droppedPrice = draggedPrice.get();
      if (event.canceled || droppedPrice === null || droppedPrice === price) {
        draggedPrice.set(null);
      } else {
        scheduleOnRN(onDrop, droppedPrice);
      }
    },
  });
  return { gesture, draggedPrice };
}
