import 'reflect-metadata';
import type { Side, TimeInForce } from '@phusa/core';
import { MsgType } from 'jspurefix';
import type {
  CancelRequest,
  ExchangeOrderKey,
  NewOrderRequest,
  ReplaceRequest,
} from '../exchange/types';
import { encodePrice, type MessageBody, type OutgoingMessage } from './fields';

const SIDE_CODES: Record<Side, string> = { Buy: '1', Sell: '2' };
const ORDER_TYPE_CODES = { Market: '1', Limit: '2' };
const TIME_IN_FORCE_CODES: Record<TimeInForce | 'ImmediateOrCancel', string> = {
  Day: '0',
  GoodTillCancelled: '1',
  ImmediateOrCancel: '3',
};

export function encodeNewOrder(request: NewOrderRequest, tickSize: number): OutgoingMessage {
  return {
    type: MsgType.NewOrderSingle,
    body: { ...encodeKey(request), ...encodeTerms(request, tickSize), TransactTime: new Date() },
  };
}

export function encodeCancel(request: CancelRequest): OutgoingMessage {
  return {
    type: MsgType.OrderCancelRequest,
    body: {
      ...encodeKey(request),
      OrigClOrdID: request.originalClientOrderId,
      OrderQtyData: { OrderQty: String(request.qty) },
      TransactTime: new Date(),
    },
  };
}

export function encodeReplace(request: ReplaceRequest, tickSize: number): OutgoingMessage {
  return {
    type: MsgType.OrderCancelReplaceRequest,
    body: { ...encodeCancel(request).body, ...encodeTerms(request, tickSize) },
  };
}

export function encodeStatusRequest(request: ExchangeOrderKey): OutgoingMessage {
  return { type: MsgType.OrderStatusRequest, body: encodeKey(request) };
}

function encodeKey({ clientOrderId, accountId, symbol, side }: ExchangeOrderKey): MessageBody {
  return {
    ClOrdID: clientOrderId,
    Account: accountId,
    Instrument: { Symbol: symbol },
    Side: SIDE_CODES[side],
  };
}

function encodeTerms({ qty, price, timeInForce }: NewOrderRequest, tickSize: number): MessageBody {
  const isMarket = price === null;
  return {
    OrderQtyData: { OrderQty: String(qty) },
    OrdType: ORDER_TYPE_CODES[isMarket ? 'Market' : 'Limit'],
    Price: isMarket ? null : encodePrice(price, tickSize),
    TimeInForce: TIME_IN_FORCE_CODES[isMarket ? 'ImmediateOrCancel' : timeInForce],
  };
}
