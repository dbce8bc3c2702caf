import {
  type Contract,
  type ContractsBySymbol,
  type EpochMs,
  listNearestMonths,
} from '@phusa/core';

type Preferences = { lastSymbol: string | null; watchedContracts: Contract[] };

/** Returns the contract charted last if it is still listed, else the first starred one, else any front month. */
export function chooseDefaultContract(
  contracts: ContractsBySymbol,
  { lastSymbol, watchedContracts }: Preferences,
  now: EpochMs,
): Contract | undefined {
  const frontMonths = listNearestMonths(contracts, now);
  return (
    contracts.get(lastSymbol ?? '') ??
    watchedContracts[0] ??
    frontMonths.find(contract => contract.variant === 'standard') ??
    frontMonths[0]
  );
}
