import { OPEN_ORDER_STATUSES } from '@phusa/core';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getOrders, getPositions } from '../store/collections';

/**
 * Whether anyone has an open order or a position in `symbol`. Orders are read first,
 * so that one which fills between the two reads is seen as a position.
 */
export async function isContractInUse(db: Firestore, symbol: string): Promise<boolean> {
  const hasMatch = async (records: Query): Promise<boolean> =>
    !(await records.where('symbol', '==', symbol).limit(1).get()).empty;
  const hasOpenOrder = await hasMatch(getOrders(db).where('status', 'in', OPEN_ORDER_STATUSES));
  return hasOpenOrder || hasMatch(getPositions(db));
}
