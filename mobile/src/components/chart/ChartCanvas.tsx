import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { isLiveBarInView, type Tile } from '../../chart/tile';
import type { Viewport } from '../../chart/viewport';
import BackToLiveButton from './BackToLiveButton';
import { TileContext } from './chartContexts';
import ChartPane from './ChartPane';
import Crosshair from './Crosshair';
import LastPriceLine from './LastPriceLine';
import PlotSurface from './PlotSurface';
import TimeAxis from './TimeAxis';
import { useAnimatedViewport } from './useAnimatedViewport';
import { type GestureCallbacks, useChartGestures } from './useChartGestures';

type Props = GestureCallbacks & {
  tile: Tile;
  onViewportChange: (viewport: Viewport) => void;
  children: ReactNode;
};

/** Stacks the chart's layers. It renders once per tile. */
function ChartCanvas({ tile, onViewportChange, children, ...callbacks }: Props): ReactElement {
  const { layout } = tile.inputs;
  const { plotWidth } = layout;
  const { firstIndex, lastIndex } = tile.bars;
  const bounds = useMemo(
    () => ({ firstIndex, lastIndex, plotWidth }),
    [firstIndex, lastIndex, plotWidth],
  );
  const viewport = useAnimatedViewport(tile, bounds, onViewportChange);
  const { gesture, scrollBy } = useChartGestures(viewport, bounds, callbacks);
  const priceOverlay = (
    <>
      <TileContext value={tile}>{children}</TileContext>
      <LastPriceLine />
    </>
  );
  return (
    <View style={styles.canvas}>
      <TimeAxis tile={tile} x={viewport.x} />
      <GestureDetector gesture={gesture}>
        <PlotSurface tile={tile} onScroll={scrollBy} />
      </GestureDetector>
      {tile.paneTiles.map(paneTile => (
        <ChartPane
          key={paneTile.pane.id}
          paneTile={paneTile}
          layout={layout}
          x={viewport.x}
          requestTile={viewport.requestTile}
        >
          {paneTile.pane.id === 'price' ? priceOverlay : null}
        </ChartPane>
      ))}
      <Crosshair tile={tile} />
      {isLiveBarInView(tile) ? null : (
        <BackToLiveButton layout={layout} onPress={() => scrollBy(-Infinity)} />
      )}
    </View>
  );
}

export default memo(ChartCanvas);

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
