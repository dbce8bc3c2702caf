import type { Account, LedgerEntry } from '../accounts';
import {
  getMarkPrice,
  getUnrealisedPnl,
  type MarketSnapshot,
  valueAccount,
} from '../margin/valuation';
import type { InboxEvent, InboxNotice } from '../notifications/types';
import { addOpenQty, getExposure } from '../positions/exposure';
import type { Position } from '../positions/types';
import { roundVnd } from '../prices';
import type { EpochMs } from '../units';
import type { ExchangeMessage } from './exchangeMessages';
import { getHeldQty } from './quantities';
import { isOpenOrder } from './status';
import { getListedContract } from './terms';
import type { Fill, Order } from './types';

/**
 * One account while a decision is being made. Rules change the draft in place,
 * but never the account and orders that it was created from.
 */
export type AccountDraft = {
  account: Account;
  /** A command needs only the orders that it names. The gateway's rules need every open order. */
  readonly orders: Map<string, Order>;
  readonly market: MarketSnapshot;
  readonly now: EpochMs;
  readonly changedOrderIds: Set<string>;
  readonly fills: Fill[];
  readonly ledgerEntries: LedgerEntry[];
  readonly notices: InboxNotice[];
  readonly messages: ExchangeMessage[];
};

/** What a decision stores in one commit, and the `messages` that it sends afterwards. */
export type AccountChanges = Pick<
  AccountDraft,
  'account' | 'now' | 'fills' | 'ledgerEntries' | 'notices' | 'messages'
> & {
  orders: Order[];
  /** A `netQty` of zero means that the position is gone. */
  positions: Position[];
};

const RECENT_ORDER_ID_COUNT = 12;

export function createDraft(
  account: Account,
  orders: Order[],
  market: MarketSnapshot,
  now: EpochMs,
): AccountDraft {
  return {
    account,
    orders: new Map(orders.map(order => [order.id, order])),
    market,
    now,
    changedOrderIds: new Set(),
    fills: [],
    ledgerEntries: [],
    notices: [],
    messages: [],
  };
}

export function getOrder(draft: AccountDraft, orderId: string): Order {
  const order = draft.orders.get(orderId);
  if (!order) {
    throw new Error(`draft.orders has no entry for orderId ${orderId}`);
  }
  return order;
}

export function findOpenOrder(draft: AccountDraft, orderId: string | null): Order | undefined {
  const order = orderId === null ? undefined : draft.orders.get(orderId);
  return order && isOpenOrder(order) ? order : undefined;
}

/** Returns the open orders that satisfy `predicate`, oldest first. */
export function listOpenOrders(
  draft: AccountDraft,
  predicate: (order: Order) => boolean = () => true,
): Order[] {
  return [...draft.orders.values()]
    .filter(order => isOpenOrder(order) && predicate(order))
    .sort((first, second) => first.sequence - second.sequence);
}

/** Like a loop over `listOpenOrders`, except that each order is tested and passed as earlier visits left it. */
export function visitOpenOrders(
  draft: AccountDraft,
  predicate: (order: Order) => boolean,
  visit: (order: Order) => void,
): void {
  for (const { id } of listOpenOrders(draft, predicate)) {
    const order = findOpenOrder(draft, id);
    if (order && predicate(order)) {
      visit(order);
    }
  }
}

/** Adds or replaces `order`, keeping the account's open lots and order count in step. */
export function saveOrder(draft: AccountDraft, order: Order): Order {
  const previous = findOpenOrder(draft, order.id);
  const addedQty = getHeldQty(order) - (previous ? getHeldQty(previous) : 0);
  const addedOrderCount = (isOpenOrder(order) ? 1 : 0) - (previous ? 1 : 0);
  draft.account = {
    ...addOpenQty(draft.account, order, addedQty),
    openOrderCount: draft.account.openOrderCount + addedOrderCount,
  };
  draft.orders.set(order.id, order);
  draft.changedOrderIds.add(order.id);
  return order;
}

export function updateOrder(draft: AccountDraft, orderId: string, changes: Partial<Order>): Order {
  return saveOrder(draft, { ...getOrder(draft, orderId), ...changes, updatedAt: draft.now });
}

export function addNotice(
  draft: AccountDraft,
  event: InboxEvent,
  { isSmsPending } = { isSmsPending: false },
): void {
  draft.notices.push({ ...event, isSmsPending });
}

export function collectChanges(draft: AccountDraft): AccountChanges {
  const { account, market, now, fills, ledgerEntries, notices, messages } = draft;
  const orderIds = [...draft.changedOrderIds];
  const filledSymbols = new Set(fills.map(fill => fill.symbol));
  return {
    account: {
      ...account,
      ...valueAccount(account, market),
      orderWriteCount: account.orderWriteCount + orderIds.length,
      recentOrderIds: [...account.recentOrderIds, ...orderIds].slice(-RECENT_ORDER_ID_COUNT),
    },
    orders: orderIds.map(orderId => getOrder(draft, orderId)),
    positions: [...filledSymbols].map(symbol => getPosition(draft, symbol)),
    now,
    fills,
    ledgerEntries,
    notices,
    messages,
  };
}

/** Returns the ids of the orders written since `orderWriteCount`, or null if `account` no longer lists them all. */
export function listOrderIdsWrittenSince(
  account: Account,
  orderWriteCount: number,
): string[] | null {
  const firstIndex = account.recentOrderIds.length - (account.orderWriteCount - orderWriteCount);
  return firstIndex < 0 ? null : [...new Set(account.recentOrderIds.slice(firstIndex))];
}

function getPosition({ account, market, now }: AccountDraft, symbol: string): Position {
  const exposure = getExposure(account, symbol);
  const { netQty, avgPrice } = exposure;
  const markPrice = getMarkPrice(market.quotes.get(symbol)) ?? avgPrice;
  const unrealisedPnl = getUnrealisedPnl(exposure, markPrice, getListedContract(market, symbol));
  return {
    userId: account.userId,
    symbol,
    netQty,
    avgPrice,
    unrealisedPnlVnd: roundVnd(unrealisedPnl),
    updatedAt: now,
  };
}
