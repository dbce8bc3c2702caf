import type { AuditEntry } from '@phusa/core';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { writeAuditEntry } from '../staff/audit';
import { retryOnConflict } from '../store/retryOnConflict';

/** Replaces the document with what `revise` makes of it, and commits the audit entry with it. */
export function saveAudited<Document extends DocumentData>(
  context: BackendContext,
  { actorId, action }: Pick<AuditEntry, 'actorId' | 'action'>,
  ref: DocumentReference<Document>,
  revise: (stored: Document | undefined) => Document,
): Promise<Document> {
  return retryOnConflict(async () => {
    const snapshot = await ref.get();
    const after = revise(snapshot.data());
    const batch = context.db.batch();
    if (snapshot.exists) {
      batch.update(ref, after, { lastUpdateTime: snapshot.updateTime });
    } else {
      batch.create(ref, after);
    }
    writeAuditEntry(context, batch, {
      actorId,
      action,
      target: ref.path,
      before: snapshot.data() ?? null,
      after,
    });
    await batch.commit();
    return after;
  });
}
