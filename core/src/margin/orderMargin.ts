import type { Account } from '../accounts';
import { getBookPrice, getSideSign, wouldFillAtOnce } from '../orders/sides';
import { getListedContract } from '../orders/terms';
import { MAX_ORDER_QTY, type Order } from '../orders/types';
import { addOpenQty, getClosableQty, getExposure, isExitOrder } from '../positions/exposure';
import { roundVnd } from '../prices';
import type { Quote } from '../quotes';
import type { Lots, Ticks, Vnd } from '../units';
import { getMarkPrice, type MarketSnapshot, valueAccount } from './valuation';

export type MarginTerms = Pick<Order, 'symbol' | 'side' | 'type' | 'qty' | 'price' | 'reduceOnly'>;

export type OrderMargin = {
  /** True if the order can only close lots, so that margin never blocks it. */
  isExit: boolean;
  /** The used margin that the order adds. Lots that close a position add none. */
  requiredMarginVnd: Vnd;
  feeVnd: Vnd;
  /** The loss between the book's price and the mark, if the order would fill at once. */
  spreadLossVnd: Vnd;
  freeMarginBeforeVnd: Vnd;
  /** Free margin with the order working, less `feeVnd` and `spreadLossVnd`. */
  freeMarginAfterVnd: Vnd;
  /** The deposit that the order needs to pass the margin check. Zero if it passes. */
  shortfallVnd: Vnd;
};

/** Works out the margin check of a new order. */
export function getOrderMargin(
  terms: MarginTerms,
  account: Account,
  market: MarketSnapshot,
): OrderMargin {
  const { symbol, qty } = terms;
  const contract = getListedContract(market, symbol);
  const isExit = isExitOrder(terms, account);
  const feeVnd = qty * contract.feePerLotVnd;
  const spreadLossTicks = getSpreadLossTicks(terms, market.quotes.get(symbol));
  const spreadLossVnd = roundVnd(qty * spreadLossTicks * contract.tickValueVnd);
  const valuationBefore = valueAccount(account, market);
  const valuationAfter = valueAccount(addOpenQty(account, terms, qty), market);
  const freeMarginAfterVnd = valuationAfter.freeMarginVnd - feeVnd - spreadLossVnd;
  return {
    isExit,
    requiredMarginVnd: valuationAfter.usedMarginVnd - valuationBefore.usedMarginVnd,
    feeVnd,
    spreadLossVnd,
    freeMarginBeforeVnd: valuationBefore.freeMarginVnd,
    freeMarginAfterVnd,
    shortfallVnd: isExit ? 0 : Math.max(0, -freeMarginAfterVnd),
  };
}

/** Returns the most lots, from 0 to `MAX_ORDER_QTY`, that margin allows, or the position if reduce-only. */
export function getMaxOrderQty(
  terms: Omit<MarginTerms, 'qty'>,
  account: Account,
  market: MarketSnapshot,
): Lots {
  if (terms.reduceOnly) {
    return Math.min(MAX_ORDER_QTY, getClosableQty(getExposure(account, terms.symbol), terms.side));
  }
  // The shortfall never falls as the quantity rises, so a binary search applies.
  let allowedQty = 0;
  let refusedQty = MAX_ORDER_QTY + 1;
  while (refusedQty - allowedQty > 1) {
    const qty = Math.floor((allowedQty + refusedQty) / 2);
    if (getOrderMargin({ ...terms, qty }, account, market).shortfallVnd === 0) {
      allowedQty = qty;
    } else {
      refusedQty = qty;
    }
  }
  return allowedQty;
}

function getSpreadLossTicks(terms: MarginTerms, quote: Quote | undefined): Ticks {
  const bookPrice = getBookPrice(terms.side, quote);
  const markPrice = getMarkPrice(quote);
  if (bookPrice === null || markPrice === null || !wouldFillAtOnce(terms, quote)) {
    return 0;
  }
  return Math.max(0, getSideSign(terms.side) * (bookPrice - markPrice));
}
