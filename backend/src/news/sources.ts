import { Refusal } from '@phusa/core';
import type { Handler } from '../functions/types';
import { writeAuditEntry } from '../staff/audit';
import { retryOnConflict } from '../store/retryOnConflict';
import { getMacro, getNewsSources } from './collections';
import { ingestSource } from './ingestSources';
import { saveAudited } from './saveAudited';

export const saveNewsSource: Handler<'saveNewsSource'> = async (context, analyst, settings) => {
  const sourceRef = getNewsSources(context.db).doc(settings.id);
  const previousUrl = (await sourceRef.get()).data()?.url;
  const source = await saveAudited(
    context,
    { actorId: analyst.id, action: 'saveNewsSource' },
    sourceRef,
    () => ({ ...settings, lastRun: null }),
  );
  if (previousUrl !== source.url) {
    // Points from another address may belong to another series.
    await getMacro(context.db).doc(source.id).delete();
  }
  return ingestSource(context, source);
};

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
