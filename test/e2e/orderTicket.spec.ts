import { listTestContract, setMarket } from '../support/market';
import { runCommand } from '../support/stack';
import { expect, test } from './support/fixtures';
import {
  fillTicket,
  getButton,
  getConfirmButton,
  getField,
  openTradeSegment,
  signInToTicket,
} from './support/ticket';
import { createTrader } from './support/trader';

test('check 4: an order above free margin shows "Insufficient margin" and cannot be confirmed', async ({
  page,
}) => {
  await signInToTicket(page, await createTrader({ balanceVnd: 10_000_000 }));
  await getButton(page, 'Increase: Lots').tap();
  await expect(getConfirmButton(page)).toBeEnabled();

  await getButton(page, 'Increase: Lots').tap();

  await expect(page.getByRole('alert')).toContainText('Insufficient margin');
  await expect(page.getByRole('alert')).toContainText('You need 2,000,000 ₫ more');
  await expect(page.getByTestId('required-margin')).toHaveText('12,000,000 ₫');
  await expect(getConfirmButton(page)).toBeDisabled();
});

test('a contract that is too large leads to the smaller one that fits', async ({ page }) => {
  const trader = await createTrader({ balanceVnd: 1_000_000 });
  const micro = await listTestContract({
    commodity: trader.contract.commodity,
    variant: 'micro',
    initialMarginVnd: 400_000,
    maintenanceMarginVnd: 300_000,
  });
  await signInToTicket(page, trader);

  await getButton(page, `Trade ${micro.symbol}`).tap();

  await expect(page.getByRole('heading', { name: micro.symbol })).toBeVisible();
  await expect(getConfirmButton(page)).toBeEnabled();
});

test('a large Limit order at the tapped ask shows its cost and both warnings', async ({ page }) => {
  await signInToTicket(page, await createTrader({}, { feePerLotVnd: 350_000 }));

  await page.getByRole('button', { name: /187\.00/ }).tap();
  await page.getByRole('radio', { name: '75%' }).tap();

  await expect(page.getByTestId('order-sentence')).toHaveText(
    'Buy 16 lots at 187.00 or lower, until you cancel.',
  );
  await expect(page.getByTestId('order-fee')).toHaveText('5,600,000 ₫');
  await expect(page.getByTestId('margin-left')).toHaveText('30,400,000 ₫');
  await expect(page.getByText('the order fills at once')).toBeVisible();
  await expect(page.getByText('more than half of your free margin')).toBeVisible();
});

test('a negative price typed with a comma is placed as a Day order', async ({ page }) => {
  const trader = await createTrader({}, { allowsNegativePrices: true });
  await signInToTicket(page, trader);

  await fillTicket(page, 'Limit', { Price: '-1,35' });
  await page.getByRole('radio', { name: 'Day' }).tap();
  await getConfirmButton(page).tap();

  await expect(page.getByTestId('open-order')).toContainText('−1.35');
  expect(await trader.readOrders()).toMatchObject([{ price: -27, timeInForce: 'Day' }]);
});

test('a stale feed blocks a Market order but not a Limit order', async ({ page }) => {
  const trader = await createTrader();
  await signInToTicket(page, trader);
  await expect(getConfirmButton(page)).toBeEnabled();

  await runCommand('setFeedCut', { symbol: trader.symbol, isCut: true });

  await expect(getConfirmButton(page)).toBeDisabled();
  await fillTicket(page, 'Limit', { Price: '186' });
  await expect(getConfirmButton(page)).toBeEnabled();
});

test('check 7: when an attached Take Profit fills, the Stop Loss shows Cancelled', async ({
  page,
}) => {
  const trader = await createTrader({}, { feePerLotVnd: 150_000 });
  await signInToTicket(page, trader);
  await page.getByRole('switch', { name: 'Attach Stop Loss' }).tap();
  await getField(page, 'Stop Loss').fill('186');
  await page.getByRole('radio', { name: 'By ticks' }).tap();
  await getField(page, 'Take Profit (ticks)').fill('40');
  await expect(page.getByTestId('stopLoss-pnl')).toHaveText('−2,300,000 ₫');
  await expect(page.getByTestId('takeProfit-pnl')).toHaveText('+3,700,000 ₫');
  await getConfirmButton(page).tap();
  await expect(page.getByTestId('position')).toContainText('Take Profit 189.00');
  await openTradeSegment(page, 'History');

  await setMarket(trader.contract, { bid: 189, ask: 189.05, last: 189 });

  const pastOrders = page.getByTestId('past-order');
  await expect(pastOrders.filter({ hasText: 'Take Profit ·' })).toContainText('Filled');
  await expect(pastOrders.filter({ hasText: 'Stop Loss ·' })).toContainText('Cancelled');
});

test('check 8: a 10-tick Trailing Stop follows a rise of 20 ticks', async ({ page }) => {
  const trader = await createTrader();
  await trader.placeOrder();
  await signInToTicket(page, trader, 'Sell');
  await fillTicket(page, 'Trailing Stop', { 'Trail (ticks)': '10' });
  await getConfirmButton(page).tap();
  await expect(page.getByTestId('order-price')).toHaveText('186.50');

  await setMarket(trader.contract, { bid: 187.95, ask: 188, last: 188 });

  await expect(page.getByTestId('order-price')).toHaveText('187.50');
});

test('a closing order stays reduce-only when its position closes while the ticket is open', async ({
  page,
}) => {
  const trader = await createTrader();
  await trader.placeOrder();
  await signInToTicket(page, trader, 'Sell');
  await expect(getConfirmButton(page)).toBeEnabled();

  await trader.placeOrder({ side: 'Sell' });

  await expect(getConfirmButton(page)).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Reduce only' })).toBeChecked();
});
