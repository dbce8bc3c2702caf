import type { Lots } from '../units';
import { type AccountDraft, saveOrder } from './draft';
import { getLegId, LEG_TYPES } from './legs';
import { getOppositeSide } from './sides';
import { isConditionalType } from './triggers';
import { LEG_NAMES, type Order, type OrderTerms, type Side } from './types';

type OrderOptions = Partial<Pick<Order, 'origin' | 'parentId' | 'isArmed'>>;

/** Adds an order and its attached legs to `draft`, without checking them. */
export function createOrder(
  draft: AccountDraft,
  id: string,
  terms: OrderTerms,
  { origin = 'Client', parentId = null, isArmed = true }: OrderOptions = {},
): Order {
  const { stopLoss, takeProfit, ...orderTerms } = terms;
  const order = saveOrder(draft, {
    ...orderTerms,
    id,
    userId: draft.account.userId,
    parentId,
    isArmed,
    origin,
    status: isArmed && isConditionalType(terms.type) ? 'Working' : 'Pending',
    filledQty: 0,
    avgFill: null,
    realisedPnlVnd: 0,
    feeVnd: 0,
    rejectReason: null,
    firedAt: null,
    isDue: false,
    rejectionCount: 0,
    tradingDay: null,
    pendingRequest: null,
    exchangeOrder: null,
    sequence: getNextSequence(draft),
    createdAt: draft.now,
    updatedAt: draft.now,
  });
  const legTriggers = { stopLoss, takeProfit };
  const exitTerms = getExitTerms(terms.symbol, getOppositeSide(terms.side), terms.qty);
  for (const legName of LEG_NAMES) {
    const trigger = legTriggers[legName];
    if (trigger !== null) {
      const legTerms = { ...exitTerms, type: LEG_TYPES[legName], trigger };
      createOrder(draft, getLegId(id, legName), legTerms, { parentId: id, isArmed: false });
    }
  }
  return order;
}

/** Every new order adds to the count of order writes, so no two get the same number. */
export function getNextSequence(draft: AccountDraft): number {
  return draft.account.orderWriteCount + draft.changedOrderIds.size;
}

/** Returns the terms of a reduce-only Market order. */
export function getExitTerms(symbol: string, side: Side, qty: Lots): OrderTerms {
  return {
    symbol,
    side,
    type: 'Market',
    qty,
    price: null,
    trigger: null,
    trailDistance: null,
    trailPeak: null,
    stopLoss: null,
    takeProfit: null,
    reduceOnly: true,
    timeInForce: 'GoodTillCancelled',
  };
}
