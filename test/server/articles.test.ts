import { randomUUID } from 'node:crypto';
import { getNews } from '@phusa/backend/news/collections';
import { getAudit } from '@phusa/backend/store/collections';
import { beforeAll, expect, test } from 'vitest';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';

let analyst;

beforeAll(async () => {
  analyst = await createTestUser({ roles: ['analyst'] });
});

async function saveArticle(overrides = {}) {
  const article = {
    id: randomUUID(),
    category: 'Expert',
    title: 'Title',
    markdown: '*Text*',
    authorRole: 'Analyst',
    symbols: [],
    ...overrides,
  };
  await analyst.call('saveArticle', article);
  return article.id;
}

async function readArticle(id) {
  return (await getNews(getContext().db).doc(id).get()).data();
}

test('a new article is a draft with a rendered body', async () => {
  expect(await readArticle(await saveArticle())).toMatchObject({
    status: 'Draft',
    publishedAt: null,
    body: '<p><em>Text</em></p>',
  });
});

test('editing a published article keeps its status and time', async () => {
  const id = await saveArticle();
  await analyst.call('setArticleStatus', { id, status: 'Published' });
  const expected = await readArticle(id);

  await saveArticle({ id, expected, title: 'Edited' });

  expect(await readArticle(id)).toMatchObject({
    title: 'Edited',
    status: 'Published',
    publishedAt: expected.publishedAt,
  });
});

test('a stale edit of an article is refused', async () => {
  const id = await saveArticle();
  const expected = await readArticle(id);
  await saveArticle({ id, expected, title: 'First edit' });

  await expect(saveArticle({ id, expected, title: 'Second edit' })).rejects.toMatchObject({
    code: 'StaleEdit',
  });

  expect((await readArticle(id)).title).toBe('First edit');
});

test('a stale edit of a calendar entry is refused', async () => {
  const entry = {
    id: randomUUID(),
    title: 'WASDE',
    titleVi: 'WASDE',
    publisher: 'USDA',
    scheduledAt: 1,
  };
  const expected = { ...entry, status: 'Draft' };
  await analyst.call('saveCalendarEntry', entry);
  await analyst.call('saveCalendarEntry', { ...entry, expected, scheduledAt: 2 });

  await expect(
    analyst.call('saveCalendarEntry', { ...entry, expected, scheduledAt: 3 }),
  ).rejects.toMatchObject({ code: 'StaleEdit' });
});

test('publishing twice is refused', async () => {
  const id = await saveArticle();
  await analyst.call('setArticleStatus', { id, status: 'Published' });

  await expect(analyst.call('setArticleStatus', { id, status: 'Published' })).rejects.toMatchObject(
    { code: 'AlreadyHandled' },
  );
});

test('a tag that names no contract is refused', async () => {
  await expect(saveArticle({ symbols: ['NONE'] })).rejects.toMatchObject({
    code: 'NotFound',
    details: { symbol: 'NONE' },
  });
});

test('each change to an article is audited', async () => {
  const id = await saveArticle();
  await analyst.call('setArticleStatus', { id, status: 'Published' });

  const { docs } = await getAudit(getContext().db).where('target', '==', `news/${id}`).get();

  expect(docs.map(entry => entry.get('action')).sort()).toEqual([
    'saveArticle',
    'setArticleStatus',
  ]);
});
