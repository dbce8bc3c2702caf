import { inferConvention, type ParsedCell, type Readings, selectReading } from './readings';

export type DecimalMark = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d+))?(e[+-]?\d+)?$/i,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

/** Returns the decimal mark that cells such as `0,25` or `1.000.000` prove. */
export function inferDecimalMark(cells: string[]): DecimalMark | null {
  return inferConvention(cells.map(getNumberReadings));
}

/** Parses a number with optional digit groups. `1.250` is ambiguous when `decimalMark` is null. */
export function parseNumberCell(cell: string, decimalMark: DecimalMark | null): ParsedCell<number> {
  return selectReading(getNumberReadings(cell), decimalMark);
}

function getNumberReadings(cell: string): Readings<DecimalMark, number> {
  const text = cell.trim().replace('−', '-');
  return { '.': readNumber(text, '.'), ',': readNumber(text, ',') };
}

function readNumber(text: string, decimalMark: DecimalMark): number | null {
  const [, sign, integer, fraction, exponent = ''] = NUMBER_PATTERNS[decimalMark].exec(text) ?? [];
  if (!integer && !fraction) {
    return null;
  }
  const value = Number(`${sign}${integer.replace(/\D/g, '')}.${fraction ?? 0}${exponent}`);
  return Number.isFinite(value) ? value : null;
}
