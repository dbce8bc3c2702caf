import { getQuoteDetails } from '@phusa/backend/market/readMarket';
import { DAY_MS, HOUR_MS, parseSessions } from '@phusa/core';
import { listTestContract, setMarket } from '../support/market';
import { getContext, runCommand } from '../support/stack';
import { createTestUser } from '../support/users';
import { expect, test } from './support/fixtures';
import { listNextMonth, openContract } from './support/markets';
import { signIn } from './support/signIn';

async function openNewContract(page, overrides = {}) {
  const [user, contract] = await Promise.all([createTestUser(), listTestContract(overrides)]);
  await signIn(page, user);
  await openContract(page, contract.symbol);
  return contract;
}

test('Contract Detail shows live depth and range, the specification and local hours', async ({
  page,
}) => {
  // Neither Tokyo nor Vietnam changes its clocks, so the local hours hold on any date.
  const sessions = parseSessions('Mon-Fri 09:00-15:45; Mon-Thu 17:00-06:00+1', 'Asia/Tokyo');
  const contract = await openNewContract(page, { sessions });

  await setMarket(contract, { bid: 186, ask: 186.05, last: 186 });
  await setMarket(contract, { bid: 188.45, ask: 188.55, last: 188.5, size: 12 });
  await expect(page.getByTestId('last-price')).toHaveText('188.50');
  await expect(page.getByLabel('Bid 188.45, 12 lots')).toBeVisible();
  await expect(page.getByLabel('Ask 188.55, 12 lots')).toBeVisible();
  await expect(page.getByTestId('day-range')).toContainText(
    /Day low\s*186\.00.*Day high\s*188\.50/,
  );

  await expect(page.getByTestId('specification')).toContainText(
    /8,000 lb.*0\.05 US cent\/lb.*100,000\s₫.*4,000,000\s₫.*3,000,000\s₫/,
  );
  await expect(page.getByTestId('trading-hours')).toContainText(
    /Mon – Fri\s*07:00 – 13:45\s*Mon – Thu\s*15:00 – 04:00 next day/,
  );
});

test('a halt disables Buy and Sell with the reason, until it ends', async ({ page }) => {
  const { symbol } = await openNewContract(page);
  const buyButton = page.getByRole('button', { name: 'Buy', exact: true });

  await runCommand('setHalted', { symbol, isHalted: true });
  await expect(page.getByText('Trading in this contract is halted.')).toBeVisible();
  await expect(buyButton).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Sell', exact: true })).toBeDisabled();

  await runCommand('setHalted', { symbol, isHalted: false });
  await expect(buyButton).toBeEnabled();
});

test('a closed market gives its next open in local time, and still takes orders', async ({
  page,
}) => {
  const { symbol } = await openNewContract(page);
  await runCommand('setSessionOpen', { symbol, isOpen: false });
  // The simulated exchange has no schedule for a session that was closed by hand.
  const midnightUtc = (Math.floor(Date.now() / DAY_MS) + 2) * DAY_MS;
  const detailRef = getQuoteDetails(getContext().db).doc(symbol);
  await detailRef.set({ ...(await detailRef.get()).data(), sessionChangesAt: midnightUtc });

  await expect(page.getByText('Market closed')).toBeVisible();
  await expect(page.getByText(/^Opens \w{3} 07:00$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeEnabled();
});

test('a contract in its last days counts down and leads to the next month', async ({ page }) => {
  const contract = await openNewContract(page, { longCloseBy: Date.now() + 60 * HOUR_MS });
  const nextMonth = await listNextMonth(contract);
  await expect(page.getByText('3 days left').first()).toBeVisible();

  await page.getByRole('button', { name: 'See 03/2100' }).tap();
  await expect(page.getByText(`${nextMonth.symbol} · TEST`)).toBeVisible();
  await expect(page.getByRole('radio', { name: '03/2100' })).toBeChecked();
});

test('the Chart button opens the Chart tab on this contract', async ({ page }) => {
  const { symbol } = await openNewContract(page);
  await page.getByRole('button', { name: 'Chart', exact: true }).tap();
  await expect(page.getByRole('tab', { name: 'Chart', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: `${symbol}, change contract` })).toBeVisible();
});
