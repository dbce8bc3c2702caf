import { convertTicksToPrice, type NewsItem, type Recommendation } from '@phusa/core';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import {
  codeInput,
  createListInput,
  createTimeInput,
  defineInput,
  priceInput,
  textInput,
} from '../../forms/inputs';
import { formatTimeInput } from '../../utils/vietnamTime';

export const PRICE_FIELDS = ['entry', 'stop', 'target'] as const;

const EMPTY_RECOMMENDATION = {
  symbol: '',
  side: 'Buy',
  entry: '',
  stop: '',
  target: '',
  validUntil: '',
};

const plainArticleSchema = z.looseObject({
  title: textInput,
  authorRole: textInput,
  markdown: defineInput(text => text),
  symbols: createListInput(codeInput),
  hasRecommendation: z.literal(false),
  recommendation: z.unknown().transform(() => null),
});

export const articleInputSchema = z.discriminatedUnion('hasRecommendation', [
  plainArticleSchema,
  plainArticleSchema.extend({
    hasRecommendation: z.literal(true),
    recommendation: z.looseObject({
      symbol: codeInput,
      entry: priceInput,
      stop: priceInput,
      target: priceInput,
      validUntil: createTimeInput(),
    }),
  }),
]);

/** `tickSize` is that of the contract which `article` recommends. */
export function getArticleValues(article?: NewsItem, tickSize?: number): FieldValues {
  return {
    id: article?.id ?? crypto.randomUUID(),
    expected: article ?? null,
    category: article?.category ?? 'Expert',
    title: article?.title ?? '',
    authorRole: article?.authorRole ?? '',
    markdown: article?.markdown ?? '',
    symbols: article?.symbols.join(', ') ?? '',
    hasRecommendation: Boolean(article?.recommendation),
    recommendation:
      article?.recommendation && tickSize
        ? getRecommendationValues(article.recommendation, tickSize)
        : EMPTY_RECOMMENDATION,
  };
}

function getRecommendationValues(recommendation: Recommendation, tickSize: number): FieldValues {
  const prices = PRICE_FIELDS.map(field => [
    field,
    String(convertTicksToPrice(recommendation[field], tickSize)),
  ]);
  return {
    ...recommendation,
    ...Object.fromEntries(prices),
    validUntil: formatTimeInput(recommendation.validUntil),
  };
}
