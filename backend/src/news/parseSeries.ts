import type { IsoDate } from '@phusa/core';
import Papa from 'papaparse';

/** Reads a `date,value` CSV. A missing value is null. */
export function parseSeries(csv: string): Map<IsoDate, number | null> {
  const rows = Papa.parse<string[]>(csv, { skipEmptyLines: true }).data.slice(1);
  return new Map(
    rows.map(([date, value]) => [date, value === '' || value === '.' ? null : Number(value)]),
  );
}
