import 'reflect-metadata';
import { DEPTH_LEVEL_COUNT } from '@phusa/core';
import { MsgType, type MsgView } from 'jspurefix';
import type { Logger } from 'pino';
import type { Clock } from '../context';
import type { Instrument, MarketEvent } from '../exchange/types';
import { openConnection } from './connection';
import { type FieldReader, readText } from './fields';
import { readGroup } from './groups';
import { createMarketState, ENTRY_TYPES, type MarketState } from './marketState';
import type { FixSessionSettings } from './sessionConfig';

export type MarketDataSession = {
  subscribe: (instruments: Instrument[]) => void;
  republishBooks: () => void;
  disconnect: () => Promise<void>;
};

export type MarketDataSessionOptions = {
  settings: FixSessionSettings;
  onEvent: (event: MarketEvent) => void;
  clock: Clock;
  logger: Logger;
};

const REQUEST_TYPES = { Subscribe: '1', Unsubscribe: '2' };

/** Whether trading is halted, by SecurityTradingStatus. Other values change nothing. */
const HALT_STATES: Record<string, boolean | undefined> = { 2: true, 3: false, 17: false };

/** How often a subscription that failed is tried again. */
const RESUBSCRIBE_INTERVAL_MS = 30_000;

/** Each logon starts from fresh snapshots, because a replayed trade could fire a stop. */
export function openMarketDataSession(options: MarketDataSessionOptions): MarketDataSession {
  const { settings, onEvent, clock, logger } = options;
  let instruments = new Map<string, Instrument>();
  /** Null between the request and its snapshot. */
  const subscriptions = new Map<string, MarketState | null>();
  const connection = openConnection({
    settings,
    sequences: null,
    listener: { onSynchronizationChange: restartSubscriptions, onMessage: handleMessage },
    logger,
  });
  const resubscribeTimer = setInterval(updateSubscriptions, RESUBSCRIBE_INTERVAL_MS);

  function sendRequests(symbol: string, SubscriptionRequestType: string): void {
    const instrument = { Instrument: { Symbol: symbol } };
    connection.send({
      type: MsgType.SecurityStatusRequest,
      body: { SecurityStatusReqID: symbol, SubscriptionRequestType, ...instrument },
    });
    connection.send({
      type: MsgType.MarketDataRequest,
      body: {
        MDReqID: symbol,
        SubscriptionRequestType,
        MarketDepth: DEPTH_LEVEL_COUNT,
        MDUpdateType: 1, // Incremental refresh
        AggregatedBook: true,
        MDReqGrp: {
          NoMDEntryTypes: Object.values(ENTRY_TYPES).map(MDEntryType => ({ MDEntryType })),
        },
        InstrmtMDReqGrp: { NoRelatedSym: [instrument] },
      },
    });
  }

  function updateSubscriptions(): void {
    if (!connection.isSynchronized()) {
      return;
    }
    for (const symbol of subscriptions.keys()) {
      if (!instruments.has(symbol)) {
        subscriptions.delete(symbol);
        sendRequests(symbol, REQUEST_TYPES.Unsubscribe);
      }
    }
    for (const symbol of instruments.keys()) {
      if (!subscriptions.has(symbol)) {
        subscriptions.set(symbol, null);
        sendRequests(symbol, REQUEST_TYPES.Subscribe);
      }
    }
  }

  function dropSubscription(symbol: string): void {
    subscriptions.delete(symbol);
    onEvent({ kind: 'FeedLost', symbol });
  }

  function restartSubscriptions(): void {
    [...subscriptions.keys()].forEach(dropSubscription);
    updateSubscriptions();
  }

  /** Invalid data makes its own contract stale, and leaves the other contracts alone. */
  function publishEvents(symbol: string, decodeEvents: () => MarketEvent[]): void {
    try {
      decodeEvents().forEach(event => onEvent(event));
    } catch (error) {
      logger.error({ err: error, symbol }, 'Invalid market data');
      dropSubscription(symbol);
      sendRequests(symbol, REQUEST_TYPES.Unsubscribe);
    }
  }

  function applySnapshot(symbol: string, entries: FieldReader[]): MarketEvent[] {
    const instrument = instruments.get(symbol);
    if (!instrument || !subscriptions.has(symbol)) {
      return [];
    }
    const state = createMarketState(instrument, entries);
    subscriptions.set(symbol, state);
    return [state.getStatisticsEvent(), state.getBookEvent()];
  }

  function handleMessage(type: string, view: MsgView): void {
    if (type === MsgType.MarketDataSnapshotFullRefresh) {
      const symbol = readText(view, 'Symbol');
      publishEvents(symbol, () => applySnapshot(symbol, readGroup(view, 'NoMDEntries')));
    } else if (type === MsgType.MarketDataIncrementalRefresh) {
      for (const [symbol, entries] of groupEntriesBySymbol(view)) {
        const state = subscriptions.get(symbol);
        publishEvents(symbol, () => state?.applyIncrements(entries, clock.now()) ?? []);
      }
    } else if (type === MsgType.SecurityStatus) {
      const isHalted = HALT_STATES[view.getString('SecurityTradingStatus') ?? ''];
      if (isHalted !== undefined) {
        onEvent({ kind: 'TradingStatus', symbol: readText(view, 'Symbol'), isHalted });
      }
    } else {
      const symbol = view.getString('MDReqID');
      logger.warn({ type, symbol, text: view.getString('Text') }, 'Market data request failed');
      if (symbol) {
        dropSubscription(symbol);
      }
    }
  }

  return {
    subscribe(newInstruments) {
      instruments = new Map(newInstruments.map(instrument => [instrument.symbol, instrument]));
      updateSubscriptions();
    },
    republishBooks() {
      for (const state of subscriptions.values()) {
        if (state) {
          onEvent(state.getBookEvent());
        }
      }
    },
    disconnect() {
      clearInterval(resubscribeTimer);
      return connection.close();
    },
  };
}

/** An entry without a Symbol belongs to the instrument of the entry before it, or of the request. */
function groupEntriesBySymbol(view: MsgView): Map<string, FieldReader[]> {
  const entriesBySymbol = new Map<string, FieldReader[]>();
  let symbol = view.getString('MDReqID') ?? '';
  for (const entry of readGroup(view, 'NoMDEntries')) {
    symbol = entry.getString('Symbol') ?? symbol;
    entriesBySymbol.set(symbol, [...(entriesBySymbol.get(symbol) ?? []), entry]);
  }
  return entriesBySymbol;
}
