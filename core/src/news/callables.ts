import { z } from 'zod';
import { clientIdSchema, documentIdSchema, symbolSchema } from '../api/schemas';
import type { CallableSpecs } from '../api/types';
import { SIDES } from '../orders/types';
import { createExpectedSchema } from '../settings/schemas';
import {
  type CalendarEntry,
  MACRO_FREQUENCIES,
  MACRO_TRANSFORMS,
  NEWS_CATEGORIES,
  type NewsItem,
  type NewsSource,
} from './types';

const MAX_TAG_COUNT = 10;

const shortTextSchema = z.string().trim().min(1).max(200);
const markdownSchema = z.string().trim().min(1).max(50_000);

const sourceFields = {
  id: clientIdSchema,
  expected: createExpectedSchema<NewsSource>().optional(),
  name: shortTextSchema,
  url: z.url({ protocol: /^https?$/ }).max(2000),
};

const setStatusSpec = {
  access: 'analyst',
  request: z.object({ id: documentIdSchema, status: z.enum(['Published', 'Withdrawn']) }),
  response: z.void(),
} as const;

/** A save without `expected` creates the record. An edit passes the record that it started from. */
export const newsCallables = {
  /** Creates a draft, or edits an article and keeps its status. Prices are decimal, as quoted. */
  saveArticle: {
    access: 'analyst',
    request: z.object({
      id: clientIdSchema,
      expected: createExpectedSchema<NewsItem>().optional(),
      category: z.enum(NEWS_CATEGORIES),
      title: shortTextSchema,
      markdown: markdownSchema,
      authorRole: shortTextSchema,
      symbols: z.array(symbolSchema).max(MAX_TAG_COUNT),
      recommendation: z
        .object({
          symbol: symbolSchema,
          side: z.enum(SIDES),
          entry: z.number(),
          stop: z.number(),
          target: z.number(),
          validUntil: z.int().positive(),
        })
        .nullish(),
    }),
    response: z.void(),
  },
  /** Returns the sanitised HTML that `saveArticle` would store. */
  previewArticle: {
    access: 'analyst',
    request: z.object({ markdown: markdownSchema }),
    response: z.custom<{ body: string }>(),
  },
  setArticleStatus: setStatusSpec,
  saveCalendarEntry: {
    access: 'analyst',
    request: z.object({
      id: clientIdSchema,
      expected: createExpectedSchema<CalendarEntry>().optional(),
      title: shortTextSchema,
      titleVi: shortTextSchema,
      publisher: shortTextSchema,
      scheduledAt: z.int().positive(),
    }),
    response: z.void(),
  },
  setCalendarEntryStatus: setStatusSpec,
  /** Saves the source and reads it at once, so that a wrong address shows straight away. */
  saveNewsSource: {
    access: 'analyst',
    request: z.discriminatedUnion('kind', [
      z.object({
        ...sourceFields,
        kind: z.literal('Feed'),
        category: z.enum(NEWS_CATEGORIES).exclude(['Expert']),
        productCodes: z.array(symbolSchema).max(MAX_TAG_COUNT),
      }),
      z.object({
        ...sourceFields,
        kind: z.literal('Series'),
        nameVi: shortTextSchema,
        unit: z.string().trim().max(10),
        frequency: z.enum(MACRO_FREQUENCIES),
        transform: z.enum(MACRO_TRANSFORMS),
      }),
    ]),
    response: z.custom<NewsSource['lastRun']>(),
  },
  deleteNewsSource: {
    access: 'analyst',
    request: z.object({ id: clientIdSchema }),
    response: z.void(),
  },
} satisfies CallableSpecs;
