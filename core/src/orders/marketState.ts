import type { MarketSnapshot } from '../margin/valuation';
import type { Lots, Ticks } from '../units';
import { getBookPrice, getClosingSide } from './sides';

/** True unless the contract is unlisted, closed, or halted by operations or the exchange. */
export function isContractOpen(market: MarketSnapshot, symbol: string): boolean {
  return market.contracts.get(symbol)?.status === 'Open' && !market.quotes.get(symbol)?.isHalted;
}

/** True while the exchange takes new orders. */
export function isMarketOpen(market: MarketSnapshot, symbol: string): boolean {
  return isContractOpen(market, symbol) && market.quotes.get(symbol)?.isSessionOpen === true;
}

/** True while an order may be sent with no limit price: the market is open and its feed fresh. */
export function isMarketLive(market: MarketSnapshot, symbol: string): boolean {
  return isMarketOpen(market, symbol) && market.quotes.get(symbol)?.isFeedFresh === true;
}

/** Returns the book's price for closing a position of `netQty`, or null if it cannot be closed now. */
export function getClosingPrice(
  market: MarketSnapshot,
  symbol: string,
  netQty: Lots,
): Ticks | null {
  return netQty !== 0 && isMarketLive(market, symbol)
    ? getBookPrice(getClosingSide(netQty), market.quotes.get(symbol))
    : null;
}
