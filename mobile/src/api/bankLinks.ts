import type { BankLink } from '@phusa/core';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { defineQueryStream, type StreamSpec } from './streams';

/** Oldest first. */
export function getBankLinksStream(userId: string): StreamSpec<BankLink[]> {
  return defineQueryStream('bankLinks', db =>
    query(collection(db, 'bankLinks'), where('userId', '==', userId), orderBy('createdAt')),
  );
}
