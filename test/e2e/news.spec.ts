import { randomUUID } from 'node:crypto';
import { getNews } from '@phusa/backend/news/collections';
import { getOrders } from '@phusa/backend/store/collections';
import { DAY_MS } from '@phusa/core';
import { listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';
import { buildRecommendation, publishArticle } from './support/articles';
import { expect, test } from './support/fixtures';
import { openContract } from './support/markets';
import { signIn } from './support/signIn';

async function openNews(page, tabName = 'Macro') {
  const user = await createTestUser({ balanceVnd: 50_000_000 });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'News' }).tap();
  await page.getByRole('tab', { name: tabName }).tap();
  return user;
}

async function openExpertArticle(page, { title }) {
  const user = await openNews(page, 'Expert views');
  await page.getByRole('button', { name: title }).tap();
  return user;
}

test('check 12: an expert article shows the author role and symbol tags with live prices', async ({
  page,
}) => {
  const contract = await listTestContract();
  await openExpertArticle(page, await publishArticle(contract));

  await setMarket(contract, { bid: 187.5, ask: 187.55, last: 187.55 });

  await expect(page.getByText('Metals analyst', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: `${contract.symbol} 187.55` })).toBeVisible();
  await expect(page.getByTitle('Article text').contentFrame().locator('strong')).toHaveText(
    'tight',
  );
});

test('a recommendation opens a filled-in ticket and places no order', async ({ page }) => {
  const contract = await listTestContract();
  const recommendation = buildRecommendation(contract, Date.now() + DAY_MS);
  const user = await openExpertArticle(page, await publishArticle(contract, { recommendation }));

  await page.getByRole('button', { name: 'Review in the order ticket' }).tap();

  const readFieldValues = () =>
    page.getByRole('textbox').evaluateAll(fields => fields.map(field => field.value));
  await expect
    .poll(readFieldValues)
    .toEqual(expect.arrayContaining(['186.00', '185.00', '189.00']));
  expect((await getOrders(getContext().db).where('userId', '==', user.id).get()).size).toBe(0);
});

test('an expired recommendation offers no ticket', async ({ page }) => {
  const contract = await listTestContract();
  const recommendation = buildRecommendation(contract, Date.now() - DAY_MS);

  await openExpertArticle(page, await publishArticle(contract, { recommendation }));

  await expect(page.getByText('Expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review in the order ticket' })).toBeHidden();
});

test('a related article that is withdrawn while open says so', async ({ page }) => {
  const contract = await listTestContract();
  const article = await publishArticle(contract);
  await signIn(page, await createTestUser());
  await openContract(page, contract.symbol);
  await page.getByRole('button', { name: article.title }).tap();
  await expect(page.getByRole('heading', { name: article.title })).toBeVisible();

  await article.withdraw();

  await expect(page.getByText('This article is no longer available')).toBeVisible();
});

test('the macro strip shows a value with its change and period', async ({ page }) => {
  await openNews(page);

  await expect(page.getByRole('group', { name: 'Key US figures' })).toContainText(
    /Unemployment \(sample\)4\.30%\s+\+0\.10\d\d\/\d{4}/,
  );
});

test('the calendar gives report times in the time zone of the device', async ({ page }) => {
  const analyst = await createTestUser({ roles: ['analyst'] });
  const id = randomUUID();
  const scheduledAt = new Date(Date.now() + 2 * DAY_MS).setUTCHours(13, 41);
  await analyst.call('saveCalendarEntry', {
    id,
    title: id,
    titleVi: id,
    publisher: 'USDA',
    scheduledAt,
  });
  await analyst.call('setCalendarEntryStatus', { id, status: 'Published' });
  await openNews(page);

  await page.getByRole('button', { name: 'Report calendar' }).tap();

  await expect(page.getByText(`20:41${id}`)).toBeVisible();
});

test('older items load as the list is scrolled', async ({ page }) => {
  const { db } = getContext();
  const batch = db.batch();
  for (let index = 1; index <= 30; index += 1) {
    const id = `archived-${index}`;
    batch.set(getNews(db).doc(id), {
      id,
      title: `Archived item ${index}.`,
      category: 'Monetary',
      authorRole: 'Archive',
      symbols: [],
      status: 'Published',
      publishedAt: index,
      updatedAt: index,
    });
  }
  await batch.commit();
  await openNews(page, 'Monetary policy');

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await page.getByText('Archived item 1.').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});
