import type { Account } from '../accounts';
import { Refusal } from '../api/refusal';
import type { User } from '../identity';
import { getOrderMargin } from '../margin/orderMargin';
import { getMarkPrice, type MarketSnapshot } from '../margin/valuation';
import { getExpiryState } from '../positions/expiry';
import { getClosableQty, getExposure, isExitOrder } from '../positions/exposure';
import type { Quote } from '../quotes';
import type { EpochMs, Ticks } from '../units';
import { LEG_TYPES } from './legs';
import { isContractOpen } from './marketState';
import { getOppositeSide, wouldFillAtOnce } from './sides';
import { getListedContract } from './terms';
import { isTriggerReached } from './triggers';
import { LEG_NAMES, MAX_OPEN_ORDERS, type Order, type OrderTerms } from './types';

/** `market` must hold the order's contract and every contract in `account.exposures`. */
export type OrderContext = {
  user: Pick<User, 'kycState'>;
  account: Account;
  market: MarketSnapshot;
  now: EpochMs;
};

/** Throws the `Refusal` of a new order, if it has one. */
export function assertCanPlace(terms: OrderTerms, context: OrderContext): void {
  assertTermsAllowed(terms, context);
  const legCount = LEG_NAMES.filter(legName => terms[legName] !== null).length;
  const isImmediateExit = terms.type === 'Market' && isExitOrder(terms, context.account);
  if (!isImmediateExit || legCount > 0) {
    assertOrderCapacity(context.account, 1 + legCount);
  }
  assertSufficientMargin(terms, context);
}

/** Throws the `Refusal` of amending `order` to `terms`. `context.account` must not count `order`. */
export function assertCanAmend(order: Order, terms: OrderTerms, context: OrderContext): void {
  assertTermsAllowed(terms, context);
  if (terms.qty > order.qty) {
    assertSufficientMargin(terms, context);
  }
}

export function isAmendable(order: Order): boolean {
  return (
    order.status === 'Working' &&
    order.type !== 'Market' &&
    order.firedAt === null &&
    order.pendingRequest === null
  );
}

export function assertAmendable(order: Order): void {
  if (!isAmendable(order)) {
    throw new Refusal(order.pendingRequest?.kind === 'Amend' ? 'AmendPending' : 'NotWorking');
  }
}

/** Returns the price that attached triggers are tested against. */
export function getEntryPrice(
  entry: Pick<Order, 'price' | 'trigger'>,
  quote: Quote | undefined,
): Ticks | null {
  return entry.price ?? entry.trigger ?? getMarkPrice(quote);
}

function assertTermsAllowed(terms: OrderTerms, context: OrderContext): void {
  const { user, account, market, now } = context;
  if (user.kycState !== 'Active' || account.isClosed) {
    throw new Refusal('NotActive');
  }
  assertMarketAccepts(terms, market);
  const quote = market.quotes.get(terms.symbol);
  assertTriggersNotReached(terms, quote);
  if (terms.reduceOnly) {
    assertWithinPosition(terms, account, quote);
  }
  const { isCloseOnly } = getExpiryState(getListedContract(market, terms.symbol), terms.side, now);
  if (isCloseOnly && !isExitOrder(terms, account)) {
    throw new Refusal('CloseOnly');
  }
}

function assertMarketAccepts({ symbol, type, trigger }: OrderTerms, market: MarketSnapshot): void {
  if (!isContractOpen(market, symbol)) {
    throw new Refusal('ContractNotOpen');
  }
  const quote = market.quotes.get(symbol);
  const needsOpenSession =
    type === 'Market' || (type === 'Limit' && !getListedContract(market, symbol).allowsQueueing);
  if (needsOpenSession && quote?.isSessionOpen === false) {
    throw new Refusal('SessionClosed');
  }
  const hasNoPriceToTrail = type === 'TrailingStop' && trigger === null;
  if ((type === 'Market' && !quote?.isFeedFresh) || hasNoPriceToTrail) {
    throw new Refusal('StalePrices');
  }
}

function assertTriggersNotReached(terms: OrderTerms, quote: Quote | undefined): void {
  if (isTriggerReached(terms, getMarkPrice(quote))) {
    throw new Refusal('WrongSide', { field: 'trigger' });
  }
  const side = getOppositeSide(terms.side);
  for (const legName of LEG_NAMES) {
    const leg = { type: LEG_TYPES[legName], side, trigger: terms[legName] };
    if (isTriggerReached(leg, getEntryPrice(terms, quote))) {
      throw new Refusal('WrongSide', { field: legName });
    }
  }
}

function assertWithinPosition(terms: OrderTerms, account: Account, quote: Quote | undefined): void {
  const exposure = getExposure(account, terms.symbol);
  const wouldRest = terms.type === 'Limit' && !wouldFillAtOnce(terms, quote);
  const exitQty = terms.qty + (wouldRest ? exposure.restingExitQty : 0);
  if (exitQty > getClosableQty(exposure, terms.side)) {
    throw new Refusal('ExceedsPosition');
  }
}

function assertOrderCapacity(account: Account, newOrderCount: number): void {
  if (account.openOrderCount + newOrderCount > MAX_OPEN_ORDERS) {
    throw new Refusal('TooManyOpenOrders', { limit: MAX_OPEN_ORDERS });
  }
}

function assertSufficientMargin(terms: OrderTerms, { account, market }: OrderContext): void {
  const { shortfallVnd } = getOrderMargin(terms, account, market);
  if (shortfallVnd > 0) {
    throw new Refusal('InsufficientMargin', { shortfallVnd });
  }
}
