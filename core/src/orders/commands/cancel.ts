import { Refusal } from '../../api/refusal';
import { type AccountDraft, getOrder, listOpenOrders } from '../draft';
import { listLegIds } from '../legs';
import { listOpenLegs, requestCancel } from '../lifecycle';
import type { Order } from '../types';
import type { OrderCommand } from './types';

/** Cancelling an order that is already Cancelled or Rejected returns it unchanged. */
export function createCancelCommand(orderId: string): OrderCommand<Order> {
  return {
    orderIds: [orderId, ...listLegIds(orderId)],
    symbols: [],
    apply(draft) {
      const order = draft.orders.get(orderId);
      if (!order) {
        throw new Refusal('NotFound');
      }
      if (order.status === 'Filled') {
        throw new Refusal('AlreadyFilled');
      }
      if (order.origin !== 'Client') {
        throw new Refusal('Forbidden');
      }
      cancelForClient(draft, order);
      return getOrder(draft, orderId);
    },
  };
}

/** The draft must hold every open order. */
export function createCancelAllCommand(): OrderCommand<{ orderCount: number }> {
  return {
    orderIds: [],
    symbols: [],
    apply(draft) {
      const orders = listOpenOrders(draft, order => order.origin === 'Client');
      orders.forEach(order => cancelForClient(draft, order));
      return { orderCount: orders.length };
    },
  };
}

/** The unarmed legs of a claimed entry stay, because the entry may still fill. */
function cancelForClient(draft: AccountDraft, order: Order): void {
  const unarmedLegs = order.exchangeOrder
    ? []
    : listOpenLegs(draft, order.id).filter(leg => !leg.isArmed);
  for (const { id } of [...unarmedLegs, order]) {
    requestCancel(draft, id, 'ClientRequest');
  }
}
