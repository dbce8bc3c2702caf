import type { Ticks } from '../units';
import { getSideSign } from './sides';
import type { Order, OrderType, Side } from './types';

/** `Above` is reached by a trade at or above the trigger, `Below` by one at or below it. */
export type TriggerDirection = 'Above' | 'Below';

export function isConditionalType(type: OrderType): boolean {
  return type !== 'Market' && type !== 'Limit';
}

export function getTriggerDirection({
  type,
  side,
}: Pick<Order, 'type' | 'side'>): TriggerDirection {
  if (type === 'TakeProfit') {
    return side === 'Sell' ? 'Above' : 'Below';
  }
  return side === 'Sell' ? 'Below' : 'Above';
}

export function isLevelReached(direction: TriggerDirection, level: Ticks, price: Ticks): boolean {
  return direction === 'Above' ? price >= level : price <= level;
}

/** False when `order.trigger` or `price` is missing. */
export function isTriggerReached(
  order: Pick<Order, 'type' | 'side' | 'trigger'>,
  price: Ticks | null,
): boolean {
  return (
    order.trigger !== null &&
    price !== null &&
    isLevelReached(getTriggerDirection(order), order.trigger, price)
  );
}

export function getTrailTrigger(side: Side, trailPeak: Ticks, trailDistance: Ticks): Ticks {
  return trailPeak + getSideSign(side) * trailDistance;
}
