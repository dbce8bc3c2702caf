import { createHmac } from 'node:crypto';
import type { FunctionsConfig } from '../context';

/** Returns the HMAC of `parts` in hex. The first part names the use, so hashes of different uses never match. */
export function createKeyedHash(
  { hashKey }: FunctionsConfig,
  parts: Array<string | number>,
): string {
  return createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('hex');
}
