import { createCandleRecorder } from '../candles/candleRecorder';
import { createSerialTask } from '../common/serialTask';
import { getContracts } from '../store/collections';
import { listenToQuery } from '../store/listenToQuery';
import { createMarketState } from './marketState';
import { loadQuoteDocuments } from './quoteDocuments';
import type { MarketFeed, MarketFeedOptions } from './types';

/** Resolves once the contracts are loaded and subscribed to, with their last published prices. */
export async function startMarketFeed(options: MarketFeedOptions): Promise<MarketFeed> {
  const documents = await loadQuoteDocuments(options.context);
  const candles = createCandleRecorder(options.context);
  const { updateContracts, refreshMarkets, listDetails, ...market } = createMarketState(
    options,
    candles,
    documents.getSavedMarket,
  );
  const contractListener = await listenToQuery(
    options.context,
    getContracts(options.context.db),
    changes => updateContracts(changes.map(change => change.doc.data())),
  );

  /** A closed candle is stored before the detail that drops it, so a crash in between loses none. */
  async function writeCandlesAndDetails(): Promise<void> {
    const details = listDetails();
    try {
      await candles.flush();
    } finally {
      // The next flush retries the candles, so their failure must not freeze the order books.
      await documents.writeDetails(details);
    }
  }

  const writeTask = createSerialTask(async () => {
    const writes = [documents.writeBoard(market.quotes.values()), writeCandlesAndDetails()];
    // A failure is reported only once both have ended, so that no write overlaps the next run.
    await Promise.allSettled(writes);
    await Promise.all(writes);
  });

  return {
    ...market,

    async publish() {
      contractListener.restartIfFailed();
      refreshMarkets();
      await writeTask.run();
    },

    async stop() {
      contractListener.stop();
      await writeTask.waitUntilIdle();
    },
  };
}
