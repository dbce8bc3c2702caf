import type { Exposure, Order, PriceAlert } from '@phusa/core';
import { clamp } from 'react-native-reanimated';
import { projectValue } from './projection';
import { getPriceTile, isLiveBarInView, type Tile } from './tile';

/** A horizontal line on the price pane. `price` is in ticks, and fractional for a position. */
export type PriceLine = { key: string; price: number } & (
  { kind: 'position'; position: Exposure } | { kind: 'order'; order: Order } | { kind: 'alert' }
);

type Sources = { position: Exposure | undefined; orders: Order[]; alerts: PriceAlert[] };

/** Returns the lines of `symbol`, highest first. A Market order has no price, and so no line. */
export function listPriceLines(symbol: string, { position, orders, alerts }: Sources): PriceLine[] {
  const lines: PriceLine[] = [];
  if (position && position.netQty !== 0) {
    lines.push({ kind: 'position', key: 'position', price: position.avgPrice, position });
  }
  for (const order of orders) {
    const price = order.trigger ?? order.price;
    if (order.symbol === symbol && price !== null) {
      lines.push({ kind: 'order', key: `order/${order.id}`, price, order });
    }
  }
  for (const alert of alerts) {
    if (alert.symbol === symbol) {
      lines.push({ kind: 'alert', key: `alert/${alert.id}`, price: alert.price });
    }
  }
  return lines.sort((first, second) => second.price - first.price);
}

/** A line off the scale keeps its label beside the live bar, but does not cover older candles. */
export function isPriceLineShown(tile: Tile, price: number): boolean {
  const { y, frame } = getPriceTile(tile);
  const lineY = projectValue(y, price);
  return isLiveBarInView(tile) || (lineY >= 0 && lineY <= frame.height);
}

/**
 * Moves the ascending `positions` into the range from `min` to `max` and at least
 * `preferredGap` apart, or as far apart as fits. Their order is kept.
 */
export function separateLabels(
  positions: number[],
  min: number,
  max: number,
  preferredGap: number,
): number[] {
  'worklet';
  const count = positions.length;
  const gap = Math.min(preferredGap, (max - min) / Math.max(1, count - 1));
  // The mean of pushing overlaps down and of pushing them up centres each cluster on its lines.
  const separated: number[] = [];
  let pushedDown = min - gap;
  for (let index = 0; index < count; index++) {
    pushedDown = clamp(positions[index], pushedDown + gap, max - (count - 1 - index) * gap);
    separated.push(pushedDown);
  }
  let pushedUp = max + gap;
  for (let index = count - 1; index >= 0; index--) {
    pushedUp = clamp(positions[index], min + index * gap, pushedUp - gap);
    separated[index] = (separated[index] + pushedUp) / 2;
  }
  return separated;
}

/**
 * Moves the ascending `positions` that are within `height` at least `gap` apart, and as far from
 * `lastPriceY`, each on its own side of it. Those that do not fit move out of the pane.
 */
export function separateAxisTags(
  positions: number[],
  lastPriceY: number,
  height: number,
  gap: number,
): number[] {
  'worklet';
  const pivot = clamp(lastPriceY, -gap / 2, height + gap / 2);
  const onScale = positions.filter(position => position >= 0 && position <= height);
  const above = onScale.filter(position => position < pivot);
  const below = onScale.filter(position => position >= pivot);
  const min = Math.min(gap / 2, pivot - above.length * gap);
  const max = Math.max(height - gap / 2, pivot + below.length * gap);
  return positions
    .filter(position => position < 0)
    .concat(
      separateLabels(above, min, pivot - gap, gap),
      separateLabels(below, pivot + gap, max, gap),
      positions.filter(position => position > height),
    );
}
