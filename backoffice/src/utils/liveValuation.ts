import {
  type Account,
  type AccountValuation,
  type MarketSnapshot,
  valueAccount,
} from '@phusa/core';

export type ValuedAccount = { account: Account; valuation: AccountValuation | null };

/** Returns null while `market` lacks one of the account's contracts. */
export function findLiveValuation(
  account: Account,
  market: MarketSnapshot,
): AccountValuation | null {
  const hasContracts = Object.keys(account.exposures).every(symbol => market.contracts.has(symbol));
  return hasContracts ? valueAccount(account, market) : null;
}

/** Sorts by live margin ratio, lowest first. An account that cannot be valued ranks as zero. */
export function rankAccounts(accounts: Account[], market: MarketSnapshot): ValuedAccount[] {
  const getRank = ({ valuation }: ValuedAccount): number => valuation?.marginRatio ?? 0;
  return accounts
    .map(account => ({ account, valuation: findLiveValuation(account, market) }))
    .sort((first, second) => getRank(first) - getRank(second));
}
