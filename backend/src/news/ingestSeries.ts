import type { NewsSource, SeriesSourceSettings } from '@phusa/core';
import type { BackendContext } from '../context';
import { getMacro } from './collections';
import type { IngestCounts } from './ingestFeed';
import { parseSeries } from './parseSeries';

/** Enough for two year-on-year readings. */
const KEPT_POINT_COUNTS = { Daily: 380, Monthly: 24 };

/** Merges the file into the stored series: a revised value replaces the old one, a missing value removes it. */
export async function ingestSeries(
  { db }: BackendContext,
  source: NewsSource & SeriesSourceSettings,
  csv: string,
): Promise<IngestCounts> {
  const { id: seriesId, name, nameVi, unit, frequency, transform } = source;
  const fileValues = parseSeries(csv);
  const seriesRef = getMacro(db).doc(seriesId);
  const storedPoints = (await seriesRef.get()).data()?.points ?? [];
  const storedValues = new Map(storedPoints.map(point => [point.date, point.value]));

  const points = [...new Map([...storedValues, ...fileValues])]
    .flatMap(([date, value]) => (value === null ? [] : { date, value }))
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .slice(-KEPT_POINT_COUNTS[frequency]);
  await seriesRef.set({ seriesId, name, nameVi, unit, frequency, transform, points });

  return {
    itemCount: [...fileValues.values()].filter(value => value !== null).length,
    changedCount: points.filter(point => storedValues.get(point.date) !== point.value).length,
  };
}
