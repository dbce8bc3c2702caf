import { createHash } from 'node:crypto';
import { getVietnamDate, type Incident } from '@phusa/core';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getIncidents } from '../store/collections';

export type Finding = Pick<Incident, 'kind' | 'userId' | 'symbol' | 'details'>;

/** Stores an incident for operations. The same finding is stored at most once a day. */
export async function raiseIncident(
  { db, clock, logger }: BackendContext,
  finding: Finding,
): Promise<void> {
  const createdAt = clock.now();
  const identity = JSON.stringify([getVietnamDate(createdAt), finding]);
  const id = createHash('sha256').update(identity).digest('hex').slice(0, 32);
  try {
    await getIncidents(db)
      .doc(id)
      .create({ ...finding, id, isResolved: false, createdAt });
    logger.error({ incidentId: id, kind: finding.kind }, 'Incident raised');
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
  }
}
