import type { ContractExposure, Lots, Position } from '@phusa/core';
import { AggregateField, type Firestore, type Query } from 'firebase-admin/firestore';
import type { Handler } from '../functions/types';
import { getPositions } from '../store/collections';

export const listContractExposures: Handler<'listContractExposures'> = async ({ db }) =>
  Promise.all((await listHeldSymbols(db)).map(symbol => sumExposure(db, symbol)));

/** Skips from one symbol to the next in the index, so it reads one position per contract. */
async function listHeldSymbols(db: Firestore): Promise<string[]> {
  const symbols: string[] = [];
  let symbol = await findNextHeldSymbol(db, '');
  while (symbol) {
    symbols.push(symbol);
    symbol = await findNextHeldSymbol(db, symbol);
  }
  return symbols;
}

async function findNextHeldSymbol(db: Firestore, previous: string): Promise<string | undefined> {
  const { docs } = await getPositions(db).orderBy('symbol').startAfter(previous).limit(1).get();
  return docs[0]?.data().symbol;
}

async function sumExposure(db: Firestore, symbol: string): Promise<ContractExposure> {
  const positions = getPositions(db).where('symbol', '==', symbol);
  const [longs, shorts] = await Promise.all([
    sumPositions(positions.where('netQty', '>', 0)),
    sumPositions(positions.where('netQty', '<', 0)),
  ]);
  return {
    symbol,
    longQty: longs.netQty,
    shortQty: Math.abs(shorts.netQty),
    accountCount: longs.count + shorts.count,
  };
}

async function sumPositions(positions: Query<Position>): Promise<{ count: number; netQty: Lots }> {
  const fields = { count: AggregateField.count(), netQty: AggregateField.sum('netQty') };
  return (await positions.aggregate(fields).get()).data();
}
