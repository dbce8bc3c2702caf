import { readQuoteDetails } from '@phusa/backend/market/readMarket';
import { getContracts } from '@phusa/backend/store/collections';
import type { Contract } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { openMarket } from './openMarket';
import type { SimulatedExchange } from './simulatedExchange';

/** Opens a market for each stored contract, and for those listed later. `contracts` is updated in place. */
export async function openListedMarkets(
  db: Firestore,
  exchange: SimulatedExchange,
): Promise<{ contracts: Map<string, Contract>; stopListening: () => void }> {
  const [listed, details] = await Promise.all([getContracts(db).get(), readQuoteDetails(db)]);
  const contracts = new Map(listed.docs.map(snapshot => [snapshot.id, snapshot.data()]));
  for (const [symbol, contract] of contracts) {
    openMarket(exchange, contract, details.get(symbol)?.liveCandles['1D']);
  }

  const stopListening = getContracts(db).onSnapshot(snapshot => {
    for (const { doc } of snapshot.docChanges()) {
      contracts.set(doc.id, doc.data());
      openMarket(exchange, doc.data());
    }
  });
  return { contracts, stopListening };
}
