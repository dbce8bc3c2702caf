import type { FunctionsContext } from '@phusa/backend/context';
import { getContracts } from '@phusa/backend/store/collections';
import { type Contract, convertTicksToPrice } from '@phusa/core';
import { convertMarketStep, createRandomUpdate, type MarketStep } from './marketUpdates';
import type { SimulatedExchange } from './simulatedExchange';
import type { SimulatedMarket } from './types';

export type MarketSummary = Pick<Contract, 'symbol' | 'name'> &
  Pick<SimulatedMarket, 'isHalted' | 'isFeedCut' | 'isSessionOpen'> & { lastPrice: number | null };

export type GatewayCommands = {
  drainGateway: () => Promise<void>;
  /** The gateway loses its memory, and the exchange delivers every report again. */
  restartGateway: () => Promise<void>;
};

/** Each command that changes something resolves once the gateway has drained. */
export type MarketCommands = GatewayCommands & {
  listMarkets: () => MarketSummary[];
  /** Stores a new contract, with no quote if `market` is null. */
  listContract: (request: { contract: Contract; market: MarketStep | null }) => Promise<void>;
  setMarket: (request: { symbol: string } & MarketStep) => Promise<void>;
  /** Prints a trade `ticks` plus `percent` away from the last one, in a new five-level book. */
  movePrice: (request: { symbol: string; ticks?: number; percent?: number }) => Promise<void>;
  setHalted: (request: { symbol: string; isHalted: boolean }) => Promise<void>;
  /** Applies to every contract when `symbol` is left out. */
  setFeedCut: (request: { symbol?: string; isCut: boolean }) => Promise<void>;
  setSessionOpen: (request: { symbol: string; isOpen: boolean }) => Promise<void>;
};

export function createMarketCommands(
  { db }: FunctionsContext,
  exchange: SimulatedExchange,
  contracts: Map<string, Contract>,
  { drainGateway, restartGateway }: GatewayCommands,
): MarketCommands {
  /** Falls back to the database, because the contract may have been stored a moment ago. */
  async function changeMarket(symbol: string, change: (contract: Contract) => void): Promise<void> {
    const contract = contracts.get(symbol) ?? (await getContracts(db).doc(symbol).get()).data();
    if (!contract) {
      throw new RangeError(`symbol ${symbol} is not listed`);
    }
    await exchange.waitForSubscription(symbol);
    change(contract);
    await drainGateway();
  }

  return {
    drainGateway,
    restartGateway,
    listMarkets: () =>
      Array.from(contracts.values(), ({ symbol, name, tickSize }) => {
        const { last, isHalted, isFeedCut, isSessionOpen } = exchange.getMarket(symbol);
        const lastPrice = last === null ? null : convertTicksToPrice(last, tickSize);
        return { symbol, name, lastPrice, isHalted, isFeedCut, isSessionOpen };
      }),
    async listContract({ contract, market }) {
      await getContracts(db).doc(contract.symbol).create(contract);
      await changeMarket(contract.symbol, () => {
        if (market) {
          exchange.setMarket(contract.symbol, convertMarketStep(contract, market));
        }
      });
    },
    setMarket: ({ symbol, ...step }) =>
      changeMarket(symbol, contract =>
        exchange.setMarket(symbol, convertMarketStep(contract, step)),
      ),
    movePrice: ({ symbol, ticks = 0, percent = 0 }) =>
      changeMarket(symbol, () => {
        const { last } = exchange.getMarket(symbol);
        if (last === null) {
          throw new RangeError(`symbol ${symbol} has no price to move; set one first`);
        }
        const price = last + Math.round(ticks + (Math.abs(last) * percent) / 100);
        exchange.updateMarket(symbol, createRandomUpdate(price));
      }),
    setHalted: ({ symbol, isHalted }) =>
      changeMarket(symbol, () => exchange.setHalted(symbol, isHalted)),
    async setFeedCut({ symbol, isCut }) {
      for (const affectedSymbol of symbol ? [symbol] : contracts.keys()) {
        exchange.setFeedCut(affectedSymbol, isCut);
      }
      await drainGateway();
    },
    setSessionOpen: ({ symbol, isOpen }) =>
      changeMarket(symbol, () => exchange.setSessionOpen(symbol, isOpen)),
  };
}
