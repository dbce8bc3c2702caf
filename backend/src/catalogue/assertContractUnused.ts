import { OPEN_ORDER_STATUSES, Refusal } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { getOrders, getPositions } from '../store/collections';

/**
 * Refuses while anyone has an open order or a position in `symbol`. Orders are read first,
 * so that one which fills between the two reads is seen as a position.
 */
export async function assertContractUnused(db: Firestore, symbol: string): Promise<void> {
  const openOrders = getOrders(db).where('status', 'in', OPEN_ORDER_STATUSES);
  for (const records of [openOrders, getPositions(db)]) {
    if (!(await records.where('symbol', '==', symbol).limit(1).get()).empty) {
      throw new Refusal('ContractInUse', { symbol });
    }
  }
}
