import type { EpochMs, Lots, Vnd } from '../units';
import type { LedgerTotals } from './ledger';

/** What one contract contributes to margin, so that a margin check reads no list. */
export type Exposure = {
  netQty: Lots;
  /** In ticks, never rounded to a whole tick. Zero when flat. */
  avgPrice: number;
  /** Unfilled lots of open orders that are not reduce-only. */
  openBuyQty: Lots;
  openSellQty: Lots;
  /** Unfilled lots of open reduce-only Limit orders. */
  restingExitQty: Lots;
};

export type AccountValuation = {
  equityVnd: Vnd;
  usedMarginVnd: Vnd;
  freeMarginVnd: Vnd;
  maintenanceMarginVnd: Vnd;
  /** Equity over maintenance margin (1 is 100%), or null when flat. */
  marginRatio: number | null;
};

/** `accounts/{userId}`. The valuation is as of the last commit; `valueAccount` gives the live one. */
export type Account = AccountValuation & {
  userId: string;
  /** Incremented by every change to the user's orders, positions or money. */
  version: number;
  balanceVnd: Vnd;
  exposures: Record<string, Exposure>;
  ledgerEntryCount: number;
  ledgerTotals: LedgerTotals;
  /** The time of the newest ledger entry. */
  ledgerPostedAt: EpochMs;
  /** When the current margin call began, or null outside one. */
  marginCallSince: EpochMs | null;
  /** Whether the current margin call has already led to a liquidation. */
  hasLiquidated: boolean;
  /** No position is closed by force before this instant, because the exchange rejected the last attempt. */
  forcedCloseRetryAt: EpochMs;
  /** By symbol, the days left at the position's latest expiry notice. Zero is the forced close. */
  expiryNotices: Record<string, number>;
  openOrderCount: number;
  /** Counts every write to one of the user's orders. */
  orderWriteCount: number;
  /** The ids of the latest of those writes, oldest first, so that a cache catches up without a query. */
  recentOrderIds: string[];
  /** What the gateway still has to do: review a change made elsewhere, or hear from the exchange. */
  pendingWork: 'Review' | 'Exchange' | null;
  /** A closed account accepts no order and no deposit. */
  isClosed: boolean;
};

export function createAccount(userId: string): Account {
  return {
    userId,
    version: 0,
    balanceVnd: 0,
    equityVnd: 0,
    usedMarginVnd: 0,
    freeMarginVnd: 0,
    maintenanceMarginVnd: 0,
    marginRatio: null,
    exposures: {},
    ledgerEntryCount: 0,
    ledgerTotals: { Deposit: 0, Withdrawal: 0, RealisedPnl: 0, Fee: 0 },
    ledgerPostedAt: 0,
    marginCallSince: null,
    hasLiquidated: false,
    forcedCloseRetryAt: 0,
    expiryNotices: {},
    openOrderCount: 0,
    orderWriteCount: 0,
    recentOrderIds: [],
    pendingWork: null,
    isClosed: false,
  };
}

/** Derives free margin and the margin ratio from the three independent figures. */
export function completeValuation({
  equityVnd,
  usedMarginVnd,
  maintenanceMarginVnd,
}: Omit<AccountValuation, 'freeMarginVnd' | 'marginRatio'>): AccountValuation {
  return {
    equityVnd,
    usedMarginVnd,
    maintenanceMarginVnd,
    freeMarginVnd: equityVnd - usedMarginVnd,
    marginRatio: maintenanceMarginVnd === 0 ? null : equityVnd / maintenanceMarginVnd,
  };
}

/** Returns the document id of a record whose own id is unique only per user. */
export function getUserScopedId(userId: string, id: string): string {
  return `${userId}_${id}`;
}
