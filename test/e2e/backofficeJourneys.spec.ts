import { createPendingApplicant } from '../support/applicants';
import { listTestContract } from '../support/market';
import { readBalance, sendBankTransfer, withdrawAmount } from '../support/transfers';
import { createTestUser } from '../support/users';
import { formatPhone } from '@phusa/core';
import { createBankReference } from '../../dev/bank/feedClient';
import {
  clickButton,
  expect,
  fillDialog,
  getRow,
  listSeriousViolations,
  openSection,
  signInStaff,
  submitDialog,
  test,
} from './support/backoffice';
import { openContract } from './support/markets';
import { signIn } from './support/signIn';

test('approving an application unlocks trading in the open app', async ({ page, backoffice }) => {
  const [applicant, contract] = await Promise.all([createPendingApplicant(), listTestContract()]);
  await Promise.all([signIn(page, applicant), signInStaff(backoffice, ['operations'])]);
  await openContract(page, contract.symbol);
  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeDisabled();

  await getRow(backoffice, formatPhone(applicant.phone))
    .getByRole('link', { name: 'Review' })
    .click();
  await expect(backoffice.getByRole('region', { name: 'Photos' }).locator('img')).toHaveCount(3);
  expect(await listSeriousViolations(backoffice)).toEqual([]);
  await clickButton(backoffice, 'Approve');
  await submitDialog(backoffice, 'Approve');

  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeEnabled();
});

test('assigning an unmatched deposit raises the balance in the open app', async ({
  page,
  backoffice,
}) => {
  const client = await createTestUser({ fullName: 'Lê Thị Hoa' });
  const { bankReference } = await sendBankTransfer({
    amountVnd: 7_000_000,
    memo: 'Chuyen tien',
    senderName: 'LE THI HOA',
  });
  await Promise.all([signIn(page, client), signInStaff(backoffice, ['operations'])]);
  await page.getByRole('tab', { name: 'Account' }).tap();

  await openSection(backoffice, 'Unmatched deposits');
  await clickButton(getRow(backoffice, bankReference), 'Assign');
  await fillDialog(backoffice, { 'Client’s phone number': formatPhone(client.phone) });
  await expect(backoffice.getByRole('dialog').getByText('Lê Thị Hoa')).toBeVisible();
  await submitDialog(backoffice, 'Credit the client');

  await expect(page.getByTestId('account-balance')).toContainText('7,000,000');
  await expect(getRow(backoffice, bankReference)).toBeHidden();
});

test('a recorded deposit that equals a recent one is credited only as a separate transfer', async ({
  backoffice,
}) => {
  const client = await createTestUser({ balanceVnd: 7_000_000 });
  const dialog = backoffice.getByRole('dialog');
  await signInStaff(backoffice, ['operations']);
  await openSection(backoffice, 'Unmatched deposits');
  await clickButton(backoffice, 'Record a deposit');
  await fillDialog(backoffice, { 'Client’s phone number': formatPhone(client.phone) });
  await dialog.getByLabel('Amount').fill('7.000.000');
  await dialog.getByLabel('reference').fill(createBankReference());
  await expect(dialog.getByText(client.fullName)).toBeVisible();

  await clickButton(dialog, 'Credit the client');
  await expect(dialog).toContainText('already has a deposit of the same amount');
  expect(await readBalance(client)).toBe(7_000_000);

  await dialog.getByRole('checkbox', { name: /two separate transfers/ }).check();
  await submitDialog(backoffice, 'Credit the client');
  expect(await readBalance(client)).toBe(14_000_000);
});

test('a withdrawal that staff take and pay turns Paid in the open app', async ({
  page,
  backoffice,
}) => {
  const client = await createTestUser({ balanceVnd: 9_000_000 });
  await withdrawAmount(client, 2_000_000);
  await Promise.all([signIn(page, client), signInStaff(backoffice, ['operations'])]);
  await page.getByRole('tab', { name: 'Account' }).tap();
  await page.getByRole('button', { name: 'Transfers' }).tap();
  const row = getRow(backoffice, formatPhone(client.phone));

  await openSection(backoffice, 'Withdrawals');
  await clickButton(row, 'Take');
  await submitDialog(backoffice, 'Take');
  await expect(page.getByText('Processing', { exact: true })).toBeVisible();
  await clickButton(row, 'Pay');
  await expect(backoffice.getByRole('dialog').getByText(/^\d{6,}$/)).toBeVisible();
  await submitDialog(backoffice, 'Mark as paid', { 'Bank reference': createBankReference() });

  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await expect(row).toBeHidden();
});

test('halting a contract disables Buy in the open app', async ({ page, backoffice }) => {
  const [client, { symbol }] = await Promise.all([createTestUser(), listTestContract()]);
  await Promise.all([signIn(page, client), signInStaff(backoffice, ['operations'])]);
  await openContract(page, symbol);

  await openSection(backoffice, 'Contracts');
  await backoffice.getByRole('searchbox').fill(symbol);
  await clickButton(getRow(backoffice, symbol), 'Halt');
  await submitDialog(backoffice, 'Halt');

  await expect(page.getByText('Trading in this contract is halted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeDisabled();
});

test('a recommendation that an analyst publishes can be read in the app', async ({
  page,
  backoffice,
}) => {
  const [client, { symbol }] = await Promise.all([createTestUser(), listTestContract()]);
  await Promise.all([signIn(page, client), signInStaff(backoffice, ['analyst'])]);
  const headline = `Buy the dip in ${symbol}`;

  await clickButton(backoffice, 'New article');
  await backoffice.getByLabel('Include a trade recommendation').check();
  await fillDialog(backoffice, {
    Headline: headline,
    'Author’s role': 'Metals analyst',
    Body: 'Stocks are **tight**.',
    Contract: symbol,
    'Valid until': '2099-01-01T21:00',
    Entry: '186',
    Stop: '185,05',
    Target: '189.5',
  });
  await clickButton(backoffice, 'Preview');
  await expect(backoffice.getByTitle('Preview').contentFrame().locator('strong')).toHaveText(
    'tight',
  );
  await submitDialog(backoffice, 'Save');
  await clickButton(getRow(backoffice, headline), 'Publish');
  await submitDialog(backoffice, 'Publish');

  await page.getByRole('tab', { name: 'News' }).tap();
  await page.getByRole('tab', { name: 'Expert views' }).tap();
  await page.getByRole('button', { name: headline }).tap();
  await expect(page.getByText('185.05')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review in the order ticket' })).toBeEnabled();
});
