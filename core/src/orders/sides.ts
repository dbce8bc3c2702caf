import type { Quote } from '../quotes';
import type { Lots, Ticks } from '../units';
import type { Order, Side } from './types';

export function getSideSign(side: Side): 1 | -1 {
  return side === 'Buy' ? 1 : -1;
}

export function getOppositeSide(side: Side): Side {
  return side === 'Buy' ? 'Sell' : 'Buy';
}

export type MarketSide = Pick<Order, 'symbol' | 'side'>;

export function isOnSameSide(first: MarketSide, second: MarketSide): boolean {
  return first.symbol === second.symbol && first.side === second.side;
}

/** Returns the side that opened a position of `netQty`, which must not be zero. */
export function getOpeningSide(netQty: Lots): Side {
  return netQty > 0 ? 'Buy' : 'Sell';
}

/** Returns the side that closes a position of `netQty`, which must not be zero. */
export function getClosingSide(netQty: Lots): Side {
  return getOppositeSide(getOpeningSide(netQty));
}

/** Returns the price at which an arriving order of `side` trades: the ask for a Buy, the bid for a Sell. */
export function getBookPrice(side: Side, quote: Quote | undefined): Ticks | null {
  return (side === 'Buy' ? quote?.ask : quote?.bid) ?? null;
}

/** True for a Market order, and for a Limit order that crosses the book of an open session. */
export function wouldFillAtOnce(
  { type, side, price }: Pick<Order, 'type' | 'side' | 'price'>,
  quote: Quote | undefined,
): boolean {
  if (price === null) {
    return type === 'Market';
  }
  const bookPrice = quote?.isSessionOpen ? getBookPrice(side, quote) : null;
  return bookPrice !== null && getSideSign(side) * (price - bookPrice) >= 0;
}
