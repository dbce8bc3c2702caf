import { getOrderRef } from '@phusa/backend/orders/orderStore';
import {
  getAccounts,
  getAlerts,
  getFills,
  getInbox,
  getLedger,
  getOrders,
  getPositions,
} from '@phusa/backend/store/collections';
import { getUserScopedId } from '@phusa/core';

/** Returns functions that read one user's stored trading documents. */
export function createAccountReader(db, userId: string) {
  const readDocument = async documentRef => (await documentRef.get()).data();
  async function listDocuments(getCollection) {
    const { docs } = await getCollection(db).where('userId', '==', userId).get();
    return docs.map(snapshot => snapshot.data());
  }

  return {
    readAccount: () => readDocument(getAccounts(db).doc(userId)),
    readOrder: (orderId: string) => readDocument(getOrderRef(db, userId, orderId)),
    readPosition: (symbol: string) =>
      readDocument(getPositions(db).doc(getUserScopedId(userId, symbol))),
    listAlerts: () => listDocuments(getAlerts),
    listFills: () => listDocuments(getFills),
    listLedger: () => listDocuments(getLedger),
    listOrders: () => listDocuments(getOrders),
    listInbox: async (kind: string) =>
      (await listDocuments(getInbox)).filter(item => item.kind === kind),
  };
}
