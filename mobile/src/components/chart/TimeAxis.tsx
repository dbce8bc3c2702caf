import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { Tile } from '../../chart/tile';
import { formatTimeLabel, listTimeLabels, type TimeLabel } from '../../chart/timeAxis';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import type { AnimatedProjection } from './animatedProjection';
import { useChartFormat } from './chartContexts';

type Props = { tile: Tile; x: AnimatedProjection };
type GridLineProps = TimeLabel & { barWidth: DerivedValue<number>; height: number };

const LABEL_WIDTH = 72;

/** The vertical grid lines with their labels. A pan moves them as one view; only a pinch moves each. */
export default function TimeAxis({ tile, x: { scale, offset } }: Props): ReactElement {
  const { timeframe } = useChartFormat();
  const { plotWidth, plotHeight } = tile.inputs.layout;
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View aria-hidden style={[styles.axis, { width: plotWidth }]}>
      <Animated.View style={[styles.lines, position]}>
        {listTimeLabels(tile, timeframe).map(label => (
          <MemoizedGridLine key={label.index} {...label} barWidth={scale} height={plotHeight} />
        ))}
      </Animated.View>
    </View>
  );
}

function GridLine({ index, barWidth, height, ...label }: GridLineProps): ReactElement {
  const { timeframe, locale } = useChartFormat();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: index * barWidth.get() }],
  }));
  return (
    <Animated.View style={[styles.line, { height }, position]}>
      <AppText
        variant="micro"
        tone={label.isMajor ? 'main' : 'faint'}
        align="center"
        style={[styles.label, { top: height + spacing.xs }]}
      >
        {label.isAtEdge ? null : formatTimeLabel(label, timeframe, locale)}
      </AppText>
    </Animated.View>
  );
}

const MemoizedGridLine = memo(GridLine);

const styles = StyleSheet.create({
  axis: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'none' },
  lines: { flex: 1 },
  line: { position: 'absolute', left: -0.5, width: 1, backgroundColor: colors.hairline },
  label: { position: 'absolute', left: -LABEL_WIDTH / 2, width: LABEL_WIDTH },
});
