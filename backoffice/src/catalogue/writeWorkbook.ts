import type { ListingTerms } from '@phusa/core';
import writeExcelFile, { type Row } from 'write-excel-file/universal';
import { COLUMNS, formatContractRow, getColumnHeader } from './contractRow';

const NUMBER_COLUMNS = [
  'contractSize',
  'quoteScale',
  'tickSize',
  'initialMargin',
  'maintenanceMargin',
  'feePerLotVnd',
];
const COLUMN_WIDTH = 22;

/** Excel never evaluates a cell of this format, nor turns it into a date. */
const TEXT_FORMAT = '@';

/** Writes `contracts` as an XLSX file that the import reads back. With none, it is the template. */
export function writeWorkbook(contracts: ListingTerms[]): Promise<Blob> {
  const header: Row = COLUMNS.map(column => ({
    value: getColumnHeader(column),
    fontWeight: 'bold',
  }));
  return writeExcelFile([header, ...contracts.map(createCells)], {
    columns: COLUMNS.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBlob();
}

function createCells(terms: ListingTerms): Row {
  const row = formatContractRow(terms);
  return COLUMNS.map(column =>
    NUMBER_COLUMNS.includes(column)
      ? { type: Number, value: Number(row[column]) }
      : { type: String, value: row[column], format: TEXT_FORMAT },
  );
}
