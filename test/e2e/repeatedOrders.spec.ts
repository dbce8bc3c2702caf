import { expect, test } from './support/fixtures';
import { restartApp } from './support/signIn';
import {
  getButton,
  getConfirmButton,
  getField,
  openTicket,
  signInToTicket,
} from './support/ticket';
import { getCenter } from './support/touch';
import { createTrader } from './support/trader';

/** Confirms the ticket while the request is held up. Returns the function that delivers it late. */
async function confirmWithoutReply(page, user) {
  await page.route('**/placeOrder', route => route.abort(), { times: 1 });
  const [request] = await Promise.all([
    page.waitForRequest('**/placeOrder'),
    getConfirmButton(page).tap(),
  ]);
  await expect(page.getByText('Checking your order')).toBeVisible();
  return () => user.call('placeOrder', request.postDataJSON().data);
}

test('a double tap places one order', async ({ page }) => {
  const trader = await createTrader();
  await signInToTicket(page, trader);
  await expect(getConfirmButton(page)).toBeEnabled();
  const { x, y } = await getCenter(getConfirmButton(page));

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);

  await expect(page.getByTestId('position')).toContainText('Long 1 lot');
  expect(await trader.readOrders()).toHaveLength(1);
});

test('an order whose reply is lost is found and not doubled', async ({ page }) => {
  const trader = await createTrader();
  await signInToTicket(page, trader);
  const deliverRequest = await confirmWithoutReply(page, trader.user);

  await deliverRequest();

  await expect(page.getByTestId('position')).toContainText('Long 1 lot');
  expect(await trader.readOrders()).toHaveLength(1);
});

test('an order entered again after a restart is not doubled by the late request', async ({
  page,
}) => {
  const trader = await createTrader();
  await signInToTicket(page, trader);
  const deliverRequest = await confirmWithoutReply(page, trader.user);

  await restartApp(page);
  await openTicket(page, trader.symbol);
  await getField(page, 'Lots').fill('2');
  await getConfirmButton(page).tap();
  await expect(page.getByTestId('position')).toContainText('Long 2 lots');
  await deliverRequest();

  expect(await trader.readOrders()).toMatchObject([{ qty: 2 }]);
});

test('a new ticket says that an order arrived after its own ticket was closed', async ({
  page,
}) => {
  const trader = await createTrader();
  await signInToTicket(page, trader);
  const deliverRequest = await confirmWithoutReply(page, trader.user);
  await getButton(page, 'Back').tap();
  await Promise.all([
    expect(page.getByTestId('system-notification')).toContainText('Order filled'),
    deliverRequest(),
  ]);

  await getButton(page, 'Buy').tap();

  await expect(page.getByText(`We received Buy 1 lot ${trader.symbol}`)).toBeVisible();
  await expect(getConfirmButton(page)).toBeVisible();
});
