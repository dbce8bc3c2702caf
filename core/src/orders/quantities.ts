import type { Lots } from '../units';
import { isOpenOrder } from './status';
import { MAX_ORDER_QTY, type Order } from './types';

/** Returns the lots still to fill: none for an ended order, or for a leg that is not armed. */
export function getOpenQty(order: Order): Lots {
  return isOpenOrder(order) && order.isArmed ? order.qty - order.filledQty : 0;
}

/** Returns the most lots that can still fill, whichever way an unanswered amendment ends. */
export function getHeldQty(order: Order): Lots {
  const { pendingRequest, exchangeOrder } = order;
  const sentRequest = exchangeOrder?.request;
  const amendedQty = Math.max(
    pendingRequest?.kind === 'Amend' ? pendingRequest.amendment.qty : 0,
    sentRequest?.kind === 'Replace' ? (sentRequest.amendment?.qty ?? 0) : 0,
  );
  return Math.max(getOpenQty(order), amendedQty - order.filledQty);
}

export function sumOpenQty(orders: Order[]): Lots {
  return orders.reduce((total, order) => total + getOpenQty(order), 0);
}

/** Splits `qty` into order quantities of at most `MAX_ORDER_QTY`. */
export function splitOrderQty(qty: Lots): Lots[] {
  return Array.from({ length: Math.ceil(qty / MAX_ORDER_QTY) }, (_, index) =>
    Math.min(MAX_ORDER_QTY, qty - index * MAX_ORDER_QTY),
  );
}
