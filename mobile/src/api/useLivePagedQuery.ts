import { useQueryClient } from '@tanstack/react-query';
import type { Firestore, Query } from 'firebase/firestore';
import { useEffect, useRef } from 'react';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** A paged query that reloads its pages whenever `revision` changes. */
export function useLivePagedQuery<Item>(
  key: string,
  buildQuery: (db: Firestore) => Query,
  revision: unknown,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const loadedRevision = useRef(revision);

  useEffect(() => {
    if (loadedRevision.current !== revision) {
      loadedRevision.current = revision;
      // Invalidation alone would reuse a first fetch that is in flight and predates the change.
      const filter = { queryKey: [key] };
      void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
    }
  }, [queryClient, key, revision]);

  return usePagedQuery<Item>([key], buildQuery);
}
