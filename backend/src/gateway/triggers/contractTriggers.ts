import {
  getTrailTrigger,
  getTriggerDirection,
  getUserScopedId,
  isFiredStop,
  isWatchingTrades,
  type Order,
  SIDES,
  type Ticks,
  tightenTrail,
} from '@phusa/core';
import { LevelIndex } from './levelIndex';
import { type Trail, TrailIndex } from './trailIndex';

/** The levels that every trade reaches. */
const ANY_TRADE_LEVELS = { Above: Number.MIN_SAFE_INTEGER, Below: Number.MAX_SAFE_INTEGER };

/** The conditional orders of one contract that are watching its trades. */
export class ContractTriggers {
  private readonly levels = new LevelIndex<Order>();
  private readonly trails = {
    Buy: new TrailIndex<Order>('Buy'),
    Sell: new TrailIndex<Order>('Sell'),
  };

  /** Adds, replaces or removes `order` to match its stored state. Its trail never loosens. */
  syncOrder(order: Order, lastPrice: Ticks | null): void {
    const key = getUserScopedId(order.userId, order.id);
    const { trigger, trailPeak, trailDistance } = tightenTrail(this.getLiveOrder(order), lastPrice);
    this.levels.delete(key);
    this.trails[order.side].delete(key);
    if (trigger === null || !isWatchingTrades(order)) {
      return;
    }
    if (trailPeak !== null && trailDistance !== null && !isFiredStop(order)) {
      const isUnsaved = order.trigger !== getTrailTrigger(order.side, trailPeak, trailDistance);
      this.trails[order.side].set({
        key,
        item: order,
        peak: trailPeak,
        distance: trailDistance,
        isUnsaved,
      });
    } else {
      const direction = getTriggerDirection(order);
      const price = isFiredStop(order) ? ANY_TRADE_LEVELS[direction] : trigger;
      this.levels.set({ key, item: order, direction, price });
    }
  }

  /** Returns `order` with its trail where the trades so far have moved it. */
  getLiveOrder(order: Order): Order {
    const trail = this.trails[order.side].get(getUserScopedId(order.userId, order.id));
    return tightenTrail(order, trail?.peak ?? null);
  }

  /** Moves the trails. If `canFire`, removes and returns the orders that a trade at `price` reaches. */
  applyTrade(price: Ticks, canFire: boolean): Order[] {
    const reachedOrders = canFire ? this.levels.takeReached(price) : [];
    for (const trail of this.trails.Buy.applyTrade(price, canFire)) {
      reachedOrders.push(getTrailOrder(trail));
    }
    for (const trail of this.trails.Sell.applyTrade(price, canFire)) {
      reachedOrders.push(getTrailOrder(trail));
    }
    return reachedOrders;
  }

  /** Passes `save` the orders whose trail has moved since the last successful call. */
  async saveMovedTrails(save: (orders: Order[]) => Promise<void>): Promise<void> {
    const movedTrails = SIDES.flatMap(side => this.trails[side].listUnsaved());
    movedTrails.forEach(trail => (trail.isUnsaved = false));
    try {
      await save(movedTrails.map(getTrailOrder));
    } catch (error) {
      movedTrails.forEach(trail => (trail.isUnsaved = true));
      throw error;
    }
  }
}

function getTrailOrder({ item, peak, distance }: Trail<Order>): Order {
  return { ...item, trailPeak: peak, trigger: getTrailTrigger(item.side, peak, distance) };
}
