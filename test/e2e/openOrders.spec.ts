import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';
import {
  fillTicket,
  getButton,
  getConfirmButton,
  openTicket,
  openTradeSegment,
} from './support/ticket';
import { swipeLeft } from './support/touch';
import { createTrader } from './support/trader';

const RESTING_LIMIT = { type: 'Limit', price: 186 };

test('check 5: a Limit Buy below the market is Working, and shows its amended price', async ({
  page,
}) => {
  const { user, symbol } = await createTrader();
  await signIn(page, user);
  await openTicket(page, symbol);
  await fillTicket(page, 'Limit', { Price: '186,35' });
  await getConfirmButton(page).tap();
  const order = page.getByTestId('open-order');
  await expect(order).toContainText('Working');

  await swipeLeft(order);
  await getButton(order, 'Amend').tap();
  await getButton(page, 'Increase: Price').tap();
  await getButton(page, 'Save changes').tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(order.getByTestId('order-price')).toHaveText('186.40');
});

test('check 6: a swiped and cancelled order moves to History as Cancelled', async ({ page }) => {
  const { user, placeOrder } = await createTrader();
  await placeOrder(RESTING_LIMIT);
  await signIn(page, user);
  await openTradeSegment(page, 'Open orders');

  await swipeLeft(page.getByTestId('open-order'));
  await getButton(page, 'Cancel').tap();

  await expect(page.getByText('No orders yet')).toBeVisible();
  await openTradeSegment(page, 'History');
  await expect(page.getByTestId('past-order')).toContainText('Cancelled');
});

test('an order is cancelled without the gesture, and the empty list links to Markets', async ({
  page,
}) => {
  const { user, placeOrder } = await createTrader();
  await placeOrder(RESTING_LIMIT);
  await signIn(page, user);
  await openTradeSegment(page, 'Open orders');

  await page.getByTestId('open-order').tap();
  await getButton(page, 'Cancel order').tap();
  await getButton(page, 'Go to Markets').tap();

  await expect(page.getByRole('tab', { name: 'Markets', selected: true })).toBeVisible();
});

test('History pages through the orders that "Cancel all" ended', async ({ page }) => {
  const { user, placeOrder } = await createTrader();
  await placeOrder();
  // Each bracket is three orders, so ten of them fill more than one page.
  const bracket = { ...RESTING_LIMIT, stopLoss: 180, takeProfit: 190 };
  await Promise.all(Array.from({ length: 10 }, () => placeOrder(bracket)));
  await signIn(page, user);
  await openTradeSegment(page, 'Open orders (30)');
  await getButton(page, 'Cancel all').tap();
  await getButton(page, 'Cancel all orders').tap();
  await expect(page.getByText('No orders yet')).toBeVisible();

  await openTradeSegment(page, 'History');

  const oldestOrder = page.getByTestId('past-order').filter({ hasText: 'Market ·' });
  await page.getByTestId('past-order').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await oldestOrder.isVisible()).toBe(true);
  }).toPass();
});
