import { foldText } from '../text';
import { type Contract, CONTRACT_VARIANTS } from './types';

/** Sorts commodities by name, each with its standard, mini and micro products together. */
export function sortForDisplay(
  contracts: Iterable<Contract>,
  getName: (contract: Contract) => string,
): Contract[] {
  const entries = Array.from(contracts, contract => ({
    contract,
    variantIndex: CONTRACT_VARIANTS.indexOf(contract.variant),
    name: foldText(getName(contract)),
  })).sort(
    (first, second) =>
      first.variantIndex - second.variantIndex ||
      compareText(first.name, second.name) ||
      compareText(first.contract.expiry, second.contract.expiry),
  );
  const contractsByCommodity = new Map<string, Contract[]>();
  for (const { contract } of entries) {
    const siblings = contractsByCommodity.get(contract.commodity) ?? [];
    contractsByCommodity.set(contract.commodity, [...siblings, contract]);
  }
  return [...contractsByCommodity.values()].flat();
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
