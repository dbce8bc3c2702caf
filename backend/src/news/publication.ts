import { type PublicationStatus, Refusal } from '@phusa/core';

/** Returns `stored` if it exists and is not yet in `status`. */
export function requireStatusChange<Document extends { status: PublicationStatus }>(
  stored: Document | undefined,
  status: PublicationStatus,
): Document {
  if (!stored) {
    throw new Refusal('NotFound');
  }
  if (stored.status === status) {
    throw new Refusal('AlreadyHandled');
  }
  return stored;
}
