import { type AccountDraft, findOpenOrder, listOpenOrders, visitOpenOrders } from '../draft';
import { applyOrderEvent } from '../lifecycle';
import { isMarketLive, isMarketOpen } from '../marketState';
import { isOnSameSide, wouldFillAtOnce } from '../sides';
import type { Order } from '../types';
import { claimCancel, claimNewOrder, claimReplace } from './claims';
import { type ClaimedOrder, isAwaitingExchange, isClaimed } from './exchangeOrder';
import { supersedeRestingExits } from './exits';
import { getTargetPrice, getTargetQty } from './targets';

/**
 * Claims the messages that bring the exchange in line with the account's orders.
 * Lots are withdrawn first. An order that has to wait is sent by a later call.
 */
export function routeOrders(draft: AccountDraft, createExchangeOrderId: () => string): void {
  const isSendable = (order: Order): boolean => hasTermsToSend(draft, order);

  visitOpenOrders(draft, isSendable, order => {
    const price = getTargetPrice(order);
    const quote = draft.market.quotes.get(order.symbol);
    if (price === null || wouldFillAtOnce({ ...order, price }, quote)) {
      supersedeRestingExits(draft, order, getTargetQty(draft, order));
    }
  });
  for (const order of listOpenOrders(draft)) {
    if (isClaimed(order)) {
      withdrawExcessLots(draft, order);
    } else if (isHeldByGateway(draft, order)) {
      applyOrderEvent(draft, order.id, 'Accept');
    }
  }
  visitOpenOrders(draft, isSendable, order => {
    if (!mustWait(draft, order)) {
      sendTerms(draft, order, createExchangeOrderId);
    }
  });
}

/** True if `order` has lots or an amendment that the exchange lacks and can be sent. */
function hasTermsToSend(draft: AccountDraft, order: Order): boolean {
  if (isAwaitingExchange(order) || !isMarketOpen(draft.market, order.symbol)) {
    return false;
  }
  const liveQty = isClaimed(order) && !order.pendingRequest ? getLiveQty(order) : 0;
  return getTargetQty(draft, order) > liveQty;
}

/** True for a new Limit order that is Working although none of its lots is sent: see `getTargetQty`. */
function isHeldByGateway(draft: AccountDraft, order: Order): boolean {
  return (
    order.type === 'Limit' &&
    order.status === 'Pending' &&
    isMarketOpen(draft.market, order.symbol) &&
    getTargetQty(draft, order) === 0
  );
}

/**
 * A closed market takes cancels only. An order that must change there is withdrawn whole and
 * sent again at the open, so that it cannot fill on its old terms.
 */
function withdrawExcessLots(draft: AccountDraft, order: ClaimedOrder): void {
  const { price } = order.exchangeOrder;
  if (price === null || isAwaitingExchange(order)) {
    return;
  }
  const targetQty = getTargetQty(draft, order);
  const hasExcessLots = targetQty < getLiveQty(order);
  const mustChange = hasExcessLots || order.pendingRequest !== null;
  if (targetQty === 0 || (mustChange && !isMarketOpen(draft.market, order.symbol))) {
    claimCancel(draft, order);
  } else if (hasExcessLots && order.pendingRequest === null) {
    claimReplace(draft, order, targetQty, price);
  }
}

/**
 * Where a reduce-only order is involved, one side of a contract sends one message at a time,
 * so each is sized on a position that is known. A fired leg also waits for its entry's cancel.
 */
function mustWait(draft: AccountDraft, order: Order): boolean {
  if (findOpenOrder(draft, order.parentId)) {
    return true;
  }
  const claimedOrders = listOpenOrders(
    draft,
    other => isClaimed(other) && isOnSameSide(other, order),
  );
  const involvesExit = order.reduceOnly || claimedOrders.some(other => other.reduceOnly);
  const isUnsettled = (other: Order): boolean =>
    isAwaitingExchange(other) || isFillExpected(draft, other);
  return involvesExit && claimedOrders.some(isUnsettled);
}

/** Prices can arrive before reports: a resting order that a fresh book crosses has a fill on its way. */
function isFillExpected({ market }: AccountDraft, order: Order): boolean {
  return (
    isMarketLive(market, order.symbol) && wouldFillAtOnce(order, market.quotes.get(order.symbol))
  );
}

function sendTerms(draft: AccountDraft, order: Order, createExchangeOrderId: () => string): void {
  const qty = getTargetQty(draft, order);
  const price = getTargetPrice(order);
  if (!isClaimed(order)) {
    claimNewOrder(draft, order, qty, createExchangeOrderId());
  } else if (price !== null) {
    claimReplace(draft, order, qty, price);
  }
}

function getLiveQty({ exchangeOrder }: ClaimedOrder): number {
  return exchangeOrder.qty - exchangeOrder.bookedQty;
}
