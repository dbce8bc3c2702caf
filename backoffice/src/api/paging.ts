import {
  collection,
  limit,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  queryEqual,
  startAfter,
} from 'firebase/firestore';
import { useState } from 'react';
import { useFirebase } from './firebase';
import { useQuerySnapshot } from './listeners';
import { type Loadable, mapLoadable } from './loadable';

/** One page of items. A move is null when there is no such page. */
export type PagedList<Item> = Loadable<Item[]> & {
  pageNumber: number;
  showPrevious: (() => void) | null;
  showNext: (() => void) | null;
};

const PAGE_SIZE = 25;

/** Listens to one page of a query, and returns to the first page when the query changes. */
export function usePagedList<Item>(
  path: string,
  ...constraints: QueryConstraint[]
): PagedList<Item> {
  const baseQuery = query(collection(useFirebase().db, path), ...constraints);
  const [position, setPosition] = useState({ baseQuery, cursors: [] as QueryDocumentSnapshot[] });
  const cursors = queryEqual(position.baseQuery, baseQuery) ? position.cursors : [];
  const setCursors = (next: QueryDocumentSnapshot[]): void =>
    setPosition({ baseQuery, cursors: next });
  const start = cursors.slice(-1).map(cursor => startAfter(cursor));
  // The extra document shows whether there is a next page.
  const source = useQuerySnapshot(query(baseQuery, ...start, limit(PAGE_SIZE + 1)));
  const docs = source.data?.docs ?? [];
  return {
    ...mapLoadable(source, () => docs.slice(0, PAGE_SIZE).map(snapshot => snapshot.data() as Item)),
    pageNumber: cursors.length + 1,
    showPrevious: cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : null,
    showNext: docs.length > PAGE_SIZE ? () => setCursors([...cursors, docs[PAGE_SIZE - 1]]) : null,
  };
}

/** Pages a list that is already in memory. */
export function useLocalPages<Item>(source: Loadable<Item[]>): PagedList<Item> {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = Math.max(0, Math.ceil((source.data?.length ?? 0) / PAGE_SIZE) - 1);
  const index = Math.min(requestedIndex, lastIndex);
  return {
    ...mapLoadable(source, items => items.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE)),
    pageNumber: index + 1,
    showPrevious: index > 0 ? () => setRequestedIndex(index - 1) : null,
    showNext: index < lastIndex ? () => setRequestedIndex(index + 1) : null,
  };
}
