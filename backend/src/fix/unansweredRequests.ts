import type { CancelRequest, ExchangeOrderKey, ExchangeReport } from '../exchange/types';
import type { FieldReader } from './fields';

type SentRequest = ExchangeOrderKey & Partial<CancelRequest>;

/** Rejects name only a sequence number or a ClOrdID, so the rest of their report comes from here. */
export type UnansweredRequests = {
  add: (request: SentRequest, sequenceNumber: number) => void;
  remove: (clientOrderId: string) => void;
  /** Returns null for a request sent before a restart, which the gateway settles by asking for its status. */
  decodeReject: (fields: FieldReader) => ExchangeReport | null;
};

const REASON_FIELDS = ['Text', 'CxlRejReason', 'BusinessRejectReason', 'SessionRejectReason'];

export function createUnansweredRequests(): UnansweredRequests {
  const requests = new Map<string | null, SentRequest & { sequenceNumber: number }>();

  function findRequest(fields: FieldReader): SentRequest | undefined {
    const rejectedNumber = Number(fields.getString('RefSeqNum'));
    if (rejectedNumber) {
      return [...requests.values()].find(request => request.sequenceNumber === rejectedNumber);
    }
    // A status request carries its order's ClOrdID, yet its rejection says nothing about the order.
    return fields.getString('RefMsgType') === 'H'
      ? undefined
      : requests.get(fields.getString('ClOrdID') ?? fields.getString('BusinessRejectRefID'));
  }

  return {
    add: (request, sequenceNumber) =>
      requests.set(request.clientOrderId, { ...request, sequenceNumber }),
    remove: clientOrderId => requests.delete(clientOrderId),
    decodeReject(fields) {
      const request = findRequest(fields);
      if (!request) {
        return null;
      }
      const { clientOrderId, accountId, symbol, side, originalClientOrderId = null } = request;
      return {
        clientOrderId,
        originalClientOrderId,
        accountId,
        symbol,
        side,
        kind: originalClientOrderId === null ? 'Rejected' : 'RequestRejected',
        reason: REASON_FIELDS.map(name => fields.getString(name)).find(Boolean) ?? 'Unspecified',
      };
    },
  };
}
