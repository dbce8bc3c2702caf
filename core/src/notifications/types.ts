import type { OrderEndReason, OrderOrigin, OrderType, Side } from '../orders';
import type { EpochMs, Lots, Ticks, Vnd } from '../units';

export type OrderReference = { orderId: string; orderType: OrderType; symbol: string; side: Side };

export type InboxEvent =
  | (OrderReference & { kind: 'OrderFilled'; qty: Lots; price: Ticks })
  | (OrderReference & { kind: 'OrderRejected' | 'OrderCancelled'; reason: OrderEndReason })
  | (OrderReference & { kind: 'OrderShrunk'; openQty: Lots })
  | (OrderReference & { kind: 'AmendRejected' | 'CancelRejected' })
  | (OrderReference & { kind: 'ForcedClose'; qty: Lots; origin: Exclude<OrderOrigin, 'Client'> })
  | { kind: 'PriceAlert'; symbol: string; price: Ticks }
  | { kind: 'MarginCall'; marginRatio: number; shortfallVnd: Vnd }
  | { kind: 'ExpiryWarning'; symbol: string; daysLeft: number; closeBy: EpochMs };

export type InboxNotice = InboxEvent & {
  /** True for the first margin call or forced close of an episode, until the gateway has sent its SMS. */
  isSmsPending: boolean;
};

/** `inbox/{id}`. */
export type InboxItem = InboxNotice & { id: string; userId: string; createdAt: EpochMs };
