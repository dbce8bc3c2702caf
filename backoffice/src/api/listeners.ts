import { MINUTE_MS, SECOND_MS } from '@phusa/core';
import { useQuery } from '@tanstack/react-query';
import {
  collection,
  doc,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  query,
  type QueryConstraint,
  queryEqual,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { useCallback, useEffect, useState } from 'react';
import { useFirebase } from './firebase';
import { type Loadable, mapLoadable } from './loadable';
import { readBatched } from './readBatched';

type Listen<Snapshot> = (
  onNext: (snapshot: Snapshot) => void,
  onError: (error: Error) => void,
) => Unsubscribe;

type ListenerResult<Snapshot> = { listen: Listen<Snapshot>; data?: Snapshot; error?: Error };

const LISTEN_OPTIONS = { includeMetadataChanges: true };
const FIRST_SNAPSHOT_TIMEOUT_MS = 20 * SECOND_MS;

/** Listens to the document at `path`, which is null while it does not exist. */
export function useDocument<Value>(path: string): Loadable<Value | null> {
  const { db } = useFirebase();
  const listen = useCallback<Listen<DocumentSnapshot>>(
    (onNext, onError) => onSnapshot(doc(db, path), LISTEN_OPTIONS, onNext, onError),
    [db, path],
  );
  return mapLoadable(useListener(listen), getDocumentValue<Value>);
}

/** Reads a document that many rows share and that seldom changes. */
export function useCachedDocument<Value>(path: string): Loadable<Value | null> {
  const { db } = useFirebase();
  return useQuery({
    queryKey: [path],
    queryFn: () => readBatched(doc(db, path)) as Promise<Value | null>,
    staleTime: MINUTE_MS,
  });
}

/** Listens to every match. For a collection that grows without bound, use `usePagedList`. */
export function useList<Item>(path: string, ...constraints: QueryConstraint[]): Loadable<Item[]> {
  const { db } = useFirebase();
  return mapLoadable(useQuerySnapshot(query(collection(db, path), ...constraints)), ({ docs }) =>
    docs.map(snapshot => snapshot.data() as Item),
  );
}

/** Keeps its listener for as long as `latestQuery` is equal by value. */
export function useQuerySnapshot(latestQuery: Query): Loadable<QuerySnapshot> {
  const [stableQuery, setStableQuery] = useState(latestQuery);
  if (!queryEqual(latestQuery, stableQuery)) {
    setStableQuery(latestQuery);
  }
  const listen = useCallback<Listen<QuerySnapshot>>(
    (onNext, onError) => onSnapshot(stableQuery, LISTEN_OPTIONS, onNext, onError),
    [stableQuery],
  );
  return useListener(listen);
}

/** Ignores snapshots from the cache: offline, an empty one would read as an empty queue. */
function useListener<Snapshot extends DocumentSnapshot | QuerySnapshot>(
  listen: Listen<Snapshot>,
): Loadable<Snapshot> {
  const [result, setResult] = useState<ListenerResult<Snapshot>>({ listen });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(
      () =>
        reportOutcome({ error: new Error(`No snapshot within ${FIRST_SNAPSHOT_TIMEOUT_MS} ms`) }),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    function reportOutcome(outcome: Omit<ListenerResult<Snapshot>, 'listen'>): void {
      clearTimeout(timer);
      setResult({ listen, ...outcome });
    }
    const unsubscribe = listen(
      data => {
        if (!data.metadata.fromCache) {
          reportOutcome({ data });
        }
      },
      error => reportOutcome({ error }),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [listen, attemptCount]);

  const isCurrent = result.listen === listen;
  return {
    data: isCurrent ? result.data : undefined,
    error: isCurrent ? (result.error ?? null) : null,
    refetch() {
      setResult({ listen });
      setAttemptCount(count => count + 1);
    },
  };
}

function getDocumentValue<Value>(snapshot: DocumentSnapshot): Value | null {
  return (snapshot.data() as Value | undefined) ?? null;
}
