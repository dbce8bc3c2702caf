import { expect, test } from 'vitest';
import { createPriceAlert, MAX_ALERTS, shouldNotify } from '../src';
import { buildContract, buildQuote } from './builders';

const { symbol } = buildContract();

test.each([
  ['AlertAlreadyReached', { price: 187 }],
  ['OffTick', { price: 187.01 }],
  ['TooManyAlerts', { alertCount: MAX_ALERTS }],
  ['ContractNotOpen', { contract: { status: 'Closed' } }],
  ['StalePrices', { quote: { last: null, previousSettlement: null } }],
])(
  'an alert is refused with %s given %j',
  (code, { price = 188, alertCount = 0, contract, quote }) => {
    const market = {
      contracts: new Map([[symbol, buildContract(contract)]]),
      quotes: new Map([[symbol, buildQuote(quote)]]),
    };

    expect(() =>
      createPriceAlert({ id: 'a', symbol, price }, { userId: 'user', alertCount, market, now: 0 }),
    ).toThrow(code);
  },
);

test.each([
  ['OrderFilled', false],
  ['ExpiryWarning', false],
  ['PriceAlert', true],
  ['MarginCall', true],
  ['ForcedClose', true],
])('with only price alerts turned on, notifying of %s is %s', (kind, expected) => {
  expect(shouldNotify({ kind }, { orders: false, expiry: false, priceAlerts: true })).toBe(
    expected,
  );
});
