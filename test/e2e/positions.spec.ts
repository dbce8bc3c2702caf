import { DAY_MS, HOUR_MS } from '@phusa/core';
import { listTestContract, setMarket } from '../support/market';
import { runCommand } from '../support/stack';
import { expect, test } from './support/fixtures';
import { enterPin, signIn } from './support/signIn';
import { getButton, getConfirmButton, getField, openTradeSegment } from './support/ticket';
import { createTrader } from './support/trader';

/** Buys `qty` lots at 187.00 and shows the position. */
async function openLongPosition(page, trader, qty = 2) {
  await trader.placeOrder({ qty });
  await signIn(page, trader.user);
  await openTradeSegment(page, 'Positions');
}

test('a position’s P/L follows the price', async ({ page }) => {
  const trader = await createTrader();
  await openLongPosition(page, trader);
  await expect(page.getByTestId('position-pnl')).toHaveText('0 ₫');

  await setMarket(trader.contract, { bid: 187.45, ask: 187.5, last: 187.5 });

  await expect(page.getByTestId('position-pnl')).toHaveText('+2,000,000 ₫');
});

test('Close takes part of a position, then the rest', async ({ page }) => {
  await openLongPosition(page, await createTrader());

  await getButton(page, 'Close').tap();
  await page.getByRole('radio', { name: '50%' }).tap();
  await expect(page.getByTestId('exit-pnl')).toHaveText('−100,000 ₫');
  await getButton(page, 'Close 1 lot').tap();
  await expect(page.getByTestId('position')).toContainText('Long 1 lot');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Close 1 lot').tap();

  await expect(page.getByText('No open positions')).toBeVisible();
});

test('with confirm-on-trade, Close sends nothing until the PIN is entered', async ({ page }) => {
  const trader = await createTrader({ confirmOnTrade: true });
  await openLongPosition(page, trader);
  await getButton(page, 'Close').tap();

  await getButton(page, 'Close 2 lots').tap();
  await getButton(page, 'Cancel confirmation').tap();
  await getButton(page, 'Close 2 lots').tap();
  expect(await trader.readOrders()).toHaveLength(1);
  await enterPin(page);

  await expect(page.getByText('No open positions')).toBeVisible();
});

test('Close offers a Limit order on a stale feed', async ({ page }) => {
  const trader = await createTrader();
  await openLongPosition(page, trader);
  await runCommand('setFeedCut', { symbol: trader.symbol, isCut: true });

  await getButton(page, 'Close').tap();
  await expect(page.getByText('You can close with a Limit order')).toBeVisible();
  await page.getByRole('radio', { name: 'Limit' }).tap();
  await getField(page, 'Price').fill('188');
  await getButton(page, 'Close 2 lots').tap();

  await openTradeSegment(page, 'Open orders');
  await expect(page.getByTestId('open-order')).toContainText('188.00');
});

test('"Close all" closes what it can and names the contract that it cannot', async ({ page }) => {
  const trader = await createTrader();
  const { symbol } = await listTestContract();
  await trader.placeOrder({ symbol, side: 'Sell' });
  await runCommand('setSessionOpen', { symbol, isOpen: false });
  await openLongPosition(page, trader);

  await getButton(page, 'Close all').tap();
  await getButton(page, 'Close all positions').tap();

  await expect(page.getByRole('alert')).toContainText(`${symbol}The market is closed`);
  await expect(page.getByTestId('position')).toHaveText([/Short 1 lot/]);
});

test('Reverse opens a ticket that turns a long into a short', async ({ page }) => {
  await openLongPosition(page, await createTrader());

  await getButton(page, 'Reverse').tap();
  await getConfirmButton(page).tap();

  await expect(page.getByTestId('position')).toContainText('Short 2 lots');
});

test('Reverse of 60 lots fills in the largest order and says how many lots remain', async ({
  page,
}) => {
  const trader = await createTrader({ balanceVnd: 500_000_000 });
  await openLongPosition(page, trader, 60);

  await getButton(page, 'Reverse').tap();
  await expect(page.getByText('To reach 120, order 20 more')).toBeVisible();
  await getConfirmButton(page).tap();

  await expect(page.getByTestId('position')).toContainText('Short 40 lots');
});

test('a Stop Loss added to a position protects its lots', async ({ page }) => {
  await openLongPosition(page, await createTrader());
  const position = page.getByTestId('position');
  await expect(position).toContainText('2 lots have no stop');

  await getButton(page, 'SL/TP').tap();
  await getField(page, 'Stop Loss').fill('188');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getField(page, 'Stop Loss').fill('185');
  await getButton(page, 'Save').tap();

  await expect(position).toContainText('Stop Loss 185.00');
  await expect(position).not.toContainText('no stop');
});

test('a margin call shows the amount to deposit and leads to Deposit', async ({ page }) => {
  const trader = await createTrader({ balanceVnd: 10_000_000 });
  await openLongPosition(page, trader);
  await expect(page.getByTestId('margin-call-price')).toHaveText('185.95');

  await setMarket(trader.contract, { bid: 185.7, ask: 185.75, last: 185.75 });

  await expect(page.getByRole('alert')).toContainText('Deposit 1,000,000 ₫');
  await getButton(page, 'Deposit').tap();
  await expect(page.getByRole('heading', { name: 'Deposit', exact: true })).toBeVisible();
});

test('History names a liquidation', async ({ page }) => {
  const trader = await createTrader({ balanceVnd: 10_000_000 });
  await openLongPosition(page, trader);
  await openTradeSegment(page, 'History');

  await setMarket(trader.contract, { bid: 184.7, ask: 184.75, last: 184.75 });

  await expect(page.getByTestId('past-order').filter({ hasText: 'Sell' })).toContainText(
    'Liquidation',
  );
});

test('a position near expiry counts down and opens a ticket for the next month', async ({
  page,
}) => {
  const trader = await createTrader({}, { longCloseBy: Date.now() + 3 * DAY_MS + 4.5 * HOUR_MS });
  const { productCode, commodity } = trader.contract;
  const nextMonth = await listTestContract({
    symbol: `${productCode}H00`,
    productCode,
    commodity,
    deliveryMonth: '2100-03',
    expiry: '2100-03-18',
  });
  await openLongPosition(page, trader);
  await expect(page.getByText('3 d 4 h left to close')).toBeVisible();

  await getButton(page, `Open ${nextMonth.symbol}`).tap();

  await expect(page.getByRole('heading', { name: nextMonth.symbol })).toBeVisible();
  await expect(page.getByTestId('order-sentence')).toContainText('Buy 2 lots');
});
