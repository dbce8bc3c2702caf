import { listTestContract, setMarket } from '../support/market';
import { runCommand } from '../support/stack';
import { createTestUser } from '../support/users';
import { buildWave, enableIndicators, getPlot, openChart, storeHistory } from './support/chart';
import { expect, test } from './support/fixtures';
import { selectContract } from './support/markets';
import { restartApp, signIn } from './support/signIn';

test('check 3: RSI(14) on 1h shows a sub-panel with values between 0 and 100', async ({ page }) => {
  const contract = await listTestContract();
  await storeHistory(contract, buildWave(400, '1h'), '1h');
  await openChart(page, await createTestUser(), contract);
  await page.getByRole('tab', { name: '1h' }).tap();
  await enableIndicators(page, ['RSI(14)']);

  const pane = page.getByTestId('rsi-pane');
  await expect(pane.getByTestId('axis-label')).toHaveText(['30', '70']);
  const value = Number((await pane.getByText('RSI(14)').textContent()).match(/\s([\d.]+)/)[1]);
  expect(value).toBeGreaterThan(0);
  expect(value).toBeLessThan(100);
  const paneBox = await pane.boundingBox();
  const lineBox = await pane.locator('path').first().boundingBox();
  expect(lineBox.height).toBeGreaterThan(paneBox.height / 4);
  expect(lineBox.y).toBeGreaterThan(paneBox.y);
  expect(lineBox.y + lineBox.height).toBeLessThan(paneBox.y + paneBox.height);
});

test('the contract, timeframe and indicators survive a restart', async ({ page }) => {
  const contract = await listTestContract();
  await signIn(page, await createTestUser());
  await page.getByRole('tab', { name: 'Chart' }).tap();
  await page.getByRole('button', { name: /change contract/ }).tap();
  await selectContract(page, contract.symbol);
  await page.getByRole('tab', { name: '1D' }).tap();
  await page.getByRole('button', { name: 'Indicators' }).tap();
  await page.getByRole('switch', { name: 'MACD' }).tap();
  await page.getByRole('button', { name: 'Remove MA(10)' }).tap();
  await page.getByRole('textbox', { name: 'Period' }).fill('0');
  await page.getByRole('button', { name: 'Add EMA' }).tap();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 999.');
  await page.getByRole('textbox', { name: 'Period' }).fill('34');
  await page.getByRole('button', { name: 'Add EMA' }).tap();
  await expect(page.getByRole('button', { name: 'Remove EMA(34)' })).toBeVisible();

  await restartApp(page);
  await page.getByRole('tab', { name: 'Chart' }).tap();
  await expect(page.getByRole('button', { name: /change contract/ })).toContainText(
    contract.symbol,
  );
  await expect(page.getByRole('tab', { name: '1D', selected: true })).toBeVisible();
  await expect(page.getByTestId('price-pane')).toContainText('MA(5) – MA(20) – EMA(34) –');
  await expect(page.getByTestId('macd-pane')).toBeVisible();
});

test('an empty chart gets its first candle from the stream and follows it', async ({ page }) => {
  const contract = await listTestContract({}, null);
  await openChart(page, await createTestUser(), contract);
  await expect(page.getByText('No trades yet')).toBeVisible();

  await setMarket(contract, { bid: 186.95, ask: 187, last: 187 });
  await expect(getPlot(page)).toHaveAccessibleName(/Candles shown: 1$/);
  await setMarket(contract, { bid: 195, ask: 195.05, last: 195 });
  await expect(page.getByTestId('last-price-tag')).toHaveText('195.00');
  await expect(page.getByTestId('last-price-tag')).toBeInViewport({ ratio: 0.95 });
});

test('a flat series at a negative price has a scale and an RSI of 50', async ({ page }) => {
  const contract = await listTestContract({ allowsNegativePrices: true }, null);
  const flatPrices = { o: -740, h: -740, l: -740, c: -740 };
  await storeHistory(
    contract,
    buildWave(40).map(candle => ({ ...candle, ...flatPrices })),
  );
  await openChart(page, await createTestUser({ locale: 'vi' }), contract);
  await enableIndicators(page, ['RSI(14)', 'Bollinger']);

  const pricePane = page.getByTestId('price-pane');
  await expect(page.getByTestId('rsi-pane')).toContainText('RSI(14) 50,00');
  await expect(pricePane).toContainText('UB −37,00');
  await expect(pricePane.getByTestId('axis-label')).toContainText([/−37,[12]/, '−37,00', /−36,/]);
});

test('candles that closed while offline appear after reconnecting', async ({ page, context }) => {
  const contract = await listTestContract({}, null);
  const candles = buildWave(30);
  await storeHistory(contract, candles.slice(0, 20));
  await openChart(page, await createTestUser(), contract);
  await expect(getPlot(page)).toHaveAccessibleName(/Candles shown: 20$/);

  await context.setOffline(true);
  await expect(page.getByText('Prices delayed').filter({ visible: true }).last()).toBeVisible();
  await storeHistory(contract, candles.slice(20));
  await setMarket(contract, { bid: 186.95, ask: 187, last: 187 });
  await context.setOffline(false);
  await expect(getPlot(page)).toHaveAccessibleName(/Candles shown: 31$/);
});

test('in landscape the plot takes over 80% of the screen', async ({ page }) => {
  await openChart(page, await createTestUser(), await listTestContract());
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('tab-bar')).toBeHidden();
  const { width, height } = await getPlot(page).boundingBox();
  expect((width * height) / (844 * 390)).toBeGreaterThan(0.8);
});

test('in landscape the toolbar says why prices or trading have stopped', async ({ page }) => {
  const contract = await listTestContract();
  await openChart(page, await createTestUser(), contract);
  await page.setViewportSize({ width: 844, height: 390 });

  await runCommand('setFeedCut', { symbol: contract.symbol, isCut: true });
  await expect(page.getByRole('button', { name: /change contract/ })).toContainText(
    'Price delayed',
  );

  await runCommand('setHalted', { symbol: contract.symbol, isHalted: true });
  await runCommand('setFeedCut', { symbol: contract.symbol, isCut: false });
  await expect(
    page.getByText('Trading in this contract is halted.').filter({ visible: true }),
  ).toBeVisible();
});
