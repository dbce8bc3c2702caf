import type { OrderReference } from '../notifications/types';
import type { Lots } from '../units';
import { type AccountDraft, addNotice, findOpenOrder, getOrder, updateOrder } from './draft';
import { getLegId } from './legs';
import { getOpenQty } from './quantities';
import { getNextStatus, type OrderEvent } from './status';
import { type Amendment, LEG_NAMES, type Order, type OrderEndReason } from './types';

const REJECTION_REASONS: OrderEndReason[] = ['ExchangeRejected', 'ExchangeUnavailable'];

/** The only way to change an order's status. */
export function applyOrderEvent(
  draft: AccountDraft,
  orderId: string,
  event: OrderEvent,
  changes: Partial<Order> = {},
): Order {
  const status = getNextStatus(getOrder(draft, orderId).status, event);
  return updateOrder(draft, orderId, { ...changes, status });
}

export function getOrderReference({ id, type, symbol, side }: Order): OrderReference {
  return { orderId: id, orderType: type, symbol, side };
}

export function listOpenLegs(draft: AccountDraft, parentId: string): Order[] {
  return LEG_NAMES.flatMap(legName => findOpenOrder(draft, getLegId(parentId, legName)) ?? []);
}

/** Ends an order whose lots have all filled. */
export function completeOrder(draft: AccountDraft, orderId: string): void {
  finishOrder(draft, orderId, 'Fill', null);
}

/** Ends an order that has no lot live at the exchange, and tells the client unless they asked for it. */
export function endOrder(draft: AccountDraft, orderId: string, reason: OrderEndReason): void {
  const event = REJECTION_REASONS.includes(reason) ? 'Reject' : 'Cancel';
  const order = finishOrder(draft, orderId, event, reason);
  if (reason !== 'ClientRequest') {
    const kind = order.status === 'Rejected' ? 'OrderRejected' : 'OrderCancelled';
    addNotice(draft, { ...getOrderReference(order), kind, reason });
  }
}

/**
 * Cancels an unclaimed order at once. A claimed one keeps its margin until the exchange answers.
 * The server's reason replaces the client's, because only the server's cancel is retried after a rejection.
 */
export function requestCancel(draft: AccountDraft, orderId: string, reason: OrderEndReason): void {
  const order = findOpenOrder(draft, orderId);
  if (!order) {
    return;
  }
  const pendingReason = getPendingCancelReason(order);
  if (!order.exchangeOrder) {
    endOrder(draft, orderId, reason);
  } else if (pendingReason === null || pendingReason === 'ClientRequest') {
    updateOrder(draft, orderId, { pendingRequest: { kind: 'Cancel', reason } });
  }
}

export function getPendingCancelReason({ pendingRequest }: Order): OrderEndReason | null {
  return pendingRequest?.kind === 'Cancel' ? pendingRequest.reason : null;
}

export function getPendingAmendment({ pendingRequest }: Order): Amendment | null {
  return pendingRequest?.kind === 'Amend' ? pendingRequest.amendment : null;
}

/** Lowers the lots still to fill to at most `maxOpenQty`. With none left it cancels for `reason`. */
export function shrinkOrder(
  draft: AccountDraft,
  orderId: string,
  maxOpenQty: Lots,
  reason: OrderEndReason,
): void {
  const order = getOrder(draft, orderId);
  if (maxOpenQty <= 0) {
    requestCancel(draft, orderId, reason);
  } else if (maxOpenQty < getOpenQty(order)) {
    updateOrder(draft, orderId, { qty: order.filledQty + maxOpenQty });
    addNotice(draft, { ...getOrderReference(order), kind: 'OrderShrunk', openQty: maxOpenQty });
  }
}

export function applyAmendment(draft: AccountDraft, orderId: string, amendment: Amendment): void {
  const { qty, price, trigger, trailDistance } = amendment;
  const order = getOrder(draft, orderId);
  const pendingRequest = getPendingAmendment(order) ? null : order.pendingRequest;
  updateOrder(draft, orderId, {
    qty: Math.max(qty, order.filledQty),
    price,
    trigger,
    trailDistance,
    pendingRequest,
  });
  for (const legName of LEG_NAMES) {
    const leg = findOpenOrder(draft, getLegId(orderId, legName));
    if (leg) {
      updateOrder(draft, leg.id, { trigger: amendment[legName], qty: leg.isArmed ? leg.qty : qty });
    }
  }
}

/** Drops the client's pending amend or cancel request and tells them. */
export function rejectPendingRequest(draft: AccountDraft, orderId: string): void {
  const order = getOrder(draft, orderId);
  const kind = getPendingAmendment(order) ? 'AmendRejected' : 'CancelRejected';
  updateOrder(draft, orderId, { pendingRequest: null });
  addNotice(draft, { ...getOrderReference(order), kind });
}

function finishOrder(
  draft: AccountDraft,
  orderId: string,
  event: OrderEvent,
  rejectReason: OrderEndReason | null,
): Order {
  const changes = { rejectReason, isDue: false, pendingRequest: null, exchangeOrder: null };
  const order = applyOrderEvent(draft, orderId, event, changes);
  for (const leg of listOpenLegs(draft, orderId)) {
    if (!leg.isArmed) {
      endOrder(draft, leg.id, leg.status === 'Pending' ? 'EntryEnded' : 'PositionClosed');
    }
  }
  return order;
}
