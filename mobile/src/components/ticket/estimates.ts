import {
  type Contract,
  getBookPrice,
  getEntryPrice,
  getRoundTripPnl,
  type Order,
  type Quote,
  type Ticks,
  type Vnd,
  wouldFillAtOnce,
} from '@phusa/core';

type Terms = Pick<Order, 'type' | 'side' | 'qty' | 'price' | 'trigger'>;

/** Returns the book's price for an order that fills at once, otherwise the order's own level. */
export function getExpectedFillPrice(terms: Terms, quote: Quote | undefined): Ticks | null {
  const bookPrice = wouldFillAtOnce(terms, quote) ? getBookPrice(terms.side, quote) : null;
  return bookPrice ?? getEntryPrice(terms, quote);
}

/** Returns the result, after both fees, of filling `entry` and then a leg at `trigger`. */
export function getLegPnl(
  entry: Terms,
  trigger: Ticks,
  contract: Contract,
  quote: Quote | undefined,
): Vnd | null {
  const price = getExpectedFillPrice(entry, quote);
  return price === null ? null : getRoundTripPnl({ ...entry, price }, trigger, contract);
}
