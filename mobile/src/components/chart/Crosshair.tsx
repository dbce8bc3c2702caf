import { formatPrice } from '@phusa/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCandle } from '../../chart/bars';
import { projectValue } from '../../chart/projection';
import { getPriceTile, type Tile } from '../../chart/tile';
import { colors, spacing } from '../../theme';
import CandleDetails from './CandleDetails';
import { useChartFormat, useChartReadout } from './chartContexts';
import PriceMarker, { markerStyles } from './PriceMarker';

type Props = { tile: Tile };

/** Marks the close of the selected bar. A pan or pinch hides it, so the tile's projection is the current one. */
export default function Crosshair({ tile }: Props): ReactElement | null {
  const { tickSize, locale } = useChartFormat();
  const { bars, crosshairIndex } = useChartReadout();
  const priceTile = getPriceTile(tile);
  if (crosshairIndex === null) {
    return null;
  }
  const { plotWidth, plotHeight, axisWidth } = tile.inputs.layout;
  const candle = getCandle(bars, crosshairIndex);
  const left = projectValue(tile.x, crosshairIndex) - 0.5;
  const oppositeSide =
    left > plotWidth / 2 ? { left: spacing.sm } : { right: axisWidth + spacing.xs };
  return (
    <View style={styles.overlay}>
      <View style={[styles.verticalLine, { left, height: plotHeight }]} />
      <View aria-hidden style={[markerStyles.anchor, { top: projectValue(priceTile.y, candle.c) }]}>
        <PriceMarker plotWidth={plotWidth} axisWidth={axisWidth} color={colors.main}>
          {formatPrice(candle.c, tickSize, locale)}
        </PriceMarker>
      </View>
      <View style={[styles.details, oppositeSide, { top: priceTile.frame.insetTop - spacing.sm }]}>
        <CandleDetails candle={candle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  verticalLine: { position: 'absolute', width: 1, backgroundColor: colors.main, opacity: 0.55 },
  details: { position: 'absolute' },
});
