import 'reflect-metadata';
import { SECOND_MS } from '@phusa/core';
import { MsgType, type MsgView } from 'jspurefix';
import pRetry from 'p-retry';
import type { Logger } from 'pino';
import type { ExchangeClient, ExchangeListener, ExchangeReport } from '../exchange/types';
import { openConnection } from './connection';
import { decodeExecutionReport } from './executionReport';
import { encodeCancel, encodeNewOrder, encodeReplace, encodeStatusRequest } from './orderMessages';
import { createPositionRequests } from './positionRequests';
import { openSequenceStore } from './sequenceStore';
import type { FixSessionSettings } from './sessionConfig';
import { createUnansweredRequests } from './unansweredRequests';

/** The identifying fields of an ExecutionReport by their FIX names, and the `problem` with it. */
export type UnreadableReport = Record<string, string | null>;

export type OrderSession = Omit<ExchangeClient, 'subscribe' | 'connect'>;

export type OrderSessionOptions = {
  settings: FixSessionSettings;
  sequencePath: string;
  memberId: string;
  getTickSize: (symbol: string) => number;
  listener: Omit<ExchangeListener, 'onMarketEvent'>;
  onUnreadableReport: (report: UnreadableReport) => Promise<void>;
  logger: Logger;
};

const IDENTIFYING_FIELDS = [
  'Account',
  'ClOrdID',
  'ExecID',
  'ExecRefID',
  'ExecType',
  'Symbol',
  'Side',
  'LastQty',
  'LastPx',
  'TradeDate',
];

export function openOrderSession(options: OrderSessionOptions): OrderSession {
  const { settings, getTickSize, listener, logger } = options;
  const sequences = openSequenceStore(options.sequencePath);
  const saveTimer = setInterval(sequences.save, SECOND_MS);
  const requests = createUnansweredRequests();
  const { send, close } = openConnection({
    settings,
    sequences,
    listener: { onSynchronizationChange: listener.onConnectionChange, onMessage: handleMessage },
    logger,
  });
  const positions = createPositionRequests(options.memberId, send);
  let isClosed = false;

  function handleMessage(type: string, view: MsgView, sequenceNumber: number): void {
    switch (type) {
      case MsgType.ExecutionReport:
        return handleExecutionReport(view, sequenceNumber);
      case MsgType.Reject:
      case MsgType.BusinessMessageReject:
        logger.warn({ type, rejectedType: view.getString('RefMsgType') }, 'FIX message rejected');
        return deliverReport(requests.decodeReject(view), sequenceNumber);
      case MsgType.OrderCancelReject:
        return deliverReport(requests.decodeReject(view), sequenceNumber);
      case MsgType.RequestForPositionsAck:
      case MsgType.PositionReport:
        return positions.handleMessage(type, view);
      default:
        logger.warn({ type }, 'Ignored a FIX message of an unsupported type');
    }
  }

  function handleExecutionReport(view: MsgView, sequenceNumber: number): void {
    try {
      deliverReport(decodeExecutionReport(view, getTickSize), sequenceNumber);
    } catch (error) {
      const fields = IDENTIFYING_FIELDS.map(name => [name, view.getString(name)]);
      const report = { ...Object.fromEntries(fields), problem: (error as Error).message };
      holdUntilStored(sequenceNumber, () => options.onUnreadableReport(report));
    }
  }

  function deliverReport(report: ExchangeReport | null, sequenceNumber: number): void {
    if (report) {
      requests.remove(report.clientOrderId);
      holdUntilStored(sequenceNumber, () => listener.onReport(report));
    }
  }

  /** The saved inbound number stays at or below `sequenceNumber` until `storeMessage` succeeds. */
  function holdUntilStored(sequenceNumber: number, storeMessage: () => Promise<void>): void {
    const releaseHold = sequences.holdInbound(sequenceNumber);
    pRetry(storeMessage, {
      retries: Infinity,
      minTimeout: 200,
      maxTimeout: 10 * SECOND_MS,
      shouldRetry: () => !isClosed,
      onFailedAttempt: ({ error }) => logger.warn({ err: error, sequenceNumber }, 'Booking failed'),
    }).then(releaseHold, () => logger.warn({ sequenceNumber }, 'Report left for the next start'));
  }

  return {
    sendOrder: request =>
      requests.add(request, send(encodeNewOrder(request, getTickSize(request.symbol)))),
    replaceOrder: request =>
      requests.add(request, send(encodeReplace(request, getTickSize(request.symbol)))),
    cancelOrder: request => requests.add(request, send(encodeCancel(request))),
    requestOrderStatus: request => send(encodeStatusRequest(request)),
    requestPositions: positions.requestPositions,
    async disconnect() {
      isClosed = true;
      await close();
      clearInterval(saveTimer);
      sequences.save();
    },
  };
}
