import { type Account, OPEN_ORDER_STATUSES, type Order } from '@phusa/core';
import { collection, query, where } from 'firebase/firestore';
import { defineDocumentStream, defineQueryStream, type StreamSpec } from './streams';

export function getAccountStream(userId: string): StreamSpec<Account | null> {
  return defineDocumentStream(`accounts/${userId}`);
}

export function getOpenOrdersStream(userId: string): StreamSpec<Order[]> {
  return defineQueryStream('openOrders', db =>
    query(
      collection(db, 'orders'),
      where('userId', '==', userId),
      where('status', 'in', OPEN_ORDER_STATUSES),
    ),
  );
}
