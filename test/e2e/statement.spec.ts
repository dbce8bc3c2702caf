import { getIsoMonth, getPresetPeriod } from '@phusa/core';
import { buildPnlPosting, commitPostings } from '../support/ledger';
import { listTestContract } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';
import { openAccountScreen } from './support/account';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import { getButton } from './support/ticket';

test('a custom period shows its own balances and daily results', async ({ page }) => {
  const user = await createTestUser();
  const contract = await listTestContract();
  const month = getIsoMonth(getPresetPeriod('lastMonth', Date.now()).from);
  await commitPostings(getContext(), user, [
    buildPnlPosting(contract, `${month}-09T23:59`, 7_000_000),
    buildPnlPosting(contract, `${month}-10T00:00`, 3_000_000),
    buildPnlPosting(contract, `${month}-20T23:59`, -1_000_000),
    buildPnlPosting(contract, `${month}-21T00:00`, 500_000),
  ]);
  await signIn(page, user);
  await openAccountScreen(page, 'Statement');

  await page.getByRole('button', { name: /Change$/ }).tap();
  await getButton(page, 'Previous month').tap();
  await page.getByRole('checkbox', { name: /^20 / }).tap();
  await page.getByRole('checkbox', { name: /^10 / }).tap();
  await page.getByRole('button', { name: /^Show 10 / }).tap();

  await expect(page.getByTestId('statement-opening')).toHaveText('7,000,000 ₫');
  await expect(page.getByTestId('statement-closing')).toHaveText('9,000,000 ₫');
  await expect(page.getByTestId('daily-pnl')).toHaveText('−1,000,000 ₫');
  await page.getByRole('img', { name: 'Realised P/L by day' }).tap({ position: { x: 20, y: 60 } });
  await expect(page.getByTestId('daily-pnl')).toHaveText('+3,000,000 ₫');
});
