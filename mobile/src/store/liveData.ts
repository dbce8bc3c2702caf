import { isExchangeFeedDown } from '@phusa/core';
import {
  boardStream,
  getWatchlistStream,
  listedContractsStream,
  riskSettingsStream,
} from '../api/market';
import { getAccountStream, getOpenOrdersStream } from '../api/portfolio';
import { reconnectStreams, type StreamSpec } from '../api/streams';
import { createRequiredContext } from '../utils/createRequiredContext';
import { createFeedMonitor, type FeedMonitor } from './feedMonitor';
import { foregroundState } from './foreground';
import { onlineState } from './network';
import type { Platform } from './platform';
import { createQuoteStore, type QuoteStore } from './quoteStore';
import { createStream, type Stream } from './stream';

/** The streams of one signed-in user. */
export type LiveData = {
  getStream: <Value>(spec: StreamSpec<Value>) => Stream<Value>;
  quoteStore: QuoteStore;
  feedMonitor: FeedMonitor;
  /** Opens the streams that every screen relies on. Returns the function that closes all streams. */
  start: () => () => void;
};

export const [LiveDataContext, useLiveData] = createRequiredContext<LiveData>('LiveDataContext');

export function createLiveData(platform: Platform, userId: string): LiveData {
  const streams = new Map<string, Stream<unknown>>();
  const quoteStore = createQuoteStore();
  const feedMonitor = createFeedMonitor({
    online: onlineState,
    foreground: foregroundState,
    reconnect: () =>
      reconnectStreams(platform.firebase).catch(platform.device.crashReporter.reportError),
  });

  function getStream<Value>(spec: StreamSpec<Value>): Stream<Value> {
    const stream = streams.get(spec.key) ?? createStream(spec, platform);
    streams.set(spec.key, stream);
    return stream as Stream<Value>;
  }

  function handleBoard(): void {
    const { data: board, isFromDevice } = getStream(boardStream).getValue();
    if (board) {
      quoteStore.applyBoard(board);
    }
    if (board && !isFromDevice) {
      feedMonitor.recordBoard(board.counter, !isExchangeFeedDown([...quoteStore.quotes.values()]));
    }
  }

  function start(): () => void {
    const sharedSpecs: Array<StreamSpec<unknown>> = [
      listedContractsStream,
      riskSettingsStream,
      getWatchlistStream(userId),
      getAccountStream(userId),
      getOpenOrdersStream(userId),
    ];
    const stopFunctions = [
      feedMonitor.start(),
      getStream(boardStream).subscribe(handleBoard),
      ...sharedSpecs.map(spec => getStream(spec).subscribe(() => {})),
    ];
    return () => {
      stopFunctions.forEach(stop => stop());
      streams.forEach(stream => stream.close());
    };
  }

  return { getStream, quoteStore, feedMonitor, start };
}
