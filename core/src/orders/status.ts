import type { Order, OrderStatus } from './types';

export type OrderEvent = 'Accept' | 'PartFill' | 'Fill' | 'Cancel' | 'Reject';

/** A fill can overtake its acceptance, and an order that has filled a lot is never Rejected. */
const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderEvent, OrderStatus>>> = {
  Pending: {
    Accept: 'Working',
    PartFill: 'PartFilled',
    Fill: 'Filled',
    Cancel: 'Cancelled',
    Reject: 'Rejected',
  },
  Working: {
    Accept: 'Working',
    PartFill: 'PartFilled',
    Fill: 'Filled',
    Cancel: 'Cancelled',
    Reject: 'Rejected',
  },
  PartFilled: {
    Accept: 'PartFilled',
    PartFill: 'PartFilled',
    Fill: 'Filled',
    Cancel: 'Cancelled',
    Reject: 'Cancelled',
  },
  Filled: {},
  Cancelled: {},
  Rejected: {},
};

/** Throws if `event` cannot happen to an order in `status`. */
export function getNextStatus(status: OrderStatus, event: OrderEvent): OrderStatus {
  const nextStatus = TRANSITIONS[status][event];
  if (!nextStatus) {
    throw new Error(`Order event ${event} is invalid in status ${status}`);
  }
  return nextStatus;
}

export function isOpenOrder({ status }: Pick<Order, 'status'>): boolean {
  return TRANSITIONS[status].Cancel !== undefined;
}
