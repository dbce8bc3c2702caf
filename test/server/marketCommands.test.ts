import { readMarket } from '@phusa/backend/market/readMarket';
import { expect, test } from 'vitest';
import { listTestContract } from '../support/market';
import { getContext, runCommand } from '../support/stack';

test.each([
  { command: 'setMarket', request: { ask: 190, last: 190 }, quote: { bid: null, ask: 3800 } },
  { command: 'movePrice', request: { ticks: 10 }, quote: { last: 3750, isFeedFresh: true } },
  { command: 'setHalted', request: { isHalted: true }, quote: { isHalted: true } },
  { command: 'setFeedCut', request: { isCut: true }, quote: { isFeedFresh: false } },
  { command: 'setSessionOpen', request: { isOpen: false }, quote: { isSessionOpen: false } },
])('$command is on the board when it resolves', async ({ command, request, quote }) => {
  const { symbol } = await listTestContract();

  await runCommand(command, { symbol, ...request });

  expect((await readMarket(getContext().db, [symbol])).quotes.get(symbol)).toMatchObject(quote);
});
