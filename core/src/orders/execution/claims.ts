import type { Lots, Ticks } from '../../units';
import { type AccountDraft, updateOrder } from '../draft';
import type { CancelRequest } from '../exchangeMessages';
import { getPendingAmendment } from '../lifecycle';
import type { Order, SentRequest } from '../types';
import { type ClaimedOrder, getExchangeOrderKey, updateExchangeOrder } from './exchangeOrder';

/** Saves the claim on a new exchange order of `qty` lots, and queues its message. */
export function claimNewOrder(draft: AccountDraft, order: Order, qty: Lots, id: string): void {
  const { price, timeInForce } = order;
  const clientOrderId = `${id}1`;
  updateOrder(draft, order.id, {
    isDue: false,
    exchangeOrder: {
      id,
      clientOrderId,
      messageCount: 1,
      lastSentAt: draft.now,
      qty,
      price,
      isAccepted: false,
      bookedQty: 0,
      bookedFillIds: [],
      reportedQty: 0,
      request: null,
      outcome: null,
    },
  });
  const request = { ...getExchangeOrderKey(order, clientOrderId), qty, price, timeInForce };
  draft.messages.push({ kind: 'New', request });
}

export function claimCancel(draft: AccountDraft, order: ClaimedOrder): void {
  const request = createNextRequest(order);
  saveRequest(draft, order, { kind: 'Cancel', clientOrderId: request.clientOrderId });
  draft.messages.push({ kind: 'Cancel', request });
}

/** Asks for `openQty` unfilled lots at `price`. Confirmation applies the order's pending amendment. */
export function claimReplace(
  draft: AccountDraft,
  order: ClaimedOrder,
  openQty: Lots,
  price: Ticks,
): void {
  const request = createNextRequest(order);
  const qty = order.exchangeOrder.bookedQty + openQty;
  const amendment = getPendingAmendment(order);
  saveRequest(draft, order, {
    kind: 'Replace',
    clientOrderId: request.clientOrderId,
    qty,
    price,
    amendment,
  });
  draft.messages.push({
    kind: 'Replace',
    request: { ...request, qty, price, timeInForce: order.timeInForce },
  });
}

function createNextRequest(order: ClaimedOrder): CancelRequest {
  const { id, clientOrderId, messageCount, qty } = order.exchangeOrder;
  return {
    ...getExchangeOrderKey(order, `${id}${messageCount + 1}`),
    originalClientOrderId: clientOrderId,
    qty,
  };
}

function saveRequest(draft: AccountDraft, order: ClaimedOrder, request: SentRequest): void {
  const messageCount = order.exchangeOrder.messageCount + 1;
  updateExchangeOrder(draft, order.id, { request, messageCount, lastSentAt: draft.now });
}
