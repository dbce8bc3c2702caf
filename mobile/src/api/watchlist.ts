import {
  type Contract,
  getUserScopedId,
  listWatchedContracts,
  resolveWatchedContract,
  type WatchItem,
} from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import { deleteDoc, doc, type DocumentReference, setDoc } from 'firebase/firestore';
import { useMemo } from 'react';
import { useContractsBySymbol } from '../store/market';
import { useIsOnline } from '../store/network';
import { usePlatform } from '../store/platform';
import { useUser } from '../store/session';
import { useCurrentMinute } from '../store/useCurrentMinute';
import { useStream } from '../store/useStream';
import { getWatchlistStream } from './market';

export type Watchlist = {
  /** Undefined until loaded. A starred month that has run out is replaced by the next one. */
  watchedContracts: Contract[] | undefined;
  /**
   * False without a connection, because a queued write is lost when the app closes,
   * and for a month whose star would roll to a later one at once.
   */
  canToggleWatched: (contract: Contract) => boolean;
  toggleWatched: (contract: Contract) => void;
  saveError: unknown;
};

export function useWatchlist(): Watchlist {
  const { db } = usePlatform().firebase;
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const contracts = useContractsBySymbol();
  const { data: items, isFromDevice } = useStream(getWatchlistStream(userId));

  function getItemRef(symbol: string): DocumentReference {
    return doc(db, 'watchlist', getUserScopedId(userId, symbol));
  }

  async function toggleWatched({ symbol }: Contract): Promise<void> {
    const matchingItems = (items ?? []).filter(
      item => resolveWatchedContract(contracts, item.symbol, now)?.symbol === symbol,
    );
    if (matchingItems.length > 0) {
      await Promise.all(matchingItems.map(item => deleteDoc(getItemRef(item.symbol))));
    } else {
      const sortIndex = Math.max(-1, ...(items ?? []).map(item => item.sortIndex)) + 1;
      await setDoc(getItemRef(symbol), { userId, symbol, sortIndex } satisfies WatchItem);
    }
  }

  const { mutate, error } = useMutation({ mutationFn: toggleWatched });
  const isConnected = isOnline && items !== undefined && !isFromDevice;
  return {
    watchedContracts: useMemo(
      () => items && listWatchedContracts(contracts, items, now),
      [contracts, items, now],
    ),
    canToggleWatched: contract =>
      isConnected && resolveWatchedContract(contracts, contract.symbol, now) === contract,
    toggleWatched: mutate,
    saveError: error,
  };
}
