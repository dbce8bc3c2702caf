import type {
  CancelRequest,
  Contract,
  DepthLevel,
  EpochMs,
  ExchangeOrderKey,
  ExchangeReport,
  Lots,
  NewOrderRequest,
  ReplaceRequest,
  Ticks,
} from '@phusa/core';

export type {
  CancelRequest,
  ExchangeOrderKey,
  ExchangeOrderState,
  ExchangeReport,
  Execution,
  NewOrderRequest,
  ReplaceRequest,
} from '@phusa/core';

export type Instrument = Pick<Contract, 'symbol' | 'tickSize'>;

export type MarketEvent = { symbol: string } & (
  | { kind: 'Book'; bids: DepthLevel[]; asks: DepthLevel[] }
  | { kind: 'Trade'; price: Ticks; qty: Lots; time: EpochMs }
  /** The day so far, sent on subscription and at settlement. `last` is not a new trade. */
  | {
      kind: 'Statistics';
      last: Ticks | null;
      high: Ticks | null;
      low: Ticks | null;
      previousSettlement: Ticks | null;
    }
  | { kind: 'TradingStatus'; isHalted: boolean }
  /** Market data for the symbol stopped. The next `Book` resumes it. */
  | { kind: 'FeedLost' }
);

export type ExchangePosition = { accountId: string; symbol: string; netQty: Lots };

export type ExchangeListener = {
  /** True once logged on and every report missed while disconnected has been delivered. */
  onConnectionChange: (isConnected: boolean) => void;
  /**
   * Resolves once the report is booked; until then a restart delivers it again.
   * Called in arrival order without waiting, so accounts book concurrently.
   */
  onReport: (report: ExchangeReport) => Promise<void>;
  onMarketEvent: (event: MarketEvent) => void;
};

/** Sends are fire-and-forget, and throw while disconnected: nothing is queued for later. */
export type ExchangeClient = {
  /** Replaces the set of instruments, now and after each reconnection. May precede `connect`. */
  subscribe: (instruments: Instrument[]) => void;
  /** Starts connecting, and reconnects until `disconnect`. */
  connect: (listener: ExchangeListener) => void;
  disconnect: () => Promise<void>;
  sendOrder: (request: NewOrderRequest) => void;
  replaceOrder: (request: ReplaceRequest) => void;
  cancelOrder: (request: CancelRequest) => void;
  requestOrderStatus: (request: ExchangeOrderKey) => void;
  requestPositions: () => Promise<ExchangePosition[]>;
};
