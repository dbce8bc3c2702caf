import type { Account } from '../../accounts';
import { enforceMargin } from '../../margin/marginEnforcement';
import { getMarginStatus } from '../../margin/marginStatus';
import type { MarketSnapshot } from '../../margin/valuation';
import { enforceExpiry, hasExpiryWork } from '../../positions/expiryEnforcement';
import type { RiskSettings } from '../../settings/types';
import type { EpochMs, IsoDate } from '../../units';
import type { AccountDraft } from '../draft';
import type { ExchangeReport, FillReport } from '../exchangeMessages';
import { fitExitsToPositions } from './exits';
import { applyTriggerHit, fireReachedOrders, type TriggerHit } from './firing';
import { applyReport } from './reports';
import { routeOrders } from './routing';
import { endDayOrders, settleUnsentAmendments, stopLateOrders } from './waitingOrders';

/** What has happened to an account since its last review. */
export type ReviewInput = {
  reports: ExchangeReport[];
  hits: TriggerHit[];
  /** Set by the once-a-second sweep: see `needsRiskCheck`. */
  isRiskCheckDue: boolean;
};

export type ReviewEnvironment = {
  riskSettings: RiskSettings;
  /** When the current connection to the exchange began, or null while disconnected. */
  connectedSince: EpochMs | null;
  getTradingDay: (symbol: string, time: EpochMs) => IsoDate;
  /** Returns a new id of `EXCHANGE_ORDER_ID_LENGTH` letters and digits. */
  createExchangeOrderId: () => string;
};

/**
 * The gateway's whole decision about one account. `draft` must hold every open order.
 * Returns the fills that match no claim: each is either already booked or unknown to us.
 */
export function reviewAccount(
  draft: AccountDraft,
  { reports, hits, isRiskCheckDue }: ReviewInput,
  environment: ReviewEnvironment,
): FillReport[] {
  const unmatchedFills: FillReport[] = [];
  for (const report of reports) {
    if (!applyReport(draft, report) && report.kind === 'Fill') {
      unmatchedFills.push(report);
    }
  }
  settleUnsentAmendments(draft);
  fitExitsToPositions(draft);
  endDayOrders(draft, environment.getTradingDay);
  hits.forEach(hit => applyTriggerHit(draft, hit));
  fireReachedOrders(draft);
  stopLateOrders(draft, environment.connectedSince);
  if (isRiskCheckDue) {
    enforceExpiry(draft);
    enforceMargin(draft, environment.riskSettings);
  }
  if (environment.connectedSince !== null) {
    routeOrders(draft, environment.createExchangeOrderId);
  }
  return unmatchedFills;
}

/** True if margin or expiry calls for action on `account`. It looks at no order. */
export function needsRiskCheck(
  account: Account,
  market: MarketSnapshot,
  riskSettings: RiskSettings,
  now: EpochMs,
): boolean {
  const status = getMarginStatus(account, market, riskSettings, now);
  const hasMarginWork =
    status !== null &&
    (status.isBelowLiquidation || status.isInMarginCall !== (account.marginCallSince !== null));
  return hasMarginWork || hasExpiryWork(account, market, now);
}
