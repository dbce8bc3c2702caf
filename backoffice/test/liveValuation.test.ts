import { createAccount } from '@phusa/core';
import { expect, test } from 'vitest';
import { buildContract, buildQuote } from '../../core/test/builders';
import { findLiveValuation, rankAccounts } from '../src/utils/liveValuation';

function buildAccount(userId, balanceVnd, netQty) {
  const exposure = { netQty, avgPrice: 3740, openBuyQty: 0, openSellQty: 0 };
  return { ...createAccount(userId), balanceVnd, exposures: { TESTZ99: exposure } };
}

test('ranks accounts at live prices, not in their stored order', () => {
  const accounts = [buildAccount('short', 4_000_000, -1), buildAccount('long', 5_000_000, 1)];
  const market = {
    contracts: new Map([['TESTZ99', buildContract()]]),
    quotes: new Map([['TESTZ99', buildQuote({ last: 3720 })]]),
  };

  expect(rankAccounts(accounts, market)).toMatchObject([
    { account: { userId: 'long' }, valuation: { marginRatio: 1 } },
    { account: { userId: 'short' }, valuation: { marginRatio: 2 } },
  ]);
});

test('an account has no live valuation while one of its contracts is unknown', () => {
  const market = { contracts: new Map(), quotes: new Map() };

  expect(findLiveValuation(buildAccount('long', 5_000_000, 1), market)).toBeNull();
});
