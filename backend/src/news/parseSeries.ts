import {
  inferDateOrder,
  inferDecimalMark,
  type IsoDate,
  parseCsvRows,
  parseDateCell,
  type ParsedCell,
  parseNumberCell,
} from '@phusa/core';

const MISSING_VALUE_PATTERN = /^(|\.|-|#?n\/?a|nd|nan|null)$/i;

/** Reads a `date,value` CSV, skipping title, header and empty rows. A missing value is null. */
export function parseSeries(csv: string): Map<IsoDate, number | null> {
  const records = readRecords(csv);
  const dateOrder = inferDateOrder(records.map(record => record.dateText));
  // Where commas separate the columns, a dot is the decimal mark.
  const defaultDecimalMark = /[;\t|]/.test(csv) ? null : '.';
  const decimalMark =
    inferDecimalMark(records.map(record => record.valueText)) ?? defaultDecimalMark;

  const values = new Map<IsoDate, number | null>();
  for (const { rowNumber, dateText, valueText } of records) {
    const date = requireValue(
      parseDateCell(dateText, dateOrder),
      `Row ${rowNumber}: date "${dateText}"`,
      '2027-01-31',
    );
    const value = MISSING_VALUE_PATTERN.test(valueText)
      ? null
      : requireValue(
          parseNumberCell(valueText, decimalMark),
          `Row ${rowNumber}: value "${valueText}"`,
          '1234.5',
        );
    values.set(date, value);
  }
  return values;
}

function readRecords(
  csv: string,
): Array<{ rowNumber: number; dateText: string; valueText: string }> {
  const table = parseCsvRows(csv, row => row.length > 1 && isDate(row[0]));
  if (!table) {
    throw new Error('Expected rows of a date and a value, such as "2027-01-31,4.25"');
  }
  if (table.malformedRowIndex !== null) {
    throw new Error(`Row ${table.malformedRowIndex + 1}: a quotation mark is not closed`);
  }
  const firstIndex = table.rows.findIndex(
    ([date, value = '']) => isDate(date) || parseNumberCell(value, null).problem !== 'Invalid',
  );
  return table.rows.flatMap((row, index) => {
    const [dateText, valueText = '', ...extraCells] = row.map(cell => cell.trim());
    if (index < firstIndex || row.join('').trim() === '') {
      return [];
    }
    if (extraCells.some(cell => cell !== '')) {
      throw new Error(`Row ${index + 1}: expected 2 columns, got ${row.length}`);
    }
    return { rowNumber: index + 1, dateText, valueText };
  });
}

function isDate(cell: string): boolean {
  return parseDateCell(cell, null).problem !== 'Invalid';
}

function requireValue<Value>(cell: ParsedCell<Value>, description: string, example: string): Value {
  if (cell.problem !== null) {
    throw new Error(`${description} is ${cell.problem.toLowerCase()}. Write it like ${example}`);
  }
  return cell.value;
}
