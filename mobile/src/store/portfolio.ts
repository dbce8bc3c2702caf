import {
  type Account,
  type AccountValuation,
  type MarketSnapshot,
  type Order,
  valueAccount,
} from '@phusa/core';
import { useMemo } from 'react';
import { getAccountStream, getOpenOrdersStream } from '../api/portfolio';
import { useContractsBySymbol, useQuotes } from './market';
import { useUser } from './session';
import type { StreamState } from './stream';
import { useStream } from './useStream';

/** The account's `exposures` hold its positions, always consistent with its balance. */
export function useAccount(): StreamState<Account | null> {
  return useStream(getAccountStream(useUser().id));
}

export function useOpenOrders(): StreamState<Order[]> {
  return useStream(getOpenOrdersStream(useUser().id));
}

/**
 * Returns the live market of the account's contracts and of `extraSymbol`,
 * or null until every position has its contract and quote.
 */
export function useAccountMarket(extraSymbol?: string): MarketSnapshot | null {
  const account = useAccount().data;
  const contracts = useContractsBySymbol();
  const heldSymbols = Object.keys(account?.exposures ?? {});
  const quotes = useQuotes(extraSymbol ? [...heldSymbols, extraSymbol] : heldSymbols);
  const isComplete = heldSymbols.every(symbol => contracts.has(symbol) && quotes.has(symbol));
  return useMemo(
    () => (account && isComplete ? { contracts, quotes } : null),
    [account, isComplete, contracts, quotes],
  );
}

/** Returns equity and margin at the latest prices, or null while they are unknown. */
export function useLiveValuation(): AccountValuation | null {
  const account = useAccount().data;
  const market = useAccountMarket();
  return account && market ? valueAccount(account, market) : null;
}
