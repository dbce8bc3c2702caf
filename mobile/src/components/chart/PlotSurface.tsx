import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCandle } from '../../chart/bars';
import type { Tile } from '../../chart/tile';
import { formatCandleTime } from '../../chart/timeAxis';
import { getOverlappingRange } from '../../chart/viewport';
import { useChartFormat } from './chartContexts';

type Props = { tile: Tile; onScroll: (distance: number) => void };

/** Receives the chart's touches, and describes the visible candles to a screen reader. */
export default function PlotSurface({ tile, onScroll }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { timeframe, locale } = useChartFormat();
  const { plotWidth } = tile.inputs.layout;
  const { firstIndex, lastIndex } = getOverlappingRange(tile.x, 0, plotWidth, tile.bars);
  const [from, to] = [firstIndex, lastIndex].map(index =>
    formatCandleTime(getCandle(tile.bars, index).t, timeframe, locale),
  );
  return (
    <View
      accessible
      collapsable={false}
      role="img"
      aria-label={t('plot.summary', { candleCount: lastIndex - firstIndex + 1, from, to })}
      accessibilityActions={[
        { name: 'showEarlier', label: t('plot.showEarlier') },
        { name: 'showLater', label: t('plot.showLater') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onScroll(nativeEvent.actionName === 'showEarlier' ? plotWidth : -plotWidth)
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
