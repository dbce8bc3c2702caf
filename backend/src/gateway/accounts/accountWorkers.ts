import type { Account, Order } from '@phusa/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { decodeStoredAccount } from '../../accounts/storedAccount';
import { getOrCreate } from '../../common/getOrCreate';
import { getAccounts } from '../../store/collections';
import { listenToQuery } from '../../store/listenToQuery';
import { type AccountWorker, createAccountWorker, type WorkerDependencies } from './accountWorker';
import { readActiveAccounts } from './loadAccounts';

export type AccountWorkers = {
  get: (userId: string) => AccountWorker;
  list: () => AccountWorker[];
  listAccounts: () => Account[];
  listOpenOrders: () => Order[];
  /** Reviews the accounts with pending work: those the listener missed, and those another gateway left. */
  sweep: () => Promise<void>;
  stop: () => void;
};

/** Loads the accounts with exposure, then follows the changes that functions make to any account. */
export async function startAccountWorkers(
  dependencies: WorkerDependencies,
): Promise<AccountWorkers> {
  const { context } = dependencies;
  const accounts = getAccounts(context.db);
  const workers = new Map<string, AccountWorker>();
  const list = (): AccountWorker[] => [...workers.values()];
  const get = (userId: string): AccountWorker =>
    getOrCreate(workers, userId, () => createAccountWorker(dependencies, userId));

  function reviewSnapshot(snapshot: DocumentSnapshot): void {
    const worker = get(snapshot.id);
    worker.cache.observe(decodeStoredAccount(snapshot));
    worker.requestReview();
  }

  for (const [userId, loaded] of await readActiveAccounts(context.db)) {
    get(userId).cache.update(loaded);
  }
  const listener = await listenToQuery(
    context,
    accounts.where('pendingWork', '==', 'Review'),
    changes =>
      changes.filter(({ type }) => type !== 'removed').forEach(({ doc }) => reviewSnapshot(doc)),
  );

  return {
    get,
    list,
    listAccounts: () => list().flatMap(worker => worker.cache.getLatestAccount() ?? []),
    listOpenOrders: () => list().flatMap(worker => worker.cache.listOpenOrders()),
    async sweep() {
      listener.restartIfFailed();
      const { docs } = await accounts.where('pendingWork', 'in', ['Review', 'Exchange']).get();
      docs.forEach(reviewSnapshot);
    },
    stop: listener.stop,
  };
}
