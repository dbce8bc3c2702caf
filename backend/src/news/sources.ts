import { type NewsSource, Refusal } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { Handler } from '../functions/types';
import { assertUnchanged } from '../staff/assertUnchanged';
import { writeAuditEntry } from '../staff/audit';
import { retryOnConflict } from '../store/retryOnConflict';
import { getMacro, getNewsSources } from './collections';
import { ingestSource } from './ingestSources';
import { saveAudited } from './saveAudited';

export const saveNewsSource: Handler<'saveNewsSource'> = async (
  context,
  analyst,
  { expected = null, ...settings },
) => {
  const { db } = context;
  if (settings.kind === 'Feed') {
    await assertUrlUnused(db, settings);
  }
  const source = await saveAudited(
    context,
    { actorId: analyst.id, action: 'saveNewsSource' },
    getNewsSources(db).doc(settings.id),
    stored => {
      // A scheduled read changes `lastRun`, which does not make an edit stale.
      assertUnchanged(stored, expected && { ...expected, lastRun: stored?.lastRun ?? null });
      return { ...settings, firstUrl: stored?.firstUrl ?? settings.url, lastRun: null };
    },
  );
  if (expected?.url !== source.url) {
    // Points from another address may belong to another series.
    await getMacro(db).doc(source.id).delete();
  }
  return ingestSource(context, source);
};

async function assertUrlUnused(
  db: Firestore,
  { id, url }: Pick<NewsSource, 'id' | 'url'>,
): Promise<void> {
  const { docs } = await getNewsSources(db).where('url', '==', url).get();
  if (docs.some(source => source.id !== id)) {
    throw new Refusal('AlreadyExists');
  }
}

/** A deleted series leaves the macro strip. The items of a deleted feed stay published. */
export const deleteNewsSource: Handler<'deleteNewsSource'> = (context, analyst, { id }) =>
  retryOnConflict(async () => {
    const { db } = context;
    const snapshot = await getNewsSources(db).doc(id).get();
    const before = snapshot.data();
    if (!before) {
      throw new Refusal('NotFound');
    }
    const batch = db
      .batch()
      .delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime })
      .delete(getMacro(db).doc(id));
    writeAuditEntry(context, batch, {
      actorId: analyst.id,
      action: 'deleteNewsSource',
      target: snapshot.ref.path,
      before,
      after: null,
    });
    await batch.commit();
  });
