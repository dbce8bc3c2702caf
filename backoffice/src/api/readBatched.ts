import {
  type DocumentData,
  documentId,
  type DocumentReference,
  getDocsFromServer,
  query,
  type QuerySnapshot,
  where,
} from 'firebase/firestore';

type Batch = { ids: string[]; result: Promise<QuerySnapshot> };

/** Firestore's limit on the values of an `in` filter. */
const MAX_BATCH_SIZE = 30;

const openBatchesByCollection = new Map<string, Batch>();

/**
 * Reads a document from the server, or null if it does not exist. The reads of one
 * collection that are requested in the same tick, as a table's rows do, share a query.
 */
export async function readBatched(reference: DocumentReference): Promise<DocumentData | null> {
  const { id, parent } = reference;
  let batch = openBatchesByCollection.get(parent.path);
  if (!batch || batch.ids.length === MAX_BATCH_SIZE) {
    const ids: string[] = [];
    const result = Promise.resolve().then(() => {
      openBatchesByCollection.delete(parent.path);
      return getDocsFromServer(query(parent, where(documentId(), 'in', ids)));
    });
    batch = { ids, result };
    openBatchesByCollection.set(parent.path, batch);
  }
  batch.ids.push(id);
  const { docs } = await batch.result;
  return docs.find(snapshot => snapshot.id === id)?.data() ?? null;
}
