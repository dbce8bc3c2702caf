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
import LeaderLine from './LeaderLine';

type Placement = {
  price: number;
  /** The vertical centres of the labels and axis tags of all lines, which stay apart. */
  positions: DerivedValue<Array<{ labelY: number; axisTagY: number }>>;
  lineIndex: number;
};

export type PriceLineProps = Placement & { contract: Contract };

type Props = Placement & {
  tone: Tone;
  /** Shown on the price axis. */
  priceText: ReactNode;
  /** While it is not null, the line and its label are at this price instead. */
  draggedPrice?: SharedValue<Ticks | null>;
  children: ReactNode;
};

/** A line at a price. When the price is off the scale, its label stays in view with an arrow towards it. */
export default function LabelledLine({
  price,
  positions,
  lineIndex,
  tone,
  priceText,
  draggedPrice,
  children,
}: Props): ReactElement {
  const { y, height } = usePaneScale();
  const lineY = useDerivedValue(() =>
    projectValue(readProjection(y), draggedPrice?.get() ?? price),
  );
  const position = useDerivedValue(() => {
    const isDragged = draggedPrice !== undefined && draggedPrice.get() !== null;
    // A new line mounts one frame before `positions` has its entry.
    return isDragged ? undefined : positions.get()[lineIndex];
  });
  const labelY = useDerivedValue(() => position.get()?.labelY ?? lineY.get());
  const axisTagY = useDerivedValue(() => position.get()?.axisTagY ?? lineY.get());
  const isOnScale = useDerivedValue(() => lineY.get() >= 0 && lineY.get() <= height);
  const labelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: labelY.get() }] }));
  const arrowStyle = useAnimatedStyle(() => ({
    opacity: isOnScale.get() ? 0 : 1,
    transform: [{ rotate: lineY.get() < 0 ? '180deg' : '0deg' }],
  }));
  return (
    <>
      <LeaderLine
        labelY={labelY}
        lineY={lineY}
        axisTagY={axisTagY}
        isVisible={isOnScale}
        color={colors[tone]}
      >
        {priceText}
      </LeaderLine>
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
    left: spacing.xs,
    height: MIN_TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
    zIndex: 1,
  },
  arrow: { pointerEvents: 'none' },
});
