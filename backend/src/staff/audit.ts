import type { AuditEntry } from '@phusa/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getAudit } from '../store/collections';

/** A write batch or a transaction. */
type AtomicWriter = { create: (ref: DocumentReference<AuditEntry>, entry: AuditEntry) => unknown };

/** Adds the audit entry to the `batch` of the change, so that neither is stored without the other. */
export function writeAuditEntry(
  { db, clock }: Pick<BackendContext, 'db' | 'clock'>,
  batch: AtomicWriter,
  entry: Omit<AuditEntry, 'id' | 'createdAt'>,
): void {
  const entryRef = getAudit(db).doc();
  batch.create(entryRef, { ...entry, id: entryRef.id, createdAt: clock.now() });
}

/** Records that a staff member saw sensitive data. Reveal the data only after this resolves. */
export async function auditViewing(
  context: Pick<BackendContext, 'db' | 'clock'>,
  viewing: Pick<AuditEntry, 'actorId' | 'action' | 'target'>,
): Promise<void> {
  const batch = context.db.batch();
  writeAuditEntry(context, batch, { ...viewing, before: null, after: null });
  await batch.commit();
}
