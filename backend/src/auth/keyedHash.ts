import { createHmac, timingSafeEqual } from 'node:crypto';
import type { FunctionsConfig } from '../context';

/** Returns the HMAC of `parts` in hex. The first part names the use, so hashes of different uses never match. */
export function createKeyedHash(
  { hashKey }: FunctionsConfig,
  parts: Array<string | number>,
): string {
  return createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('hex');
}

/** Compares in constant time. */
export function isSameHash(left: string, right: string): boolean {
  const leftBytes = Buffer.from(left);
  const rightBytes = Buffer.from(right);
  return leftBytes.length === rightBytes.length && timingSafeEqual(leftBytes, rightBytes);
}
