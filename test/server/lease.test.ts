import { getLeaseRef } from '@phusa/backend/service/documents';
import { acquireLease } from '@phusa/backend/service/lease';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createIsolatedContext } from '../support/stack';

const DURATION_MS = 500;

let context, leaseRef;

beforeEach(() => {
  context = createIsolatedContext();
  leaseRef = getLeaseRef(context.db);
});

async function acquireAs(holderId, onLost = () => {}) {
  const releaseLease = await acquireLease(context, { holderId, durationMs: DURATION_MS, onLost });
  onTestFinished(releaseLease);
  return releaseLease;
}

function storeForeignLease() {
  return leaseRef.set({ holderId: 'other', durationMs: DURATION_MS, renewedAt: 0 });
}

test("another holder's lease is taken only after its duration", async () => {
  const { writeTime } = await storeForeignLease();

  await acquireAs('ours');

  const lease = await leaseRef.get();
  expect(lease.get('holderId')).toBe('ours');
  expect(lease.updateTime.toMillis() - writeTime.toMillis()).toBeGreaterThan(DURATION_MS);
});

test('the holder keeps renewing', async () => {
  await acquireAs('ours');
  const firstExpiry = Date.now() + DURATION_MS;

  await expect
    .poll(async () => (await leaseRef.get()).get('renewedAt'))
    .toBeGreaterThan(firstExpiry);
});

test('a replaced holder is told, and leaves the new lease alone', async () => {
  const onLost = vi.fn();
  const releaseLease = await acquireAs('ours', onLost);

  await storeForeignLease();

  await expect.poll(() => onLost).toHaveBeenCalled();
  await releaseLease();
  expect((await leaseRef.get()).get('holderId')).toBe('other');
});

test('releasing frees the lease at once', async () => {
  const releaseLease = await acquireAs('ours');

  await releaseLease();

  expect((await leaseRef.get()).exists).toBe(false);
});
