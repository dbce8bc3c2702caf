import type { Side } from '../orders';
import type { EpochMs, IsoDate, Ticks } from '../units';

export const NEWS_CATEGORIES = ['Macro', 'Crop', 'Monetary', 'Expert'] as const;

/** How a series is shown: as it is, as its change over a year, or as its change over one period. */
export const MACRO_TRANSFORMS = ['Level', 'YearOnYear', 'Change'] as const;
export const MACRO_FREQUENCIES = ['Daily', 'Monthly'] as const;

export type NewsCategory = (typeof NEWS_CATEGORIES)[number];
export type MacroTransform = (typeof MACRO_TRANSFORMS)[number];
export type MacroFrequency = (typeof MACRO_FREQUENCIES)[number];

/** Clients can read only what is Published. */
export type PublicationStatus = 'Draft' | 'Published' | 'Withdrawn';

export type Recommendation = {
  symbol: string;
  side: Side;
  entry: Ticks;
  stop: Ticks;
  target: Ticks;
  validUntil: EpochMs;
};

/** `news/{id}`. */
export type NewsItem = {
  id: string;
  category: NewsCategory;
  title: string;
  /** Sanitised HTML. */
  body: string;
  /** The Markdown that an analyst wrote. Null for an item from a feed. */
  markdown: string | null;
  /** The analyst's role, or the name of the feed. */
  authorRole: string;
  symbols: string[];
  recommendation: Recommendation | null;
  /** The `newsSources` id. Null for an analyst's article. */
  sourceId: string | null;
  sourceUrl: string | null;
  status: PublicationStatus;
  /** Null until first published. */
  publishedAt: EpochMs | null;
  updatedAt: EpochMs;
};

/** `calendar/{id}`: a scheduled report. */
export type CalendarEntry = {
  id: string;
  title: string;
  titleVi: string;
  /** Such as USDA. */
  publisher: string;
  scheduledAt: EpochMs;
  status: PublicationStatus;
};

export type FeedSourceSettings = {
  kind: 'Feed';
  category: Exclude<NewsCategory, 'Expert'>;
  /** Items are tagged with the listed months of these products. */
  productCodes: string[];
};

export type SeriesSourceSettings = {
  kind: 'Series';
  nameVi: string;
  /** Printed after the value, such as "%" or "K". */
  unit: string;
  frequency: MacroFrequency;
  transform: MacroTransform;
};

/** `newsSources/{id}`: an RSS or Atom feed, or a `date,value` CSV series. */
export type NewsSource = (FeedSourceSettings | SeriesSourceSettings) & {
  id: string;
  name: string;
  url: string;
  /** The `url` at creation. Item ids derive from it, so neither moving a feed nor adding it again repeats them. */
  firstUrl: string;
  /** Null until first read. `error` is null after a successful read. */
  lastRun: {
    finishedAt: EpochMs;
    itemCount: number;
    changedCount: number;
    error: string | null;
  } | null;
};

export type MacroPoint = { date: IsoDate; value: number };

/** `macro/{seriesId}`: the recent points of one series, oldest first. */
export type MacroSeries = Omit<SeriesSourceSettings, 'kind'> & {
  seriesId: string;
  name: string;
  points: MacroPoint[];
};
