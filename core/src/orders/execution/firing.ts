import type { Ticks } from '../../units';
import { type AccountDraft, findOpenOrder, updateOrder, visitOpenOrders } from '../draft';
import { requestCancel } from '../lifecycle';
import { isMarketLive } from '../marketState';
import { isOpenOrder } from '../status';
import { getTrailTrigger, isConditionalType, isTriggerReached } from '../triggers';
import type { Order } from '../types';

/** A trade at `price` that reached an order's trigger. `trailPeak` is that of a Trailing Stop at the time. */
export type TriggerHit = { orderId: string; price: Ticks; trailPeak: Ticks | null };

/** True for a conditional order that the next trade could fire. */
export function isWatchingTrades(order: Order): boolean {
  return (
    isConditionalType(order.type) &&
    isOpenOrder(order) &&
    order.isArmed &&
    !order.isDue &&
    order.exchangeOrder === null
  );
}

/** True for a stop that has fired: every later trade sends its remaining lots again. */
export function isFiredStop({ type, firedAt }: Order): boolean {
  return firedAt !== null && type !== 'TakeProfit';
}

/** Returns `order` with its trail moved to `price`, or `order` itself unless that tightens it. */
export function tightenTrail(order: Order, price: Ticks | null): Order {
  const { side, trailPeak, trailDistance } = order;
  if (price === null || trailPeak === null || trailDistance === null) {
    return order;
  }
  const isTighter = side === 'Sell' ? price > trailPeak : price < trailPeak;
  return isTighter
    ? { ...order, trailPeak: price, trigger: getTrailTrigger(side, price, trailDistance) }
    : order;
}

/** Tests the hit again, because the order may have been amended or cancelled since the trade. */
export function applyTriggerHit(
  draft: AccountDraft,
  { orderId, price, trailPeak }: TriggerHit,
): void {
  const storedOrder = findOpenOrder(draft, orderId);
  if (!storedOrder || !isWatchingTrades(storedOrder)) {
    return;
  }
  const order = updateOrder(draft, orderId, tightenTrail(storedOrder, trailPeak));
  if (isFiredStop(order) || isTriggerReached(order, price)) {
    fireOrder(draft, order);
  }
}

/** Tests against the last trade the orders that have not seen it: just placed, just armed or held by an outage. */
export function fireReachedOrders(draft: AccountDraft): void {
  const { market } = draft;
  visitOpenOrders(
    draft,
    order =>
      isWatchingTrades(order) &&
      order.firedAt === null &&
      isMarketLive(market, order.symbol) &&
      isTriggerReached(order, market.quotes.get(order.symbol)?.last ?? null),
    order => fireOrder(draft, order),
  );
}

function fireOrder(draft: AccountDraft, { id, parentId, firedAt }: Order): void {
  updateOrder(draft, id, { firedAt: firedAt ?? draft.now, isDue: true });
  if (parentId !== null) {
    requestCancel(draft, parentId, 'LegFired');
  }
}
