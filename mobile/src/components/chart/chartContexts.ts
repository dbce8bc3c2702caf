import type { Locale, Timeframe } from '@phusa/core';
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

export const [TileContext, useCurrentTile] = createRequiredContext<Tile>('CandleChart');

export const [PaneScaleContext, usePaneScale] = createRequiredContext<PaneScale>('ChartPane');
