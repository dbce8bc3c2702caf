import {
  DEPTH_LEVEL_COUNT,
  type DepthLevel,
  type EpochMs,
  type Lots,
  type Ticks,
} from '@phusa/core';
import type { Instrument, MarketEvent } from '../exchange/types';
import { type FieldReader, readLots, readText, readTicks } from './fields';

/** MDEntryType codes. */
export const ENTRY_TYPES = { Bid: '0', Ask: '1', Trade: '2', Settlement: '6', High: '7', Low: '8' };

const UPDATE_ACTIONS = { New: '0', Delete: '2' };

type Statistics = Record<'last' | 'high' | 'low' | 'previousSettlement', Ticks | null>;

const STATISTIC_NAMES: Record<string, keyof Statistics | undefined> = {
  [ENTRY_TYPES.Trade]: 'last',
  [ENTRY_TYPES.Settlement]: 'previousSettlement',
  [ENTRY_TYPES.High]: 'high',
  [ENTRY_TYPES.Low]: 'low',
};

/** One instrument's price-level book and statistics, from a snapshot and the increments after it. */
export type MarketState = {
  getBookEvent: () => MarketEvent;
  getStatisticsEvent: () => MarketEvent;
  /** Returns the resulting events, the book before the trades. */
  applyIncrements: (entries: FieldReader[], time: EpochMs) => MarketEvent[];
};

export function createMarketState(
  { symbol, tickSize }: Instrument,
  snapshotEntries: FieldReader[],
): MarketState {
  const bids = new Map<Ticks, Lots>();
  const asks = new Map<Ticks, Lots>();
  const statistics: Statistics = { last: null, high: null, low: null, previousSettlement: null };
  const readPrice = (entry: FieldReader): Ticks => readTicks(entry, 'MDEntryPx', tickSize);

  /** Returns which part of the state `entry` belongs to, or null for an unsupported entry type. */
  function applyEntry(entry: FieldReader): 'Book' | 'Statistics' | null {
    const type = readText(entry, 'MDEntryType');
    const isDeleted = entry.getString('MDUpdateAction') === UPDATE_ACTIONS.Delete;
    if (type === ENTRY_TYPES.Bid || type === ENTRY_TYPES.Ask) {
      const levels = type === ENTRY_TYPES.Bid ? bids : asks;
      if (isDeleted) {
        levels.delete(readPrice(entry));
      } else {
        levels.set(readPrice(entry), readLots(entry, 'MDEntrySize'));
      }
      return 'Book';
    }
    const name = STATISTIC_NAMES[type];
    if (!name) {
      return null;
    }
    statistics[name] = isDeleted ? null : readPrice(entry);
    return 'Statistics';
  }

  function applyTrade(entry: FieldReader, time: EpochMs): MarketEvent {
    const price = readPrice(entry);
    statistics.last = price;
    statistics.high = Math.max(statistics.high ?? price, price);
    statistics.low = Math.min(statistics.low ?? price, price);
    return { kind: 'Trade', symbol, price, qty: readLots(entry, 'MDEntrySize'), time };
  }

  const getStatisticsEvent = (): MarketEvent => ({ kind: 'Statistics', symbol, ...statistics });
  const getBookEvent = (): MarketEvent => ({
    kind: 'Book',
    symbol,
    bids: trimToDepth(bids, (first, second) => second - first),
    asks: trimToDepth(asks, (first, second) => first - second),
  });

  snapshotEntries.forEach(applyEntry);
  return {
    getBookEvent,
    getStatisticsEvent,
    applyIncrements(entries, time) {
      const changedParts = entries.filter(entry => !isTrade(entry)).map(applyEntry);
      return [
        ...(changedParts.includes('Statistics') ? [getStatisticsEvent()] : []),
        ...(changedParts.includes('Book') ? [getBookEvent()] : []),
        ...entries
          .filter(
            entry => isTrade(entry) && entry.getString('MDUpdateAction') === UPDATE_ACTIONS.New,
          )
          .map(entry => applyTrade(entry, time)),
      ];
    },
  };
}

function isTrade(entry: FieldReader): boolean {
  return entry.getString('MDEntryType') === ENTRY_TYPES.Trade;
}

/** Returns the best levels and forgets the rest, since the exchange sends no update for a level out of view. */
function trimToDepth(
  levels: Map<Ticks, Lots>,
  comparePrices: (first: Ticks, second: Ticks) => number,
): DepthLevel[] {
  const sortedLevels = Array.from(levels, ([price, qty]) => ({ price, qty })).sort(
    (first, second) => comparePrices(first.price, second.price),
  );
  for (const { price } of sortedLevels.splice(DEPTH_LEVEL_COUNT)) {
    levels.delete(price);
  }
  return sortedLevels;
}
