import type { Contract, Exposure } from '@phusa/core';
import { useMemo } from 'react';
import { useContractsBySymbol } from '../../store/market';
import { useAccount } from '../../store/portfolio';

export type OpenPosition = Exposure & { contract: Contract };

/** Returns the open positions by symbol, or undefined until the account and contracts have loaded. */
export function usePositions(): OpenPosition[] | undefined {
  const exposures = useAccount().data?.exposures;
  const contracts = useContractsBySymbol();
  return useMemo(() => {
    if (!exposures) {
      return undefined;
    }
    const symbols = Object.keys(exposures).filter(symbol => exposures[symbol].netQty !== 0);
    const heldContracts = symbols.sort().flatMap(symbol => contracts.get(symbol) ?? []);
    return heldContracts.length === symbols.length
      ? heldContracts.map(contract => ({ ...exposures[contract.symbol], contract }))
      : undefined;
  }, [exposures, contracts]);
}
