import { Refusal } from '@phusa/core';
import type { DocumentReference } from 'firebase-admin/firestore';

/** Refuses with `NotFound` if there is no document at `ref`. */
export async function readRequiredDocument<Document>(
  ref: DocumentReference<Document>,
): Promise<Document> {
  const document = (await ref.get()).data();
  if (!document) {
    throw new Refusal('NotFound');
  }
  return document;
}
