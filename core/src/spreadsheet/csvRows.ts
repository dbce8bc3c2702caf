import Papa from 'papaparse';

const DELIMITERS = [';', '\t', '|', ','];

export type CsvRows = {
  /** Empty rows are kept, so an index plus one is the row number in a spreadsheet. */
  rows: string[][];
  /** The first row whose quotes do not pair up. The rows after it cannot be trusted. */
  malformedRowIndex: number | null;
};

/**
 * Splits `text` by the first delimiter under which some row passes `isTableRow`, so title
 * rows and decimal commas cannot mislead it. Returns null when there is no such delimiter.
 */
export function parseCsvRows(text: string, isTableRow: (row: string[]) => boolean): CsvRows | null {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse<string[]>(normalizedText, { delimiter });
    if (data.some(isTableRow)) {
      return { rows: data, malformedRowIndex: errors[0]?.row ?? null };
    }
  }
  return null;
}
