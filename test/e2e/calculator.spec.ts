import { listTestContract } from '../support/market';
import { createTestUser } from '../support/users';
import { expect, test } from './support/fixtures';
import { openContract, selectContract } from './support/markets';
import { signIn } from './support/signIn';
import { getButton, getConfirmButton, getField } from './support/ticket';

test('the calculator values a yen contract at each leverage view', async ({ page }) => {
  const contract = await listTestContract(
    {
      currency: 'JPY',
      quoteScale: 1,
      contractSize: 5000,
      tickSize: 0.1,
      exchangeRate: { vndPerUnit: 200, date: '2027-01-04' },
    },
    { bid: 319.9, ask: 320, last: 320 },
  );
  await signIn(page, await createTestUser());
  await page.getByRole('tab', { name: 'Account' }).tap();
  await page.getByRole('button', { name: 'Margin calculator' }).tap();
  await getButton(page, 'Choose a contract').tap();
  await selectContract(page, contract.symbol);

  await getField(page, 'Lots').fill('2');
  await getField(page, 'Entry price').fill('300,0');
  await expect(page.getByTestId('initial-margin')).toHaveText('8,000,000 ₫');
  await expect(page.getByTestId('maintenance-margin')).toHaveText('6,000,000 ₫');
  await expect(page.getByTestId('notional')).toHaveText('600,000,000 ₫');
  await expect(page.getByTestId('margin-call-move')).toHaveText('−1.1 (−0.37%)');

  await page.getByRole('radio', { name: '5×' }).tap();
  await expect(page.getByTestId('capital')).toHaveText('120,000,000 ₫');
  await expect(page.getByTestId('margin-call-move')).toHaveText('−57.1 (−19.03%)');
});

test('the calculator sizes by risk and fills in the ticket', async ({ page }) => {
  const contract = await listTestContract({ feePerLotVnd: 150_000 });
  await signIn(page, await createTestUser({ balanceVnd: 100_000_000 }));
  await openContract(page, contract.symbol);
  await expect(page.getByTestId('last-price')).toHaveText('187.00');
  await getButton(page, 'Margin calculator').tap();

  await page.getByRole('tab', { name: 'By risk' }).tap();
  await getField(page, 'The most I can lose').fill('5 triệu');
  await getField(page, 'Stop Loss price').fill('188');
  await expect(page.getByRole('alert')).toContainText('the stop must be below the entry price');
  await expect(getButton(page, 'Open order ticket')).toBeDisabled();

  await getField(page, 'Stop Loss price').fill('186,5');
  await expect(page.getByTestId('sized-qty')).toHaveText('3');
  await expect(page.getByTestId('sized-loss')).toHaveText('3,900,000 ₫');

  await getButton(page, 'Open order ticket').tap();
  await expect(page.getByText('Buy 3 lots at 187.00 or lower')).toBeVisible();
  await expect(getField(page, 'Stop Loss')).toHaveValue('186.50');
  await expect(getConfirmButton(page)).toBeEnabled();
});
