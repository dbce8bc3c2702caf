import {
  type AccountChanges,
  type EpochMs,
  type ExchangeMessage,
  isClaimed,
  listStatusRequests,
  MARKET_ORDER_TIMEOUT_MS,
  type Order,
} from '@phusa/core';
import type { BackendContext } from '../context';
import type { ExchangeClient } from '../exchange/types';

/** One logon. A reconnection is a different object. */
export type Connection = { since: EpochMs };

export type ExchangeLink = {
  getConnection: () => Connection | null;
  setConnected: (isConnected: boolean) => void;
  /** Sends the messages of committed `changes`, which were decided during `connection`. */
  sendClaimedMessages: (changes: AccountChanges, connection: Connection | null) => void;
  requestStatuses: (orders: Order[]) => void;
  getSentCount: () => number;
};

/** A claimed message that is not sent is safe to drop: a status request later finds it unknown. */
export function createExchangeLink(
  { clock, logger }: BackendContext,
  exchange: ExchangeClient,
): ExchangeLink {
  let currentConnection: Connection | null = null;
  let sentCount = 0;

  function trySend(clientOrderId: string, send: () => void): void {
    try {
      send();
      sentCount += 1;
    } catch (error) {
      logger.warn({ err: error, clientOrderId }, 'A message was not sent to the exchange');
    }
  }

  function sendMessage({ kind, request }: ExchangeMessage): void {
    switch (kind) {
      case 'New':
        return exchange.sendOrder(request);
      case 'Replace':
        return exchange.replaceOrder(request);
      case 'Cancel':
        return exchange.cancelOrder(request);
    }
  }

  return {
    getConnection: () => currentConnection,
    setConnected(isConnected) {
      currentConnection = isConnected ? { since: clock.now() } : null;
    },
    sendClaimedMessages({ messages, now: claimedAt }, connection) {
      // Between two logons another gateway may have found these claims unknown and replaced them.
      if (connection === currentConnection && clock.now() - claimedAt < MARKET_ORDER_TIMEOUT_MS) {
        messages.forEach(message =>
          trySend(message.request.clientOrderId, () => sendMessage(message)),
        );
      }
    },
    requestStatuses(orders) {
      if (currentConnection) {
        for (const key of orders.filter(isClaimed).flatMap(listStatusRequests)) {
          trySend(key.clientOrderId, () => exchange.requestOrderStatus(key));
        }
      }
    },
    getSentCount: () => sentCount,
  };
}
