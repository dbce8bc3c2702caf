import { randomUUID } from 'node:crypto';
import { createTestUser } from '../../support/users';

export async function publishArticle(contract, overrides = {}) {
  const analyst = await createTestUser({ roles: ['analyst'] });
  const id = randomUUID();
  const title = `View on ${contract.symbol}`;
  const article = {
    id,
    title,
    category: 'Expert',
    markdown: 'Stocks are **tight**.',
    authorRole: 'Metals analyst',
    symbols: [contract.symbol],
  };
  await analyst.call('saveArticle', { ...article, ...overrides });
  await analyst.call('setArticleStatus', { id, status: 'Published' });
  return {
    id,
    title,
    withdraw: () => analyst.call('setArticleStatus', { id, status: 'Withdrawn' }),
  };
}

export function buildRecommendation(contract, validUntil) {
  return { symbol: contract.symbol, side: 'Buy', entry: 186, stop: 185, target: 189, validUntil };
}
