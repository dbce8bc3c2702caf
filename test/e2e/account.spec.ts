import { buildPnlPosting, commitPostings } from '../support/ledger';
import { listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';
import { openAccountScreen, openAccountTab } from './support/account';
import { expect, test } from './support/fixtures';
import { restartApp, signIn } from './support/signIn';
import { getButton, getField } from './support/ticket';

test('the account’s figures follow the market until the eye masks them', async ({ page }) => {
  const user = await createTestUser({ balanceVnd: 10_000_000 });
  const contract = await listTestContract();
  const { symbol } = contract;
  await user.call('placeOrder', { id: 'a', symbol, side: 'Buy', type: 'Market', qty: 1 });
  await signIn(page, user);
  await openAccountTab(page);
  await expect(page.getByTestId('account-equity')).toHaveText('10,000,000 ₫');

  await test.step('a rise of 20 ticks changes equity but not the balance', async () => {
    await setMarket(contract, { bid: 188, ask: 188.05, last: 188 });
    await expect(page.getByTestId('account-equity')).toHaveText('12,000,000 ₫');
    await expect(page.getByTestId('account-balance')).toHaveText('10,000,000 ₫');
    await expect(page.getByTestId('account-usedMargin')).toHaveText('4,000,000 ₫');
    await expect(page.getByTestId('account-freeMargin')).toHaveText('8,000,000 ₫');
    await expect(page.getByTestId('account-marginRatio')).toHaveText('400.0%');
  });

  await test.step('masked amounts stay masked after a restart', async () => {
    await getButton(page, 'Hide amounts').tap();
    await restartApp(page);
    await openAccountTab(page);
    await expect(page.getByTestId('account-marginRatio')).toHaveText('400.0%');
    expect(await page.locator('body').ariaSnapshot()).not.toContain('₫');
    await getButton(page, 'Show amounts').tap();
    await expect(page.getByTestId('account-equity')).toHaveText('12,000,000 ₫');
  });
});

test('a debt shows in the chosen language and opens a deposit of that amount', async ({ page }) => {
  const user = await createTestUser();
  const loss = buildPnlPosting(await listTestContract(), '2026-03-02T12:00', -1_500_000);
  await commitPostings(getContext(), user, [loss]);
  await signIn(page, user);
  await openAccountScreen(page, 'Language English');
  await page.getByRole('radio', { name: 'Tiếng Việt' }).tap();
  await expect(page.getByText('Bạn đang nợ 1.500.000 ₫')).toBeVisible();

  await getButton(page, 'Nộp bù').tap();

  await expect(getField(page, 'Số tiền (không bắt buộc)')).toHaveValue('1.500.000');
});
