import type { InboxItem } from '@phusa/core';
import {
  collection,
  type Firestore,
  limit,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';
import { useUser } from '../store/session';
import { useStream } from '../store/useStream';
import { defineQueryStream } from './streams';
import { useInvalidateOnChange } from './useInvalidateOnChange';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const LATEST_ITEM_COUNT = 10;

/** Streams the newest inbox items, newest first. Undefined until they have loaded. */
export function useLatestInboxItems(): InboxItem[] | undefined {
  const userId = useUser().id;
  return useStream(
    defineQueryStream<InboxItem>('latestInboxItems', db =>
      query(buildInboxQuery(db, userId), limit(LATEST_ITEM_COUNT)),
    ),
  ).data;
}

export function useInbox(): PagedQuery<InboxItem> {
  const userId = useUser().id;
  const latestIds = useLatestInboxItems()?.map(item => item.id);
  useInvalidateOnChange('inbox', latestIds?.join());
  return usePagedQuery(['inbox'], db => buildInboxQuery(db, userId));
}

function buildInboxQuery(db: Firestore, userId: string): Query {
  return query(
    collection(db, 'inbox'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
}
