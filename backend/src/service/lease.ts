import { setTimeout as delay } from 'node:timers/promises';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { retryOnConflict } from '../store/retryOnConflict';
import { getLeaseRef, type LeaseRecord } from './documents';
import { repeatTask } from './repeatTask';

export type LeaseOptions = {
  holderId: string;
  durationMs: number;
  /** Called when `durationMs` passes without a renewal. Another process may hold the lease by then. */
  onLost: () => void;
};

const ATTEMPTS_PER_DURATION = 5;

/** Waits until the lease is free, takes it and keeps renewing it. Returns the function that releases it. */
export async function acquireLease(
  { db, clock, logger }: BackendContext,
  { holderId, durationMs, onLost }: LeaseOptions,
): Promise<() => Promise<void>> {
  const leaseRef = getLeaseRef(db);
  const intervalMs = durationMs / ATTEMPTS_PER_DURATION;
  let expiryTimer: NodeJS.Timeout | undefined;

  const isOurs = (snapshot: DocumentSnapshot<LeaseRecord>): boolean =>
    snapshot.data()?.holderId === holderId;

  /** The local timer counts from before the write, so it ends before others see the lease expire. */
  async function writeLeaseIf(canWrite: typeof isOurs): Promise<boolean> {
    const snapshot = await leaseRef.get();
    if (!canWrite(snapshot)) {
      return false;
    }
    const expiryTime = performance.now() + durationMs;
    const record = { holderId, durationMs, renewedAt: clock.now() };
    await (snapshot.exists
      ? leaseRef.update(record, { lastUpdateTime: snapshot.updateTime })
      : leaseRef.create(record));
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(onLost, Math.max(expiryTime - performance.now(), 0));
    return true;
  }

  while (!(await retryOnConflict(() => writeLeaseIf(isFree)))) {
    await delay(intervalMs);
  }
  const stopRenewing = repeatTask(logger, {
    name: 'renewLease',
    intervalMs,
    run: () => retryOnConflict(() => writeLeaseIf(isOurs)),
  });

  return async () => {
    await stopRenewing();
    clearTimeout(expiryTimer);
    const snapshot = await leaseRef.get();
    if (isOurs(snapshot)) {
      await leaseRef.delete({ lastUpdateTime: snapshot.updateTime });
    }
  };
}

/** The age is measured on the database's clock, which no process can skew. */
function isFree(snapshot: DocumentSnapshot<LeaseRecord>): boolean {
  const { readTime, updateTime } = snapshot;
  return !updateTime || readTime.toMillis() - updateTime.toMillis() > snapshot.get('durationMs');
}
