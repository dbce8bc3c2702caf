import { HOUR_MS } from '@phusa/core';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subBusinessDays } from 'date-fns/subBusinessDays';
import { subMonths } from 'date-fns/subMonths';
import { Router } from 'express';
import { generateRssFeed } from 'feedsmith';
import { SAMPLE_FEEDS, type SampleFeed } from './sampleFeeds';
import { SAMPLE_SERIES, type SampleSeries } from './sampleSeries';

const PERIOD_COUNT = 24;

export function getSampleSourcePath(id: string): string {
  return `/sample-sources/${id}`;
}

/** Stands in for the publishers of feeds and series. */
export function createFeedRouter(): Router {
  const router = Router();
  for (const feed of SAMPLE_FEEDS) {
    router.get(getSampleSourcePath(feed.id), (_request, response) =>
      response.type('xml').send(buildRss(feed)),
    );
  }
  for (const series of SAMPLE_SERIES) {
    router.get(getSampleSourcePath(series.id), (_request, response) =>
      response.type('csv').send(buildCsv(series)),
    );
  }
  return router;
}

function buildRss({ name, items }: SampleFeed): string {
  return generateRssFeed({
    title: name,
    description: name,
    items: items.map((item, index) => ({
      ...item,
      guid: { value: `item-${index}` },
      pubDate: new Date(Date.now() - (1 + 5 * index) * HOUR_MS),
    })),
  });
}

function buildCsv({ id, frequency, getValue }: SampleSeries): string {
  const lines = [`observation_date,${id}`];
  for (let age = PERIOD_COUNT; age > 0; age -= 1) {
    const date =
      frequency === 'Daily'
        ? subBusinessDays(Date.now(), age)
        : startOfMonth(subMonths(Date.now(), age));
    lines.push(`${format(date, 'yyyy-MM-dd')},${getValue(age)}`);
  }
  return lines.join('\n');
}
