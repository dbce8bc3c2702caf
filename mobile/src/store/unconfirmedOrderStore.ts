import { createObservable, type Observable } from '../utils/observable';
import { loadSnapshot, saveSnapshot } from './savedSnapshots';
import {
  reduceUnconfirmedOrders,
  type UnconfirmedOrder,
  type UnconfirmedOrders,
} from './unconfirmedOrders';

export type UnconfirmedOrderStore = {
  /** Null until `restoreEntries` has finished. */
  entries: Observable<UnconfirmedOrder[] | null>;
  restoreEntries: () => Promise<void>;
  dispatch: UnconfirmedOrders['dispatch'];
};

/**
 * Keeps the unconfirmed orders on the device, so that their ids survive a restart of the app.
 * A storage failure is only reported, because it must not stop the user from closing a position.
 */
export function createUnconfirmedOrderStore(
  userId: string,
  reportError: (error: unknown) => void,
): UnconfirmedOrderStore {
  const snapshotKey = `unconfirmedOrders/${userId}`;
  const entries = createObservable<UnconfirmedOrder[] | null>(null);
  return {
    entries,
    async restoreEntries() {
      const savedEntries = await loadSnapshot<UnconfirmedOrder[]>(snapshotKey).catch(reportError);
      entries.setValue(savedEntries ?? []);
    },
    async dispatch(action) {
      const nextEntries = reduceUnconfirmedOrders(entries.getValue() ?? [], action);
      entries.setValue(nextEntries);
      // A refused order does not exist, so entering it again cannot double it.
      const unrefusedEntries = nextEntries.filter(({ refusal }) => refusal === null);
      await saveSnapshot(snapshotKey, unrefusedEntries).catch(reportError);
    },
  };
}
