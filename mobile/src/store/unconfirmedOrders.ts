import type { Lots, Order, Refusal, Side } from '@phusa/core';
import type { OrderCommand } from '../api/orders';
import { createRequiredContext } from '../utils/createRequiredContext';

export type SentOrder = {
  id: string;
  command: OrderCommand;
  symbol: string;
  side: Side;
  qty: Lots;
};

/** An order that was sent and whose outcome the user has not seen. */
export type UnconfirmedOrder = SentOrder & {
  /** How many requests have carried this id. They may differ, and at most one is accepted. */
  sendCount: number;
  placedOrder: Order | null;
  refusal: Refusal | null;
};

export type UnconfirmedOrderAction =
  | { type: 'sent'; id: string; order: Omit<SentOrder, 'id'> }
  | { type: 'placed'; id: string; order: Order }
  | { type: 'refused'; id: string; refusal: Refusal }
  | { type: 'dismissed'; id: string };

export type UnconfirmedOrders = {
  entries: UnconfirmedOrder[];
  /** Updates `entries` at once, and resolves when they are saved on the device. Never rejects. */
  dispatch: (action: UnconfirmedOrderAction) => Promise<void>;
};

export const [UnconfirmedOrdersContext, useUnconfirmedOrders] =
  createRequiredContext<UnconfirmedOrders>('UnconfirmedOrdersProvider');

export function isOutcomeUnknown({ placedOrder, refusal }: UnconfirmedOrder): boolean {
  return placedOrder === null && refusal === null;
}

export function reduceUnconfirmedOrders(
  entries: UnconfirmedOrder[],
  action: UnconfirmedOrderAction,
): UnconfirmedOrder[] {
  const otherEntries = entries.filter(({ id }) => id !== action.id);
  const entry = reduceEntry(
    entries.find(({ id }) => id === action.id),
    action,
  );
  return entry ? [...otherEntries, entry] : otherEntries;
}

function reduceEntry(
  entry: UnconfirmedOrder | undefined,
  action: UnconfirmedOrderAction,
): UnconfirmedOrder | undefined {
  switch (action.type) {
    case 'sent':
      return {
        ...action.order,
        id: action.id,
        sendCount: entry && !entry.refusal ? entry.sendCount + 1 : 1,
        placedOrder: entry?.placedOrder ?? null,
        refusal: null,
      };
    case 'placed':
      return entry && { ...entry, placedOrder: action.order };
    case 'refused':
      // A refused retry settles nothing: the earlier request may still reach the server.
      return entry?.sendCount === 1 ? { ...entry, refusal: action.refusal } : entry;
    case 'dismissed':
      return undefined;
  }
}
