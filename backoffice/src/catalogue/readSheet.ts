import { parseCsvRows } from '@phusa/core';
import readWorkbook from 'read-excel-file/universal';
import { type Cell, isHeaderRow } from './cells';
import { ImportFileError } from './ImportFileError';

export const MAX_FILE_MEGABYTES = 1;

/** Returns the rows of the sheet of `file` that has the header. Throws an `ImportFileError`. */
export async function readSheet(file: File): Promise<Cell[][]> {
  if (!/\.(csv|xlsx)$/i.test(file.name)) {
    throw new ImportFileError('UnsupportedType');
  }
  if (file.size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new ImportFileError('TooLarge', MAX_FILE_MEGABYTES);
  }
  const bytes = await file.arrayBuffer();
  return /\.csv$/i.test(file.name) ? readCsv(bytes) : readXlsx(bytes);
}

function readCsv(bytes: ArrayBuffer): Cell[][] {
  const csv = parseCsvRows(decodeUtf8(bytes), isHeaderRow);
  if (!csv) {
    throw new ImportFileError('NoHeader');
  }
  if (csv.malformedRowIndex !== null) {
    throw new ImportFileError('UnclosedQuote', csv.malformedRowIndex + 1);
  }
  return csv.rows;
}

function decodeUtf8(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('NotUtf8');
  }
}

async function readXlsx(bytes: ArrayBuffer): Promise<Cell[][]> {
  const workbook = await readWorkbook(bytes).catch(() => {
    throw new ImportFileError('UnreadableWorkbook');
  });
  const sheets = workbook
    .map(({ sheet, data }) => ({ name: sheet, rows: data as Cell[][] }))
    .filter(({ rows }) => rows.some(isHeaderRow));
  if (sheets.length === 0) {
    throw new ImportFileError('NoHeader');
  }
  if (sheets.length > 1) {
    throw new ImportFileError('SeveralSheets', sheets.map(({ name }) => name).join(', '));
  }
  return sheets[0].rows;
}
