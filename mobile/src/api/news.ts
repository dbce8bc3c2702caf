import type { CalendarEntry, MacroSeries, NewsCategory, NewsItem } from '@phusa/core';
import {
  collection,
  type Firestore,
  limit,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import { defineQueryStream, type StreamSpec } from './streams';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const RELATED_ITEM_COUNT = 3;
const CALENDAR_ENTRY_COUNT = 60;

const isPublished = where('status', '==', 'Published');
const newestFirst = orderBy('publishedAt', 'desc');

export const macroStream: StreamSpec<MacroSeries[]> = defineQueryStream('macro', db =>
  collection(db, 'macro'),
);

export const calendarStream: StreamSpec<CalendarEntry[]> = defineQueryStream('calendar', db =>
  query(
    collection(db, 'calendar'),
    isPublished,
    where('scheduledAt', '>=', Date.now()),
    orderBy('scheduledAt'),
    limit(CALENDAR_ENTRY_COUNT),
  ),
);

export function useNewsPages(category: NewsCategory): PagedQuery<NewsItem> {
  return usePagedQuery(['news', category], db =>
    queryNews(db, where('category', '==', category), newestFirst),
  );
}

/** Streams the newest item, which tells the paged list when to reload. */
export function getNewestItemStream(category: NewsCategory): StreamSpec<NewsItem[]> {
  return defineQueryStream(`news/newest/${category}`, db =>
    queryNews(db, where('category', '==', category), newestFirst, limit(1)),
  );
}

export function getRelatedNewsStream(symbol: string): StreamSpec<NewsItem[]> {
  return defineQueryStream(`news/related/${symbol}`, db =>
    queryNews(
      db,
      where('symbols', 'array-contains', symbol),
      newestFirst,
      limit(RELATED_ITEM_COUNT),
    ),
  );
}

/** A query, so that a withdrawn article is an empty result and not a permission error. */
export function getArticleStream(id: string): StreamSpec<NewsItem[]> {
  return defineQueryStream(`news/article/${id}`, db => queryNews(db, where('id', '==', id)));
}

function queryNews(db: Firestore, ...constraints: QueryConstraint[]): Query {
  return query(collection(db, 'news'), isPublished, ...constraints);
}
