import { drainGateway } from '../support/market';
import { buildWave, storeHistory } from './support/chart';
import { expect, test } from './support/fixtures';
import { openContract } from './support/markets';
import { enterPin, signIn } from './support/signIn';
import { getButton, getConfirmButton, getField, openTradeSegment } from './support/ticket';
import { dragFingers, getCenter } from './support/touch';
import { createTrader } from './support/trader';

test('confirm-on-trade guards Amend, SL/TP, Reverse, "Close all" and the chart', async ({
  page,
}) => {
  const trader = await createTrader({ confirmOnTrade: true });
  await storeHistory(trader.contract, buildWave(100));
  await trader.placeOrder();
  await signIn(page, trader.user);

  /** Cancels the first prompt, which must change no order, and answers the second. */
  async function submitWithPin(button) {
    await drainGateway();
    const ordersBefore = await trader.readOrders();
    await button.tap();
    await getButton(page, 'Cancel confirmation').tap();
    await expect(button).toBeEnabled();
    expect(await trader.readOrders()).toEqual(ordersBefore);
    await button.tap();
    await enterPin(page);
  }

  await test.step('SL/TP', async () => {
    await openTradeSegment(page, 'Positions');
    await getButton(page, 'SL/TP').tap();
    await getField(page, 'Stop Loss').fill('185');
    await submitWithPin(getButton(page, 'Save'));
    await expect(page.getByTestId('position')).toContainText('Stop Loss 185.00');
  });

  await test.step('Reverse', async () => {
    await getButton(page, 'Reverse').tap();
    await submitWithPin(getConfirmButton(page));
    await expect(page.getByTestId('position')).toContainText('Short 1 lot');
  });

  await test.step('Close all', async () => {
    await getButton(page, 'Close all').tap();
    await submitWithPin(getButton(page, 'Close all positions'));
    await expect(page.getByText('No open positions')).toBeVisible();
  });

  await test.step('Amend', async () => {
    await trader.placeOrder({ type: 'Limit', price: 185.25 });
    await openTradeSegment(page, 'Open orders');
    await page.getByTestId('open-order').tap();
    await getButton(page, 'Increase: Price').tap();
    await submitWithPin(getButton(page, 'Save changes'));
    await expect(page.getByTestId('order-price')).toHaveText(['185.30']);
  });

  await test.step('a line dragged on the chart', async () => {
    await openContract(page, trader.symbol);
    await getButton(page, 'Chart').tap();
    const line = page.getByRole('slider', { name: 'Buy 1 · Limit' });
    const { y } = await getCenter(page.getByTestId('axis-label').getByText('186.00'));
    const from = await getCenter(line);
    await dragFingers(page, [{ from, to: { ...from, y } }]);
    const ordersBefore = await trader.readOrders();
    await getButton(page, 'Confirm change').tap();
    await expect(page.getByTestId('pin-pad')).toBeVisible();
    expect(await trader.readOrders()).toEqual(ordersBefore);
    await enterPin(page);
    await expect(line).toHaveAttribute('aria-valuetext', '186.00');
  });
});
