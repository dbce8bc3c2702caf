import type { PlaceOrderRequest } from '../callables';
import { assertCanPlace, type OrderContext } from '../checks';
import { createOrder } from '../createOrder';
import type { AccountDraft } from '../draft';
import { parseOrderTerms } from '../terms';
import type { Order } from '../types';
import type { OrderCommand } from './types';

/** Repeating the id of an accepted order returns that order. */
export function createPlaceCommand(request: PlaceOrderRequest): OrderCommand<Order> {
  return {
    orderIds: [request.id],
    symbols: [request.symbol],
    apply: (draft, user) => draft.orders.get(request.id) ?? placeCheckedOrder(draft, user, request),
  };
}

export function placeCheckedOrder(
  draft: AccountDraft,
  user: OrderContext['user'],
  request: PlaceOrderRequest,
  parentId: string | null = null,
): Order {
  const { account, market, now } = draft;
  const terms = parseOrderTerms(request, market);
  assertCanPlace(terms, { user, account, market, now });
  return createOrder(draft, request.id, terms, { parentId });
}
