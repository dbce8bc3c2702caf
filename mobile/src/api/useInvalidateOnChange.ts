import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** Reloads the queries whose key starts with `key` whenever `revision` changes. */
export function useInvalidateOnChange(key: string, revision: unknown): void {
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
}
