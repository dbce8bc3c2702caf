import { expect, test } from 'vitest';
import { decodeBoardRow, encodeBoardRow, getChangePct } from '../src';

test('a board row keeps a missing price distinct from zero', () => {
  const quote = {
    symbol: 'CLEG27',
    bid: null,
    ask: 0,
    last: -5,
    previousSettlement: 10,
    changePct: -150,
    isSessionOpen: true,
    isFeedFresh: false,
    isHalted: true,
  };

  expect(decodeBoardRow(encodeBoardRow(quote))).toEqual(quote);
});

test.each([
  [110, 100, 10],
  [-5, -10, 50],
  [5, 0, null],
  [null, 100, null],
])('last %s against settlement %s is a change of %s percent', (last, settlement, expected) => {
  expect(getChangePct(last, settlement)).toBe(expected);
});
