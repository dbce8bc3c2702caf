import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getPlaneTransform, type PlaneProjection } from '../../chart/projection';
import { drawLiveBar, type PaneTile } from '../../chart/tile';
import { type AnimatedProjection, readProjection } from './animatedProjection';
import { useChartReadout, usePaneScale } from './chartContexts';
import DrawingSvg from './DrawingSvg';

type Props = { paneTile: PaneTile; x: AnimatedProjection };

/**
 * Shows a pane's closed bars and live bar under two transforms. React maps the tile to a
 * fixed reference projection, and the UI thread maps that to the viewport. Neither depends
 * on the other, so a new tile that commits in the middle of a gesture does not jump.
 */
export default function PaneLayers({ paneTile, x }: Props): ReactElement {
  const { y, plotWidth } = usePaneScale();
  const [reference] = useState<PlaneProjection>({ x: paneTile.x, y: paneTile.y });
  const viewportStyle = useAnimatedStyle(() => ({
    transform: getPlaneTransform(reference, { x: readProjection(x), y: readProjection(y) }),
  }));
  return (
    <View aria-hidden style={[styles.plot, { width: plotWidth }]}>
      <Animated.View style={[styles.layer, viewportStyle]}>
        <View style={[styles.layer, { transform: getPlaneTransform(paneTile, reference) }]}>
          <DrawingSvg drawing={paneTile.drawing} />
          <LiveBar paneTile={paneTile} />
        </View>
      </Animated.View>
    </View>
  );
}

function LiveBar({ paneTile }: Pick<Props, 'paneTile'>): ReactElement | null {
  const { bars } = useChartReadout();
  const drawing = useMemo(() => drawLiveBar(paneTile, bars), [paneTile, bars]);
  return drawing ? <DrawingSvg drawing={drawing} /> : null;
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'none' },
  layer: { flex: 1, transformOrigin: 'left top' },
});
