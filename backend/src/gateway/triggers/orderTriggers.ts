import {
  isConditionalType,
  isMarketLive,
  type MarketSnapshot,
  type Order,
  type Ticks,
} from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { getOrCreate } from '../../common/getOrCreate';
import { splitIntoSlices } from '../../common/splitIntoSlices';
import { getOrderRef } from '../../orders/orderStore';
import { ContractTriggers } from './contractTriggers';

export type OrderTriggers = {
  syncOrder: (order: Order) => void;
  /** Returns `order` with its trail where the trades so far have moved it. */
  getLiveOrder: (order: Order) => Order;
  /** Returns the orders that the trade reaches. They watch no trade until they are synced again. */
  applyTrade: (symbol: string, price: Ticks) => Order[];
  /** Moves trails to a price that traded while the feed was down. */
  applyMissedTrade: (symbol: string, price: Ticks) => void;
  saveMovedTrails: () => Promise<void>;
};

const TRAILS_PER_BATCH = 500;

/** Holds the conditional orders of every contract. */
export function createOrderTriggers(db: Firestore, market: MarketSnapshot): OrderTriggers {
  const triggersBySymbol = new Map<string, ContractTriggers>();
  const getTriggers = (symbol: string): ContractTriggers =>
    getOrCreate(triggersBySymbol, symbol, () => new ContractTriggers());

  /** A trail holds no margin, so it is saved without a commit of its account. */
  async function writeTrails(orders: Order[]): Promise<void> {
    for (const slice of splitIntoSlices(orders, TRAILS_PER_BATCH)) {
      const batch = db.batch();
      for (const { userId, id, trigger, trailPeak } of slice) {
        batch.update(getOrderRef(db, userId, id), { trigger, trailPeak });
      }
      await batch.commit();
    }
  }

  return {
    syncOrder(order) {
      if (isConditionalType(order.type)) {
        getTriggers(order.symbol).syncOrder(order, market.quotes.get(order.symbol)?.last ?? null);
      }
    },
    getLiveOrder: order =>
      order.type === 'TrailingStop' ? getTriggers(order.symbol).getLiveOrder(order) : order,
    applyTrade: (symbol, price) =>
      triggersBySymbol.get(symbol)?.applyTrade(price, isMarketLive(market, symbol)) ?? [],
    applyMissedTrade(symbol, price) {
      triggersBySymbol.get(symbol)?.applyTrade(price, false);
    },
    async saveMovedTrails() {
      await Promise.all(
        Array.from(triggersBySymbol.values(), triggers => triggers.saveMovedTrails(writeTrails)),
      );
    },
  };
}
