import { type AccountChanges, getUserScopedId, OPEN_ORDER_STATUSES, type Order } from '@phusa/core';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';
import { writeInboxItem } from '../notifications/inbox';
import { getFills, getOrders, getPositions } from '../store/collections';

export function getOrderRef(
  db: Firestore,
  userId: string,
  orderId: string,
): DocumentReference<Order> {
  return getOrders(db).doc(getUserScopedId(userId, orderId));
}

export function queryOpenOrders(db: Firestore): Query<Order> {
  return getOrders(db).where('status', 'in', OPEN_ORDER_STATUSES);
}

/** Leaves out the documents that do not exist. */
export function decodeOrders(snapshots: DocumentSnapshot[]): Order[] {
  return snapshots.filter(snapshot => snapshot.exists).map(snapshot => snapshot.data() as Order);
}

/** Adds everything in `changes` to `batch` except the account and its ledger entries. */
export function writeOrderChanges(db: Firestore, batch: WriteBatch, changes: AccountChanges): void {
  const { userId } = changes.account;
  for (const order of changes.orders) {
    batch.set(getOrderRef(db, userId, order.id), order);
  }
  for (const fill of changes.fills) {
    batch.create(getFills(db).doc(fill.id), fill);
  }
  for (const position of changes.positions) {
    const positionRef = getPositions(db).doc(getUserScopedId(userId, position.symbol));
    if (position.netQty === 0) {
      batch.delete(positionRef);
    } else {
      batch.set(positionRef, position);
    }
  }
  for (const notice of changes.notices) {
    writeInboxItem(db, batch, { ...notice, userId, createdAt: changes.now });
  }
}
