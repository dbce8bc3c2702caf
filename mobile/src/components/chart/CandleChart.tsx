import { formatPrice } from '@phusa/core';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { createIndexAnchor, getIndexRange } from '../../chart/bars';
import type { CandleSeries } from '../../chart/candleSeries';
import { getChartLayout } from '../../chart/layout';
import { buildPanes, getWarmUpBarCount } from '../../chart/panes';
import type { IndicatorSettings } from '../../chart/settings';
import type { Viewport } from '../../chart/viewport';
import { MAX_FONT_SCALE } from '../../theme';
import ChartCanvas from './ChartCanvas';
import {
  type ChartFormat,
  ChartFormatContext,
  ChartReadoutContext,
  LastPriceContext,
} from './chartContexts';
import { useTile } from './useTile';

type Props = ChartFormat & {
  series: CandleSeries;
  indicators: IndicatorSettings;
  width: number;
  height: number;
  initialBarWidth: number;
  onBarWidthChange: (barWidth: number) => void;
  /** Called when too few bars precede the visible ones. Null when no older bars can be loaded. */
  onLoadOlder: (() => void) | null;
  /** Drawn over the price pane, with access to its scale. */
  children?: ReactNode;
};

/**
 * The chart of one contract and timeframe: give it a new key for another. It renders on
 * every tick, which reaches only the readers of `ChartReadoutContext` below it.
 */
export default function CandleChart({
  series,
  indicators,
  timeframe,
  tickSize,
  locale,
  width,
  height,
  initialBarWidth,
  onBarWidthChange,
  onLoadOlder,
  children,
}: Props): ReactElement {
  const { closedCandles, liveCandle } = series;
  const { scale: pixelRatio, fontScale: systemFontScale } = useWindowDimensions();
  const [anchor] = useState(() => createIndexAnchor(liveCandle.t, timeframe));
  const [viewport, setViewport] = useState<Viewport>({
    rightIndex: Infinity,
    barWidth: initialBarWidth,
  });
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const range = useMemo(() => getIndexRange(closedCandles, anchor), [closedCandles, anchor]);
  const bars = useMemo(() => ({ ...series, ...range }), [series, range]);
  const panes = useMemo(() => buildPanes(closedCandles, indicators), [closedCandles, indicators]);
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const priceLength = formatPrice(liveCandle.o, tickSize, locale).length;
  const layout = useMemo(
    () => getChartLayout(panes, { width, height, fontScale, priceLength }),
    [panes, width, height, fontScale, priceLength],
  );
  const tile = useTile(
    bars,
    useMemo(() => ({ panes, layout, viewport, pixelRatio }), [panes, layout, viewport, pixelRatio]),
  );

  const needsOlderBars = tile.range.firstIndex - range.firstIndex < getWarmUpBarCount(indicators);
  useEffect(() => {
    if (needsOlderBars) {
      onLoadOlder?.();
    }
  }, [needsOlderBars, onLoadOlder]);

  const lastPrice = useSharedValue(liveCandle.c);
  useLayoutEffect(() => lastPrice.set(liveCandle.c), [lastPrice, liveCandle.c]);

  const isSelectionLoaded =
    selectedIndex !== null && selectedIndex >= range.firstIndex && selectedIndex <= range.lastIndex;
  const crosshairIndex = isSelectionLoaded ? selectedIndex : null;
  const format = useMemo(() => ({ timeframe, tickSize, locale }), [timeframe, tickSize, locale]);
  const readout = useMemo(() => ({ bars, crosshairIndex }), [bars, crosshairIndex]);
  return (
    <ChartFormatContext value={format}>
      <ChartReadoutContext value={readout}>
        <LastPriceContext value={lastPrice}>
          <ChartCanvas
            tile={tile}
            onViewportChange={setViewport}
            onBarWidthChange={onBarWidthChange}
            onCrosshairChange={setSelectedIndex}
          >
            {children}
          </ChartCanvas>
        </LastPriceContext>
      </ChartReadoutContext>
    </ChartFormatContext>
  );
}
