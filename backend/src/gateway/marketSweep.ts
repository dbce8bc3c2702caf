import { isMarketLive, isMarketOpen, needsRiskCheck, type RiskSettings } from '@phusa/core';
import type { BackendContext } from '../context';
import type { MarketFeed } from '../market/types';
import type { AccountWorker } from './accounts/accountWorker';

export type MarketSweep = (workers: AccountWorker[], riskSettings: RiskSettings) => void;

/**
 * Returns the once-a-second pass over the accounts in memory. It asks for a review where margin or
 * expiry needs one, where a contract's session, feed or trading day has changed, and after a failure.
 */
export function createMarketSweep(
  { clock, logger }: Pick<BackendContext, 'clock' | 'logger'>,
  feed: MarketFeed,
): MarketSweep {
  const statesBySymbol = new Map<string, string>();

  function listChangedSymbols(): string[] {
    const changedSymbols: string[] = [];
    for (const symbol of feed.quotes.keys()) {
      const tradingDay = feed.getSessionState(symbol)?.tradingDay;
      const state = [isMarketOpen(feed, symbol), isMarketLive(feed, symbol), tradingDay].join();
      if (state !== statesBySymbol.get(symbol)) {
        statesBySymbol.set(symbol, state);
        changedSymbols.push(symbol);
      }
    }
    return changedSymbols;
  }

  return (workers, riskSettings) => {
    const now = clock.now();
    const changedSymbols = listChangedSymbols();
    for (const worker of workers) {
      const account = worker.cache.getLatestAccount();
      try {
        if (account && needsRiskCheck(account, feed, riskSettings, now)) {
          worker.requestRiskCheck();
        } else if (
          worker.hasFailed() ||
          changedSymbols.some(symbol => account?.exposures[symbol])
        ) {
          worker.requestReview();
        }
      } catch (error) {
        // One account that cannot be valued must not leave the others unprotected.
        logger.error(
          { err: error, userId: account?.userId },
          'The margin sweep skipped an account',
        );
      }
    }
  };
}
