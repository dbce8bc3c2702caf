/**
 * Parses a typed price. Either "," or "." is the decimal separator and digits
 * are never grouped, so text with two separators is ambiguous and returns null.
 */
export function parsePrice(text: string): number | null {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
