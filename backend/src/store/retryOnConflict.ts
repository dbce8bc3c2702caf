import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { hasGrpcStatus } from './hasGrpcStatus';

/** A failed `lastUpdateTime` precondition, a `create` of an existing document, or contention. */
const CONFLICT_STATUSES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

export function isWriteConflict(error: unknown): boolean {
  return CONFLICT_STATUSES.some(status => hasGrpcStatus(error, status));
}

/** Repeats a read-decide-commit `attempt`, with jittered backoff, while its commit loses a race. */
export function retryOnConflict<Result>(attempt: () => Promise<Result>): Promise<Result> {
  return pRetry(attempt, {
    retries: 60,
    minTimeout: 5,
    maxTimeout: 400,
    factor: 1.5,
    randomize: true,
    shouldRetry: ({ error }) => isWriteConflict(error),
  });
}
