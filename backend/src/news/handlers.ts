import type { newsCallables } from '@phusa/core';
import type { Handlers, ScheduledJob } from '../functions/types';
import { previewArticle, saveArticle, setArticleStatus } from './articles';
import { saveCalendarEntry, setCalendarEntryStatus } from './calendar';
import { ingestAllSources } from './ingestSources';
import { deleteNewsSource, saveNewsSource } from './sources';

export const newsHandlers: Handlers<typeof newsCallables> = {
  saveArticle,
  previewArticle,
  setArticleStatus,
  saveCalendarEntry,
  setCalendarEntryStatus,
  saveNewsSource,
  deleteNewsSource,
};

export const newsJobs: Record<string, ScheduledJob> = {
  ingestNewsSources: { schedule: 'every 15 minutes', run: ingestAllSources },
};
