import type { Contract } from '@phusa/core';
import type { BackendContext } from '../context';
import { getContracts } from '../store/collections';

export type ContractListener = { restartIfFailed: () => void; stop: () => void };

/** Reports each new or changed contract. Resolves once all the stored ones have been reported. */
export function listenToContracts(
  { db, logger }: BackendContext,
  onChange: (changedContracts: Contract[]) => void,
): Promise<ContractListener> {
  return new Promise((resolve, reject) => {
    let hasFailed = false;
    let unsubscribe = subscribe();

    function subscribe(): () => void {
      return getContracts(db).onSnapshot(
        snapshot => {
          onChange(snapshot.docChanges().map(change => change.doc.data()));
          resolve({ restartIfFailed, stop: () => unsubscribe() });
        },
        error => {
          hasFailed = true;
          logger.error({ err: error }, 'The contracts listener failed');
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
