import { randomUUID } from 'node:crypto';
import { convertPriceToTicks, convertTicksToPrice } from '@phusa/core';
import { buildContract } from '../../../core/test/builders';

/** Every contract on the venue has the default tick size. */
const { tickSize } = buildContract();

const EXEC_TYPES = {
  Accepted: '0',
  Cancelled: '4',
  Replaced: '5',
  Rejected: '8',
  Expired: 'C',
  Fill: 'F',
  Status: 'I',
  UnknownOrder: 'I',
};
const ORDER_STATUSES = { Working: '0', Filled: '2', Cancelled: '4', Rejected: '8', Expired: 'C' };
const MISSING_ORDER = { status: 'Rejected', qty: 0, filledQty: 0, price: null };

export function encodePrice(ticks = null) {
  return ticks === null ? null : convertTicksToPrice(ticks, tickSize);
}

export function decodeRequest(message) {
  return {
    clientOrderId: message.ClOrdID,
    originalClientOrderId: message.OrigClOrdID,
    accountId: message.Account,
    symbol: message.Symbol,
    side: message.Side === '1' ? 'Buy' : 'Sell',
    qty: Number(message.OrderQty),
    price: message.Price ? convertPriceToTicks(Number(message.Price), tickSize) : null,
    timeInForce: message.TimeInForce === '0' ? 'Day' : 'GoodTillCancelled',
  };
}

export function encodeReport(report, requestType) {
  const { kind, execution, order = MISSING_ORDER } = report;
  const commonFields = {
    OrderID: 'NONE',
    ClOrdID: report.clientOrderId,
    OrigClOrdID: report.originalClientOrderId,
    Text: report.reason,
  };
  if (kind === 'RequestRejected') {
    const CxlRejResponseTo = requestType === 'G' ? '2' : '1';
    return { MsgType: '9', ...commonFields, OrdStatus: '8', CxlRejResponseTo };
  }
  const isWorking = order.status === 'Working';
  return {
    MsgType: '8',
    ...commonFields,
    Account: report.accountId,
    Symbol: report.symbol,
    Side: report.side === 'Buy' ? '1' : '2',
    ExecID: execution?.executionId ?? randomUUID(),
    ExecType: EXEC_TYPES[kind],
    OrdStatus: isWorking && order.filledQty > 0 ? '1' : ORDER_STATUSES[order.status],
    OrdRejReason: kind === 'UnknownOrder' ? 5 : null,
    OrderQty: order.qty,
    Price: encodePrice(order.price),
    CumQty: order.filledQty,
    LeavesQty: isWorking ? order.qty - order.filledQty : 0,
    AvgPx: 0,
    LastQty: execution?.qty,
    LastPx: encodePrice(execution?.price),
    TradeDate: execution?.tradeDate.replaceAll('-', ''),
  };
}

/** Returns the RequestForPositionsAck and a PositionReport for each position. */
export function encodePositions({ PosReqID, Account, ClearingBusinessDate }, positions) {
  const createHeader = () => ({
    PosMaintRptID: randomUUID(),
    PosReqID,
    PosReqResult: positions.length > 0 ? 0 : 2,
    TotalNumPosReports: positions.length,
    AccountType: 1,
  });
  return [
    { MsgType: 'AO', ...createHeader(), Account, PosReqStatus: 0 },
    ...positions.map(({ accountId, symbol, netQty }) => ({
      MsgType: 'AP',
      ...createHeader(),
      Account: accountId,
      Symbol: symbol,
      ClearingBusinessDate,
      SettlPrice: 0,
      SettlPriceType: 1,
      PriorSettlPrice: 0,
      NoPositions: [
        { PosType: 'TOT', LongQty: Math.max(netQty, 0), ShortQty: Math.max(-netQty, 0) },
      ],
    })),
  ];
}
