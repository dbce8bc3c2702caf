import type { Ticks, TriggerDirection } from '@phusa/core';
import TinyQueue from 'tinyqueue';

export type Level<Item> = { key: string; item: Item; direction: TriggerDirection; price: Ticks };

/** Fixed price levels in two heaps, so a trade that reaches none costs two comparisons. */
export class LevelIndex<Item> {
  private readonly levels = new Map<string, Level<Item>>();
  private above = this.buildHeap('Above');
  private below = this.buildHeap('Below');

  /** Replaces any level with the same key. */
  set(level: Level<Item>): void {
    this.levels.set(level.key, level);
    (level.direction === 'Above' ? this.above : this.below).push(level);
    this.compactHeaps();
  }

  delete(key: string): void {
    this.levels.delete(key);
    this.compactHeaps();
  }

  /** Removes the levels that a trade at `price` reaches, and returns their items. */
  takeReached(price: Ticks): Item[] {
    const items: Item[] = [];
    while (price >= (this.above.peek()?.price ?? Infinity)) {
      this.takeTop(this.above, items);
    }
    while (price <= (this.below.peek()?.price ?? -Infinity)) {
      this.takeTop(this.below, items);
    }
    return items;
  }

  private takeTop(heap: TinyQueue<Level<Item>>, items: Item[]): void {
    const level = heap.pop();
    if (level && this.levels.get(level.key) === level) {
      this.levels.delete(level.key);
      items.push(level.item);
    }
  }

  /** A replaced or deleted level stays in its heap until such levels are the majority. */
  private compactHeaps(): void {
    if (this.above.length + this.below.length > 2 * this.levels.size) {
      this.above = this.buildHeap('Above');
      this.below = this.buildHeap('Below');
    }
  }

  private buildHeap(direction: TriggerDirection): TinyQueue<Level<Item>> {
    const sign = direction === 'Above' ? 1 : -1;
    return new TinyQueue(
      [...this.levels.values()].filter(level => level.direction === direction),
      (first, second) => sign * (first.price - second.price),
    );
  }
}
