import type { Locale, Ticks, Timeframe } from '@phusa/core';
import type { SharedValue } from 'react-native-reanimated';
import type { Bars } from '../../chart/bars';
import type { Tile } from '../../chart/tile';
import { createRequiredContext } from '../../utils/createRequiredContext';
import type { AnimatedProjection } from './animatedProjection';

export type ChartFormat = { timeframe: Timeframe; tickSize: number; locale: Locale };

/** `crosshairIndex` is null while the crosshair is hidden. */
export type ChartReadout = { bars: Bars; crosshairIndex: number | null };

export type PaneScale = {
  y: AnimatedProjection;
  plotWidth: number;
  axisWidth: number;
  height: number;
  insetTop: number;
};

export const [ChartFormatContext, useChartFormat] =
  createRequiredContext<ChartFormat>('CandleChart');

/** Changes on every tick and crosshair step, so only leaves read it. */
export const [ChartReadoutContext, useChartReadout] =
  createRequiredContext<ChartReadout>('CandleChart');

/** The live candle's close, for the UI thread. A tick renders none of its readers. */
export const [LastPriceContext, useAnimatedLastPrice] =
  createRequiredContext<SharedValue<Ticks>>('CandleChart');

export const [TileContext, useCurrentTile] = createRequiredContext<Tile>('CandleChart');

export const [PaneScaleContext, usePaneScale] = createRequiredContext<PaneScale>('ChartPane');
