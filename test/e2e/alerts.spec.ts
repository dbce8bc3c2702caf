import { setMarket } from '../support/market';
import { expect, test } from './support/fixtures';
import { selectContract } from './support/markets';
import { signIn } from './support/signIn';
import { getButton, getField, openTradeSegment } from './support/ticket';
import { createTrader } from './support/trader';

async function openAccountRow(page, user, name) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, name).tap();
}

test('a price alert fires once as a notification', async ({ page }) => {
  const { user, contract, symbol } = await createTrader();
  await openAccountRow(page, user, 'Price alerts');
  await getButton(page, 'Choose a contract').tap();
  await selectContract(page, symbol);
  await getField(page, 'Alert price').fill('188');
  await getButton(page, 'Set alert').tap();
  await expect(page.getByTestId('price-alert')).toContainText('Rises to 188.00');

  await Promise.all([
    expect(page.getByTestId('system-notification')).toContainText(`${symbol} reached 188.00`),
    setMarket(contract, { bid: 187.95, ask: 188, last: 188 }),
  ]);

  await expect(page.getByText('No price alerts')).toBeVisible();
});

test('a price alert can be deleted', async ({ page }) => {
  const { user, symbol } = await createTrader();
  await user.call('createAlert', { id: 'low', symbol, price: 180 });
  await openAccountRow(page, user, 'Price alerts');

  await getButton(page, `Delete alert: ${symbol} at 180.00`).tap();

  await expect(page.getByText('No price alerts')).toBeVisible();
});

test('reading the inbox clears the unread mark', async ({ page }) => {
  const { user, symbol, placeOrder } = await createTrader();
  await placeOrder();
  await signIn(page, user);
  await openTradeSegment(page, 'Positions');

  await getButton(page, 'Inbox, unread messages').tap();
  await expect(page.getByTestId('inbox-item')).toContainText(`Buy 1 lot ${symbol} at 187.00`);
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Inbox')).toBeVisible();
});

test('a muted fill reaches the inbox without a notification', async ({ page }) => {
  const { user, placeOrder } = await createTrader();
  await openAccountRow(page, user, 'Inbox');
  await getButton(page, 'Notification settings').tap();
  const ordersSwitch = page.getByRole('switch', { name: /^Orders/ });
  await ordersSwitch.tap();
  await expect(ordersSwitch).not.toBeChecked();
  await getButton(page, 'Back').tap();

  await placeOrder();

  await expect(page.getByTestId('inbox-item')).toContainText('Order filled');
  expect(await page.getByTestId('system-notification').count()).toBe(0);
});
