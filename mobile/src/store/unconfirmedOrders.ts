import type { Lots, Order, Side } from '@phusa/core';
import { createRequiredContext } from '../utils/createRequiredContext';

/** An order whose command got no reply, so the server may or may not hold it. */
export type UnconfirmedOrder = {
  id: string;
  symbol: string;
  side: Side;
  qty: Lots;
  /** The server's order with this id, once it is known to exist. */
  placedOrder: Order | null;
};

export type UnconfirmedOrders = {
  entries: UnconfirmedOrder[];
  /** Does nothing if an entry has this id. */
  addEntry: (entry: UnconfirmedOrder) => void;
  /** Does nothing unless an entry has the id of `order`. */
  resolveEntry: (order: Order) => void;
  removeEntry: (id: string) => void;
};

export const [UnconfirmedOrdersContext, useUnconfirmedOrders] =
  createRequiredContext<UnconfirmedOrders>('UnconfirmedOrdersProvider');
