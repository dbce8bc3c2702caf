import type { EpochMs } from '../units';
import { isCurrentMonth, listDeliveryMonths, rollToCurrentMonth } from './months';
import { parseProductCode } from './symbols';
import type { Contract, ContractsBySymbol } from './types';

/** `watchlist/{userId}_{symbol}`. */
export type WatchItem = { userId: string; symbol: string; sortIndex: number };

/**
 * Returns the contract that a starred `symbol` stands for at `now`: itself while it is current,
 * then the next month. `contracts` need not include delisted contracts.
 */
export function resolveWatchedContract(
  contracts: ContractsBySymbol,
  symbol: string,
  now: EpochMs,
): Contract | null {
  const contract = contracts.get(symbol);
  if (contract) {
    return rollToCurrentMonth(contracts, contract, now) ?? contract;
  }
  const months = listDeliveryMonths(contracts, parseProductCode(symbol));
  return months.find(month => isCurrentMonth(month, now)) ?? null;
}

/** Lists the watched contracts in the order starred. Items that roll to one month appear once. */
export function listWatchedContracts(
  contracts: ContractsBySymbol,
  items: WatchItem[],
  now: EpochMs,
): Contract[] {
  const watchedContracts = [...items]
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .flatMap(item => resolveWatchedContract(contracts, item.symbol, now) ?? []);
  return [...new Set(watchedContracts)];
}
