import type { Account } from '../accounts';
import type { ForcedClose } from '../orders/execution/forcedClose';
import { getClosingPrice } from '../orders/marketState';
import { getListedContract } from '../orders/terms';
import { getMarginShortfall } from './marginCall';
import { getBoundedMarkPrice } from './marginStatus';
import { type MarketSnapshot, valueAccount } from './valuation';

/**
 * Returns the fewest lots that restore `targetRatio` at the book's price after fees, taking the
 * largest margin per lot first among live markets. If no number does, it returns all of those lots.
 */
export function planLiquidation(
  account: Pick<Account, 'balanceVnd' | 'exposures'>,
  market: MarketSnapshot,
  targetRatio: number,
): ForcedClose[] {
  const figures = valueAccount(account, market, getBoundedMarkPrice);
  const contracts = Object.keys(account.exposures)
    .map(symbol => getListedContract(market, symbol))
    .sort((first, second) => second.maintenanceMarginVnd - first.maintenanceMarginVnd);
  const closes: ForcedClose[] = [];

  for (const { symbol, tickValueVnd, feePerLotVnd, maintenanceMarginVnd } of contracts) {
    const { netQty } = account.exposures[symbol];
    const closingPrice = getClosingPrice(market, symbol, netQty);
    const markPrice = getBoundedMarkPrice(market.quotes.get(symbol));
    if (closingPrice === null || markPrice === null) {
      continue;
    }
    const costPerLotVnd =
      Math.sign(netQty) * (markPrice - closingPrice) * tickValueVnd + feePerLotVnd;
    let qty = 0;
    while (qty < Math.abs(netQty) && getMarginShortfall(figures, targetRatio) > 0) {
      qty += 1;
      figures.equityVnd -= costPerLotVnd;
      figures.maintenanceMarginVnd -= maintenanceMarginVnd;
    }
    if (qty > 0) {
      closes.push({ symbol, qty });
    }
  }
  return closes;
}
