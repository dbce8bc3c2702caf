import type { Lots } from '@phusa/core';

export type NetQuantity = { userId: string; symbol: string; netQty: Lots };

export type Disagreement<Source extends string> = {
  userId: string;
  symbol: string;
  /** The net quantity according to each source. */
  details: Record<Source, Lots>;
};

/** Sums each source by user and symbol, and returns the positions on which the sums differ. */
export function findDisagreements<Source extends string>(
  sources: Record<Source, NetQuantity[]>,
): Disagreement<Source>[] {
  const sourceNames = Object.keys(sources) as Source[];
  const zeros = Object.fromEntries(sourceNames.map(name => [name, 0])) as Record<Source, Lots>;
  const positions = new Map<string, Disagreement<Source>>();
  for (const name of sourceNames) {
    for (const { userId, symbol, netQty } of sources[name]) {
      const key = `${userId} ${symbol}`;
      const position = positions.get(key) ?? { userId, symbol, details: { ...zeros } };
      position.details[name] += netQty;
      positions.set(key, position);
    }
  }
  return [...positions.values()].filter(({ details }) => new Set(Object.values(details)).size > 1);
}
