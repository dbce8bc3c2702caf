import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@phusa/core';

/** Refuses an edit that started from `expected` when a colleague has since changed `stored`. */
export function assertUnchanged<Value>(stored: Value | undefined, expected: Value | null): void {
  if (!isDeepStrictEqual(stored ?? null, expected)) {
    throw new Refusal(expected === null ? 'AlreadyExists' : 'StaleEdit');
  }
}
