import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { fitVisibleBars } from '../../chart/autoscale';
import type { ChartLayout } from '../../chart/layout';
import type { PaneTile } from '../../chart/tile';
import { VERTICAL_OVERSCAN } from '../../chart/tileCoverage';
import { colors } from '../../theme';
import { type AnimatedProjection, readProjection, useCoverageCheck } from './animatedProjection';
import { PaneScaleContext } from './chartContexts';
import PaneLayers from './PaneLayers';
import PaneLegend from './PaneLegend';
import ValueAxis from './ValueAxis';

type Props = {
  paneTile: PaneTile;
  layout: ChartLayout;
  x: AnimatedProjection;
  /** A worklet. */
  requestTile: () => void;
  children: ReactNode;
};

/** A pane whose vertical scale follows the visible bars on the UI thread. */
export default function ChartPane({
  paneTile,
  layout: { plotWidth, axisWidth },
  x,
  requestTile,
  children,
}: Props): ReactElement {
  const { pane, extents } = paneTile;
  const { top, height, insetTop } = paneTile.frame;
  const scale = useDerivedValue(() => fitVisibleBars(extents, readProjection(x), plotWidth).scale);
  const offset = useDerivedValue(
    () => fitVisibleBars(extents, readProjection(x), plotWidth).offset,
  );
  const paneScale = useMemo(
    () => ({ y: { scale, offset }, plotWidth, axisWidth, height, insetTop }),
    [scale, offset, plotWidth, axisWidth, height, insetTop],
  );
  useCoverageCheck(paneTile.y, paneScale.y, height, VERTICAL_OVERSCAN, requestTile);

  const isSubPane = pane.id === 'rsi' || pane.id === 'macd';
  return (
    <PaneScaleContext value={paneScale}>
      <View
        testID={`${pane.id}-pane`}
        style={[styles.pane, isSubPane ? styles.subPane : null, { top, height }]}
      >
        <ValueAxis paneTile={paneTile} />
        <PaneLayers paneTile={paneTile} x={x} />
        {pane.legend.length > 0 ? <PaneLegend pane={pane} /> : null}
        {children}
      </View>
    </PaneScaleContext>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  subPane: { borderTopWidth: 1, borderTopColor: colors.border },
});
