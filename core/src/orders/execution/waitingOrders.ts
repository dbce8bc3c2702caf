import { type EpochMs, type IsoDate, SECOND_MS } from '../../units';
import { type AccountDraft, updateOrder, visitOpenOrders } from '../draft';
import {
  applyAmendment,
  endOrder,
  getPendingAmendment,
  rejectPendingRequest,
  requestCancel,
} from '../lifecycle';
import { isMarketLive } from '../marketState';

/** A Market order that is still unsent after this long is rejected. */
export const MARKET_ORDER_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Keeps unsent orders with no limit price from reaching the market late. A Market order is
 * rejected; a fired order waits for a later trade. `connectedSince` is null while disconnected.
 */
export function stopLateOrders(draft: AccountDraft, connectedSince: EpochMs | null): void {
  visitOpenOrders(
    draft,
    order => order.isDue || (order.type === 'Market' && order.exchangeOrder === null),
    ({ id, type, symbol, createdAt }) => {
      const isLive = connectedSince !== null && isMarketLive(draft.market, symbol);
      const isTimely =
        isLive && createdAt >= Math.max(connectedSince, draft.now - MARKET_ORDER_TIMEOUT_MS);
      if (type === 'Market' && !isTimely) {
        endOrder(draft, id, 'ExchangeUnavailable');
      } else if (!isLive) {
        updateOrder(draft, id, { isDue: false });
      }
    },
  );
}

/** Settles each unsent amendment that no longer needs the exchange: its order has filled a lot, or is withdrawn. */
export function settleUnsentAmendments(draft: AccountDraft): void {
  visitOpenOrders(
    draft,
    order => order.pendingRequest !== null && !order.exchangeOrder?.request,
    order => {
      const amendment = getPendingAmendment(order);
      if (amendment && order.filledQty > 0) {
        rejectPendingRequest(draft, order.id);
      } else if (amendment && !order.exchangeOrder) {
        applyAmendment(draft, order.id, amendment);
      }
    },
  );
}

/** Cancels the Day orders of an earlier trading day, including those that never reached the exchange. */
export function endDayOrders(
  draft: AccountDraft,
  getTradingDay: (symbol: string, time: EpochMs) => IsoDate,
): void {
  visitOpenOrders(
    draft,
    order => order.timeInForce === 'Day',
    ({ id, symbol, createdAt, tradingDay: storedTradingDay }) => {
      const tradingDay = storedTradingDay ?? getTradingDay(symbol, createdAt);
      if (storedTradingDay === null) {
        updateOrder(draft, id, { tradingDay });
      }
      if (tradingDay < getTradingDay(symbol, draft.now)) {
        requestCancel(draft, id, 'DayEnded');
      }
    },
  );
}
