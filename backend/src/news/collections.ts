import type { CalendarEntry, MacroSeries, NewsItem, NewsSource } from '@phusa/core';
import { defineCollection } from '../store/defineCollection';

export const getCalendar = defineCollection<CalendarEntry>('calendar');
export const getMacro = defineCollection<MacroSeries>('macro');
export const getNews = defineCollection<NewsItem>('news');
export const getNewsSources = defineCollection<NewsSource>('newsSources');
