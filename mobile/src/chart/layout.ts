import { spacing, textStyles } from '../theme';
import type { Pane } from './panes';

/** A pane's position in the plot, and the space above and below its highest and lowest values. */
export type PaneFrame = { top: number; height: number; insetTop: number; insetBottom: number };

export type ChartLayout = {
  plotWidth: number;
  plotHeight: number;
  axisWidth: number;
  fontScale: number;
  /** In the order of the panes. */
  frames: PaneFrame[];
};

export type LayoutOptions = {
  width: number;
  height: number;
  fontScale: number;
  /** The number of characters in a price. */
  priceLength: number;
};

/** The advance of a digit in the `micro` text style. */
const DIGIT_WIDTH = 6.6;
const MIN_AXIS_DIGIT_COUNT = 7;
/** The width of a legend label such as "EMA(20)" and its gaps, in digits. */
const LEGEND_LABEL_DIGIT_COUNT = 8;

const SUB_PANE_RATIO = 0.22;
const MAX_SUB_PANE_HEIGHT = 112;
const VOLUME_RATIO = 0.16;
const PRICE_BOTTOM_INSET_RATIO = 0.14;

/** Stacks the sub-panes below the price pane. The volume overlays the bottom of the price pane. */
export function getChartLayout(panes: Pane[], options: LayoutOptions): ChartLayout {
  const { width, height, fontScale, priceLength } = options;
  const digitWidth = DIGIT_WIDTH * fontScale;
  const lineHeight = textStyles.micro.lineHeight * fontScale;
  const axisDigitCount = Math.max(MIN_AXIS_DIGIT_COUNT, priceLength + 1);
  const axisWidth = Math.ceil(axisDigitCount * digitWidth) + spacing.xs;
  const plotWidth = Math.floor(width) - axisWidth;
  const plotHeight = Math.floor(height - lineHeight) - spacing.sm;

  const subPanes = panes.filter(pane => pane.id !== 'price' && pane.id !== 'volume');
  const subPaneHeight = Math.round(Math.min(MAX_SUB_PANE_HEIGHT, plotHeight * SUB_PANE_RATIO));
  const priceHeight = plotHeight - subPanes.length * subPaneHeight;
  const legendEntryWidth = (LEGEND_LABEL_DIGIT_COUNT + priceLength) * digitWidth;
  const entriesPerLine = Math.max(1, Math.floor(plotWidth / legendEntryWidth));

  function getFrame(pane: Pane): PaneFrame {
    if (pane.id === 'volume') {
      const volumeHeight = Math.round(priceHeight * VOLUME_RATIO);
      return {
        top: priceHeight - volumeHeight,
        height: volumeHeight,
        insetTop: volumeHeight / 8,
        insetBottom: 0,
      };
    }
    if (pane.id === 'price') {
      const legendHeight = Math.ceil(pane.legend.length / entriesPerLine) * lineHeight;
      return {
        top: 0,
        height: priceHeight,
        insetTop: Math.min(legendHeight + spacing.lg, priceHeight / 2),
        insetBottom: priceHeight * PRICE_BOTTOM_INSET_RATIO,
      };
    }
    return {
      top: priceHeight + subPanes.indexOf(pane) * subPaneHeight,
      height: subPaneHeight,
      insetTop: Math.min(lineHeight + spacing.xs, subPaneHeight / 2),
      insetBottom: subPaneHeight / 16,
    };
  }

  return { plotWidth, plotHeight, axisWidth, fontScale, frames: panes.map(getFrame) };
}
