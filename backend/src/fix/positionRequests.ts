import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import { getUtcDate, SECOND_MS } from '@phusa/core';
import { MsgType, type MsgView } from 'jspurefix';
import type { ExchangePosition } from '../exchange/types';
import { type OutgoingMessage, readLots, readText } from './fields';
import { readGroup } from './groups';

export type PositionRequests = {
  requestPositions: () => Promise<ExchangePosition[]>;
  /** Takes a RequestForPositionsAck or a PositionReport. */
  handleMessage: (type: string, view: MsgView) => void;
};

type OpenRequest = {
  positions: ExchangePosition[];
  expectedCount: number | null;
  resolve: (positions: ExchangePosition[]) => void;
  reject: (error: unknown) => void;
};

const TIMEOUT_MS = 15 * SECOND_MS;
const RESULT_CODES = { Valid: '0', NoPositions: '2' };
const TOTAL_POSITION_TYPE = 'TOT';

/** Asks for the positions of every client account under the clearing member `memberId`. */
export function createPositionRequests(
  memberId: string,
  send: (message: OutgoingMessage) => void,
): PositionRequests {
  const openRequests = new Map<string | null, OpenRequest>();

  return {
    requestPositions() {
      const requestId = randomUUID();
      return new Promise<ExchangePosition[]>((resolve, reject) => {
        openRequests.set(requestId, { positions: [], expectedCount: null, resolve, reject });
        send(encodeRequest(requestId, memberId));
        setTimeout(
          () => reject(new Error(`No positions after ${TIMEOUT_MS} ms`)),
          TIMEOUT_MS,
        ).unref();
      }).finally(() => openRequests.delete(requestId));
    },
    handleMessage(type, view) {
      const request = openRequests.get(view.getString('PosReqID'));
      try {
        if (request) {
          applyAnswer(request, type, view);
        }
      } catch (error) {
        request?.reject(error);
      }
    },
  };
}

function encodeRequest(requestId: string, memberId: string): OutgoingMessage {
  const now = new Date();
  const clearingFirm = { PartyID: memberId, PartyIDSource: 'D', PartyRole: 4 };
  return {
    type: MsgType.RequestForPositions,
    body: {
      PosReqID: requestId,
      PosReqType: 0, // Positions
      Parties: { NoPartyIDs: [clearingFirm] },
      Account: memberId,
      AccountType: 1, // Customer side of the books
      ClearingBusinessDate: getUtcDate(now.getTime()).replaceAll('-', ''),
      TransactTime: now,
    },
  };
}

function applyAnswer(request: OpenRequest, type: string, view: MsgView): void {
  const result = readText(view, 'PosReqResult');
  if (result === RESULT_CODES.NoPositions) {
    request.expectedCount = 0;
  } else if (result !== RESULT_CODES.Valid) {
    throw new Error(`The exchange refused the position request with PosReqResult ${result}`);
  } else if (type === MsgType.PositionReport) {
    request.positions.push(decodePosition(view));
  } else {
    request.expectedCount = readLots(view, 'TotalNumPosReports');
  }
  if (request.positions.length === request.expectedCount) {
    request.resolve(request.positions.filter(position => position.netQty !== 0));
  }
}

function decodePosition(view: MsgView): ExchangePosition {
  const total = readGroup(view, 'NoPositions').find(
    entry => entry.getString('PosType') === TOTAL_POSITION_TYPE,
  );
  if (!total) {
    throw new RangeError(`A PositionReport has no entry with PosType ${TOTAL_POSITION_TYPE}`);
  }
  return {
    accountId: readText(view, 'Account'),
    symbol: readText(view, 'Symbol'),
    netQty: Number(total.getString('LongQty')) - Number(total.getString('ShortQty')),
  };
}
