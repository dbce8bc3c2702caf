import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

const collectionNames = new Set<string>();

/** Declares a collection and returns the function that gets its typed reference. */
export function defineCollection<Document extends DocumentData>(
  name: string,
): (db: Firestore) => CollectionReference<Document> {
  collectionNames.add(name);
  return db => db.collection(name) as CollectionReference<Document>;
}

/** Lists the collections declared by the modules loaded so far. */
export function listCollectionNames(): string[] {
  return [...collectionNames].sort();
}
