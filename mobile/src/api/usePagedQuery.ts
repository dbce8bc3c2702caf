import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  type Firestore,
  getDocsFromServer,
  limit,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';
import { usePlatform } from '../store/platform';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const PAGE_SIZE = 25;

/** Reads an ordered Firestore query page by page. `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: readonly unknown[],
  buildQuery: (db: Firestore) => Query,
): PagedQuery<Item> {
  const { db } = usePlatform().firebase;
  return useInfiniteQuery({
    queryKey,
    initialPageParam: null as QueryDocumentSnapshot | null,
    async queryFn({ pageParam: cursor }) {
      const constraints = cursor ? [startAfter(cursor), limit(PAGE_SIZE)] : [limit(PAGE_SIZE)];
      return (await getDocsFromServer(query(buildQuery(db), ...constraints))).docs;
    },
    getNextPageParam: page => (page.length === PAGE_SIZE ? page[PAGE_SIZE - 1] : null),
    select: flattenPages<Item>,
  });
}

function flattenPages<Item>({ pages }: { pages: QueryDocumentSnapshot[][] }): Item[] {
  return pages.flat().map(snapshot => snapshot.data() as Item);
}
