import {
  type Contract,
  type ContractsBySymbol,
  DEFAULT_RISK_SETTINGS,
  type Quote,
  type QuoteDetail,
  type QuotesBySymbol,
  type RiskSettings,
} from '@phusa/core';
import { useMemo } from 'react';
import {
  getContractStream,
  getQuoteDetailStream,
  listedContractsStream,
  riskSettingsStream,
} from '../api/market';
import type { Observable } from '../utils/observable';
import type { FeedState } from './feedMonitor';
import { useLiveData } from './liveData';
import type { QuoteStore } from './quoteStore';
import type { StreamState } from './stream';
import { useObservable } from './useObservable';
import { useStream } from './useStream';

const NO_CONTRACTS: Contract[] = [];
const contractIndexes = new WeakMap<Contract[], ContractsBySymbol>();

/** Returns the Open and Halted contracts. */
export function useContracts(): StreamState<Contract[]> {
  return useStream(listedContractsStream);
}

export function useContractsBySymbol(): ContractsBySymbol {
  const contracts = useContracts().data ?? NO_CONTRACTS;
  const index =
    contractIndexes.get(contracts) ??
    new Map(contracts.map(contract => [contract.symbol, contract]));
  contractIndexes.set(contracts, index);
  return index;
}

/** Returns any contract, Closed ones included. `data` is null when `symbol` does not exist. */
export function useContract(symbol: string): StreamState<Contract | null> {
  const listed = useContracts();
  const listedContract = useContractsBySymbol().get(symbol);
  const isUnlisted = listed.data !== undefined && !listedContract;
  const unlisted = useStream(isUnlisted ? getContractStream(symbol) : null);
  return isUnlisted ? unlisted : { ...listed, data: listedContract };
}

/** Re-renders on each tick of `symbol`, so call it in the leaf that shows the price. */
export function useQuote(symbol: string): Quote | undefined {
  return useObservable(useLiveData().quoteStore.observeQuote(symbol));
}

/** Returns a new map whenever the quote of one of `symbols` changes. */
export function useQuotes(symbols: string[]): QuotesBySymbol {
  const { quoteStore } = useLiveData();
  const symbolList = symbols.join(',');
  return useObservable(
    useMemo(() => observeQuotes(quoteStore, symbolList.split(',')), [quoteStore, symbolList]),
  );
}

export function useQuoteDetail(symbol: string): StreamState<QuoteDetail | null> {
  return useStream(getQuoteDetailStream(symbol));
}

export function useFeedState(): FeedState {
  return useObservable(useLiveData().feedMonitor);
}

export function useRiskSettings(): RiskSettings {
  return useStream(riskSettingsStream).data ?? DEFAULT_RISK_SETTINGS;
}

function observeQuotes(
  { quotes, observeQuote }: QuoteStore,
  symbols: string[],
): Observable<QuotesBySymbol> {
  let selection = new Map<string, Quote>();
  return {
    getValue() {
      if (symbols.some(symbol => selection.get(symbol) !== quotes.get(symbol))) {
        const selectedQuotes = symbols.flatMap(symbol => quotes.get(symbol) ?? []);
        selection = new Map(selectedQuotes.map(quote => [quote.symbol, quote]));
      }
      return selection;
    },
    subscribe(listener) {
      const unsubscribeFunctions = symbols.map(symbol => observeQuote(symbol).subscribe(listener));
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
  };
}
