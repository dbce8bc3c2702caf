import { getOrders } from '@phusa/backend/store/collections';
import { listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';
import { buildWave, openChart, storeHistory } from './support/chart';
import { expect, test } from './support/fixtures';
import { getConfirmButton } from './support/ticket';
import { dragFingers, getCenter } from './support/touch';

async function openChartWithOrder(page, terms, alertPrice = null) {
  const contract = await listTestContract();
  const user = await createTestUser({ balanceVnd: 50_000_000 });
  await storeHistory(contract, buildWave(100));
  await user.call('placeOrder', {
    id: 'entry',
    symbol: contract.symbol,
    side: 'Buy',
    qty: 2,
    ...terms,
  });
  if (alertPrice !== null) {
    await user.call('createAlert', { id: 'alert', symbol: contract.symbol, price: alertPrice });
  }
  await openChart(page, user, contract);
  return { contract, user };
}

/** Drags `line` to the height of the axis label `priceText`. */
async function dragLineToPrice(line, priceText) {
  const label = line.page().getByTestId('axis-label').getByText(priceText);
  const from = await getCenter(line);
  await dragFingers(line.page(), [{ from, to: { ...from, y: (await getCenter(label)).y } }]);
}

test('dragging the line of a Limit order amends it after a confirmation', async ({ page }) => {
  const { user } = await openChartWithOrder(page, { type: 'Limit', price: 185.25 });
  const readPrice = async () =>
    (await getOrders(getContext().db).doc(`${user.id}_entry`).get()).data().price;
  const line = page.getByRole('slider', { name: 'Buy 2 · Limit' });
  await dragLineToPrice(line, '186.00');

  await expect(page.getByRole('textbox', { name: 'New price' })).toHaveValue('186.00');
  expect(await readPrice()).toBe(3705);
  await page.getByRole('button', { name: 'Confirm change' }).tap();
  await expect(line).toHaveAttribute('aria-valuetext', '186.00');
  expect(await readPrice()).toBe(3720);
});

test('a refused amendment puts the line back and says why', async ({ page }) => {
  await openChartWithOrder(page, { type: 'Market', stopLoss: 185.25 });
  const line = page.getByRole('slider', { name: 'Sell 2 · Stop Loss' });
  await expect(line).toContainText('185.25');
  await dragLineToPrice(line, '188.00');
  await expect(line).toContainText('188.00');
  await page.getByRole('button', { name: 'Confirm change' }).tap();

  await expect(page.getByRole('alert')).toContainText('wrong side of the price');
  await expect(line).toContainText('185.25');
  const lastPriceY = (await getCenter(page.getByTestId('last-price-tag'))).y;
  expect((await getCenter(line)).y).toBeGreaterThan(lastPriceY);
});

test('the chart shows the position with its live P/L, its Take Profit and an alert', async ({
  page,
}) => {
  const { contract } = await openChartWithOrder(page, { type: 'Market', takeProfit: 250 }, 186);
  const pane = page.getByTestId('price-pane');
  await expect(pane).toContainText('Long 2 · 0 ₫');
  await setMarket(contract, { bid: 187.5, ask: 187.55, last: 187.5 });

  await expect(pane).toContainText('Long 2 · +2,000,000 ₫');
  await expect(pane).toContainText('Alert · 186.00');
  await expect(page.getByRole('slider', { name: 'Sell 2 · Take Profit' })).toBeInViewport();
});

test('Sell opens the ticket on the Sell side', async ({ page }) => {
  await openChart(page, await createTestUser(), await listTestContract());
  await page.getByRole('button', { name: 'Sell', exact: true }).tap();
  await expect(getConfirmButton(page)).toContainText(/sell/i);
});
