import type { DocumentChange, Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';

export type QueryListener = { restartIfFailed: () => void; stop: () => void };

/** Reports each change to the results of `query`. Resolves once the first results have been reported. */
export function listenToQuery<Document>(
  { logger }: Pick<BackendContext, 'logger'>,
  query: Query<Document>,
  onChange: (changes: DocumentChange<Document>[]) => void,
): Promise<QueryListener> {
  return new Promise((resolve, reject) => {
    let hasFailed = false;
    let unsubscribe = subscribe();

    function subscribe(): () => void {
      return query.onSnapshot(
        snapshot => {
          onChange(snapshot.docChanges());
          resolve({ restartIfFailed, stop: () => unsubscribe() });
        },
        error => {
          hasFailed = true;
          logger.error({ err: error }, 'A query listener failed');
          reject(error);
        },
      );
    }

    function restartIfFailed(): void {
      if (hasFailed) {
        hasFailed = false;
        unsubscribe = subscribe();
      }
    }
  });
}
