import { randomInt } from 'node:crypto';
import {
  type Contract,
  convertPriceToTicks,
  DEPTH_LEVEL_COUNT,
  type DepthLevel,
  type Lots,
  type Ticks,
} from '@phusa/core';
import type { MarketUpdate } from './marketControls';

/** A scenario's `market` step, in decimal prices. A missing price leaves that side empty, or prints no trade. */
export type MarketStep = {
  bid?: number | null;
  ask?: number | null;
  last?: number | null;
  size?: Lots;
};

const DEFAULT_LEVEL_SIZE = 1000;

/** Returns a book of one level a side. */
export function convertMarketStep(
  { tickSize }: Pick<Contract, 'tickSize'>,
  { bid = null, ask = null, last = null, size = DEFAULT_LEVEL_SIZE }: MarketStep,
): MarketUpdate {
  if (!Number.isInteger(size) || size < 0) {
    throw new RangeError(`size must be a non-negative integer, got ${size}`);
  }
  function convertPrice(price: number): Ticks {
    const ticks = convertPriceToTicks(price, tickSize);
    if (ticks === null) {
      throw new RangeError(`price ${price} is not a multiple of tickSize ${tickSize}`);
    }
    return ticks;
  }
  const createSide = (price: number | null): DepthLevel[] =>
    price === null || size === 0 ? [] : [{ price: convertPrice(price), qty: size }];

  return {
    bids: createSide(bid),
    asks: createSide(ask),
    trade: last === null ? null : { price: convertPrice(last), qty: 1 },
  };
}

/** Returns a trade at `price` on one side of a five-level book, thin enough at the top for partial fills. */
export function createRandomUpdate(price: Ticks): MarketUpdate {
  const bestBid = price - randomInt(2);
  const createSide = (bestPrice: Ticks, direction: number): DepthLevel[] =>
    Array.from({ length: DEPTH_LEVEL_COUNT }, (_, index) => ({
      price: bestPrice + direction * index,
      qty: randomInt(4, 16) * (index + 1) + randomInt(5),
    }));

  return {
    bids: createSide(bestBid, -1),
    asks: createSide(bestBid + 1, 1),
    trade: { price, qty: randomInt(1, 6) },
  };
}
