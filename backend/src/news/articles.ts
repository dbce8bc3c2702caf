import { type Contract, createRecommendation, Refusal } from '@phusa/core';
import type { Handler } from '../functions/types';
import { readMarket } from '../market/readMarket';
import { assertUnchanged } from '../staff/assertUnchanged';
import { getNews } from './collections';
import { renderMarkdown } from './html';
import { requireStatusChange } from './publication';
import { saveAudited } from './saveAudited';

export const saveArticle: Handler<'saveArticle'> = async (
  context,
  analyst,
  { expected = null, recommendation, ...article },
) => {
  const symbols = [
    ...new Set(recommendation ? [recommendation.symbol, ...article.symbols] : article.symbols),
  ];
  const { contracts } = await readMarket(context.db, symbols);
  function requireContract(symbol: string): Contract {
    const contract = contracts.get(symbol);
    if (!contract) {
      throw new Refusal('NotFound', { symbol });
    }
    return contract;
  }
  symbols.forEach(requireContract);

  const content = {
    ...article,
    symbols,
    body: renderMarkdown(article.markdown),
    recommendation: recommendation
      ? createRecommendation(recommendation, requireContract(recommendation.symbol))
      : null,
    updatedAt: context.clock.now(),
  };
  await saveAudited(
    context,
    { actorId: analyst.id, action: 'saveArticle' },
    getNews(context.db).doc(article.id),
    stored => {
      assertUnchanged(stored, expected);
      return {
        status: 'Draft' as const,
        publishedAt: null,
        sourceId: null,
        sourceUrl: null,
        ...stored,
        ...content,
      };
    },
  );
};

export const previewArticle: Handler<'previewArticle'> = async (
  _context,
  _analyst,
  { markdown },
) => ({
  body: renderMarkdown(markdown),
});

export const setArticleStatus: Handler<'setArticleStatus'> = async (
  context,
  analyst,
  { id, status },
) => {
  const now = context.clock.now();
  await saveAudited(
    context,
    { actorId: analyst.id, action: 'setArticleStatus' },
    getNews(context.db).doc(id),
    stored => {
      const article = requireStatusChange(stored, status);
      const publishedAt = article.publishedAt ?? (status === 'Published' ? now : null);
      return { ...article, status, publishedAt, updatedAt: now };
    },
  );
};
