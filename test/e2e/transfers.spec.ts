import { readFile } from 'node:fs/promises';
import {
  buildOwnTransfer,
  readBalance,
  sendBankTransfer,
  withdrawAmount,
} from '../support/transfers';
import { createTestUser } from '../support/users';
import { openAccountScreen } from './support/account';
import { expect, test } from './support/fixtures';
import { enterOtp, signIn } from './support/signIn';
import { getButton, getField } from './support/ticket';

async function openAsNewUser(page, screenName) {
  const user = await createTestUser({ balanceVnd: 5_000_000 });
  await signIn(page, user);
  await openAccountScreen(page, screenName);
  return user;
}

test('check 10: a withdrawal above free margin is rejected', async ({ page }) => {
  await openAsNewUser(page, 'Withdraw');

  await getField(page, 'Amount').pressSequentially('6000000');

  await expect(getField(page, 'Amount')).toHaveValue('6,000,000');
  await expect(page.getByRole('alert')).toContainText('Exceeds free margin');
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('a withdrawal whose reply is lost still shows, and can be cancelled', async ({ page }) => {
  const user = await openAsNewUser(page, 'Withdraw');
  await page.route('**/confirmWithdrawal', async route => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Max').tap();
  await getButton(page, 'Continue').tap();
  await enterOtp(page, user.phone);
  await expect(page.getByTestId('amount-summary')).toContainText('Requested');
  expect(await readBalance(user)).toBe(0);

  await getButton(page, 'Cancel withdrawal').tap();

  await expect(page.getByTestId('amount-summary')).toContainText('Cancelled');
  expect(await readBalance(user)).toBe(5_000_000);
});

test('the history follows a withdrawal live until it fails', async ({ page }) => {
  const staff = await createTestUser({ roles: ['operations'] });
  const user = await openAsNewUser(page, 'Transfers');
  await expect(page.getByRole('button', { name: /Credited/ })).toBeVisible();

  const { id } = await withdrawAmount(user, 1_000_000);
  await page.getByRole('button', { name: /Requested/ }).tap();
  await staff.call('advanceWithdrawal', { id, status: 'Processing' });
  await staff.call('advanceWithdrawal', { id, status: 'Failed', failureReason: 'BankRejected' });

  await expect(page.getByRole('dialog')).toContainText('The bank rejected the payment');
});

test('the deposit screen gives all that a bank transfer needs', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const user = await openAsNewUser(page, 'Deposit');
  const amountField = getField(page, 'Amount (optional)');

  await test.step('an ambiguous amount hides the VietQR', async () => {
    await amountField.fill('6.000.000,50');
    await expect(page.getByRole('alert')).toContainText('more than one amount');
    await expect(page.getByRole('img', { name: /VietQR/ })).toBeHidden();
  });

  await test.step('a pasted amount is echoed in words', async () => {
    await amountField.fill('6 000 000 ₫');
    await expect(page.getByText('6 million đồng')).toBeVisible();
  });

  await test.step('the VietQR is saved as a PNG', async () => {
    const download = page.waitForEvent('download');
    await getButton(page, 'Save VietQR').tap();
    const image = await readFile(await (await download).path());
    expect(image.toString('latin1', 1, 4)).toBe('PNG');
  });

  await test.step('a transfer with the copied memo turns the status to Credited', async () => {
    await getButton(page, 'Copy: Transfer memo').tap();
    const memo = await page.evaluate(() => navigator.clipboard.readText());
    await sendBankTransfer({ ...(await buildOwnTransfer(user, 6_000_000)), memo });
    await expect(page.getByText('Credited', { exact: true })).toBeVisible();
    await expect(page.getByText('6,000,000 ₫ is now in your balance.')).toBeVisible();
  });
});
