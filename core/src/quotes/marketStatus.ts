import type { Contract } from '../contracts';
import type { Quote } from './types';

export type MarketStatus = 'Delisted' | 'Halted' | 'Unknown' | 'SessionClosed' | 'Delayed' | 'Open';

/** Combines the listing state, the session and the feed into the one that matters most. */
export function getMarketStatus(
  contract: Pick<Contract, 'status'>,
  quote: Quote | undefined,
): MarketStatus {
  if (contract.status === 'Closed') {
    return 'Delisted';
  }
  if (contract.status === 'Halted' || quote?.isHalted) {
    return 'Halted';
  }
  if (!quote) {
    return 'Unknown';
  }
  if (!quote.isSessionOpen) {
    return 'SessionClosed';
  }
  return quote.isFeedFresh ? 'Open' : 'Delayed';
}

/** The feed is down when sessions are open and no quote is fresh. It may rest while all are closed. */
export function isExchangeFeedDown(quotes: Quote[]): boolean {
  return quotes.some(quote => quote.isSessionOpen) && !quotes.some(quote => quote.isFeedFresh);
}
