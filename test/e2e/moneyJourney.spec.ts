import { readFile } from 'node:fs/promises';
import { listBankLinks } from '@phusa/backend/bankLinks/bankAccounts';
import { getTransfers } from '@phusa/backend/transfers/collections';
import { getDecisionRequest } from '../support/applicants';
import { listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { payWithdrawal, sendBankTransfer } from '../support/transfers';
import { createTestUser } from '../support/users';
import { openAccountScreen } from './support/account';
import { expect, test } from './support/fixtures';
import { openAccount } from './support/onboarding';
import { enterOtp } from './support/signIn';
import {
  getButton,
  getConfirmButton,
  getField,
  openTicket,
  openTradeSegment,
} from './support/ticket';

const EXPECTED_SUMMARY = {
  opening: '0 ₫',
  Deposit: '+10,000,000 ₫',
  Withdrawal: '−6,000,000 ₫',
  RealisedPnl: '+2,000,000 ₫',
  Fee: '−300,000 ₫',
  closing: '5,700,000 ₫',
};

test('a new phone number reaches a paid withdrawal and a statement that adds up', async ({
  page,
}) => {
  const staff = await createTestUser({ roles: ['operations'] });
  const contract = await listTestContract({ feePerLotVnd: 150_000 });
  const user = await openAccount(page, { fullName: 'Đặng Thị Hòa' });

  await test.step('deposits open when staff approve the application', async () => {
    await openAccountScreen(page, 'Deposit');
    await expect(page.getByText('Verify your account first')).toBeVisible();
    await staff.call('approveKyc', getDecisionRequest(user));
    await expect(page.getByRole('img', { name: /VietQR/ })).toBeVisible();
  });

  await test.step('the bank feed credits a deposit', async () => {
    const memo = await page.getByTestId('deposit-memoCode').textContent();
    await sendBankTransfer({ amountVnd: 10_000_000, memo, senderName: 'DANG THI HOA' });
    await getButton(page, 'Done').tap();
    await expect(page.getByTestId('account-balance')).toHaveText('10,000,000 ₫');
  });

  await test.step('one lot is bought and closed 20 ticks higher', async () => {
    await openTicket(page, contract.symbol);
    await getConfirmButton(page).tap();
    await openTradeSegment(page, 'Positions');
    await expect(page.getByTestId('position')).toBeVisible();
    await setMarket(contract, { bid: 188, ask: 188.05, last: 188 });
    await page
      .getByTestId('position')
      .getByRole('button', { name: /^Close/ })
      .tap();
    await getButton(page, 'Close 1 lot').tap();
    await expect(page.getByTestId('position')).toHaveCount(0);
  });

  await test.step('staff verify the bank link and pay a withdrawal', async () => {
    const [link] = await listBankLinks(getContext().db, user.id);
    await staff.call('verifyBankLink', { id: link.id });
    await openAccountScreen(page, 'Withdraw');
    await getField(page, 'Amount').fill('6.000.000');
    await getButton(page, 'Continue').tap();
    await enterOtp(page, user.phone);
    await expect(page.getByTestId('amount-summary')).toContainText('Requested');
    const transfers = await getTransfers(getContext().db).where('userId', '==', user.id).get();
    await payWithdrawal(staff, transfers.docs.find(doc => doc.get('kind') === 'Withdraw').id);
    await expect(page.getByTestId('amount-summary')).toContainText('Paid');
    await getButton(page, 'Done').tap();
  });

  await test.step('the statement adds up to the balance', async () => {
    await expect(page.getByTestId('account-balance')).toHaveText(EXPECTED_SUMMARY.closing);
    await openAccountScreen(page, 'Statement');
    for (const [name, amount] of Object.entries(EXPECTED_SUMMARY)) {
      await expect(page.getByTestId(`statement-${name}`)).toHaveText(amount);
    }
  });

  await test.step('the profit is traced to its fill', async () => {
    await page.getByRole('button', { name: `P/L · ${contract.symbol}` }).tap();
    await expect(page.getByRole('dialog')).toContainText(/Sell 1 lot.*188\.00/);
    await getButton(page, 'Dismiss').tap();
  });

  await test.step('the CSV has its byte order mark and the same closing balance', async () => {
    await getButton(page, 'Export to Excel').tap();
    const download = page.waitForEvent('download');
    await getButton(page, 'Share CSV file').tap();
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/^\ufeffTime.*Closing balance,+5700000,$/s);
  });
});
