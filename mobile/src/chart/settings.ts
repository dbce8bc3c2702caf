import { TIMEFRAMES } from '@phusa/core';
import { z } from 'zod';
import { colors } from '../theme';
import { DEFAULT_BAR_WIDTH, MAX_BAR_WIDTH, MIN_BAR_WIDTH } from './viewport';

export const AVERAGE_KINDS = ['MA', 'EMA'] as const;
export const MAX_AVERAGE_PERIOD = 999;

/** The colour of each moving average, by its index in the settings. */
export const AVERAGE_COLORS = [
  colors.gold,
  colors.seriesPink,
  colors.seriesViolet,
  colors.main,
  colors.secondary,
];

const averageSchema = z.object({
  kind: z.enum(AVERAGE_KINDS),
  period: z.int().min(1).max(MAX_AVERAGE_PERIOD),
});

const settingsSchema = z.object({
  symbol: z.string().nullable(),
  timeframe: z.enum(TIMEFRAMES),
  barWidth: z.number().min(MIN_BAR_WIDTH).max(MAX_BAR_WIDTH),
  indicators: z.object({
    averages: z.array(averageSchema).max(AVERAGE_COLORS.length),
    hasBollinger: z.boolean(),
    hasRsi: z.boolean(),
    hasMacd: z.boolean(),
  }),
});

export type MovingAverage = z.infer<typeof averageSchema>;
export type ChartSettings = z.infer<typeof settingsSchema>;
export type IndicatorSettings = ChartSettings['indicators'];

export const DEFAULT_CHART_SETTINGS: ChartSettings = {
  symbol: null,
  timeframe: '15m',
  barWidth: DEFAULT_BAR_WIDTH,
  indicators: {
    averages: [5, 10, 20].map(period => ({ kind: 'MA', period })),
    hasBollinger: false,
    hasRsi: false,
    hasMacd: false,
  },
};

/** Returns the defaults when `json` is null, malformed or of another shape. */
export function parseChartSettings(json: string | null): ChartSettings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? 'null'));
  } catch {
    return DEFAULT_CHART_SETTINGS;
  }
}

export function getAverageName({ kind, period }: MovingAverage): string {
  return `${kind}(${period})`;
}
