import { findExportRefusal } from '@phusa/core';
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
  const refusal = findExportRefusal(summary.lineCount);
  if (refusal) {
    throw refusal;
  }
  const lines = (await readLines(db, user.id, summary.range)).reverse();
  return {
    fileName: `phusa-${period.from}-${period.to}.csv`,
    csv: formatStatementCsv({ period, summary, lines }, { locale: user.locale, delimiter }),
  };
};
