import { SECOND_MS } from '../../units';
import { type AccountDraft, updateOrder } from '../draft';
import type { ExchangeOrderState, ExchangeReport } from '../exchangeMessages';
import {
  applyAmendment,
  applyOrderEvent,
  completeOrder,
  endOrder,
  getPendingAmendment,
  getPendingCancelReason,
  rejectPendingRequest,
} from '../lifecycle';
import { isConditionalType } from '../triggers';
import type { OrderEndReason } from '../types';
import {
  type ClaimedOrder,
  getClaimedOrder,
  getFillId,
  getMessageNumber,
  isClaimedAs,
  updateExchangeOrder,
} from './exchangeOrder';
import { adjustOrdersAfterFill } from './fillEffects';
import { bookFill } from './fills';

type StateReport = Extract<ExchangeReport, { order: ExchangeOrderState }>;

/** A stop survives a rejection, which a halt can cause, until it has had this many. */
const MAX_REJECTION_COUNT = 3;

const FORCED_CLOSE_RETRY_MS = 10 * SECOND_MS;

/**
 * Applies a report, which may be a duplicate, late or out of order.
 * Returns false, having changed nothing, if it is about no claim in `draft`.
 */
export function applyReport(draft: AccountDraft, report: ExchangeReport): boolean {
  const order = [...draft.orders.values()].find(candidate => isClaimedAs(candidate, report));
  if (!order) {
    return false;
  }
  switch (report.kind) {
    case 'Rejected':
      if (!order.exchangeOrder.isAccepted) {
        updateExchangeOrder(draft, order.id, { outcome: 'Rejected' });
      }
      break;
    case 'RequestRejected':
      applyRequestRejection(draft, order, report.clientOrderId);
      break;
    case 'UnknownOrder':
      applyUnknownId(draft, order, report.clientOrderId);
      break;
    default:
      applyRequestAnswer(draft, order, report);
      applyOrderState(draft, order, report.order);
  }
  const isNewFill =
    report.kind === 'Fill' && !order.exchangeOrder.bookedFillIds.includes(getFillId(report));
  const nettedFill = isNewFill ? bookFill(draft, order.id, report) : null;
  releaseClaimIfSettled(draft, getClaimedOrder(draft, order.id));
  if (nettedFill) {
    adjustOrdersAfterFill(draft, order.id, nettedFill);
  }
  return true;
}

/** Takes from `state` only what cannot go backwards, since a later report may have come first. */
function applyOrderState(
  draft: AccountDraft,
  order: ClaimedOrder,
  state: ExchangeOrderState,
): void {
  const { exchangeOrder } = order;
  const reportedQty = Math.max(exchangeOrder.reportedQty, state.filledQty);
  const outcome = exchangeOrder.outcome ?? (state.status === 'Working' ? null : state.status);
  if (reportedQty !== exchangeOrder.reportedQty || outcome !== exchangeOrder.outcome) {
    updateExchangeOrder(draft, order.id, { reportedQty, outcome });
  }
  if (!exchangeOrder.isAccepted && state.status !== 'Rejected') {
    updateExchangeOrder(draft, order.id, { isAccepted: true });
    applyOrderEvent(draft, order.id, 'Accept');
  }
}

/** Any report with a replace's id and terms confirms it, because a fill can overtake `Replaced`. */
function applyRequestAnswer(draft: AccountDraft, order: ClaimedOrder, report: StateReport): void {
  const { clientOrderId } = report;
  const { qty, price, status } = report.order;
  const { request } = order.exchangeOrder;
  if (request?.clientOrderId !== clientOrderId) {
    const isNewerId =
      getMessageNumber(clientOrderId) > getMessageNumber(order.exchangeOrder.clientOrderId);
    if (report.kind === 'Replaced' && isNewerId) {
      updateExchangeOrder(draft, order.id, { clientOrderId, qty, price });
    }
  } else if (request.kind === 'Replace' && request.qty === qty && request.price === price) {
    updateExchangeOrder(draft, order.id, { clientOrderId, qty, price, request: null });
    if (request.amendment) {
      applyAmendment(draft, order.id, request.amendment);
    }
  } else if (report.kind === 'Status' && status === 'Working') {
    // The request had no effect, so routing sends it again under a new id.
    updateExchangeOrder(draft, order.id, { request: null });
  }
}

/** The server's own request stays unanswered, so it is repeated after a status request and not in a tight loop. */
function applyRequestRejection(
  draft: AccountDraft,
  order: ClaimedOrder,
  clientOrderId: string,
): void {
  const { request } = order.exchangeOrder;
  if (request?.clientOrderId !== clientOrderId) {
    return;
  }
  const cancelReason = getPendingCancelReason(order);
  if (request.kind === 'Replace' && cancelReason !== null) {
    updateExchangeOrder(draft, order.id, { request: null });
  } else if (getPendingAmendment(order) || cancelReason === 'ClientRequest') {
    updateExchangeOrder(draft, order.id, { request: null });
    rejectPendingRequest(draft, order.id);
  }
}

/** An accepted order is never given up as unknown: the exchange may only have stopped using a replaced id. */
function applyUnknownId(draft: AccountDraft, order: ClaimedOrder, clientOrderId: string): void {
  const { request, isAccepted } = order.exchangeOrder;
  if (request?.clientOrderId === clientOrderId) {
    updateExchangeOrder(draft, order.id, { request: null });
  } else if (!isAccepted) {
    updateExchangeOrder(draft, order.id, { outcome: 'Unknown' });
  }
}

/** A claim ends only once every fill is booked, so a cancel report that overtakes a fill frees nothing. */
function releaseClaimIfSettled(draft: AccountDraft, order: ClaimedOrder): void {
  const { outcome, bookedQty, reportedQty } = order.exchangeOrder;
  if (outcome === null || bookedQty < reportedQty) {
    return;
  }
  if (outcome === 'Rejected' && order.origin !== 'Client') {
    draft.account = { ...draft.account, forcedCloseRetryAt: draft.now + FORCED_CLOSE_RETRY_MS };
  }
  const endReason = getPendingCancelReason(order) ?? getExchangeEndReason(order);
  if (order.filledQty === order.qty) {
    completeOrder(draft, order.id);
  } else if (endReason) {
    endOrder(draft, order.id, endReason);
  } else {
    updateOrder(draft, order.id, {
      exchangeOrder: null,
      isDue: outcome === 'Unknown' && isConditionalType(order.type),
      rejectionCount: order.rejectionCount + (outcome === 'Rejected' ? 1 : 0),
    });
  }
}

/** Returns null if the order's remaining lots stay open, to be sent again. */
function getExchangeEndReason(order: ClaimedOrder): OrderEndReason | null {
  const { outcome, request } = order.exchangeOrder;
  if (outcome === 'Rejected') {
    const canRetry =
      isConditionalType(order.type) && order.rejectionCount + 1 < MAX_REJECTION_COUNT;
    return canRetry ? null : 'ExchangeRejected';
  }
  if (order.type === 'Market') {
    return outcome === 'Unknown' ? 'ExchangeUnavailable' : 'NoLiquidity';
  }
  if (order.type === 'Limit' && outcome === 'Expired') {
    return order.timeInForce === 'Day' ? 'DayEnded' : 'ExchangeCancelled';
  }
  const isUnsolicitedCancel = outcome === 'Cancelled' && request?.kind !== 'Cancel';
  return order.type === 'Limit' && isUnsolicitedCancel ? 'ExchangeCancelled' : null;
}
