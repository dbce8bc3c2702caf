import { createHash, timingSafeEqual } from 'node:crypto';

/** Returns the first `length` hex digits of the SHA-256 of `text`, for use in a document id. */
export function createHashId(text: string, length: number = 32): string {
  return createHash('sha256').update(text).digest('hex').slice(0, length);
}

/** Compares in constant time. */
export function isSameHash(left: string, right: string): boolean {
  const leftBytes = Buffer.from(left);
  const rightBytes = Buffer.from(right);
  return leftBytes.length === rightBytes.length && timingSafeEqual(leftBytes, rightBytes);
}
