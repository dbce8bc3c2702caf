import type { EpochMs } from '../units';
import type { Contract, ContractsBySymbol } from './types';

/** A month is current until it is delisted or the first of its close-by times passes. */
export function isCurrentMonth(contract: Contract, now: EpochMs): boolean {
  return (
    contract.status !== 'Closed' && now < Math.min(contract.longCloseBy, contract.shortCloseBy)
  );
}

/** Lists every delivery month of a product, nearest first. */
export function listDeliveryMonths(contracts: ContractsBySymbol, productCode: string): Contract[] {
  return [...contracts.values()]
    .filter(contract => contract.productCode === productCode)
    .sort((first, second) => (first.expiry < second.expiry ? -1 : 1));
}

/** Finds the first listed month of the same product that expires after `contract`. */
export function findNextMonth(contracts: ContractsBySymbol, contract: Contract): Contract | null {
  return (
    listDeliveryMonths(contracts, contract.productCode).find(
      month => month.status !== 'Closed' && month.expiry > contract.expiry,
    ) ?? null
  );
}

/** Returns `contract` while it is current, then the next current month, or null if none is listed. */
export function rollToCurrentMonth(
  contracts: ContractsBySymbol,
  contract: Contract,
  now: EpochMs,
): Contract | null {
  if (isCurrentMonth(contract, now)) {
    return contract;
  }
  const nextMonth = findNextMonth(contracts, contract);
  return nextMonth && rollToCurrentMonth(contracts, nextMonth, now);
}

/** Lists the nearest current month of each product. */
export function listNearestMonths(contracts: ContractsBySymbol, now: EpochMs): Contract[] {
  const nearestByProduct = new Map<string, Contract>();
  for (const contract of contracts.values()) {
    const nearest = nearestByProduct.get(contract.productCode);
    if (isCurrentMonth(contract, now) && (!nearest || contract.expiry < nearest.expiry)) {
      nearestByProduct.set(contract.productCode, contract);
    }
  }
  return [...nearestByProduct.values()];
}
