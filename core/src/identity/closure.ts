import type { Account } from '../accounts';

export type ClosureBlocker = 'HasPositions' | 'HasOpenOrders' | 'HasBalance';

/** Lists what keeps `account` from being flat and empty. */
export function listClosureBlockers(account: Account): ClosureBlocker[] {
  const exposures = Object.values(account.exposures);
  const blockers: ClosureBlocker[] = [];
  if (exposures.some(exposure => exposure.netQty !== 0)) {
    blockers.push('HasPositions');
  }
  if (exposures.some(exposure => exposure.openBuyQty + exposure.openSellQty > 0)) {
    blockers.push('HasOpenOrders');
  }
  if (account.balanceVnd !== 0) {
    blockers.push('HasBalance');
  }
  return blockers;
}
