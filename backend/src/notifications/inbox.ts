import type { EpochMs, InboxNotice } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { getInbox } from '../store/collections';

export function writeInboxItem(
  db: Firestore,
  batch: WriteBatch,
  item: InboxNotice & { userId: string; createdAt: EpochMs },
): void {
  const itemRef = getInbox(db).doc();
  batch.create(itemRef, { ...item, id: itemRef.id });
}
