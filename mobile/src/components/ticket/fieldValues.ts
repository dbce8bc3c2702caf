import {
  type Contract,
  convertPriceToTicks,
  formatPrice,
  type Locale,
  parsePrice,
  type Ticks,
} from '@phusa/core';

/** Returns null when `text` is empty, malformed, off tick or a price that `contract` does not allow. */
export function parseTicks(
  text: string,
  contract: Pick<Contract, 'tickSize' | 'allowsNegativePrices'>,
): Ticks | null {
  const price = parsePrice(text);
  const ticks = price === null ? null : convertPriceToTicks(price, contract.tickSize);
  return ticks !== null && (ticks > 0 || contract.allowsNegativePrices) ? ticks : null;
}

/** Parses a count of lots or ticks. Returns null unless it is an integer from 1 to `max`. */
export function parseCount(text: string, max: number): number | null {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return count >= 1 && count <= max ? count : null;
}

/** Returns the text of a price field that holds `ticks`, which is empty when there is no price. */
export function formatPriceText(
  ticks: Ticks | null | undefined,
  { tickSize }: Pick<Contract, 'tickSize'>,
  locale: Locale,
): string {
  return ticks === null || ticks === undefined ? '' : formatPrice(ticks, tickSize, locale);
}
