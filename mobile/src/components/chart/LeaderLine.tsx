import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import AxisTag from './AxisTag';
import { useCurrentTile } from './chartContexts';
import DashedLine from './DashedLine';
import { markerStyles } from './PriceMarker';

type Props = {
  labelY: DerivedValue<number>;
  lineY: DerivedValue<number>;
  axisTagY: DerivedValue<number>;
  isVisible: DerivedValue<boolean>;
  color: string;
  /** The text of the tag on the price axis. */
  children: ReactNode;
};

const LABEL_COLUMN_WIDTH = 140;
const SLOPE_WIDTH = 16;

/**
 * Joins a label to its price on the axis. It runs level with the label, then slopes to the price,
 * so a label that was moved away from a neighbour never appears to belong to another line.
 */
export default function LeaderLine({
  labelY,
  lineY,
  axisTagY,
  isVisible,
  color,
  children,
}: Props): ReactElement {
  const { plotWidth, axisWidth, fontScale } = useCurrentTile().inputs.layout;
  const slopeLeft = Math.round(LABEL_COLUMN_WIDTH * fontScale);
  const lineStyle = useAnimatedStyle(() => ({
    opacity: isVisible.get() ? 1 : 0,
    transform: [{ translateY: lineY.get() }],
  }));
  const labelSegmentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: labelY.get() - lineY.get() }],
  }));
  const axisTagStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: axisTagY.get() - lineY.get() }],
  }));
  const slopeStyle = useAnimatedStyle(() => {
    const drop = lineY.get() - labelY.get();
    const rotate = `${Math.atan2(drop, SLOPE_WIDTH).toFixed(3)}rad`;
    return { transform: [{ rotate }, { scaleX: Math.hypot(drop, SLOPE_WIDTH) / SLOPE_WIDTH }] };
  });
  return (
    <Animated.View aria-hidden style={[markerStyles.anchor, lineStyle]}>
      <Animated.View style={[markerStyles.anchor, labelSegmentStyle]}>
        <DashedLine left={0} right={slopeLeft} color={color} />
        <Animated.View
          style={[styles.slope, { left: slopeLeft, backgroundColor: color }, slopeStyle]}
        />
      </Animated.View>
      <DashedLine left={slopeLeft + SLOPE_WIDTH} right={plotWidth} color={color} />
      <Animated.View style={[markerStyles.anchor, axisTagStyle]}>
        <AxisTag plotWidth={plotWidth} axisWidth={axisWidth} color={color}>
          {children}
        </AxisTag>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slope: { position: 'absolute', width: SLOPE_WIDTH, height: 1, transformOrigin: 'left' },
});
