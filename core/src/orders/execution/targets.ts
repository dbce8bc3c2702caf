import type { Lots, Ticks } from '../../units';
import { type AccountDraft, listOpenOrders } from '../draft';
import { getPendingAmendment, getPendingCancelReason } from '../lifecycle';
import { getHeldQty, getOpenQty } from '../quantities';
import { getSideSign, isOnSameSide } from '../sides';
import type { Order } from '../types';
import { getOppositePositionQty } from './exits';

/** Returns the limit price that the exchange should have for `order`, or null if it has none. */
export function getTargetPrice(order: Order): Ticks | null {
  return getPendingAmendment(order)?.price ?? order.price;
}

/**
 * Returns the unfilled lots of `order` that should be live at the exchange.
 *
 * The exchange does not know that an order is reduce-only, and one gap can fill a whole side.
 * So a reduce-only Limit order shows only the lots that would still close the position after
 * every order ahead of it had filled. The other lots could never fill without opening one.
 */
export function getTargetQty(draft: AccountDraft, order: Order): Lots {
  if (getPendingCancelReason(order) !== null) {
    return 0;
  }
  if (order.type !== 'Limit') {
    return order.type === 'Market' || order.isDue ? getOpenQty(order) : 0;
  }
  const openQty = (getPendingAmendment(order) ?? order).qty - order.filledQty;
  if (!order.reduceOnly) {
    return openQty;
  }
  const qtyAhead = listOpenOrders(draft, other => isAheadOf(other, order)).reduce(
    (total, other) => total + getHeldQty(other),
    0,
  );
  return Math.max(0, Math.min(openQty, getOppositePositionQty(draft, order) - qtyAhead));
}

/** True if Limit order `other`, before or after its amendment, fills before `order` does. */
function isAheadOf(other: Order, order: Order): boolean {
  const price = getTargetPrice(order);
  if (price === null || other.id === order.id || !isOnSameSide(other, order)) {
    return false;
  }
  return [other.price, getTargetPrice(other)].some(otherPrice =>
    otherPrice === price
      ? other.sequence < order.sequence
      : otherPrice !== null && getSideSign(order.side) * (otherPrice - price) > 0,
  );
}
