import type { FunctionsContext } from '@phusa/backend/context';
import { saveArticle, setArticleStatus } from '@phusa/backend/news/articles';
import { getCalendar, getNews } from '@phusa/backend/news/collections';
import { saveNewsSource } from '@phusa/backend/news/sources';
import { getContracts } from '@phusa/backend/store/collections';
import { createUser, listNearestMonths, type User } from '@phusa/core';
import { STAFF_USER_ID } from '../accounts/testLogins';
import { getSampleSourcePath } from '../news/feedRouter';
import { listSampleArticles } from '../news/sampleArticles';
import { listSampleCalendar } from '../news/sampleCalendar';
import { SAMPLE_FEEDS } from '../news/sampleFeeds';
import { SAMPLE_SERIES } from '../news/sampleSeries';
import { getLocalUrl } from '../stack/addresses';
import type { Seed } from './seedDatabase';

export const seedNews: Seed = async (context, { ports }) => {
  const { db, clock } = context;
  if (!(await getNews(db).limit(1).get()).empty) {
    return;
  }
  const analyst = createUser({
    id: STAFF_USER_ID,
    phone: '',
    locale: 'vi',
    createdAt: clock.now(),
  });
  await Promise.all([
    addSources(context, analyst, getLocalUrl(ports.app)),
    publishArticles(context, analyst),
    ...listSampleCalendar(clock.now()).map(entry => getCalendar(db).doc(entry.id).set(entry)),
  ]);
};

async function addSources(
  context: FunctionsContext,
  analyst: User,
  baseUrl: string,
): Promise<void> {
  for (const { id, name, category, productCodes } of SAMPLE_FEEDS) {
    await saveNewsSource(context, analyst, {
      kind: 'Feed',
      id,
      name,
      category,
      productCodes,
      url: baseUrl + getSampleSourcePath(id),
    });
  }
  for (const { id, name, nameVi, unit, frequency, transform } of SAMPLE_SERIES) {
    await saveNewsSource(context, analyst, {
      kind: 'Series',
      id,
      name,
      nameVi,
      unit,
      frequency,
      transform,
      url: baseUrl + getSampleSourcePath(id),
    });
  }
}

async function publishArticles(context: FunctionsContext, analyst: User): Promise<void> {
  const now = context.clock.now();
  const { docs } = await getContracts(context.db).get();
  const nearestMonths = listNearestMonths(
    new Map(docs.map(contract => [contract.id, contract.data()])),
    now,
  );
  for (const article of listSampleArticles(nearestMonths, now)) {
    await saveArticle(context, analyst, article);
    await setArticleStatus(context, analyst, { id: article.id, status: 'Published' });
  }
}
