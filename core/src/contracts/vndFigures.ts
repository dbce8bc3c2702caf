import { roundVnd } from '../prices';
import type { Contract } from './types';

export type ContractTerms = Pick<
  Contract,
  | 'contractSize'
  | 'tickSize'
  | 'quoteScale'
  | 'initialMargin'
  | 'maintenanceMargin'
  | 'exchangeRate'
>;

export type VndFigures = Pick<
  Contract,
  'tickValueVnd' | 'initialMarginVnd' | 'maintenanceMarginVnd'
>;

/** Converts the per-lot figures from the contract's currency at its exchange rate. */
export function deriveVndFigures(terms: ContractTerms): VndFigures {
  const { vndPerUnit } = terms.exchangeRate;
  return {
    tickValueVnd: roundVnd(terms.contractSize * terms.tickSize * terms.quoteScale * vndPerUnit),
    initialMarginVnd: roundVnd(terms.initialMargin * vndPerUnit),
    maintenanceMarginVnd: roundVnd(terms.maintenanceMargin * vndPerUnit),
  };
}
