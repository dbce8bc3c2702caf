import { createHash } from 'node:crypto';
import type { Candle, Contract } from '@phusa/core';
import { getIndicativePrice } from '../catalogue/indicativePrices';
import { createRandomUpdate } from './marketUpdates';
import type { SimulatedExchange } from './simulatedExchange';

type DayPrices = Pick<Candle, 'o' | 'h' | 'l' | 'c'>;

const MAX_DAY_RETURN = 0.015;
const RANGE_PADDING_RATIO = 0.002;

/**
 * Gives a market a book and a day so far, from the chart's `dayCandle`. Without one, only a
 * market that has never traded is opened, and only if its contract has an indicative price.
 */
export function openMarket(
  exchange: SimulatedExchange,
  contract: Contract,
  dayCandle?: DayPrices,
): void {
  const { symbol } = contract;
  const hasTraded = exchange.getMarket(symbol).last !== null;
  const day = dayCandle ?? (hasTraded ? null : createSampleDay(contract));
  if (day) {
    exchange.setTradingDay(symbol, exchange.calendar(contract, Date.now()).tradingDay);
    exchange.setStatistics(symbol, {
      previousSettlement: day.o,
      high: day.h,
      low: day.l,
      last: day.c,
    });
    exchange.updateMarket(symbol, createRandomUpdate(day.c));
  }
}

function createSampleDay(contract: Contract): DayPrices | null {
  const c = getIndicativePrice(contract);
  if (c === null) {
    return null;
  }
  const o = Math.round(c / (1 + getDayReturn(contract.commodity)));
  const padding = Math.ceil(c * RANGE_PADDING_RATIO);
  return { o, h: Math.max(o, c) + padding, l: Math.min(o, c) - padding, c };
}

/** Derived from the name, so that all contracts of a commodity show the same change. */
function getDayReturn(commodity: string): number {
  return (createHash('sha256').update(commodity).digest().readInt8() / 128) * MAX_DAY_RETURN;
}
