import {
  type Board,
  BOARD_ID,
  type Contract,
  decodeBoardRow,
  EXCHANGE_RATES_PATH,
  type ExchangeRates,
  type MarketSnapshot,
  splitBoardRows,
  STALE_AFTER_MS,
} from '@phusa/core';
import {
  collection,
  doc,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  where,
} from 'firebase/firestore';
import { useEffect, useRef, useState } from 'react';
import type { Catalogue } from '../catalogue/planImport';
import { useDocument, useList } from './listeners';
import { joinLoadables, type Loadable, mapLoadable } from './loadable';
import { type PagedList, usePagedList } from './paging';

/** Unknown until the board has either advanced or stood still for `STALE_AFTER_MS`. */
export type BoardState = 'Unknown' | 'Live' | 'Stale';

export type LiveMarket = MarketSnapshot & { boardState: BoardState };

/** Listens to the contracts that are not Closed, in order of symbol. */
export function useListedContracts(): Loadable<Contract[]> {
  return useList('contracts', where('status', 'in', ['Open', 'Halted']));
}

export function useClosedContracts(): PagedList<Contract> {
  return usePagedList('contracts', where('status', '==', 'Closed'), orderBy('expiry', 'desc'));
}

export function useLiveMarket(): Loadable<LiveMarket> {
  const boardSource = useDocument<Board>(`quotes/${BOARD_ID}`);
  const boardState = useBoardState(boardSource.data?.counter);
  return mapLoadable(joinLoadables(useListedContracts(), boardSource), ([contracts, board]) => {
    const quotes = board ? splitBoardRows(board).map(decodeBoardRow) : [];
    return { contracts: indexBySymbol(contracts), quotes: indexBySymbol(quotes), boardState };
  });
}

/** Reads every contract, Closed ones included, and the exchange rates. */
export async function readCatalogue(db: Firestore): Promise<Catalogue> {
  const [contracts, rates] = await Promise.all([
    getDocsFromServer(collection(db, 'contracts')),
    getDocFromServer(doc(db, EXCHANGE_RATES_PATH)),
  ]);
  return {
    contracts: indexBySymbol(contracts.docs.map(snapshot => snapshot.data() as Contract)),
    rates: (rates.data() as ExchangeRates | undefined) ?? {},
  };
}

/** A new listener also gets the last board of a dead gateway, so only a change of `counter` counts. */
function useBoardState(counter: number | undefined): BoardState {
  const [state, setState] = useState<BoardState>('Unknown');
  const previousCounter = useRef(counter);
  useEffect(() => {
    if (counter !== undefined && counter !== previousCounter.current) {
      setState(previousCounter.current === undefined ? 'Unknown' : 'Live');
    }
    previousCounter.current = counter;
    const timer = setTimeout(() => setState('Stale'), STALE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [counter]);
  return state;
}

function indexBySymbol<Item extends { symbol: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.symbol, item]));
}
