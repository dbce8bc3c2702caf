import type { DailyResult, IsoDate, StatementPeriod } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import { findNearestBar, layOutPnlBars, type PnlBar } from './pnlBars';

type Props = {
  days: DailyResult[];
  period: StatementPeriod;
  selectedIndex: number;
  /** Read by screen readers only. */
  label: string;
  onSelect: (date: IsoDate) => void;
};

const PLOT_HEIGHT = 128;
const PADDING = spacing.xs;

export default function DailyPnlPlot({
  days,
  period,
  selectedIndex,
  label,
  onSelect,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const height = PLOT_HEIGHT - 2 * PADDING;
  const { bars, barWidth, zeroY } = layOutPnlBars(days, period, { width, height });
  const highlightWidth = barWidth + PADDING;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={event => onSelect(findNearestBar(bars, event.nativeEvent.locationX).date)}
      style={styles.plot}
    >
      <Svg width={width} height={PLOT_HEIGHT}>
        <Rect
          x={bars[selectedIndex].centerX - highlightWidth / 2}
          width={highlightWidth}
          height={PLOT_HEIGHT}
          fill={colors.skeleton}
        />
        <G transform={`translate(0 ${PADDING})`}>
          <Line x2={width} y1={zeroY} y2={zeroY} stroke={colors.border} />
          <Path d={joinPaths(bars.filter(bar => bar.isGain))} fill={colors.up} />
          <Path d={joinPaths(bars.filter(bar => !bar.isGain))} fill={colors.down} />
        </G>
      </Svg>
    </View>
  );
}

function joinPaths(bars: PnlBar[]): string {
  return bars.map(bar => bar.path).join('');
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});
