import { type Account, type Fill, type Lots, type Position, type Vnd } from '@phusa/core';
import {
  AggregateField,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { getAccounts, getFills, getLedger, getPositions } from '../store/collections';
import type { NetQuantity } from './netQuantities';

export type AccountTotals = {
  account: Account;
  positions: Position[];
  ledgerSumVnd: Vnd;
  /** A symbol may appear more than once. */
  fillQuantities: NetQuantity[];
};

/**
 * A read-only transaction sees one instant and takes no locks, so trading goes on meanwhile.
 * Firestore sums the history, at one billed read per 1,000 entries.
 */
export function readAccountTotals(db: Firestore, userId: string): Promise<AccountTotals> {
  const queryOwned = <Item>(collection: Query<Item>): Query<Item> =>
    collection.where('userId', '==', userId);

  return db.runTransaction(
    async transaction => {
      const [[account], positions, ledgerSumVnd] = await Promise.all([
        readItems(transaction, queryOwned(getAccounts(db))),
        readItems(transaction, queryOwned(getPositions(db))),
        sumField(transaction, queryOwned(getLedger(db)), 'amountVnd'),
      ]);
      const heldSymbols = new Set([
        ...Object.keys(account.exposures),
        ...positions.map(({ symbol }) => symbol),
      ]);
      const quantities = await sumFills(transaction, queryOwned(getFills(db)), [...heldSymbols]);
      const fillQuantities = quantities.map(quantity => ({ ...quantity, userId }));
      return { account, positions, ledgerSumVnd, fillQuantities };
    },
    { readOnly: true },
  );
}

/** Reads the fills themselves only if those outside `heldSymbols` do not net to zero together. */
async function sumFills(
  transaction: Transaction,
  fills: Query<Fill>,
  heldSymbols: string[],
): Promise<Array<Omit<NetQuantity, 'userId'>>> {
  const [totalNetQty, ...heldNetQtys] = await Promise.all([
    sumNetQty(transaction, fills),
    ...heldSymbols.map(symbol => sumNetQty(transaction, fills.where('symbol', '==', symbol))),
  ]);
  if (totalNetQty === heldNetQtys.reduce((sum, netQty) => sum + netQty, 0)) {
    return heldSymbols.map((symbol, index) => ({ symbol, netQty: heldNetQtys[index] }));
  }
  return (await readItems(transaction, fills)).map(({ symbol, side, qty }) => ({
    symbol,
    netQty: side === 'Buy' ? qty : -qty,
  }));
}

async function sumNetQty(transaction: Transaction, fills: Query<Fill>): Promise<Lots> {
  const [boughtQty, soldQty] = await Promise.all([
    sumField(transaction, fills.where('side', '==', 'Buy'), 'qty'),
    sumField(transaction, fills.where('side', '==', 'Sell'), 'qty'),
  ]);
  return boughtQty - soldQty;
}

async function sumField(transaction: Transaction, query: Query, field: string): Promise<number> {
  return (await transaction.get(query.aggregate({ sum: AggregateField.sum(field) }))).data().sum;
}

async function readItems<Item>(transaction: Transaction, query: Query<Item>): Promise<Item[]> {
  return (await transaction.get(query)).docs.map(snapshot => snapshot.data());
}
