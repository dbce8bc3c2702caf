import type { Exposure, Order, PriceAlert } from '@phusa/core';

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
  const separated: number[] = [];
  for (let index = 0; index < count; index++) {
    const lowerBound = index === 0 ? min : separated[index - 1] + gap;
    const upperBound = max - (count - 1 - index) * gap;
    separated.push(Math.min(Math.max(positions[index], lowerBound), upperBound));
  }
  return separated;
}
