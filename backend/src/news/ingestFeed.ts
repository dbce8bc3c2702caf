import type { FeedSourceSettings, NewsItem, NewsSource } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { createHashId } from '../common/hashes';
import type { BackendContext } from '../context';
import { getContracts } from '../store/collections';
import { getNews } from './collections';
import { parseFeedEntries } from './parseFeedEntries';

export type IngestCounts = { itemCount: number; changedCount: number };

/** Only the newest entries of a feed are read. */
const MAX_ENTRY_COUNT = 100;

/** Stores new entries and replaces revised ones. An item that an analyst withdrew stays withdrawn. */
export async function ingestFeed(
  { db, clock }: BackendContext,
  source: NewsSource & FeedSourceSettings,
  xml: string,
): Promise<IngestCounts> {
  const now = clock.now();
  const entriesByKey = new Map(parseFeedEntries(xml, source.url).map(entry => [entry.key, entry]));
  const entries = [...entriesByKey.values()]
    .sort((a, b) => (b.publishedAt ?? now) - (a.publishedAt ?? now))
    .slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0) {
    return { itemCount: 0, changedCount: 0 };
  }

  const snapshots = await db.getAll(
    ...entries.map(entry => getNews(db).doc(getItemId(source.firstUrl, entry.key))),
  );
  const symbols = await listSymbols(db, source.productCodes);
  const batch = db.batch();
  let changedCount = 0;
  for (const [index, snapshot] of snapshots.entries()) {
    const { title, body, url, publishedAt } = entries[index];
    const content = {
      title,
      body,
      sourceUrl: url,
      category: source.category,
      authorRole: source.name,
    };
    if (Object.entries(content).every(([field, value]) => snapshot.get(field) === value)) {
      continue;
    }
    changedCount += 1;
    if (snapshot.exists) {
      batch.update(snapshot.ref, { ...content, updatedAt: now });
    } else {
      batch.set(snapshot.ref, {
        ...content,
        id: snapshot.id,
        markdown: null,
        symbols,
        recommendation: null,
        sourceId: source.id,
        status: 'Published',
        // A date in the future would pin the item to the top of the list.
        publishedAt: Math.min(publishedAt ?? now, now),
        updatedAt: now,
      } satisfies NewsItem);
    }
  }
  await batch.commit();
  return { itemCount: entries.length, changedCount };
}

function getItemId(feedUrl: string, entryKey: string): string {
  return createHashId(`${feedUrl} ${entryKey}`);
}

async function listSymbols(db: Firestore, productCodes: string[]): Promise<string[]> {
  if (productCodes.length === 0) {
    return [];
  }
  const { docs } = await getContracts(db).where('productCode', 'in', productCodes).get();
  return docs.filter(contract => contract.data().status !== 'Closed').map(contract => contract.id);
}
