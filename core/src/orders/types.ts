import type { EpochMs, IsoDate, Lots, Ticks, Vnd } from '../units';

export const SIDES = ['Buy', 'Sell'] as const;
export const ORDER_TYPES = ['Market', 'Limit', 'StopLoss', 'TakeProfit', 'TrailingStop'] as const;
export const TIMES_IN_FORCE = ['GoodTillCancelled', 'Day'] as const;
export const OPEN_ORDER_STATUSES = ['Pending', 'Working', 'PartFilled'] as const;
export const FINAL_ORDER_STATUSES = ['Filled', 'Cancelled', 'Rejected'] as const;

export const MAX_ORDER_QTY = 100;

export type Side = (typeof SIDES)[number];
export type OrderType = (typeof ORDER_TYPES)[number];
export type TimeInForce = (typeof TIMES_IN_FORCE)[number];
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
  /** The id of the entry order, for an attached leg. */
  parentId: string | null;
  reduceOnly: boolean;
  timeInForce: TimeInForce;
  origin: OrderOrigin;
  status: OrderStatus;
  filledQty: Lots;
  /** In ticks, never rounded to a whole tick. */
  avgFill: number | null;
  rejectReason: OrderEndReason | null;
  /** When a conditional order first fired. */
  firedAt: EpochMs | null;
  /** A request that the exchange has not answered yet. */
  pendingRequest: { kind: 'Amend' | 'Cancel' } | null;
  createdAt: EpochMs;
  updatedAt: EpochMs;
};

/** `fills/{id}`, keyed by user, order, trade date and execution id. */
export type Fill = {
  id: string;
  userId: string;
  orderId: string;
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
