import { getSideSign, type Side, type Ticks } from '@phusa/core';

export type Trail<Item> = {
  key: string;
  item: Item;
  peak: Ticks;
  distance: Ticks;
  /** Set when `peak` moves. Whoever saves the trail clears it. */
  isUnsaved: boolean;
};

/**
 * The trailing stops of one side. They are scanned only by a trade that can move or fire one.
 * The two bounds are in signed prices, in which a Buy trail behaves like a Sell trail.
 */
export class TrailIndex<Item> {
  private readonly trails = new Map<string, Trail<Item>>();
  private readonly sign: number;
  private lowestPeak = Infinity;
  private highestTrigger = -Infinity;

  constructor(side: Side) {
    this.sign = -getSideSign(side);
  }

  get(key: string): Trail<Item> | undefined {
    return this.trails.get(key);
  }

  /** Replaces any trail with the same key. */
  set(trail: Trail<Item>): void {
    this.trails.set(trail.key, trail);
    this.widenBounds(trail);
  }

  /** The bounds stay as they are, which costs one needless scan at most. */
  delete(key: string): void {
    this.trails.delete(key);
  }

  listUnsaved(): Trail<Item>[] {
    return [...this.trails.values()].filter(trail => trail.isUnsaved);
  }

  /** Moves the trails that a trade at `price` tightens. If `canFire`, removes and returns those that it reaches. */
  applyTrade(price: Ticks, canFire: boolean): Trail<Item>[] {
    const signedPrice = this.sign * price;
    const reachedTrails: Trail<Item>[] = [];
    if (signedPrice <= this.lowestPeak && (signedPrice > this.highestTrigger || !canFire)) {
      return reachedTrails;
    }
    this.lowestPeak = Infinity;
    this.highestTrigger = -Infinity;
    for (const trail of this.trails.values()) {
      if (signedPrice > this.sign * trail.peak) {
        trail.peak = price;
        trail.isUnsaved = true;
      }
      if (canFire && signedPrice <= this.sign * trail.peak - trail.distance) {
        this.trails.delete(trail.key);
        reachedTrails.push(trail);
      } else {
        this.widenBounds(trail);
      }
    }
    return reachedTrails;
  }

  private widenBounds({ peak, distance }: Trail<Item>): void {
    this.lowestPeak = Math.min(this.lowestPeak, this.sign * peak);
    this.highestTrigger = Math.max(this.highestTrigger, this.sign * peak - distance);
  }
}
