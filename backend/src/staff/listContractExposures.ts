import type { ContractExposure, Lots, Position } from '@phusa/core';
import { AggregateField, type Firestore, type Query } from 'firebase-admin/firestore';
import type { Handler } from '../functions/types';
import { getPositions } from '../store/collections';

/** `netQtys` is null when the contract's positions run past the end of a page. */
type HeldContract = { symbol: string; netQtys: Lots[] | null };

export const POSITION_PAGE_SIZE = 25;

export const listContractExposures: Handler<'listContractExposures'> = async ({ db }) =>
  Promise.all(
    (await listHeldContracts(db)).map(({ symbol, netQtys }) =>
      netQtys ? sumExposure(symbol, netQtys) : aggregateExposure(db, symbol),
    ),
  );

/** Skips the rest of the contract that a page ends in, so it reads at most one page per contract. */
async function listHeldContracts(db: Firestore, afterSymbol = ''): Promise<HeldContract[]> {
  const { docs } = await getPositions(db)
    .orderBy('symbol')
    .startAfter(afterSymbol)
    .limit(POSITION_PAGE_SIZE)
    .get();
  const positions = docs.map(snapshot => snapshot.data());
  const truncatedSymbol = positions.at(POSITION_PAGE_SIZE - 1)?.symbol;
  const listNetQtys = (symbol: string): Lots[] =>
    positions.filter(position => position.symbol === symbol).map(({ netQty }) => netQty);
  const contracts = [...new Set(positions.map(({ symbol }) => symbol))].map(symbol => ({
    symbol,
    netQtys: symbol === truncatedSymbol ? null : listNetQtys(symbol),
  }));
  return truncatedSymbol
    ? [...contracts, ...(await listHeldContracts(db, truncatedSymbol))]
    : contracts;
}

function sumExposure(symbol: string, netQtys: Lots[]): ContractExposure {
  return {
    symbol,
    longQty: netQtys.reduce((sum, netQty) => sum + Math.max(netQty, 0), 0),
    shortQty: netQtys.reduce((sum, netQty) => sum + Math.max(-netQty, 0), 0),
    accountCount: netQtys.length,
  };
}

async function aggregateExposure(db: Firestore, symbol: string): Promise<ContractExposure> {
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
