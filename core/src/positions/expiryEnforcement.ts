import type { Account } from '../accounts';
import type { MarketSnapshot } from '../margin/valuation';
import { type AccountDraft, addNotice } from '../orders/draft';
import { listUnfittingOrders } from '../orders/execution/exits';
import { canForceClose, forceClose } from '../orders/execution/forcedClose';
import { requestCancel } from '../orders/lifecycle';
import { getClosingPrice } from '../orders/marketState';
import { getOpeningSide } from '../orders/sides';
import { getListedContract } from '../orders/terms';
import { SIDES } from '../orders/types';
import type { EpochMs } from '../units';
import { getExpiryState, isNearExpiry } from './expiry';

/** True if `account` has exposure in a contract for which `enforceExpiry` may have something to do. */
export function hasExpiryWork(account: Account, market: MarketSnapshot, now: EpochMs): boolean {
  return Object.keys(account.exposures).some(symbol => {
    const contract = getListedContract(market, symbol);
    if (!isNearExpiry(contract, now)) {
      return false;
    }
    const { netQty, openBuyQty, openSellQty } = account.exposures[symbol];
    const long = getExpiryState(contract, 'Buy', now);
    const short = getExpiryState(contract, 'Sell', now);
    const { noticeDays, isOverdue } = netQty > 0 ? long : short;
    const isNoticeDue = noticeDays !== null && noticeDays !== account.expiryNotices[symbol];
    return (
      (netQty !== 0 && (isNoticeDue || isOverdue)) ||
      (long.isCloseOnly && openBuyQty > Math.max(0, -netQty)) ||
      (short.isCloseOnly && openSellQty > Math.max(0, netQty))
    );
  });
}

/** Cancels the orders that would open lots on a close-only side, warns holders, and closes overdue positions. */
export function enforceExpiry(draft: AccountDraft): void {
  const { market, now } = draft;
  const isForcedCloseAllowed = canForceClose(draft);
  for (const [symbol, { netQty }] of Object.entries(draft.account.exposures)) {
    const contract = getListedContract(market, symbol);
    const closeOnlySides = SIDES.filter(side => getExpiryState(contract, side, now).isCloseOnly);
    for (const { id } of closeOnlySides.flatMap(side => listUnfittingOrders(draft, symbol, side))) {
      requestCancel(draft, id, 'Expiry');
    }

    const { noticeDays, daysLeft, closeBy, isOverdue } = getExpiryState(
      contract,
      getOpeningSide(netQty),
      now,
    );
    if (netQty === 0 || noticeDays === null) {
      continue;
    }
    const isNoticeDue = noticeDays !== draft.account.expiryNotices[symbol];
    if (!isOverdue && isNoticeDue) {
      addNotice(draft, { kind: 'ExpiryWarning', symbol, daysLeft, closeBy });
      recordExpiryNotice(draft, symbol, noticeDays);
    } else if (
      isOverdue &&
      isForcedCloseAllowed &&
      getClosingPrice(market, symbol, netQty) !== null
    ) {
      forceClose(
        draft,
        { symbol, qty: Math.abs(netQty) },
        { origin: 'Expiry', isSmsPending: isNoticeDue },
      );
      recordExpiryNotice(draft, symbol, noticeDays);
    }
  }
}

/** Forgets the notices of a position that is gone, so that a new one gets its own. */
export function clearExpiryNotice(draft: AccountDraft, symbol: string): void {
  const expiryNotices = { ...draft.account.expiryNotices };
  delete expiryNotices[symbol];
  draft.account = { ...draft.account, expiryNotices };
}

function recordExpiryNotice(draft: AccountDraft, symbol: string, noticeDays: number): void {
  const expiryNotices = { ...draft.account.expiryNotices, [symbol]: noticeDays };
  draft.account = { ...draft.account, expiryNotices };
}
