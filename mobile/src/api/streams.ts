import {
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  onSnapshot,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { FirebaseServices } from './firebase';

/** Describes a Firestore listener. Readers of the same `key` share one. */
export type StreamSpec<Value> = {
  key: string;
  /** If set, values are saved unencrypted for an offline start, at most this often. */
  saveIntervalMs?: number;
  listen: (
    firebase: FirebaseServices,
    onValue: (value: Value) => void,
    onError: (error: Error) => void,
  ) => () => void;
};

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Streams the document at `path`, as null while it does not exist. */
export function defineDocumentStream<Value, Stored = Value>(
  path: string,
  decode?: (stored: Stored) => Value,
): StreamSpec<Value | null> {
  return {
    key: path,
    listen({ db }, onValue, onError) {
      const isTrusted = createSnapshotFilter();
      return onSnapshot(
        doc(db, path),
        LISTEN_OPTIONS,
        snapshot => {
          if (isTrusted(snapshot.metadata)) {
            const data = snapshot.data() ?? null;
            onValue(data && decode ? decode(data as Stored) : (data as Value | null));
          }
        },
        onError,
      );
    },
  };
}

/** Streams a query's documents. An unchanged document keeps its identity, so its row does not re-render. */
export function defineQueryStream<Item>(
  key: string,
  buildQuery: (db: Firestore) => Query,
): StreamSpec<Item[]> {
  return {
    key,
    listen({ db }, onValue, onError) {
      const isTrusted = createSnapshotFilter();
      let items: Item[] = [];
      return onSnapshot(
        buildQuery(db),
        LISTEN_OPTIONS,
        snapshot => {
          const changes = snapshot.docChanges();
          items = changes.length > 0 ? [...items] : items;
          for (const change of changes) {
            if (change.type !== 'added') {
              items.splice(change.oldIndex, 1);
            }
            if (change.type !== 'removed') {
              items.splice(change.newIndex, 0, change.doc.data() as Item);
            }
          }
          if (isTrusted(snapshot.metadata)) {
            onValue(items);
          }
        },
        onError,
      );
    },
  };
}

/** Replaces Firestore's connection. The SDK needs over a minute to notice one that went silent. */
export async function reconnectStreams({ db }: FirebaseServices): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

/**
 * Offline, a new listener gets an empty snapshot from the cache, which would read as
 * "no orders". The filter rejects snapshots until one has come from the server.
 */
function createSnapshotFilter(): (metadata: SnapshotMetadata) => boolean {
  let hasServerSnapshot = false;
  return metadata => (hasServerSnapshot ||= !metadata.fromCache);
}
