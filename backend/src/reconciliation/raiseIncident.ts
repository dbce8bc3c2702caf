import { createHash } from 'node:crypto';
import { type EpochMs, getVietnamDate, type Incident } from '@phusa/core';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getIncidents } from '../store/collections';

export type Finding = Pick<Incident, 'kind' | 'userId' | 'symbol' | 'details'>;

function createDailyId(finding: Finding, now: EpochMs): string {
  const identity = JSON.stringify([getVietnamDate(now), finding]);
  return createHash('sha256').update(identity).digest('hex').slice(0, 32);
}

/** Stores an incident for operations, once per `id`: by default, once per finding and day. */
export async function raiseIncident(
  { db, clock, logger }: BackendContext,
  finding: Finding,
  id: string = createDailyId(finding, clock.now()),
): Promise<void> {
  try {
    await getIncidents(db)
      .doc(id)
      .create({ ...finding, id, isResolved: false, createdAt: clock.now() });
    logger.error({ incidentId: id, kind: finding.kind }, 'Incident raised');
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
  }
}
