import { MAX_CSV_LINE_COUNT, Refusal } from '@phusa/core';
import type { Handler } from '../functions/types';
import { readSummary } from './readSummary';
import { formatStatementCsv } from './statementCsv';
import { readLines } from './statementLines';

export const exportStatement: Handler<'exportStatement'> = async (
  { db },
  user,
  { delimiter, ...period },
) => {
  const summary = await readSummary(db, user.id, period);
  if (summary.lineCount > MAX_CSV_LINE_COUNT) {
    throw new Refusal('StatementTooLarge', { maxLineCount: MAX_CSV_LINE_COUNT });
  }
  const lines = (await readLines(db, user.id, summary.range)).reverse();
  return {
    fileName: `phusa-${period.from}-${period.to}.csv`,
    csv: formatStatementCsv({ period, summary, lines }, { locale: user.locale, delimiter }),
  };
};
