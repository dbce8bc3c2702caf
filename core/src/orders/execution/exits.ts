import { getClosableQty, getExposure } from '../../positions/exposure';
import type { Lots } from '../../units';
import {
  type AccountDraft,
  findOpenOrder,
  listOpenOrders,
  updateOrder,
  visitOpenOrders,
} from '../draft';
import { getPendingCancelReason, requestCancel, shrinkOrder } from '../lifecycle';
import { getHeldQty, getOpenQty, sumOpenQty } from '../quantities';
import { isOnSameSide, type MarketSide } from '../sides';
import type { Order, Side } from '../types';

export function getOppositePositionQty(draft: AccountDraft, { symbol, side }: MarketSide): Lots {
  return getClosableQty(getExposure(draft.account, symbol), side);
}

/** Returns the plain orders of one side whose lots, with those of the older ones, exceed the opposite position. */
export function listUnfittingOrders(draft: AccountDraft, symbol: string, side: Side): Order[] {
  let remainingQty = getOppositePositionQty(draft, { symbol, side });
  const unfittingOrders: Order[] = [];
  for (const order of listUncancelledOrders(draft, { symbol, side }).filter(
    ({ reduceOnly }) => !reduceOnly,
  )) {
    remainingQty -= getHeldQty(order);
    if (remainingQty < 0) {
      unfittingOrders.push(order);
    }
  }
  return unfittingOrders;
}

/**
 * Shrinks each reduce-only order to its position, and cancels it if that is flat or reversed.
 * Resting ones share the position, oldest first.
 */
export function fitExitsToPositions(draft: AccountDraft): void {
  visitOpenOrders(
    draft,
    order => order.reduceOnly && order.isArmed,
    order => {
      const positionQty = getOppositePositionQty(draft, order);
      if (positionQty === 0) {
        cancelOrphanedExit(draft, order);
        return;
      }
      const olderExits = isRestingExit(order)
        ? listRestingExits(draft, order).filter(({ sequence }) => sequence < order.sequence)
        : [];
      shrinkOrder(draft, order.id, positionQty - sumOpenQty(olderExits), 'ExitSuperseded');
    },
  );
}

/** Cancels resting reduce-only orders, newest first, until the rest fit beside `qty` lots of `order`. */
export function supersedeRestingExits(draft: AccountDraft, order: Order, qty: Lots): void {
  const restingExits = listRestingExits(draft, order).filter(({ id }) => id !== order.id);
  let excessQty = qty + sumOpenQty(restingExits) - getOppositePositionQty(draft, order);
  for (const restingExit of restingExits.reverse()) {
    if (excessQty > 0) {
      excessQty -= getOpenQty(restingExit);
      requestCancel(draft, restingExit.id, 'ExitSuperseded');
    }
  }
}

/** A leg whose entry is still open is only disarmed, so that it covers a fill that beats the entry's cancel. */
function cancelOrphanedExit(draft: AccountDraft, order: Order): void {
  const entry = findOpenOrder(draft, order.parentId);
  if (entry && !order.exchangeOrder) {
    updateOrder(draft, order.id, { isArmed: false, isDue: false, firedAt: null });
  } else {
    requestCancel(draft, order.id, 'PositionClosed');
  }
  if (entry) {
    requestCancel(draft, entry.id, 'PositionClosed');
  }
}

function isRestingExit({ reduceOnly, type, status }: Order): boolean {
  return reduceOnly && type === 'Limit' && status !== 'Pending';
}

function listRestingExits(draft: AccountDraft, marketSide: MarketSide): Order[] {
  return listUncancelledOrders(draft, marketSide).filter(isRestingExit);
}

/** Returns the open orders of one side that are not being cancelled, oldest first. */
function listUncancelledOrders(draft: AccountDraft, marketSide: MarketSide): Order[] {
  return listOpenOrders(
    draft,
    order => isOnSameSide(order, marketSide) && getPendingCancelReason(order) === null,
  );
}
