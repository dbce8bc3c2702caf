import { type AccountDraft, addNotice } from '../orders/draft';
import { listUnfittingOrders } from '../orders/execution/exits';
import { canForceClose, forceClose } from '../orders/execution/forcedClose';
import { requestCancel } from '../orders/lifecycle';
import { isMarketLive } from '../orders/marketState';
import { SIDES } from '../orders/types';
import type { RiskSettings } from '../settings/types';
import { planLiquidation } from './liquidation';
import { getMarginShortfall } from './marginCall';
import { getMarginStatus } from './marginStatus';

/** Starts or ends the account's margin call, and liquidates below the liquidation level. */
export function enforceMargin(draft: AccountDraft, settings: RiskSettings): void {
  const { account, market, now } = draft;
  const status = getMarginStatus(account, market, settings, now);
  if (!status) {
    return;
  }
  const { valuation, isInMarginCall, isBelowLiquidation } = status;
  const { marginRatio } = valuation;
  if (isInMarginCall && marginRatio !== null && account.marginCallSince === null) {
    draft.account = { ...account, marginCallSince: now };
    const shortfallVnd = getMarginShortfall(valuation, settings.warningRatio);
    addNotice(draft, { kind: 'MarginCall', marginRatio, shortfallVnd }, { isSmsPending: true });
  } else if (!isInMarginCall && account.marginCallSince !== null) {
    draft.account = { ...account, marginCallSince: null, hasLiquidated: false };
  }
  const hasLiveMarket = Object.keys(account.exposures).some(symbol => isMarketLive(market, symbol));
  if (isBelowLiquidation && hasLiveMarket && canForceClose(draft)) {
    liquidateAccount(draft, settings);
  }
}

function liquidateAccount(draft: AccountDraft, { warningRatio }: RiskSettings): void {
  const unfittingOrders = Object.keys(draft.account.exposures).flatMap(symbol =>
    SIDES.flatMap(side => listUnfittingOrders(draft, symbol, side)),
  );
  for (const { id } of unfittingOrders) {
    requestCancel(draft, id, 'Liquidation');
  }
  for (const close of planLiquidation(draft.account, draft.market, warningRatio)) {
    forceClose(draft, close, { origin: 'Liquidation', isSmsPending: !draft.account.hasLiquidated });
    draft.account = { ...draft.account, hasLiquidated: true };
  }
}
