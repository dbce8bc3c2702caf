import { foldText, SECOND_MS } from '@phusa/core';
import { formatNumberInput } from '../forms/inputs';
import { type Column, COLUMNS } from './contractRow';

/** A CSV cell is always a string. */
export type Cell = string | number | boolean | Date | null | undefined;

const MIN_HEADER_COLUMN_COUNT = 3;
const EXCEL_SIGNIFICANT_DIGITS = 15;
const COLUMNS_BY_HEADER = new Map(COLUMNS.map(column => [column.toLowerCase(), column]));

export function getCellText(cell: Cell): string {
  if (cell instanceof Date) {
    // Excel stores wall-clock time as a fraction of a day, so 21:00 can arrive as 20:59:59.999 UTC.
    const time = new Date(Math.round(cell.getTime() / SECOND_MS) * SECOND_MS);
    const [date, timeOfDay] = time.toISOString().slice(0, 'yyyy-MM-ddTHH:mm'.length).split('T');
    // A date typed with no time is stored as midnight, and must not pass for a close-by time.
    return timeOfDay === '00:00' ? date : `${date} ${timeOfDay}`;
  }
  if (typeof cell === 'number') {
    return formatNumberInput(Number(cell.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  }
  return String(cell ?? '').trim();
}

/** Returns the column that `cell` names, whatever its letter case, spaces and punctuation. */
export function findColumn(cell: Cell): Column | undefined {
  return COLUMNS_BY_HEADER.get(foldText(getCellText(cell)).replace(/[^a-z0-9]/g, ''));
}

export function isHeaderRow(cells: Cell[]): boolean {
  return cells.filter(findColumn).length >= MIN_HEADER_COLUMN_COUNT;
}
