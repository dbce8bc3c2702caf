import type { Account, Fill, LedgerEntry, Position } from '@phusa/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type { BackendContext } from '../context';
import { getAccounts, getFills, getLedger, getPositions } from '../store/collections';
import { findDisagreements } from './netQuantities';
import { type Finding, raiseIncident } from './raiseIncident';

type AccountRecords = {
  account: Account;
  ledger: LedgerEntry[];
  fills: Fill[];
  positions: Position[];
};

const CONCURRENCY = 10;

/** Raises an incident for each balance that is not its ledger's sum, and each position that is not its fills' sum. */
export async function checkAccounts(context: BackendContext): Promise<void> {
  const { db, logger } = context;
  const { docs: accounts } = await getAccounts(db).select().get();
  await pLimit(CONCURRENCY).map(accounts, async ({ id }) => {
    const records = await readAccountRecords(db, id);
    for (const finding of [...checkBalance(records), ...checkPositions(records)]) {
      await raiseIncident(context, finding);
    }
  });
  logger.info({ accountCount: accounts.length }, 'Accounts checked');
}

/** A read-only transaction sees one instant and takes no locks, so trading goes on meanwhile. */
function readAccountRecords(db: Firestore, userId: string): Promise<AccountRecords> {
  return db.runTransaction(
    async transaction => {
      async function readOwned<Item>(collection: CollectionReference<Item>): Promise<Item[]> {
        const { docs } = await transaction.get(collection.where('userId', '==', userId));
        return docs.map(snapshot => snapshot.data());
      }
      const [[account], ledger, fills, positions] = await Promise.all([
        readOwned(getAccounts(db)),
        readOwned(getLedger(db)),
        readOwned(getFills(db)),
        readOwned(getPositions(db)),
      ]);
      return { account, ledger, fills, positions };
    },
    { readOnly: true },
  );
}

function checkBalance({ account: { userId, balanceVnd }, ledger }: AccountRecords): Finding[] {
  const ledgerSumVnd = ledger.reduce((sum, entry) => sum + entry.amountVnd, 0);
  return ledgerSumVnd === balanceVnd
    ? []
    : [{ kind: 'BalanceMismatch', userId, symbol: null, details: { balanceVnd, ledgerSumVnd } }];
}

function checkPositions({ account, fills, positions }: AccountRecords): Finding[] {
  const { userId, exposures } = account;
  return findDisagreements({
    fillNetQty: fills.map(fill => ({
      ...fill,
      netQty: fill.side === 'Buy' ? fill.qty : -fill.qty,
    })),
    positionNetQty: positions,
    accountNetQty: Object.entries(exposures).map(([symbol, { netQty }]) => ({
      userId,
      symbol,
      netQty,
    })),
  }).map(disagreement => ({ kind: 'FillPositionMismatch', ...disagreement }));
}
