import { formatPrice } from '@phusa/core';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { projectValue } from '../../chart/projection';
import { colors } from '../../theme';
import { readProjection } from './animatedProjection';
import {
  useAnimatedLastPrice,
  useChartFormat,
  useChartReadout,
  usePaneScale,
} from './chartContexts';
import PriceMarker, { markerStyles } from './PriceMarker';

export default function LastPriceLine(): ReactElement {
  const { y, plotWidth, axisWidth } = usePaneScale();
  const price = useAnimatedLastPrice();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: projectValue(readProjection(y), price.get()) }],
  }));
  return (
    <Animated.View aria-hidden style={[markerStyles.anchor, position]}>
      <PriceMarker
        testID="last-price-tag"
        plotWidth={plotWidth}
        axisWidth={axisWidth}
        color={colors.gold}
      >
        <LivePrice />
      </PriceMarker>
    </Animated.View>
  );
}

/** The only part that renders on a tick. */
function LivePrice(): string {
  const { tickSize, locale } = useChartFormat();
  return formatPrice(useChartReadout().bars.liveCandle.c, tickSize, locale);
}
