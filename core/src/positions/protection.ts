import { getOpenQty, sumOpenQty } from '../orders/quantities';
import type { Order } from '../orders/types';
import type { Lots } from '../units';

export type Protection = {
  /** Stop Loss and Trailing Stop orders. */
  stops: Order[];
  takeProfits: Order[];
  /** The lots that no stop covers. */
  unprotectedQty: Lots;
};

/** Returns the armed reduce-only conditional orders of a position. `orders` are those of its contract. */
export function getProtection(netQty: Lots, orders: Order[]): Protection {
  const exits = orders.filter(order => order.reduceOnly && getOpenQty(order) > 0);
  const stops = exits.filter(({ type }) => type === 'StopLoss' || type === 'TrailingStop');
  return {
    stops,
    takeProfits: exits.filter(({ type }) => type === 'TakeProfit'),
    unprotectedQty: Math.max(0, Math.abs(netQty) - sumOpenQty(stops)),
  };
}
