import { createHash } from 'node:crypto';
import type { Contract } from '@phusa/core';
import { getIndicativePrice } from '../catalogue/indicativePrices';
import { createRandomUpdate } from './marketUpdates';
import type { SimulatedExchange } from './simulatedExchange';

const MAX_DAY_RETURN = 0.015;
const RANGE_PADDING_RATIO = 0.002;

/** Gives a contract that has never traded a book and a day so far, if it has an indicative price. */
export function openMarket(exchange: SimulatedExchange, contract: Contract): void {
  const last = getIndicativePrice(contract);
  if (last === null || exchange.getMarket(contract.symbol).last !== null) {
    return;
  }
  const previousSettlement = Math.round(last / (1 + getDayReturn(contract.commodity)));
  const padding = Math.ceil(last * RANGE_PADDING_RATIO);
  exchange.setStatistics(contract.symbol, {
    last,
    previousSettlement,
    high: Math.max(last, previousSettlement) + padding,
    low: Math.min(last, previousSettlement) - padding,
  });
  exchange.updateMarket(contract.symbol, createRandomUpdate(last));
}

/** Derived from the name, so that all contracts of a commodity show the same change. */
function getDayReturn(commodity: string): number {
  return (createHash('sha256').update(commodity).digest().readInt8() / 128) * MAX_DAY_RETURN;
}
