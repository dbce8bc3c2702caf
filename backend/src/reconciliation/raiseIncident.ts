import { type EpochMs, getVietnamDate, type Incident } from '@phusa/core';
import { GrpcStatus } from 'firebase-admin/firestore';
import { createHashId } from '../common/hashes';
import type { BackendContext } from '../context';
import { getIncidents } from '../store/collections';
import { hasGrpcStatus } from '../store/hasGrpcStatus';

export type Finding = Pick<Incident, 'kind' | 'userId' | 'symbol' | 'details'>;

function createDailyId(finding: Finding, now: EpochMs): string {
  return createHashId(JSON.stringify([getVietnamDate(now), finding]));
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
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) {
      throw error;
    }
  }
}
