import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findBankLinkRefusal,
  findWithdrawalRefusal,
  getWithdrawableVnd,
  HOUR_MS,
  valueAccount,
} from '../src';
import { buildContract, buildQuote } from './builders';

const contract = buildContract();

function buildHoldings(exposure) {
  const flat = { netQty: 0, avgPrice: 3740, openBuyQty: 0, openSellQty: 0 };
  return { balanceVnd: 10_000_000, exposures: { [contract.symbol]: { ...flat, ...exposure } } };
}

function buildMarket(quote) {
  return {
    contracts: new Map([[contract.symbol, contract]]),
    quotes: new Map(quote ? [[contract.symbol, buildQuote(quote)]] : []),
  };
}

test.each([
  ['the whole balance when flat', {}, {}, 10_000_000, undefined],
  ['one đồng over the balance', {}, {}, 10_000_001, 'ExceedsFreeMargin'],
  ['margin that a working order holds', { openBuyQty: 1 }, {}, 6_000_001, 'ExceedsFreeMargin'],
  ['money that covers a loss', { netQty: 1 }, { last: 3730 }, 5_000_001, 'ExceedsFreeMargin'],
  ['unrealised profit', { netQty: 1 }, { last: 3820 }, 6_000_001, 'ExceedsBalance'],
  ['with a position on a stale feed', { netQty: -1 }, { isFeedFresh: false }, 1, 'StalePrices'],
  ['with a position that has no quote', { netQty: 1 }, null, 1, 'StalePrices'],
  ['with only an order on a stale feed', { openBuyQty: 1 }, { isFeedFresh: false }, 1, undefined],
  ['out of session', { netQty: 1 }, { isFeedFresh: false, isSessionOpen: false }, 1, undefined],
])('withdrawing %s', (_description, exposure, quote, amountVnd, expectedCode) => {
  const refusal = findWithdrawalRefusal(buildHoldings(exposure), buildMarket(quote), amountVnd);

  expect(refusal?.code).toBe(expectedCode);
});

test('the withdrawable amount is the largest that is accepted', () => {
  const netQtys = fc.integer({ min: -1, max: 1 });
  const lastPrices = fc.integer({ min: 3690, max: 3790 });
  fc.assert(
    fc.property(netQtys, lastPrices, (netQty, last) => {
      const account = buildHoldings({ netQty });
      const market = buildMarket({ last });
      const limitVnd = getWithdrawableVnd(account.balanceVnd, valueAccount(account, market));

      expect(findWithdrawalRefusal(account, market, limitVnd)).toBeNull();
      expect(findWithdrawalRefusal(account, market, limitVnd + 1)).not.toBeNull();
    }),
  );
});

test.each([
  [{ verified: false, isFromOnboarding: true }, 48 * HOUR_MS, 'BankLinkUnverified'],
  [{ verified: true, isFromOnboarding: true }, 0, undefined],
  [{ verified: true, isFromOnboarding: false }, 24 * HOUR_MS - 1, 'BankLinkTooNew'],
  [{ verified: true, isFromOnboarding: false }, 24 * HOUR_MS, undefined],
])('with a 24-hour wait, the link %j at the age of %d ms gives %s', (link, now, expectedCode) => {
  expect(findBankLinkRefusal({ ...link, createdAt: 0 }, 24, now)?.code).toBe(expectedCode);
});
