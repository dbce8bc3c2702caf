import { Refusal } from '../../api/refusal';
import { removeOrderExposure } from '../../positions/exposure';
import type { AmendOrderRequest } from '../callables';
import { assertAmendable, assertCanAmend } from '../checks';
import { getOrder, updateOrder } from '../draft';
import { listLegIds } from '../legs';
import { applyAmendment, listOpenLegs } from '../lifecycle';
import { parseAmendedTerms } from '../terms';
import type { Order } from '../types';
import type { OrderCommand } from './types';

/** An order that the gateway has claimed changes only when the exchange confirms. */
export function createAmendCommand({ id, ...input }: AmendOrderRequest): OrderCommand<Order> {
  return {
    orderIds: [id, ...listLegIds(id)],
    symbols: [],
    apply(draft, user) {
      const { account, market, now } = draft;
      const order = draft.orders.get(id);
      if (!order) {
        throw new Refusal('NotFound');
      }
      assertAmendable(order);
      const terms = parseAmendedTerms(order, listOpenLegs(draft, id), input, market);
      assertCanAmend(order, terms, {
        user,
        account: removeOrderExposure(account, order),
        market,
        now,
      });

      const { qty, price, trigger, trailDistance, stopLoss, takeProfit } = terms;
      const amendment = { qty, price, trigger, trailDistance, stopLoss, takeProfit };
      if (order.exchangeOrder) {
        updateOrder(draft, id, { pendingRequest: { kind: 'Amend', amendment } });
      } else {
        applyAmendment(draft, id, amendment);
      }
      return getOrder(draft, id);
    },
  };
}
