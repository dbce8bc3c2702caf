import { getContracts } from '@phusa/backend/store/collections';
import { listTestContract, setMarket } from '../support/market';
import { getContext, runCommand } from '../support/stack';
import { createTestUser } from '../support/users';
import { expect, test } from './support/fixtures';
import { getMarketRows, getSearchField, listNextMonth } from './support/markets';
import { restartApp, signIn } from './support/signIn';

async function readWatchedSymbols(user) {
  const watchlist = getContext().db.collection('watchlist').where('userId', '==', user.id);
  return (await watchlist.get()).docs.map(snapshot => snapshot.get('symbol'));
}

test('check 2: a starred coffee contract is at the top of Markets after a restart', async ({
  page,
}) => {
  const user = await createTestUser();
  await signIn(page, user);
  await expect(page.getByText('Tap a star to keep a contract here')).toBeVisible();

  await page.getByRole('tab', { name: 'Industrial' }).tap();
  await page.getByRole('button', { name: /^Add Arabica Coffee .* to Watchlist$/ }).tap();
  await expect.poll(() => readWatchedSymbols(user)).toEqual([expect.stringMatching(/^KCE/)]);
  await restartApp(page);

  const watchedRow = getMarketRows(page, 'Watchlist');
  await expect(watchedRow).toContainText('Arabica Coffee');
  await expect(watchedRow).toBeInViewport();
  const firstGroupBox = await page.getByRole('heading', { name: 'Agriculture' }).boundingBox();
  expect((await watchedRow.boundingBox()).y).toBeLessThan(firstGroupBox.y);
});

test('search ignores accents, ranks the best match first and explains an empty result', async ({
  page,
}) => {
  await signIn(page, await createTestUser());
  const results = getMarketRows(page, 'Results');

  await getSearchField(page).fill('ca phe');
  await expect(results).toContainText(['Arabica Coffee', 'Robusta Coffee']);

  await getSearchField(page).fill('dau tuong');
  await expect(results.first()).toContainText(/^Soybeans/);

  await getSearchField(page).fill('vang');
  await expect(page.getByText('No contract matches')).toBeVisible();
});

test('a row follows the last trade, change, bid, ask and session', async ({ page }) => {
  const contract = await listTestContract({}, { bid: 199.95, ask: 200, last: 200 });
  await signIn(page, await createTestUser());
  await getSearchField(page).fill(contract.symbol);
  const row = getMarketRows(page, 'Results');
  await expect(row).toContainText('199.95 / 200.00');

  await setMarket(contract, { bid: 196.9, ask: 197.1, last: 197 });
  await expect(row).toContainText(/197\.00\s*−1\.50%.*196\.90 \/ 197\.10/);

  await runCommand('setSessionOpen', { symbol: contract.symbol, isOpen: false });
  await expect(row).toContainText('Closed');
});

test('the budget filter starts from the free margin and hides what needs more', async ({
  page,
}) => {
  await signIn(page, await createTestUser({ balanceVnd: 8_000_000 }));
  await getSearchField(page).fill('corn');
  const results = getMarketRows(page, 'Results');
  const budgetChip = page.getByRole('checkbox', { name: 'Within my budget' });
  await expect(results.first()).toContainText(/%.*Margin 36\.2M/);

  await budgetChip.tap();
  await expect(page.getByRole('textbox', { name: 'Budget' })).toHaveValue('8,000,000');
  await page.getByRole('button', { name: 'Show contracts' }).tap();
  await expect(results).toHaveText([/^Mini Corn/, /^Micro Corn/]);

  await budgetChip.tap();
  await expect(results).toHaveCount(3);
});

test('a star rolls to the next month, where it can be removed', async ({ page }) => {
  const [user, contract] = await Promise.all([createTestUser(), listTestContract()]);
  const nextMonth = await listNextMonth(contract);
  await signIn(page, user);
  await getSearchField(page).fill(contract.symbol);
  await getMarketRows(page, 'Results').getByRole('button', { name: /^Add / }).tap();
  await page.getByRole('button', { name: 'Clear search' }).tap();
  const watchedRow = getMarketRows(page, 'Watchlist');
  await expect(watchedRow).toContainText(contract.symbol);

  await getContracts(getContext().db).doc(contract.symbol).update({ longCloseBy: 0 });
  await expect(watchedRow).toContainText(nextMonth.symbol);

  await watchedRow.getByRole('button', { name: /^Remove / }).tap();
  await expect(watchedRow).toHaveCount(0);
  await expect.poll(() => readWatchedSymbols(user)).toEqual([]);
});
