import { HOUR_MS, Refusal } from '@phusa/core';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { FunctionsContext } from '../context';
import { defineCollection } from '../store/defineCollection';
import { createKeyedHash } from './keyedHash';

const getRateLimits = defineCollection<{ count: number; expiresAt: Timestamp }>('rateLimits');

/**
 * Counts one request for `key` in the current clock hour, and refuses it beyond `maxPerHour`.
 * The count is read after the increment, so concurrent requests cannot exceed the limit.
 */
export async function enforceRateLimit(
  { db, clock, config }: FunctionsContext,
  key: string[],
  maxPerHour: number,
): Promise<void> {
  const retryAt = (Math.floor(clock.now() / HOUR_MS) + 1) * HOUR_MS;
  const counterRef = getRateLimits(db).doc(createKeyedHash(config, ['rateLimit', retryAt, ...key]));
  await counterRef.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(retryAt) },
    { merge: true },
  );
  if ((await counterRef.get()).get('count') > maxPerHour) {
    throw new Refusal('RateLimited', { retryAt });
  }
}
