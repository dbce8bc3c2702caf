import {
  inferDateOrder,
  inferDecimalMark,
  type ListingTerms,
  MAX_CONTRACT_CHANGES,
} from '@phusa/core';
import type { z } from 'zod';
import { getInputProblem, type InputProblem } from '../forms/inputProblems';
import { type Cell, findColumn, getCellText, isHeaderRow } from './cells';
import {
  type Column,
  COLUMNS,
  type Conventions,
  createContractRow,
  createContractRowSchema,
  getColumnHeader,
} from './contractRow';
import { ImportFileError } from './ImportFileError';

/** `rowNumber` is as a spreadsheet shows it. `column` is null for a fault of the whole row. */
export type RowProblem = InputProblem & { rowNumber: number; column: Column | null; value: string };

/** `terms` is null when there are `problems`. */
export type ParsedRow = { rowNumber: number; terms: ListingTerms | null; problems: RowProblem[] };

type SheetRow = { rowNumber: number; cells: Cell[] };

/** The column at each index, or undefined for one that is not ours. */
type Header = (Column | undefined)[];

/** Parses the rows below the header, skipping empty rows and repeats of the header. */
export function parseSheet(sheet: Cell[][]): ParsedRow[] {
  const headerIndex = sheet.findIndex(isHeaderRow);
  const header = parseHeader(sheet[headerIndex]);
  const rows = sheet
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex)
    .filter(({ cells }) => cells.some(getCellText) && !isHeaderRow(cells));
  if (rows.length === 0) {
    throw new ImportFileError('NoRows');
  }
  if (rows.length > MAX_CONTRACT_CHANGES) {
    throw new ImportFileError('TooManyRows', MAX_CONTRACT_CHANGES);
  }
  const schema = createContractRowSchema(inferConventions(rows, header));
  return rows.map(row => parseRow(row, header, schema));
}

function parseHeader(cells: Cell[]): Header {
  const header = cells.map(findColumn);
  const missingColumns = COLUMNS.filter(column => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new ImportFileError('MissingColumns', missingColumns.map(getColumnHeader).join(', '));
  }
  const duplicates = COLUMNS.filter(column => header.indexOf(column) < header.lastIndexOf(column));
  if (duplicates.length > 0) {
    throw new ImportFileError('DuplicateColumns', duplicates.map(getColumnHeader).join(', '));
  }
  return header;
}

/** Number and date cells of a workbook say nothing about how its text cells were typed. */
function inferConventions(rows: SheetRow[], header: Header): Conventions {
  const texts = rows
    .flatMap(({ cells }) => cells.filter((_, index) => header[index]))
    .filter(cell => typeof cell === 'string');
  return { decimalMark: inferDecimalMark(texts), dateOrder: inferDateOrder(texts) };
}

function parseRow(row: SheetRow, header: Header, schema: z.ZodType<ListingTerms>): ParsedRow {
  const { rowNumber, cells } = row;
  const shapeProblem = findShapeProblem(row, header);
  if (shapeProblem) {
    return { rowNumber, terms: null, problems: [shapeProblem] };
  }
  const texts = createContractRow(column => getCellText(cells[header.indexOf(column)]));
  const { data: terms = null, error } = schema.safeParse(texts);
  const problems = (error?.issues ?? []).map(issue => {
    const column = issue.path[0] as Column;
    return { ...getInputProblem(issue), rowNumber, column, value: texts[column] };
  });
  return { rowNumber, terms, problems };
}

/** A note, a total or a row split at an unquoted delimiter gets one problem, not one per column. */
function findShapeProblem({ rowNumber, cells }: SheetRow, header: Header): RowProblem | null {
  const texts = cells.map(getCellText);
  const filledTexts = texts.filter(Boolean);
  if (filledTexts.length < COLUMNS.length / 2) {
    return { rule: 'NotAContract', rowNumber, column: null, value: filledTexts[0] };
  }
  const extraText = texts.slice(header.length).find(Boolean);
  return extraText ? { rule: 'ExtraCell', rowNumber, column: null, value: extraText } : null;
}
