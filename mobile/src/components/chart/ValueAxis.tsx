import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { projectValue } from '../../chart/projection';
import type { PaneTile } from '../../chart/tile';
import { listValueLabels, type ValueLabel } from '../../chart/valueAxis';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import { readProjection } from './animatedProjection';
import { useChartFormat, usePaneScale } from './chartContexts';

type Props = { paneTile: PaneTile };

/** The horizontal grid lines of a pane, with their labels. */
export default function ValueAxis({ paneTile }: Props): ReactElement[] {
  const { tickSize, locale } = useChartFormat();
  return listValueLabels(paneTile, tickSize, locale).map(label => (
    <MemoizedGridLine key={label.value} {...label} />
  ));
}

function GridLine({ value, text }: ValueLabel): ReactElement {
  const { y, plotWidth, axisWidth } = usePaneScale();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: projectValue(readProjection(y), value) }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.line, { width: plotWidth }, position]}>
      <AppText
        testID="axis-label"
        variant="micro"
        tone="faint"
        align="center"
        style={[styles.label, { left: plotWidth, width: axisWidth }]}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

const MemoizedGridLine = memo(GridLine);

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    height: 1,
    justifyContent: 'center',
    backgroundColor: colors.hairline,
    pointerEvents: 'none',
  },
  label: { position: 'absolute' },
});
