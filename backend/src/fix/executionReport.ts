import type { Side } from '@phusa/core';
import type { ExchangeOrderState, ExchangeReport, Execution } from '../exchange/types';
import { type FieldReader, readEnum, readLots, readText, readTicks } from './fields';

const SIDES: Record<string, Side> = { 1: 'Buy', 2: 'Sell' };

/** By ExecType. Trade corrections and busts (G, H) are left out, so that they reach operations. */
const REPORT_KINDS = {
  0: 'Accepted',
  3: 'DoneForDay',
  4: 'Cancelled',
  5: 'Replaced',
  6: 'Pending',
  8: 'Rejected',
  9: 'Status',
  A: 'Pending',
  C: 'Expired',
  D: 'Status',
  E: 'Pending',
  F: 'Fill',
  I: 'Status',
} as const;

/** By OrdStatus. */
const ORDER_STATUSES: Record<string, ExchangeOrderState['status']> = {
  0: 'Working',
  1: 'Working',
  2: 'Filled',
  3: 'Working',
  4: 'Cancelled',
  6: 'Working',
  8: 'Rejected',
  9: 'Working',
  A: 'Working',
  C: 'Expired',
  E: 'Working',
};

const REJECT_REASON_CODES = { UnknownOrder: '5', DuplicateOrder: '6' };
const DONE_FOR_DAY_CODE = '3';
const GOOD_TILL_CANCELLED_CODE = '1';

/** Returns null for a report that decides nothing. Throws a `RangeError` for one that cannot be booked. */
export function decodeExecutionReport(
  fields: FieldReader,
  getTickSize: (symbol: string) => number,
): ExchangeReport | null {
  const kind = readEnum(fields, 'ExecType', REPORT_KINDS);
  const rejectCode = fields.getString('OrdRejReason');
  // The rejection of a duplicate says nothing about the live order that has the same id.
  if (kind === 'Pending' || rejectCode === REJECT_REASON_CODES.DuplicateOrder) {
    return null;
  }
  const header = {
    clientOrderId: readText(fields, 'ClOrdID'),
    originalClientOrderId: fields.getString('OrigClOrdID'),
    accountId: readText(fields, 'Account'),
    symbol: readText(fields, 'Symbol'),
    side: readEnum(fields, 'Side', SIDES),
  };
  if (rejectCode === REJECT_REASON_CODES.UnknownOrder) {
    return { ...header, kind: 'UnknownOrder' };
  }
  if (kind === 'Rejected') {
    return { ...header, kind, reason: fields.getString('Text') ?? `OrdRejReason ${rejectCode}` };
  }

  const tickSize = getTickSize(header.symbol);
  const order = decodeOrderState(fields, tickSize);
  if (kind === 'DoneForDay') {
    return order.status === 'Expired' ? { ...header, kind: 'Expired', order } : null;
  }
  if (kind === 'Fill') {
    return { ...header, kind, order, execution: decodeExecution(fields, tickSize) };
  }
  return { ...header, kind, order };
}

function decodeOrderState(fields: FieldReader, tickSize: number): ExchangeOrderState {
  const hasDayEnded =
    fields.getString('OrdStatus') === DONE_FOR_DAY_CODE &&
    fields.getString('TimeInForce') !== GOOD_TILL_CANCELLED_CODE;
  return {
    status: hasDayEnded ? 'Expired' : readEnum(fields, 'OrdStatus', ORDER_STATUSES),
    qty: readLots(fields, 'OrderQty'),
    price: fields.getString('Price') === null ? null : readTicks(fields, 'Price', tickSize),
    filledQty: readLots(fields, 'CumQty'),
  };
}

function decodeExecution(fields: FieldReader, tickSize: number): Execution {
  // The date is part of the fill's key, so it must come from a field that a resend keeps.
  const date = fields.getString('TradeDate') ?? readText(fields, 'TransactTime');
  return {
    executionId: readText(fields, 'ExecID'),
    tradeDate: `${date.slice(0, 4)}-${date.slice(4, 6)}-${date.slice(6, 8)}`,
    qty: readLots(fields, 'LastQty'),
    price: readTicks(fields, 'LastPx', tickSize),
  };
}
