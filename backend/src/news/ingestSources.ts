import type { NewsSource } from '@phusa/core';
import pLimit from 'p-limit';
import type { BackendContext } from '../context';
import { getNewsSources } from './collections';
import { DOWNLOAD_LIMITS, type DownloadLimits, downloadText } from './download';
import { ingestFeed } from './ingestFeed';
import { ingestSeries } from './ingestSeries';

type SourceRun = NonNullable<NewsSource['lastRun']>;

const CONCURRENT_SOURCE_COUNT = 4;

/** Reads every source. A source that fails records its error and stops no other. */
export async function ingestAllSources(
  context: BackendContext,
  limits: DownloadLimits = DOWNLOAD_LIMITS,
): Promise<void> {
  const { docs } = await getNewsSources(context.db).get();
  const limitConcurrency = pLimit(CONCURRENT_SOURCE_COUNT);
  await Promise.allSettled(
    docs.map(source => limitConcurrency(() => ingestSource(context, source.data(), limits))),
  );
}

/** Reads one source and records the outcome on it, for the back office to show. */
export async function ingestSource(
  context: BackendContext,
  source: NewsSource,
  limits: DownloadLimits = DOWNLOAD_LIMITS,
): Promise<SourceRun> {
  let outcome: Omit<SourceRun, 'finishedAt'>;
  try {
    const text = await downloadText(source.url, limits);
    const counts = await (source.kind === 'Feed'
      ? ingestFeed(context, source, text)
      : ingestSeries(context, source, text));
    outcome = { ...counts, error: null };
  } catch (error) {
    outcome = { itemCount: 0, changedCount: 0, error: describeError(error as Error) };
  }
  const lastRun = { ...outcome, finishedAt: context.clock.now() };
  await getNewsSources(context.db).doc(source.id).update({ lastRun });
  return lastRun;
}

/** `fetch` reports every network failure as "fetch failed", with the reason in `cause`. */
function describeError({ message, cause }: Error): string {
  return cause instanceof Error && cause.message ? `${message}: ${cause.message}` : message;
}
