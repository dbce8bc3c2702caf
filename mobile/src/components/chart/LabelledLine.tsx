import type { Contract, Ticks } from '@phusa/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { projectValue } from '../../chart/projection';
import { colors, MIN_TAP_SIZE, spacing, type Tone } from '../../theme';
import Icon from '../common/Icon';
import { readProjection } from './animatedProjection';
import { usePaneScale } from './chartContexts';
import DashedLine from './DashedLine';
import { markerStyles } from './PriceMarker';

type Placement = {
  price: number;
  /** The vertical centres of all labels, which stay inside the pane and apart. */
  labelPositions: DerivedValue<number[]>;
  labelIndex: number;
};

export type PriceLineProps = Placement & { contract: Contract };

type Props = Placement & {
  tone: Tone;
  /** While it is not null, the line and its label are at this price instead. */
  draggedPrice?: SharedValue<Ticks | null>;
  children: ReactNode;
};

/** A line at a price. When the price is off the scale, its label stays in view with an arrow towards it. */
export default function LabelledLine({
  price,
  labelPositions,
  labelIndex,
  tone,
  draggedPrice,
  children,
}: Props): ReactElement {
  const { y, plotWidth, height } = usePaneScale();
  const lineY = useDerivedValue(() => projectValue(readProjection(y), draggedPrice?.get() ?? price));
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: lineY.get() }] }));
  const labelStyle = useAnimatedStyle(() => {
    const isDragged = draggedPrice !== undefined && draggedPrice.get() !== null;
    // A new line mounts one frame before `labelPositions` has its entry.
    const restingY = labelPositions.get()[labelIndex] ?? lineY.get();
    return { transform: [{ translateY: isDragged ? lineY.get() : restingY }] };
  });
  const arrowStyle = useAnimatedStyle(() => ({
    opacity: lineY.get() < 0 || lineY.get() > height ? 1 : 0,
    transform: [{ scaleY: lineY.get() < 0 ? -1 : 1 }],
  }));
  return (
    <>
      <Animated.View aria-hidden style={[markerStyles.anchor, lineStyle]}>
        <DashedLine width={plotWidth} color={colors[tone]} />
      </Animated.View>
      <Animated.View style={[styles.label, labelStyle]}>
        {children}
        <Animated.View style={[styles.arrow, arrowStyle]}>
          <Icon glyph={ArrowDown} size={14} tone={tone} />
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: -MIN_TAP_SIZE / 2,
    left: spacing.sm,
    height: MIN_TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
    zIndex: 1,
  },
  arrow: { pointerEvents: 'none' },
});
