import { Refusal } from '../api/refusal';
import { getOrderMargin, type OrderMargin } from '../margin/orderMargin';
import { removeOrderExposure } from '../positions/exposure';
import { assertAmendable, assertCanAmend, assertCanPlace, type OrderContext } from './checks';
import { type AmendmentInput, type OrderInput, parseAmendedTerms, parseOrderTerms } from './terms';
import type { Order, OrderTerms } from './types';

/** `terms` and `margin` are null when the input is malformed. */
export type OrderPreview = {
  terms: OrderTerms | null;
  margin: OrderMargin | null;
  /** What the server would answer, or null if it would accept. */
  refusal: Refusal | null;
};

/** Runs the checks of `placeOrder` without placing anything. */
export function previewOrder(input: OrderInput, context: OrderContext): OrderPreview {
  return buildPreview(
    context,
    () => parseOrderTerms(input, context.market),
    terms => assertCanPlace(terms, context),
  );
}

/** Runs the checks of `amendOrder` without amending anything. `openOrders` must include the order's legs. */
export function previewAmendment(
  order: Order,
  openOrders: Order[],
  input: AmendmentInput,
  context: OrderContext,
): OrderPreview {
  const contextWithoutOrder = { ...context, account: removeOrderExposure(context.account, order) };
  return buildPreview(
    contextWithoutOrder,
    () => parseAmendedTerms(order, openOrders, input, context.market),
    terms => {
      assertAmendable(order);
      assertCanAmend(order, terms, contextWithoutOrder);
    },
  );
}

function buildPreview(
  { account, market }: OrderContext,
  parseTerms: () => OrderTerms,
  assertAllowed: (terms: OrderTerms) => void,
): OrderPreview {
  const preview: OrderPreview = { terms: null, margin: null, refusal: null };
  try {
    preview.terms = parseTerms();
    preview.margin = getOrderMargin(preview.terms, account, market);
    assertAllowed(preview.terms);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    preview.refusal = error;
  }
  return preview;
}
