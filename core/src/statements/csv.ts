import { Refusal } from '../api/refusal';

export const MAX_CSV_LINE_COUNT = 10_000;

/** Excel splits a CSV by its region's list separator, which in Vietnam is the semicolon. */
export const CSV_DELIMITERS = [',', ';'] as const;

export type CsvDelimiter = (typeof CSV_DELIMITERS)[number];

/** Returns why a statement of `lineCount` lines cannot be exported, or null if it can. */
export function findExportRefusal(lineCount: number): Refusal | null {
  return lineCount > MAX_CSV_LINE_COUNT
    ? new Refusal('StatementTooLarge', { maxLineCount: MAX_CSV_LINE_COUNT })
    : null;
}
