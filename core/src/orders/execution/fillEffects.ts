import { valueAccount } from '../../margin/valuation';
import type { NettedFill } from '../../positions/netting';
import { clearExpiryNotice } from '../../positions/expiryEnforcement';
import { type AccountDraft, getOrder } from '../draft';
import { listOpenLegs, requestCancel, shrinkOrder } from '../lifecycle';
import { getOpenQty } from '../quantities';
import { fitExitsToPositions, listUnfittingOrders } from './exits';

/** Brings the account's other orders in line with a fill of order `orderId`. */
export function adjustOrdersAfterFill(
  draft: AccountDraft,
  orderId: string,
  { position, closedQty, openedQty }: NettedFill,
): void {
  const { symbol, side, parentId } = getOrder(draft, orderId);
  const pairedLeg = parentId && listOpenLegs(draft, parentId).find(leg => leg.id !== orderId);
  if (pairedLeg) {
    shrinkOrder(draft, pairedLeg.id, getOpenQty(pairedLeg) - closedQty - openedQty, 'PairFilled');
  }
  if (closedQty === 0) {
    return;
  }
  fitExitsToPositions(draft);
  if (position.netQty === 0 || openedQty > 0) {
    clearExpiryNotice(draft, symbol);
  }
  if (valueAccount(draft.account, draft.market).freeMarginVnd < 0) {
    for (const { id } of listUnfittingOrders(draft, symbol, side)) {
      if (id !== orderId) {
        requestCancel(draft, id, 'InsufficientMargin');
      }
    }
  }
}
