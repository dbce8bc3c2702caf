import type { Clock } from '@phusa/backend/context';
import { type Contract, type ContractsBySymbol, SECOND_MS, type Ticks } from '@phusa/core';
import { createRandomUpdate } from './marketUpdates';
import type { SimulatedExchange } from './simulatedExchange';

/** The chance that a commodity trades in a given second. Each trade costs the emulator a write. */
const TRADE_PROBABILITY = 0.5;

/** The largest relative move of one trade. It gives a daily volatility of about 2.4%. */
const MAX_TRADE_RETURN = 0.0002;

/** Moves every open market at random, all contracts of a commodity together. Returns a stop function. */
export function startPriceWalk(
  exchange: SimulatedExchange,
  contracts: ContractsBySymbol,
  clock: Clock,
): () => void {
  function stepPrices(): void {
    const returnsByCommodity = drawReturns(contracts);
    for (const contract of contracts.values()) {
      const { symbol } = contract;
      const { isOpen, tradingDay } = exchange.calendar(contract, clock.now());
      const { last, isHalted } = exchange.getMarket(symbol);
      const tradeReturn = returnsByCommodity.get(contract.commodity);
      exchange.setTradingDay(symbol, tradingDay);
      if (isOpen && !isHalted && last !== null && tradeReturn !== undefined) {
        exchange.updateMarket(symbol, createRandomUpdate(applyReturn(contract, last, tradeReturn)));
      }
    }
  }
  const timer = setInterval(stepPrices, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns the relative move of each commodity that trades in this step. */
function drawReturns(contracts: ContractsBySymbol): Map<string, number> {
  const commodities = new Set(Array.from(contracts.values(), contract => contract.commodity));
  return new Map(
    [...commodities]
      .filter(() => Math.random() < TRADE_PROBABILITY)
      .map(commodity => [commodity, (Math.random() * 2 - 1) * MAX_TRADE_RETURN]),
  );
}

/** Rounds stochastically, so that moves smaller than a tick still add up. */
function applyReturn(contract: Contract, price: Ticks, tradeReturn: number): Ticks {
  const nextPrice = price + Math.floor(Math.abs(price) * tradeReturn + Math.random());
  return contract.allowsNegativePrices ? nextPrice : Math.max(nextPrice, 1);
}
