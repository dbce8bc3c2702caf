import {
  convertTicksToPrice,
  type CsvDelimiter,
  getStatementLineKind,
  getVietnamDateTime,
  getWithdrawalRequestId,
  type Locale,
  type StatementLine,
  type StatementPeriod,
  type StatementSummary,
} from '@phusa/core';
import Papa from 'papaparse';
import { CSV_LABELS, type CsvLabels } from './csvLabels';

type CsvContent = {
  period: StatementPeriod;
  summary: Pick<StatementSummary, 'openingBalanceVnd' | 'closingBalanceVnd'>;
  /** Oldest first. */
  lines: StatementLine[];
};

type CsvOptions = { locale: Locale; delimiter: CsvDelimiter };

type Column = keyof CsvLabels['columns'];
type CsvRow = Partial<Record<Column, string | number>>;

/** Without it Excel decodes the file with the system code page, which garbles Vietnamese. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would evaluate. A negative price is a number, and stays one. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

export function formatStatementCsv(
  { period, summary, lines }: CsvContent,
  options: CsvOptions,
): string {
  const labels = CSV_LABELS[options.locale];
  const rows: CsvRow[] = [
    labels.columns,
    { time: period.from, kind: labels.openingBalance, balanceVnd: summary.openingBalanceVnd },
    ...lines.map(line => buildRow(line, options)),
    { time: period.to, kind: labels.closingBalance, balanceVnd: summary.closingBalanceVnd },
  ];
  const table = Papa.unparse(rows, {
    columns: Object.keys(labels.columns),
    header: false,
    delimiter: options.delimiter,
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + table;
}

function buildRow(line: StatementLine, { locale, delimiter }: CsvOptions): CsvRow {
  const labels = CSV_LABELS[locale];
  const { fill, amountVnd, balanceVnd } = line;
  const row = {
    time: getVietnamDateTime(line.createdAt),
    kind: labels.kinds[getStatementLineKind(line)],
    amountVnd,
    balanceVnd,
    reference: formatReference(line, labels),
  };
  if (!fill) {
    return row;
  }
  // A region that separates lists with semicolons writes decimals with a comma.
  const decimalSeparator = delimiter === ';' ? ',' : '.';
  return {
    ...row,
    contract: `${locale === 'vi' ? fill.nameVi : fill.name} (${fill.symbol})`,
    side: labels.sides[fill.side],
    qty: fill.qty,
    price: String(convertTicksToPrice(fill.price, fill.tickSize)).replace('.', decimalSeparator),
  };
}

/** Each id follows a word, or Excel would turn "000123" into 123 and "1E5" into 100000. */
function formatReference({ fill, transfer }: StatementLine, labels: CsvLabels): string {
  const references = [
    fill && `${labels.order} ${fill.orderId}, ${labels.execution} ${fill.executionId}`,
    transfer?.kind === 'Withdraw' && `${labels.request} ${getWithdrawalRequestId(transfer)}`,
    transfer?.bankReference && `${labels.bankReference} ${transfer.bankReference}`,
  ];
  return references.filter(Boolean).join(', ');
}
