import type { Account, AccountValuation } from '../accounts';
import { getListedContract } from '../orders/terms';
import { getExposure } from '../positions/exposure';
import { roundVnd } from '../prices';
import type { Ticks, Vnd } from '../units';
import { getMarkPrice, type MarketSnapshot, valueAccount } from './valuation';

type MarginFigures = Pick<AccountValuation, 'equityVnd' | 'maintenanceMarginVnd'>;

/** Returns the deposit that lifts the margin ratio to `ratio`. Zero if it is there already. */
export function getMarginShortfall(valuation: MarginFigures, ratio: number): Vnd {
  return Math.max(0, -getExcessEquity(valuation, ratio));
}

/**
 * Returns the first price of `symbol` at which the margin ratio is below `ratio`,
 * other prices unchanged. Null when flat, or if the contract cannot trade at that price.
 */
export function getMarginCallPrice(
  account: Pick<Account, 'balanceVnd' | 'exposures'>,
  symbol: string,
  market: MarketSnapshot,
  ratio: number,
): Ticks | null {
  const { netQty, avgPrice } = getExposure(account, symbol);
  if (netQty === 0) {
    return null;
  }
  const contract = getListedContract(market, symbol);
  const markPrice = getMarkPrice(market.quotes.get(symbol)) ?? avgPrice;
  const excessEquityVnd = getExcessEquity(valueAccount(account, market), ratio);
  const priceAtRatio = markPrice - excessEquityVnd / (netQty * contract.tickValueVnd);
  const price = netQty > 0 ? Math.ceil(priceAtRatio) - 1 : Math.floor(priceAtRatio) + 1;
  return price > 0 || contract.allowsNegativePrices ? price : null;
}

function getExcessEquity({ equityVnd, maintenanceMarginVnd }: MarginFigures, ratio: number): Vnd {
  return equityVnd - roundVnd(maintenanceMarginVnd * ratio);
}
