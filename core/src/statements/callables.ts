import { z } from 'zod';
import type { CallableSpecs } from '../api/types';
import type { Statement, StatementPage } from './types';

export const MAX_CSV_LINE_COUNT = 10_000;

/** Excel splits a CSV by its region's list separator, which in Vietnam is the semicolon. */
export const CSV_DELIMITERS = [',', ';'] as const;

export type CsvDelimiter = (typeof CSV_DELIMITERS)[number];

const periodSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'to must not precede from' });

export const statementCallables = {
  getStatement: {
    access: 'client',
    request: periodSchema,
    response: z.custom<Statement>(),
  },
  /** Takes the `nextRange` of the previous page. */
  listStatementLines: {
    access: 'client',
    request: z.object({ afterSequence: z.int().min(0), throughSequence: z.int().min(0) }),
    response: z.custom<StatementPage>(),
  },
  exportStatement: {
    access: 'client',
    request: periodSchema.safeExtend({ delimiter: z.enum(CSV_DELIMITERS) }),
    response: z.custom<{ fileName: string; csv: string }>(),
  },
} satisfies CallableSpecs;
