import type { EpochMs, Vnd } from '../units';
import { listNearestMonths } from './months';
import type { Contract, ContractsBySymbol } from './types';

/** Returns the free margin that opening one lot takes: its initial margin and its fee. */
export function getLotCostVnd(contract: Contract): Vnd {
  return contract.initialMarginVnd + contract.feePerLotVnd;
}

/**
 * Finds the largest product of the same commodity that is smaller than `contract`
 * and of which `budgetVnd` opens at least one lot. Returns its nearest month.
 */
export function findAffordableContract(
  contracts: ContractsBySymbol,
  contract: Contract,
  budgetVnd: Vnd,
  now: EpochMs,
): Contract | null {
  const candidates = listNearestMonths(contracts, now).filter(
    candidate =>
      candidate.commodity === contract.commodity &&
      candidate.productCode !== contract.productCode &&
      candidate.status === 'Open' &&
      candidate.initialMarginVnd < contract.initialMarginVnd &&
      getLotCostVnd(candidate) <= budgetVnd,
  );
  candidates.sort((first, second) => second.initialMarginVnd - first.initialMarginVnd);
  return candidates[0] ?? null;
}
