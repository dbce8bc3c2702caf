import { expect, test } from 'vitest';
import { getMarketStatus, isExchangeFeedDown } from '../src';
import { buildQuote } from './builders';

const live = buildQuote();
const stale = buildQuote({ isFeedFresh: false });
const closed = buildQuote({ isFeedFresh: false, isSessionOpen: false });

test.each([
  ['Open', 'Open', live],
  ['Delayed', 'Open', stale],
  ['SessionClosed', 'Open', closed],
  ['Unknown', 'Open', undefined],
  ['Halted', 'Open', buildQuote({ isHalted: true })],
  ['Halted', 'Halted', undefined],
  ['Delisted', 'Closed', live],
])('the market is %s for a contract that is %s (case %#)', (expected, status, quote) => {
  expect(getMarketStatus({ status }, quote)).toBe(expected);
});

test.each([
  ['no open market has fresh prices', true, [stale, closed]],
  ['only one market is stale', false, [stale, live]],
  ['every market is closed', false, [closed, closed]],
  ['nothing is listed', false, []],
])('when %s, isExchangeFeedDown is %s', (_, expected, quotes) => {
  expect(isExchangeFeedDown(quotes)).toBe(expected);
});
