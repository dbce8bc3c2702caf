import { type AccountDraft, getOrder, updateOrder } from '../draft';
import type { ExchangeOrderKey, FillReport } from '../exchangeMessages';
import { isOpenOrder } from '../status';
import type { ExchangeOrder, Order } from '../types';

export type ClaimedOrder = Order & { exchangeOrder: ExchangeOrder };

/** A `clientOrderId` is an `ExchangeOrder.id` of this length, followed by the message's number. */
export const EXCHANGE_ORDER_ID_LENGTH = 24;

export function isClaimed(order: Order): order is ClaimedOrder {
  return order.exchangeOrder !== null;
}

/** True while the exchange owes an answer or a fill report. An order that rests is not awaiting. */
export function isAwaitingExchange({ exchangeOrder }: Order): boolean {
  return (
    exchangeOrder !== null &&
    (exchangeOrder.price === null ||
      !exchangeOrder.isAccepted ||
      exchangeOrder.request !== null ||
      exchangeOrder.reportedQty > exchangeOrder.bookedQty)
  );
}

/** True for a Market order or a fired order from the time it is due until its last report. */
export function isGoingToMarket(order: Order): boolean {
  return (
    isOpenOrder(order) &&
    (order.type === 'Market' || order.isDue || order.exchangeOrder?.price === null)
  );
}

export function getExchangeOrderKey(order: Order, clientOrderId: string): ExchangeOrderKey {
  return { clientOrderId, accountId: order.userId, symbol: order.symbol, side: order.side };
}

/** Returns the status requests that show what became of `order` and of its unanswered request. */
export function listStatusRequests(order: ClaimedOrder): ExchangeOrderKey[] {
  const { clientOrderId, request } = order.exchangeOrder;
  const clientOrderIds = request ? [request.clientOrderId, clientOrderId] : [clientOrderId];
  return clientOrderIds.map(id => getExchangeOrderKey(order, id));
}

/** True if `key` names any message of the current claim on `order`. */
export function isClaimedAs(order: Order, key: ExchangeOrderKey): order is ClaimedOrder {
  return (
    isClaimed(order) &&
    key.clientOrderId.startsWith(order.exchangeOrder.id) &&
    key.symbol === order.symbol &&
    key.side === order.side
  );
}

export function getMessageNumber(clientOrderId: string): number {
  return Number(clientOrderId.slice(EXCHANGE_ORDER_ID_LENGTH));
}

/** Exchanges reuse execution ids, so the order and the trade date are part of the key. */
export function getFillId({ clientOrderId, execution }: FillReport): string {
  const exchangeOrderId = clientOrderId.slice(0, EXCHANGE_ORDER_ID_LENGTH);
  return encodeURIComponent(
    [exchangeOrderId, execution.tradeDate, execution.executionId].join('_'),
  );
}

export function getClaimedOrder(draft: AccountDraft, orderId: string): ClaimedOrder {
  const order = getOrder(draft, orderId);
  if (!isClaimed(order)) {
    throw new Error(`Order ${orderId} has no exchangeOrder`);
  }
  return order;
}

export function updateExchangeOrder(
  draft: AccountDraft,
  orderId: string,
  changes: Partial<ExchangeOrder>,
): void {
  const { exchangeOrder } = getClaimedOrder(draft, orderId);
  updateOrder(draft, orderId, { exchangeOrder: { ...exchangeOrder, ...changes } });
}
