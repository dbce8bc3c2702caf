import { Refusal } from '../api/refusal';
import { getMarkPrice, type MarketSnapshot } from '../margin/valuation';
import { getListedContract, parsePriceField } from '../orders/terms';
import type { EpochMs } from '../units';
import { MAX_ALERTS, type PriceAlert } from './types';

export type AlertContext = {
  userId: string;
  /** How many alerts the user already has. */
  alertCount: number;
  market: MarketSnapshot;
  now: EpochMs;
};

/** Returns an alert that fires when the market moves from the mark to the decimal `price`. Throws a `Refusal`. */
export function createPriceAlert(
  { id, symbol, price: decimalPrice }: { id: string; symbol: string; price: number },
  { userId, alertCount, market, now }: AlertContext,
): PriceAlert {
  const contract = getListedContract(market, symbol);
  if (contract.status === 'Closed') {
    throw new Refusal('ContractNotOpen');
  }
  if (alertCount >= MAX_ALERTS) {
    throw new Refusal('TooManyAlerts', { limit: MAX_ALERTS });
  }
  const price = parsePriceField('price', decimalPrice, contract);
  const markPrice = getMarkPrice(market.quotes.get(symbol));
  if (markPrice === null) {
    throw new Refusal('StalePrices');
  }
  if (price === markPrice) {
    throw new Refusal('AlertAlreadyReached');
  }
  const direction = price > markPrice ? 'Above' : 'Below';
  return { id, userId, symbol, direction, price, createdAt: now };
}
