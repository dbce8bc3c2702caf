import type {
  Contract,
  DepthLevel,
  EpochMs,
  IsoDate,
  Lots,
  Side,
  Ticks,
  TimeInForce,
} from '@phusa/core';

export type Instrument = Pick<Contract, 'symbol' | 'tickSize'>;

/** Identifies one message to the exchange, and the reports that answer it. */
export type ExchangeOrderKey = {
  /** FIX ClOrdID: at most 32 letters and digits, unique to each send and saved before it. */
  clientOrderId: string;
  /** FIX Account: the user id. */
  accountId: string;
  symbol: string;
  side: Side;
};

export type NewOrderRequest = ExchangeOrderKey & {
  qty: Lots;
  /** Null for a market order, whose unfilled lots the exchange cancels. */
  price: Ticks | null;
  timeInForce: TimeInForce;
};

export type CancelRequest = ExchangeOrderKey & { originalClientOrderId: string };

/** `qty` is the new total, filled lots included. Once replaced, the order goes by the new `clientOrderId`. */
export type ReplaceRequest = CancelRequest & { qty: Lots; price: Ticks; timeInForce: TimeInForce };

/** The exchange's state of an order at the time of a report. */
export type ExchangeOrderState = {
  status: 'Working' | 'Filled' | 'Cancelled' | 'Expired' | 'Rejected';
  qty: Lots;
  price: Ticks | null;
  /** FIX CumQty. If it exceeds the booked lots, fills are still to arrive. */
  filledQty: Lots;
};

export type Execution = { executionId: string; tradeDate: IsoDate; qty: Lots; price: Ticks };

/** Reports may arrive more than once, late and out of order. */
export type ExchangeReport = ExchangeOrderKey & {
  /** Set when the report answers a cancel or a replace. */
  originalClientOrderId: string | null;
} & (
    | {
        kind: 'Accepted' | 'Replaced' | 'Cancelled' | 'Expired' | 'Status';
        order: ExchangeOrderState;
      }
    | { kind: 'Fill'; order: ExchangeOrderState; execution: Execution }
    /** A new order was rejected, by the application or the session layer. */
    | { kind: 'Rejected'; reason: string }
    /** A cancel or replace was rejected. The order is unchanged. */
    | { kind: 'RequestRejected'; reason: string }
    /** Answers a status request: the exchange never received `clientOrderId`. */
    | { kind: 'UnknownOrder' }
  );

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
