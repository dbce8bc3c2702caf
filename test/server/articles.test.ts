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
  const { publishedAt } = await readArticle(id);

  await saveArticle({ id, title: 'Edited' });

  expect(await readArticle(id)).toMatchObject({
    title: 'Edited',
    status: 'Published',
    publishedAt,
  });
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
