import type { CollectionReference, DocumentData } from 'firebase-admin/firestore';

/** Reads each distinct id of `ids` once, in one round trip. The map keeps their order. */
export async function readDocuments<Document extends DocumentData>(
  collection: CollectionReference<Document>,
  ids: string[],
): Promise<Map<string, Document>> {
  const refs = [...new Set(ids)].map(id => collection.doc(id));
  const snapshots = refs.length === 0 ? [] : await collection.firestore.getAll(...refs);
  return new Map(
    snapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => [snapshot.id, snapshot.data() as Document]),
  );
}
