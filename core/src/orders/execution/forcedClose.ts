import { getExposure } from '../../positions/exposure';
import type { Lots } from '../../units';
import { createOrder, getExitTerms, getNextSequence } from '../createOrder';
import { type AccountDraft, addNotice, listOpenOrders } from '../draft';
import { getOrderReference } from '../lifecycle';
import { splitOrderQty } from '../quantities';
import { getClosingSide } from '../sides';
import type { OrderOrigin } from '../types';
import { isGoingToMarket } from './exchangeOrder';

export type ForcedClose = { symbol: string; qty: Lots };

/** False while a Market order or a fired order is under way: it has its turn first. */
export function canForceClose(draft: AccountDraft): boolean {
  return (
    listOpenOrders(draft, isGoingToMarket).length === 0 &&
    draft.now >= draft.account.forcedCloseRetryAt
  );
}

/** Places reduce-only Market orders on the server's own authority, and tells the client. */
export function forceClose(
  draft: AccountDraft,
  { symbol, qty }: ForcedClose,
  { origin, isSmsPending }: { origin: Exclude<OrderOrigin, 'Client'>; isSmsPending: boolean },
): void {
  const side = getClosingSide(getExposure(draft.account, symbol).netQty);
  const [firstOrder] = splitOrderQty(qty).map(orderQty => {
    const id = `${origin.toLowerCase()}.${getNextSequence(draft)}`;
    return createOrder(draft, id, getExitTerms(symbol, side, orderQty), { origin });
  });
  addNotice(
    draft,
    { ...getOrderReference(firstOrder), kind: 'ForcedClose', qty, origin },
    { isSmsPending },
  );
}
