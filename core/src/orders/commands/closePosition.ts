import { Refusal } from '../../api/refusal';
import { getExposure } from '../../positions/exposure';
import type { ClosePositionRequest } from '../callables';
import { splitOrderQty } from '../quantities';
import { getClosingSide } from '../sides';
import { assertValidQty } from '../terms';
import { MAX_OPEN_ORDERS, MAX_ORDER_QTY, type Order } from '../types';
import { placeCheckedOrder } from './place';
import type { OrderCommand } from './types';

/** `index` counts the orders of one `closePosition` request from zero. */
export function getCloseOrderId(requestId: string, index: number): string {
  return `${requestId}.close${index + 1}`;
}

/** Repeating `id` returns the orders that it placed. */
export function createCloseCommand({
  id,
  symbol,
  qty,
  price,
}: ClosePositionRequest): OrderCommand<Order[]> {
  assertValidQty(qty, MAX_OPEN_ORDERS * MAX_ORDER_QTY);
  const parts = splitOrderQty(qty).map((partQty, index) => ({
    id: getCloseOrderId(id, index),
    qty: partQty,
  }));
  return {
    orderIds: parts.map(part => part.id),
    symbols: [symbol],
    apply(draft, user) {
      const placedOrders = parts.flatMap(part => draft.orders.get(part.id) ?? []);
      if (placedOrders.length > 0) {
        return placedOrders;
      }
      const { netQty } = getExposure(draft.account, symbol);
      if (qty > Math.abs(netQty)) {
        throw new Refusal('ExceedsPosition');
      }
      const side = getClosingSide(netQty);
      const type = typeof price === 'number' ? 'Limit' : 'Market';
      return parts.map(part =>
        placeCheckedOrder(draft, user, { ...part, symbol, side, type, price, reduceOnly: true }),
      );
    },
  };
}
