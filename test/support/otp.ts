/** Returns a six-digit code that differs from `code`, and for each `offset` another one. */
export function getWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}
