import type { IsoDate, Lots, Ticks } from '../units';
import type { Side, TimeInForce } from './types';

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

/** `qty` is the order's total at the exchange, filled lots included. */
export type CancelRequest = ExchangeOrderKey & { originalClientOrderId: string; qty: Lots };

/** `qty` is the new total, filled lots included. Once replaced, the order goes by the new `clientOrderId`. */
export type ReplaceRequest = CancelRequest & { price: Ticks; timeInForce: TimeInForce };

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

/** A message to send once the claim on it is committed. */
export type ExchangeMessage =
  | { kind: 'New'; request: NewOrderRequest }
  | { kind: 'Replace'; request: ReplaceRequest }
  | { kind: 'Cancel'; request: CancelRequest };

export type FillReport = Extract<ExchangeReport, { kind: 'Fill' }>;
