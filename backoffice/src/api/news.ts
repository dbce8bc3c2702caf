import type { CalendarEntry, NewsItem, NewsSource } from '@phusa/core';
import { orderBy, where } from 'firebase/firestore';
import { type PagedList, usePagedList } from './paging';

export const ARTICLE_SCOPES = ['analysts', 'all'] as const;

export type ArticleScope = (typeof ARTICLE_SCOPES)[number];

export function useArticles(scope: ArticleScope): PagedList<NewsItem> {
  const conditions = scope === 'analysts' ? [where('sourceId', '==', null)] : [];
  return usePagedList('news', ...conditions, orderBy('updatedAt', 'desc'));
}

export function useCalendarEntries(): PagedList<CalendarEntry> {
  return usePagedList('calendar', orderBy('scheduledAt', 'desc'));
}

export function useNewsSources(): PagedList<NewsSource> {
  return usePagedList('newsSources', orderBy('name'));
}
