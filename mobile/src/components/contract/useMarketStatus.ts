import { type Contract, getMarketStatus, type MarketStatus } from '@phusa/core';
import { useLiveData } from '../../store/liveData';
import { useFeedState } from '../../store/market';
import { useObservable } from '../../store/useObservable';

/** Re-renders only when the status changes, not on every tick. */
export function useMarketStatus(contract: Contract): MarketStatus {
  const quote = useLiveData().quoteStore.observeQuote(contract.symbol);
  const status = useObservable({
    subscribe: quote.subscribe,
    getValue: () => getMarketStatus(contract, quote.getValue()),
  });
  return useFeedState() === 'delayed' && status === 'Open' ? 'Delayed' : status;
}
