import { STALE_AFTER_MS } from '@phusa/core';
import { listTestContract, setMarket } from '../support/market';
import { createTestUser } from '../support/users';
import { interceptFirestoreStream } from './support/firestoreStream';
import { expect, test } from './support/fixtures';
import { getMarketRows, openContract } from './support/markets';
import { holdServerRequests, waitForSavedSnapshot } from './support/savedSnapshots';
import { restartApp, signIn } from './support/signIn';
import { fillTicket, getButton, getConfirmButton, openTicket } from './support/ticket';

function getStaleBanner(page) {
  return page.getByText('Prices delayed', { exact: true }).filter({ visible: true });
}

async function openMarketOrder(page) {
  const [user, contract] = await Promise.all([
    createTestUser({ balanceVnd: 50_000_000 }),
    listTestContract(),
  ]);
  await signIn(page, user);
  await openTicket(page, contract.symbol);
  await fillTicket(page, 'Market');
  await expect(getConfirmButton(page)).toBeEnabled();
  return contract;
}

test('check 9: airplane mode shows the stale banner and blocks Market orders', async ({
  page,
  context,
}) => {
  await openMarketOrder(page);

  await context.setOffline(true);
  await expect(getStaleBanner(page)).toBeVisible();
  await expect(page.getByText('You are offline, so no order can be sent.')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();

  await context.setOffline(false);
  await expect(getStaleBanner(page)).toBeHidden();
  await expect(getConfirmButton(page)).toBeEnabled();
});

test('check 9: a silent stream shows the stale banner within 5 seconds and blocks Market orders', async ({
  page,
}) => {
  await page.clock.install();
  const stream = await interceptFirestoreStream(page);
  const contract = await openMarketOrder(page);

  await stream.setSilent(true);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + STALE_AFTER_MS);
  await expect(getStaleBanner(page)).toBeVisible();
  await expect(page.getByText('Market orders need live prices')).toBeVisible();
  await expect(getConfirmButton(page)).toBeDisabled();

  await setMarket(contract, { bid: 189.95, ask: 190, last: 190 });
  await stream.setSilent(false);
  await page.clock.resume();
  await expect(getStaleBanner(page)).toBeHidden();
  await expect(page.getByText('at about 190.00')).toBeVisible();
  await expect(getConfirmButton(page)).toBeEnabled();
});

test('a start with no server shows the saved prices, and the calculator works offline', async ({
  page,
  context,
}) => {
  const [user, contract] = await Promise.all([createTestUser(), listTestContract()]);
  await signIn(page, user);
  await openContract(page, contract.symbol);
  await page.getByRole('button', { name: /^Add .* to Watchlist$/ }).tap();
  for (const key of ['contracts', 'quotes/board', `watchlist/${user.id}`]) {
    await waitForSavedSnapshot(page, key, contract.symbol);
  }

  await holdServerRequests(page);
  await restartApp(page);
  const watchedRow = getMarketRows(page, 'Watchlist');
  await expect(watchedRow).toContainText('186.95 / 187.00');

  await context.setOffline(true);
  await expect(getStaleBanner(page)).toBeVisible();
  await watchedRow.getByRole('button', { name: contract.symbol }).tap();
  await expect(getButton(page, 'Buy')).toBeDisabled();
  await getButton(page, 'Margin calculator').tap();
  await expect(page.getByTestId('notional')).toHaveText('374,000,000 ₫');
});
