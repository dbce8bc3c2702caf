import type { Account, AccountValuation } from '../accounts';
import { isMarketLive, isMarketOpen } from '../orders/marketState';
import type { Quote } from '../quotes';
import type { RiskSettings } from '../settings/types';
import { type EpochMs, MINUTE_MS, type Ticks } from '../units';
import { getMarkPrice, type MarketSnapshot, valueAccount } from './valuation';

export type MarginStatus = {
  /** At the marks of `getBoundedMarkPrice`. */
  valuation: AccountValuation;
  isInMarginCall: boolean;
  isBelowLiquidation: boolean;
};

// A ratio that hovers at the warning level is one margin call, not one a second. A call ends
// early only when the ratio is above that level by this factor.
const RECOVERY_FACTOR = 1.1;
const MIN_MARGIN_CALL_MS = 15 * MINUTE_MS;

/** Returns the mark held between the bid and the ask, so that a stray print moves nothing. */
export function getBoundedMarkPrice(quote: Quote | undefined): Ticks | null {
  const markPrice = getMarkPrice(quote);
  if (!quote || markPrice === null) {
    return null;
  }
  return Math.min(Math.max(markPrice, quote.bid ?? -Infinity), quote.ask ?? Infinity);
}

/** Returns null, so that nothing is decided, if a position has no mark or a stale feed in an open market. */
export function getMarginStatus(
  account: Account,
  market: MarketSnapshot,
  { warningRatio, liquidationRatio }: RiskSettings,
  now: EpochMs,
): MarginStatus | null {
  for (const symbol in account.exposures) {
    if (account.exposures[symbol].netQty !== 0 && !hasReliableMark(market, symbol)) {
      return null;
    }
  }
  const valuation = valueAccount(account, market, getBoundedMarkPrice);
  const marginRatio = valuation.marginRatio ?? Infinity;
  const isRecentCall =
    account.marginCallSince !== null && now - account.marginCallSince < MIN_MARGIN_CALL_MS;
  return {
    valuation,
    isInMarginCall: marginRatio < warningRatio * (isRecentCall ? RECOVERY_FACTOR : 1),
    isBelowLiquidation: marginRatio < liquidationRatio,
  };
}

function hasReliableMark(market: MarketSnapshot, symbol: string): boolean {
  return (
    getMarkPrice(market.quotes.get(symbol)) !== null &&
    (isMarketLive(market, symbol) || !isMarketOpen(market, symbol))
  );
}
