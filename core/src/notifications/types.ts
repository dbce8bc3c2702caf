import type { OrderEndReason, OrderOrigin, Side } from '../orders';
import type { EpochMs, Lots, Ticks, Vnd } from '../units';

type OrderReference = { orderId: string; symbol: string; side: Side };

export type InboxEvent =
  | (OrderReference & { kind: 'OrderFilled'; qty: Lots; price: Ticks })
  | (OrderReference & { kind: 'OrderRejected' | 'OrderCancelled'; reason: OrderEndReason })
  | (OrderReference & { kind: 'OrderShrunk'; openQty: Lots })
  | (OrderReference & { kind: 'AmendRejected' | 'CancelRejected' })
  | (OrderReference & { kind: 'ForcedClose'; qty: Lots; origin: Exclude<OrderOrigin, 'Client'> })
  | { kind: 'PriceAlert'; symbol: string; price: Ticks }
  | { kind: 'MarginCall'; marginRatio: number; shortfallVnd: Vnd }
  | { kind: 'ExpiryWarning'; symbol: string; daysLeft: number; closeBy: EpochMs };

/** `inbox/{id}`. */
export type InboxItem = InboxEvent & {
  id: string;
  userId: string;
  createdAt: EpochMs;
  /** True for a margin call or forced close until the gateway has sent its SMS. */
  isSmsPending: boolean;
};
