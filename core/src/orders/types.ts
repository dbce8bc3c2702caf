import type { EpochMs, IsoDate, Lots, Ticks, Vnd } from '../units';

export const SIDES = ['Buy', 'Sell'] as const;
export const ORDER_TYPES = ['Market', 'Limit', 'StopLoss', 'TakeProfit', 'TrailingStop'] as const;
export const TIMES_IN_FORCE = ['GoodTillCancelled', 'Day'] as const;
export const OPEN_ORDER_STATUSES = ['Pending', 'Working', 'PartFilled'] as const;
export const FINAL_ORDER_STATUSES = ['Filled', 'Cancelled', 'Rejected'] as const;

export const LEG_NAMES = ['stopLoss', 'takeProfit'] as const;

export const MAX_ORDER_QTY = 100;

/** Per account, attached legs included. */
export const MAX_OPEN_ORDERS = 500;

export type Side = (typeof SIDES)[number];
export type OrderType = (typeof ORDER_TYPES)[number];
export type TimeInForce = (typeof TIMES_IN_FORCE)[number];
export type LegName = (typeof LEG_NAMES)[number];
export type OrderStatus =
  (typeof OPEN_ORDER_STATUSES)[number] | (typeof FINAL_ORDER_STATUSES)[number];

/** Who placed the order. */
export type OrderOrigin = 'Client' | 'Liquidation' | 'Expiry';

/** Why an order was cancelled or rejected. */
export type OrderEndReason =
  | 'ClientRequest'
  | 'NoLiquidity'
  | 'DayEnded'
  | 'PairFilled'
  | 'EntryEnded'
  | 'LegFired'
  | 'PositionClosed'
  | 'ExitSuperseded'
  | 'InsufficientMargin'
  | 'Liquidation'
  | 'Expiry'
  | 'ExchangeCancelled'
  | 'ExchangeRejected'
  | 'ExchangeUnavailable';

/** The triggers of an entry's attached legs. Null where it has no such leg. */
export type LegTriggers = Record<LegName, Ticks | null>;

/** What a client chooses about an order, in ticks. */
export type OrderTerms = LegTriggers &
  Pick<
    Order,
    | 'symbol'
    | 'side'
    | 'type'
    | 'qty'
    | 'price'
    | 'trigger'
    | 'trailDistance'
    | 'trailPeak'
    | 'reduceOnly'
    | 'timeInForce'
  >;

/** The values that an amendment leaves the order and its legs with. */
export type Amendment = LegTriggers & Pick<Order, 'qty' | 'price' | 'trigger' | 'trailDistance'>;

export type PendingRequest =
  { kind: 'Amend'; amendment: Amendment } | { kind: 'Cancel'; reason: OrderEndReason };

/** A cancel or replace that is saved for sending and has no answer yet. */
export type SentRequest = { clientOrderId: string } & (
  | { kind: 'Cancel' }
  /** `amendment` is null when the server resizes a reduce-only order. */
  | { kind: 'Replace'; qty: Lots; price: Ticks; amendment: Amendment | null }
);

/**
 * The gateway's claim on an order: saved before the order is sent, and kept until
 * the exchange has ended it and all its fills are booked. A stop has one per attempt.
 */
export type ExchangeOrder = {
  /** The prefix of the `clientOrderId` of every message about it. */
  id: string;
  /** The id that the exchange currently knows it by. */
  clientOrderId: string;
  messageCount: number;
  lastSentAt: EpochMs;
  qty: Lots;
  /** Null for a market order. */
  price: Ticks | null;
  isAccepted: boolean;
  bookedQty: Lots;
  bookedFillIds: string[];
  /** The highest cumulative filled quantity in any report. */
  reportedQty: Lots;
  request: SentRequest | null;
  /** How the exchange ended it. `Unknown` means that the exchange has no record of it. */
  outcome: 'Filled' | 'Cancelled' | 'Expired' | 'Rejected' | 'Unknown' | null;
};

/** `orders/{userId}_{id}`. The legs of order `a` have the ids `a.stopLoss` and `a.takeProfit`. */
export type Order = {
  id: string;
  userId: string;
  symbol: string;
  side: Side;
  type: OrderType;
  qty: Lots;
  price: Ticks | null;
  trigger: Ticks | null;
  trailDistance: Ticks | null;
  /** The best trade since a Trailing Stop was placed: the highest for a Sell, the lowest for a Buy. */
  trailPeak: Ticks | null;
  /** Shared by the two legs of a pair. It is the entry's id, unless `protectPosition` placed the pair. */
  parentId: string | null;
  /** False for a leg that covers no lot yet. */
  isArmed: boolean;
  reduceOnly: boolean;
  timeInForce: TimeInForce;
  origin: OrderOrigin;
  status: OrderStatus;
  filledQty: Lots;
  /** In ticks, never rounded to a whole tick. */
  avgFill: number | null;
  /** Totals over the order's fills. */
  realisedPnlVnd: Vnd;
  feeVnd: Vnd;
  rejectReason: OrderEndReason | null;
  /** When a conditional order first fired. */
  firedAt: EpochMs | null;
  /** True from each firing of a conditional order until it is sent. */
  isDue: boolean;
  /** How many times the exchange has rejected this conditional order. */
  rejectionCount: number;
  /** The trading day that a Day order ends with. The gateway sets it. */
  tradingDay: IsoDate | null;
  /** A request that the exchange has not answered yet. */
  pendingRequest: PendingRequest | null;
  exchangeOrder: ExchangeOrder | null;
  /** Sorts one user's orders from oldest to newest. */
  sequence: number;
  createdAt: EpochMs;
  updatedAt: EpochMs;
};

/** `fills/{id}`, keyed by exchange order, trade date and execution id. */
export type Fill = {
  id: string;
  userId: string;
  orderId: string;
  clientOrderId: string;
  executionId: string;
  tradeDate: IsoDate;
  symbol: string;
  side: Side;
  qty: Lots;
  price: Ticks;
  tickValueVnd: Vnd;
  feeVnd: Vnd;
  realisedPnlVnd: Vnd;
  createdAt: EpochMs;
};
