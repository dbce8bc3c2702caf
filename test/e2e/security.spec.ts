import { listBankLinks } from '@phusa/backend/bankLinks/bankAccounts';
import { getOrders } from '@phusa/backend/store/collections';
import { readUser } from '../support/applicants';
import { listTestContract } from '../support/market';
import { getContext, runCommand } from '../support/stack';
import { createTestUser } from '../support/users';
import { expect, test } from './support/fixtures';
import { fillBankAccount } from './support/onboarding';
import {
  createPin,
  enterOtp,
  enterPin,
  expectTabs,
  setDeviceSetting,
  signIn,
  signInWithBiometrics,
  TEST_PIN,
} from './support/signIn';
import { getButton, getConfirmButton, getField, openTicket } from './support/ticket';

async function openAccountRow(page, name) {
  await page.getByRole('tab', { name: 'Account' }).tap();
  await page.getByRole('button', { name }).tap();
}

async function countOrders(user) {
  return (await getOrders(getContext().db).where('userId', '==', user.id).get()).size;
}

test('confirm-on-trade sends an order only after biometrics or the PIN', async ({ page }) => {
  const user = await createTestUser({ balanceVnd: 2_000_000_000, confirmOnTrade: true });
  const { symbol } = await listTestContract();
  await signInWithBiometrics(page, user);
  await setDeviceSetting(page, 'biometrics', 'failed');
  await openTicket(page, symbol);

  await test.step('backing out sends nothing', async () => {
    await getConfirmButton(page).tap();
    await enterPin(page, '999999');
    await expect(page.getByText('Wrong PIN')).toBeVisible();
    await getButton(page, 'Cancel confirmation').tap();
    await expect(getConfirmButton(page)).toBeEnabled();
    expect(await countOrders(user)).toBe(0);
  });

  await test.step('the PIN sends it', async () => {
    await getConfirmButton(page).tap();
    await enterPin(page);
    await expect.poll(() => countOrders(user)).toBe(1);
  });

  await test.step('biometrics send it without the PIN', async () => {
    await setDeviceSetting(page, 'biometrics', 'success');
    await openTicket(page, symbol);
    await getConfirmButton(page).tap();
    await expect.poll(() => countOrders(user)).toBe(2);
  });
});

test('turning confirm-on-trade off needs the PIN', async ({ page }) => {
  const user = await createTestUser({ confirmOnTrade: true });
  const confirmationSwitch = page.getByRole('switch', { name: 'Confirm each order' });
  await signIn(page, user);
  await openAccountRow(page, 'Security');

  await confirmationSwitch.tap();
  await getButton(page, 'Cancel confirmation').tap();
  await expect(confirmationSwitch).toBeChecked();

  await confirmationSwitch.tap();
  await enterPin(page);
  await expect(confirmationSwitch).not.toBeChecked();
  await expect.poll(async () => (await readUser(user)).confirmOnTrade).toBe(false);
});

test('after a PIN change only the new PIN unlocks', async ({ page }) => {
  await signIn(page, await createTestUser());
  await openAccountRow(page, 'Security');

  await page.getByRole('button', { name: 'Change PIN' }).tap();
  await enterPin(page, TEST_PIN);
  await createPin(page, '740926');
  await expect(page.getByText('PIN changed')).toBeVisible();

  await page.reload();
  await enterPin(page, TEST_PIN);
  await expect(page.getByRole('alert')).toContainText('Wrong PIN');
  await enterPin(page, '740926');
  await expectTabs(page);
});

test('signing out of all devices ends this session and the others', async ({ page }) => {
  const user = await createTestUser();
  await signIn(page, user);
  await openAccountRow(page, 'Security');

  await getButton(page, 'Sign out of all devices').tap();
  await getButton(page, 'Sign out everywhere').tap();

  await expect(page.getByText('You were signed out of all devices')).toBeVisible();
  await expect(user.call('closeAccount', {})).rejects.toMatchObject({ code: 'SessionRevoked' });
});

test('an empty account is closed after the PIN, which is asked above the sheet', async ({
  page,
}) => {
  const user = await createTestUser();
  await signIn(page, user);
  await openAccountRow(page, 'Security');
  await getButton(page, 'Close account').tap();
  await expect(page.getByText('What is deleted')).toBeVisible();
  await expect(page.getByText('What we must keep')).toBeVisible();

  await getButton(page, 'Close my account').tap();
  await getButton(page, 'Close permanently').tap();
  await enterPin(page);

  await expect(page.getByText('Your account is closed')).toBeVisible();
  expect((await readUser(user)).closedAt).not.toBeNull();
});

test('a bank link is added with a code, verified by staff and removed', async ({ page }) => {
  const user = await createTestUser();
  await signIn(page, user);
  await openAccountRow(page, 'Bank accounts');

  await getButton(page, 'Link a bank account').tap();
  await fillBankAccount(page);
  await getField(page, 'Account holder').fill('Nguoi Khac');
  await getButton(page, 'Continue').tap();
  await expect(page.getByRole('alert')).toContainText('in your own name');
  await getField(page, 'Account holder').fill(user.fullName);
  await getButton(page, 'Continue').tap();
  await enterOtp(page, user.phone);

  const card = page.getByTestId('bank-link').filter({ hasText: '•••• 7890' });
  await expect(card).toContainText('Being verified');
  const links = await listBankLinks(getContext().db, user.id);
  await runCommand('verifyBankLink', { id: links.find(link => !link.verified).id });
  await expect(card).toContainText('Verified');

  await getButton(card, 'Remove Techcombank •••• 7890').tap();
  await getButton(page, 'Remove account').tap();
  await expect(card).toBeHidden();
});
