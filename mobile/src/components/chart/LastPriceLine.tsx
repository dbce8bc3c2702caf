import { formatPrice, type Ticks } from '@phusa/core';
import { type ReactElement, useLayoutEffect } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { projectValue } from '../../chart/projection';
import { colors } from '../../theme';
import { readProjection } from './animatedProjection';
import { useChartFormat, useChartReadout, usePaneScale } from './chartContexts';
import PriceMarker, { markerStyles } from './PriceMarker';

type Props = { initialPrice: Ticks };

export default function LastPriceLine({ initialPrice }: Props): ReactElement {
  const { y, plotWidth, axisWidth } = usePaneScale();
  const price = useSharedValue(initialPrice);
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
        <LivePrice price={price} />
      </PriceMarker>
    </Animated.View>
  );
}

/** The only part that renders on a tick. It moves the line by writing `price`. */
function LivePrice({ price }: { price: SharedValue<Ticks> }): string {
  const { tickSize, locale } = useChartFormat();
  const close = useChartReadout().bars.liveCandle.c;
  useLayoutEffect(() => price.set(close), [price, close]);
  return formatPrice(close, tickSize, locale);
}
