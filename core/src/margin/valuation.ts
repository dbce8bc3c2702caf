import { type Account, type AccountValuation, completeValuation, type Exposure } from '../accounts';
import type { Contract, ContractsBySymbol } from '../contracts';
import { roundVnd } from '../prices';
import type { Quote, QuotesBySymbol } from '../quotes';
import type { Lots, Ticks } from '../units';

export type MarketSnapshot = { contracts: ContractsBySymbol; quotes: QuotesBySymbol };

/** The mark is the last trade, else the previous settlement. */
export function getMarkPrice(quote: Quote | undefined): Ticks | null {
  return quote?.last ?? quote?.previousSettlement ?? null;
}

/** Returns unrounded đồng, so that a sum of positions is rounded once. */
export function getUnrealisedPnl(
  position: Pick<Exposure, 'netQty' | 'avgPrice'>,
  markPrice: Ticks,
  contract: Pick<Contract, 'tickValueVnd'>,
): number {
  return position.netQty * (markPrice - position.avgPrice) * contract.tickValueVnd;
}

/** Returns the largest position that the open orders of one side could produce. */
function getMarginedQty({ netQty, openBuyQty, openSellQty }: Exposure): Lots {
  return Math.max(Math.abs(netQty + openBuyQty), Math.abs(netQty - openSellQty));
}

/**
 * Values `account` at `market`. A position with no mark counts at its average price.
 * Throws if `market.contracts` lacks a symbol of `account.exposures`.
 */
export function valueAccount(
  account: Pick<Account, 'balanceVnd' | 'exposures'>,
  market: MarketSnapshot,
  getMark: (quote: Quote | undefined) => Ticks | null = getMarkPrice,
): AccountValuation {
  let unrealisedPnl = 0;
  let usedMarginVnd = 0;
  let maintenanceMarginVnd = 0;
  for (const symbol in account.exposures) {
    const exposure = account.exposures[symbol];
    const contract = market.contracts.get(symbol);
    if (!contract) {
      throw new Error(`market.contracts has no entry for symbol ${symbol}`);
    }
    const markPrice = getMark(market.quotes.get(symbol)) ?? exposure.avgPrice;
    unrealisedPnl += getUnrealisedPnl(exposure, markPrice, contract);
    usedMarginVnd += getMarginedQty(exposure) * contract.initialMarginVnd;
    maintenanceMarginVnd += Math.abs(exposure.netQty) * contract.maintenanceMarginVnd;
  }
  return completeValuation({
    equityVnd: account.balanceVnd + roundVnd(unrealisedPnl),
    usedMarginVnd,
    maintenanceMarginVnd,
  });
}
